import { Text as NativeText } from "react-native";
import { themed, typeScale, usePalette } from "../assets/theme";
import { fonts } from "../platform/shell";

export const typeStyle = ({ bold, ...metrics }) => ({
  ...metrics,
  ...fonts[bold ? "bold" : "regular"],
});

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
  const palette = usePalette();
  const ink = tone ? palette.tones[tone].text : palette[color];
  return (
    <NativeText
      {...props}
      style={[
        styles[type],
        bold && styles.bold,
        center && styles.center,
        ink && { color: ink },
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
