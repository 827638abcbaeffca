import { StyleSheet } from "react-native";
import { Text } from "../Text";
import { LARGEST_GRID_TEXT, TIGHT_LINE } from "./gridMetrics";

// Seven columns cannot grow with the text, so it grows only so far. Every block's label has the whole of it.
export const GridText = ({ type = "tiny", style, ...props }) => (
  <Text
    numberOfLines={1}
    maxFontSizeMultiplier={LARGEST_GRID_TEXT}
    {...props}
    type={type}
    style={[type === "tiny" && styles.tight, style]}
  />
);

const styles = StyleSheet.create({ tight: { lineHeight: TIGHT_LINE } });
