import { memo } from "react";
import { StyleSheet } from "react-native";
import { Text } from "../Text";
import { LARGEST_GRID_TEXT, TIGHT_LINE } from "./gridMetrics";

// Seven columns cannot grow with the text, so it grows only so far. A tap shows a block's text at full size.
export const GridText = memo(function GridText({
  type = "tiny",
  style,
  ...props
}) {
  return (
    <Text
      numberOfLines={1}
      maxFontSizeMultiplier={LARGEST_GRID_TEXT}
      {...props}
      type={type}
      style={[type === "tiny" && styles.tight, style]}
    />
  );
});

const styles = StyleSheet.create({ tight: { lineHeight: TIGHT_LINE } });
