import { View } from "react-native";
import { useT } from "../../assets/locales";
import { radius, space, themed } from "../../assets/theme";
import { formatNearbyDay } from "../../helpers/format";
import { daysBetween, japanDate } from "../../helpers/japanTime";
import { formatShiftHours } from "../../rules/scheduleWording";
import { shiftSpan } from "../../rules/shifts";
import { Icon } from "../Icon";
import { Tappable } from "../Tappable";
import { Text } from "../Text";

function Progress({ shift, now }) {
  const styles = useStyles();
  const { startAt, endAt } = shiftSpan(shift);
  const start = Date.parse(startAt);
  const share = (now - start) / (Date.parse(endAt) - start);
  return (
    <View style={styles.progress}>
      <View style={[styles.bar, { width: `${share * 100}%` }]} />
      <View style={[styles.bar, styles.ahead]} />
    </View>
  );
}

export function ShiftPanel({ shift, underWay, now, today, onPress }) {
  const styles = useStyles();
  const t = useT();
  // A shift written as 25:00 starts on the day after its date.
  const day = japanDate(shiftSpan(shift).startAt);
  const caption = [
    t(underWay ? "home.onShift" : "home.nextShift"),
    !(underWay && day === today) && formatNearbyDay(day, t.language, today),
    shift.note,
  ];
  return (
    <Tappable onPress={onPress} style={styles.panel}>
      <Icon
        name={underWay ? "briefcase" : "briefcase-outline"}
        color="onFill"
      />
      <View style={styles.words}>
        <Text type="meta" color="onFill" numberOfLines={4}>
          {caption.filter(Boolean).join(" · ")}
        </Text>
        <Text type="section" color="onFill">
          {formatShiftHours(shift, t.language, daysBetween(shift.date, day))}
        </Text>
        {underWay && <Progress shift={shift} now={now} />}
      </View>
      <Icon name="chevron-forward" size={18} color="onFill" />
    </Tappable>
  );
}

const useStyles = themed((palette) => ({
  panel: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.medium,
    marginTop: space.small,
    paddingHorizontal: space.medium,
    paddingVertical: space.small,
    borderRadius: radius.card,
    backgroundColor: palette.onHero,
  },
  words: { flex: 1 },
  progress: {
    flexDirection: "row",
    marginVertical: space.tiny,
    borderRadius: radius.round,
    overflow: "hidden",
  },
  bar: { height: 4, backgroundColor: palette.onFill },
  ahead: { flex: 1, opacity: 0.3 },
}));
