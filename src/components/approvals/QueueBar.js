import { StyleSheet, View } from "react-native";
import { useT } from "../../assets/locales";
import { LARGEST_BAR_TEXT, space } from "../../assets/theme";
import { Button } from "../Button";
import { Text } from "../Text";

export function QueueBar({ others, onSkip }) {
  const t = useT();
  return (
    <View style={styles.bar}>
      <Text
        type="label"
        color="secondary"
        maxFontSizeMultiplier={LARGEST_BAR_TEXT}
        style={styles.count}
      >
        {t("approvals.othersWaiting", { count: others })}
      </Text>
      <Button
        inBar
        kind="link"
        icon="play-skip-forward-outline"
        title={t("approvals.skip")}
        onPress={onSkip}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    marginTop: -space.medium,
    marginBottom: -space.gutter,
    paddingLeft: space.tiny,
  },
  count: { flex: 1 },
});
