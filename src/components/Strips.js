import { View } from "react-native";
import { useT } from "../assets/locales";
import { LARGEST_BAR_TEXT, size, space, themed } from "../assets/theme";
import { Icon } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

const StripText = (props) => (
  <Text {...props} maxFontSizeMultiplier={LARGEST_BAR_TEXT} />
);

export function OfflineStrip({ lastUpdated, unsent }) {
  const styles = useStyles();
  const t = useT();
  return (
    <View aria-live="polite" style={styles.offline}>
      <Icon name="cloud-offline-outline" size={14} color="onStrip" />
      <StripText type="tag" color="onStrip">
        {t("common.offline")}
      </StripText>
      {lastUpdated && (
        <StripText type="meta" color="onStrip">
          {t("common.lastUpdated", { time: lastUpdated })}
        </StripText>
      )}
      {unsent > 0 && (
        <StripText type="meta" color="onStrip">
          {t("common.unsentCount", { count: unsent })}
        </StripText>
      )}
    </View>
  );
}

export function ActionStrip({ text, action, onPress }) {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      <StripText type="tiny" tone="warning" style={styles.text}>
        {text}
      </StripText>
      <Tappable onPress={onPress} style={styles.action}>
        <StripText type="tag" tone="warning" style={styles.underlined}>
          {action}
        </StripText>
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
