import { memo } from "react";
import { View } from "react-native";
import { useT } from "../../assets/locales";
import { radius, size, themed } from "../../assets/theme";
import { formatDay, weekdayName } from "../../helpers/format";
import { holidayName } from "../../helpers/holidays";
import { calendarDay, weekdayOf } from "../../helpers/japanTime";
import { kindOfDay } from "../../rules/calendar";
import { Tappable } from "../Tappable";
import { spoken } from "../wording";
import { GridText } from "./GridText";
import { useUnlessSwiping } from "./PageSwipe";

const MOST_DOTS = 3;
const CIRCLE = 30;

export function DayNumber({ date, today, faint }) {
  const styles = useStyles();
  const isToday = date === today;
  const ink = faint ? "placeholder" : kindOfDay(date);
  return (
    <View style={[styles.circle, isToday && styles.today]}>
      <GridText
        type={faint ? "row" : "section"}
        color={isToday ? "onFill" : ink}
      >
        {Number(date.slice(8))}
      </GridText>
    </View>
  );
}

export const WeekdayName = ({ date }) => (
  <GridText center color={kindOfDay(date) ?? "secondary"}>
    {weekdayName(weekdayOf(date), useT().language)}
  </GridText>
);

const Dots = memo(function Dots({ count }) {
  const styles = useStyles();
  return (
    <View style={styles.dots}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.dot} />
      ))}
    </View>
  );
});

export function DayTile({ day, today, chosen, faint, named, onPress }) {
  const styles = useStyles();
  const t = useT();
  const choose = useUnlessSwiping(onPress);
  const { date, events } = day;
  // Voice control needs the weekday and the number in the order that the tile shows them.
  const name = named
    ? calendarDay(date).format(
        t("schedule.tileDate", {
          weekday: weekdayName(weekdayOf(date), t.language),
        }),
      )
    : formatDay(date, t.language, "heading");
  return (
    <Tappable
      label={spoken(
        t,
        name,
        holidayName(date, t.language),
        events.length > 0 && t("schedule.eventCount", { count: events.length }),
        date === today && t("common.today"),
      )}
      aria-pressed={chosen}
      accessibilityState={{ selected: chosen }}
      onPress={() => choose(date)}
      style={[styles.tile, chosen && styles.chosen]}
    >
      {named && <WeekdayName date={date} />}
      <DayNumber {...{ date, today, faint }} />
      <Dots count={Math.min(events.length, MOST_DOTS)} />
    </Tappable>
  );
}

const useStyles = themed((palette) => ({
  tile: {
    flex: 1,
    alignItems: "center",
    gap: 2,
    minHeight: size.target,
    paddingVertical: 4,
    borderRadius: radius.field,
  },
  chosen: { backgroundColor: palette.tones.soft.fill },
  circle: {
    minWidth: CIRCLE,
    minHeight: CIRCLE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
  },
  today: { backgroundColor: palette.accentFill },
  dots: { flexDirection: "row", gap: 2, height: 4 },
  dot: {
    width: 4,
    height: 4,
    borderRadius: radius.round,
    backgroundColor: palette.accent,
  },
}));
