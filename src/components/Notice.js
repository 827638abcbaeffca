import { StyleSheet, View } from "react-native";
import { LARGEST_BAR_TEXT, radius, space, usePalette } from "../assets/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

export function Notice({
  text,
  tone = "danger",
  icon = tone === "danger" ? "alert-circle" : "information-circle",
  inBar,
  children,
}) {
  const palette = usePalette();
  if (!text) return null;
  return (
    <View
      aria-live="polite"
      style={[styles.notice, { backgroundColor: palette.tones[tone].fill }]}
    >
      <Icon name={icon} size={20} tone={tone} />
      <View style={styles.words}>
        <Text
          tone={tone}
          maxFontSizeMultiplier={inBar ? LARGEST_BAR_TEXT : undefined}
        >
          {text}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    gap: space.small,
    padding: space.medium,
    borderRadius: radius.field,
  },
  words: { flex: 1, gap: space.small },
});
