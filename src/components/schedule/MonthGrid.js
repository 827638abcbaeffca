import { StyleSheet, View } from "react-native";
import { useT } from "../../assets/locales";
import { size, space } from "../../assets/theme";
import { formatDay, weekdayName } from "../../helpers/format";
import { holidayName } from "../../helpers/holidays";
import { startOfMonth, weekdayOf } from "../../helpers/japanTime";
import { kindOfWeekday } from "../../rules/calendar";
import { Text } from "../Text";
import { DayTile } from "./DayTile";
import { GridText } from "./GridText";

const MOST_WEEKS = 6;

export function MonthGrid({ month, weeks, date: chosen, today, onChoose }) {
  const { language } = useT();
  const inMonth = (date) => startOfMonth(date) === month;
  const holidays = weeks
    .flat()
    .filter(({ date }) => inMonth(date) && holidayName(date, language))
    .map(
      ({ date }) =>
        `${formatDay(date, language)} ${holidayName(date, language)}`,
    );
  return (
    <View style={styles.month}>
      <View aria-hidden style={styles.week}>
        {weeks[0]
          .map(({ date }) => weekdayOf(date))
          .map((weekday) => (
            <GridText
              key={weekday}
              center
              type="meta"
              color={kindOfWeekday(weekday) ?? "secondary"}
              style={styles.weekday}
            >
              {weekdayName(weekday, language)}
            </GridText>
          ))}
      </View>
      {weeks.map((days) => (
        <View key={days[0].date} style={styles.week}>
          {days.map((day) => (
            <DayTile
              key={day.date}
              {...{ day, today }}
              chosen={day.date === chosen}
              faint={!inMonth(day.date)}
              onPress={onChoose}
            />
          ))}
        </View>
      ))}
      <Text type="meta" color="holiday" style={styles.holidays}>
        {holidays.join("\n")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // Room for any month, so that the arrows stay under the thumb from one to the next.
  month: {
    minHeight: (MOST_WEEKS + 2) * size.target,
    paddingHorizontal: space.tiny,
  },
  week: { flexDirection: "row" },
  weekday: { flex: 1, paddingVertical: space.tiny },
  holidays: { paddingHorizontal: space.medium, paddingTop: space.tiny },
});
