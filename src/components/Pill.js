import { StyleSheet, View } from "react-native";
import { radius, space, usePalette } from "../assets/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

export function Pill({ text, tone = "neutral", icon }) {
  const palette = usePalette();
  return (
    <View style={[styles.pill, { backgroundColor: palette.tones[tone].fill }]}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text type="tag" tone={tone} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.tiny,
    maxWidth: "100%",
    paddingHorizontal: space.small,
    paddingVertical: 1,
    borderRadius: radius.round,
  },
  text: { flexShrink: 1 },
});
