import { StyleSheet, View } from "react-native";
import { useT } from "../../assets/locales";
import { LARGEST_BAR_TEXT, size, space } from "../../assets/theme";
import { calendarDay } from "../../helpers/japanTime";
import { Button, IconButton } from "../Button";
import { Icon } from "../Icon";
import { Tappable } from "../Tappable";
import { Text } from "../Text";

// Names the month of `date`, and steps by `unit`: "day", "week" or "month".
export function Stepper({ date, unit, home, onStep, onHome, onChoose }) {
  const t = useT();
  const month = calendarDay(date).format(t("schedule.shortMonth"));
  const title = (
    <Text
      type="header"
      aria-live="polite"
      maxFontSizeMultiplier={LARGEST_BAR_TEXT}
      style={styles.month}
    >
      {month}
    </Text>
  );
  return (
    <View style={styles.bar}>
      {onChoose ? (
        <Tappable
          label={`${month} ${t("schedule.chooseDate")}`}
          onPress={onChoose}
          style={styles.title}
        >
          {title}
          <Icon name="chevron-down" size={16} />
        </Tappable>
      ) : (
        <View style={styles.title}>{title}</View>
      )}
      <View style={styles.steps}>
        <IconButton
          icon="chevron-back"
          color="secondary"
          label={t(`schedule.previous.${unit}`)}
          onPress={() => onStep(-1)}
        />
        <Button
          kind="link"
          inBar
          title={home}
          onPress={onHome}
          style={styles.home}
        />
        <IconButton
          icon="chevron-forward"
          color="secondary"
          label={t(`schedule.next.${unit}`)}
          onPress={() => onStep(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    paddingLeft: space.gutter,
    paddingRight: space.tiny,
  },
  title: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.tiny,
    minHeight: size.target,
    maxWidth: "100%",
  },
  home: { minWidth: size.target, paddingHorizontal: 0 },
  month: { flexShrink: 1 },
  steps: { flexDirection: "row", alignItems: "center", marginLeft: "auto" },
});
