import { View } from "react-native";
import { useT } from "../assets/locales";
import { size, space, themed } from "../assets/theme";
import { Icon } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

export function OfflineStrip({ lastUpdated, unsent }) {
  const styles = useStyles();
  const t = useT();
  return (
    <View aria-live="polite" style={styles.offline}>
      <Icon name="cloud-offline-outline" size={14} color="onStrip" />
      <Text type="tag" color="onStrip">
        {t("common.offline")}
      </Text>
      {lastUpdated && (
        <Text type="meta" color="onStrip">
          {t("common.lastUpdated", { time: lastUpdated })}
        </Text>
      )}
      {unsent > 0 && (
        <Text type="meta" color="onStrip">
          {t("common.unsentCount", { count: unsent })}
        </Text>
      )}
    </View>
  );
}

export function ActionStrip({ text, action, onPress }) {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      <Text
        type="tiny"
        tone="warning"
        maxFontSizeMultiplier={1.4}
        style={styles.text}
      >
        {text}
      </Text>
      <Tappable onPress={onPress} style={styles.action}>
        <Text
          type="tag"
          tone="warning"
          maxFontSizeMultiplier={1.4}
          style={styles.underlined}
        >
          {action}
        </Text>
      </Tappable>
    </View>
  );
}

const useStyles = themed((palette) => ({
  offline: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: space.small,
    padding: space.tiny,
    backgroundColor: palette.strip,
  },
  strip: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.gutter,
    backgroundColor: palette.tones.warning.fill,
  },
  text: { flex: 1, paddingVertical: space.tiny },
  action: {
    minHeight: size.target,
    justifyContent: "center",
    paddingHorizontal: space.gutter,
  },
  underlined: { textDecorationLine: "underline" },
}));
