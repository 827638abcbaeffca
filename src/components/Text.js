import { StyleSheet, Text as NativeText } from "react-native";
import { themed, typeScale, usePalette } from "../assets/theme";
import { remembered } from "../helpers/remembered";
import { fonts } from "../platform/shell";

export const typeStyle = ({ bold, ...metrics }) => ({
  ...metrics,
  ...fonts[bold ? "bold" : "regular"],
});

// A style that keeps its identity is compiled once, not for each use.
export const styleFor = (describe) =>
  remembered((value) => StyleSheet.create({ style: describe(value) }).style);

const colorStyle = styleFor((color) => ({ color }));

export function inkStyle(palette, { color, tone }) {
  const ink = tone ? palette.tones[tone].text : palette[color];
  return ink && colorStyle(ink);
}

// `color` names a palette colour, `tone` a tinted pair.
export function Text({
  type = "body",
  color,
  tone,
  bold,
  center,
  style,
  ...props
}) {
  const styles = useStyles();
  const ink = inkStyle(usePalette(), { color, tone });
  return (
    <NativeText
      {...props}
      style={[
        styles[type],
        bold && styles.bold,
        center && styles.center,
        ink,
        style,
      ]}
    />
  );
}

const useStyles = themed((palette) => ({
  ...Object.fromEntries(
    Object.entries(typeScale).map(([name, metrics]) => [
      name,
      { ...typeStyle(metrics), color: palette.text },
    ]),
  ),
  bold: fonts.bold,
  center: { textAlign: "center" },
}));
