import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useT } from "../assets/locales";
import {
  identityTone,
  LARGEST_BAR_TEXT,
  radius,
  size,
  space,
  themed,
  usePalette,
} from "../assets/theme";
import { IconButton } from "./Button";
import { Icon } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";
import { spoken } from "./wording";

export function Header({
  title,
  location,
  othersWaiting,
  onSwitch,
  onBack,
  actions,
}) {
  const styles = useStyles();
  const palette = usePalette();
  const t = useT();
  const insets = useSafeAreaInsets();
  const heading = (
    <Text
      type="header"
      color="accentText"
      role="heading"
      aria-level={1}
      numberOfLines={1}
      maxFontSizeMultiplier={LARGEST_BAR_TEXT}
      style={styles.title}
    >
      {title}
    </Text>
  );
  const place = location && (
    <View style={styles.place}>
      <View
        style={[
          styles.dot,
          {
            backgroundColor: palette.tones[identityTone(location.colour)].text,
          },
        ]}
      />
      <Text
        type="meta"
        color="secondary"
        numberOfLines={1}
        maxFontSizeMultiplier={LARGEST_BAR_TEXT}
        style={styles.name}
      >
        {location.name}
      </Text>
      {onSwitch && <Icon name="chevron-down" size={14} />}
      {onSwitch && othersWaiting && (
        <View testID="others-waiting" style={[styles.dot, styles.waiting]} />
      )}
    </View>
  );
  const hint = spoken(
    t,
    location?.name,
    othersWaiting && t("locations.othersWaiting"),
  );
  return (
    <View style={[styles.header, { paddingTop: insets.top + space.tiny }]}>
      <View style={styles.buttons}>
        {onBack && (
          <IconButton
            icon="chevron-back"
            label={t("common.back")}
            onPress={onBack}
          />
        )}
      </View>
      <View style={styles.centring}>
        <View style={styles.middle}>
          {heading}
          {place}
          {onSwitch && (
            <Tappable
              label={t("locations.switch")}
              accessibilityHint={hint}
              onPress={onSwitch}
              style={styles.switcher}
            />
          )}
        </View>
      </View>
      <View style={styles.buttons}>{actions}</View>
    </View>
  );
}

const useStyles = themed((palette) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: space.tiny,
    paddingBottom: space.tiny,
    backgroundColor: palette.card,
    borderBottomWidth: 1,
    borderColor: palette.border,
  },
  buttons: {
    minWidth: size.target,
    flexDirection: "row",
    alignItems: "center",
  },
  centring: { flex: 1, alignItems: "center" },
  middle: {
    maxWidth: "100%",
    minHeight: size.control,
    alignItems: "center",
    justifyContent: "center",
  },
  title: { maxWidth: "100%" },
  switcher: { position: "absolute", top: 0, right: 0, bottom: 0, left: 0 },
  place: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.tiny,
    maxWidth: "100%",
  },
  name: { flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: radius.round },
  waiting: { backgroundColor: palette.dangerFill },
}));
