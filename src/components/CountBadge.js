import { View } from "react-native";
import { LARGEST_BAR_TEXT, radius, themed } from "../assets/theme";
import { formatCount } from "../helpers/format";
import { Text } from "./Text";

export function CountBadge({ count, style }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text
        type="tiny"
        bold
        color="onFill"
        maxFontSizeMultiplier={LARGEST_BAR_TEXT}
      >
        {formatCount(count)}
      </Text>
    </View>
  );
}

const useStyles = themed((palette) => ({
  badge: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 5,
    borderRadius: radius.round,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.dangerFill,
  },
}));
