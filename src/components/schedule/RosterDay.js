import { View } from "react-native";
import { useT } from "../../assets/locales";
import { size, space, themed } from "../../assets/theme";
import { holidayName } from "../../helpers/holidays";
import { runsOvernight } from "../../rules/shifts";
import { Pill } from "../Pill";
import { Wrap } from "../Row";
import { Text } from "../Text";
import { DayNumber, WeekdayName } from "./DayTile";
import { shiftWords } from "./wording";

const LONGEST_NAME = 10;

function ShiftLine({ part }) {
  const t = useT();
  const { name, hours } = shiftWords(t, part);
  const overnight = runsOvernight(part.shift);
  const isRemark = !part.carriedOver && name.length > LONGEST_NAME;
  const ownTone = overnight ? "violet" : "teal";
  return (
    <Wrap>
      <Pill
        text={isRemark ? t("schedule.shift") : name}
        tone={part.carriedOver ? "neutral" : ownTone}
        icon={overnight && !part.carriedOver ? "moon" : undefined}
      />
      <Text type="row" color={part.carriedOver ? "secondary" : undefined}>
        {hours}
      </Text>
      {isRemark && <Text color="secondary">{name}</Text>}
    </Wrap>
  );
}

export function RosterDay({ day: { date, shifts }, today, onLayout }) {
  const styles = useStyles();
  const t = useT();
  const holiday = holidayName(date, t.language);
  return (
    <View
      accessible
      testID={`roster-${date}`}
      onLayout={onLayout}
      style={[styles.day, date === today && styles.today]}
    >
      <DayNumber {...{ date, today }} />
      <View style={styles.weekday}>
        <WeekdayName date={date} />
      </View>
      <View style={styles.shifts}>
        {shifts.map((part) => (
          <ShiftLine key={part.shift.id} part={part} />
        ))}
        {shifts.length === 0 && (
          <Text color="placeholder">{t("schedule.roster.noShift")}</Text>
        )}
        {holiday && (
          <Text type="meta" color="holiday">
            {holiday}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = themed((palette) => ({
  day: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: size.control,
    paddingHorizontal: space.medium,
    paddingVertical: space.small,
  },
  today: { backgroundColor: palette.tones.soft.fill },
  weekday: { width: 36, marginRight: space.small },
  shifts: { flex: 1, gap: space.tiny },
}));
