import { memo, useDeferredValue } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { DayColumn } from "../../components/schedule/DayColumn";
import { addDays, startOfWeek } from "../../helpers/japanTime";
import { useWeek } from "../../hooks/schedule/useCalendar";

const Columns = memo(function Columns({
  date,
  firstWeekday,
  scope,
  ...column
}) {
  const { days } = useWeek(startOfWeek(date, firstWeekday), date, scope);
  return days
    .filter((day) => column.metrics.compact || day.date === date)
    .map((day) => <DayColumn key={day.date} day={day} {...column} />);
});

const Page = ({ shown, ...columns }) => (
  <View style={[styles.page, !shown && styles.hidden]}>
    <Columns {...columns} />
  </View>
);

// The day or week of `date`. Its neighbours are built out of sight once it is on screen, so a step only reveals one.
export function Pages({ date, ...columns }) {
  const settled = useDeferredValue(date, null);
  const step = columns.metrics.compact ? 7 : 1;
  const neighbours = settled
    ? [-step, 0, step].map((days) => addDays(settled, days))
    : [];
  return [...new Set([date, ...neighbours])]
    .sort()
    .map((each) => (
      <Page key={each} date={each} shown={each === date} {...columns} />
    ));
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: "row" },
  // Laid out ahead in the browser, where that is most of a step's cost.
  hidden: Platform.select({
    web: { position: "absolute", inset: 0, visibility: "hidden" },
    default: { display: "none" },
  }),
});
