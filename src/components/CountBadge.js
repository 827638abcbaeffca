import { View } from "react-native";
import { radius, themed } from "../assets/theme";
import { formatCount } from "../helpers/format";
import { Text } from "./Text";

export function CountBadge({ count, style }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text type="tiny" bold color="onFill" maxFontSizeMultiplier={1.3}>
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
