import { StyleSheet, View } from "react-native";
import { useT } from "../../assets/locales";
import { space } from "../../assets/theme";
import { MINUTE, inSameYear } from "../../helpers/japanTime";
import {
  lengthOf,
  moveEnd,
  moveStart,
  shownEnd,
  shownStart,
  withLength,
} from "../../rules/eventForm";
import { endsBeforeStart, withWholeDays } from "../../rules/events";
import { Chip } from "../Chip";
import { Field } from "../Field";
import { Wrap } from "../Row";
import { TimeField } from "../TimeField";
import { Toggle } from "../Toggle";

const QUICK_MINUTES = [30, 60, 120];

function Moment({ side, shown, allDay, today, onChange, ...field }) {
  const t = useT();
  const thisYear = inSameYear(shown.date, today);
  return (
    <Field module="schedule" label={t(`schedule.fields.${side}`)} {...field}>
      <Wrap>
        <TimeField
          mode="date"
          name={t(`schedule.fields.${side}Date`)}
          dateStyle={allDay || !thisYear ? "full" : "compact"}
          value={shown.date}
          onChange={(date) => onChange({ date })}
          style={styles.date}
        />
        {!allDay && (
          <TimeField
            mode="time"
            name={t(`schedule.fields.${side}Time`)}
            value={shown.time}
            onChange={(time) => onChange({ time })}
            style={styles.time}
          />
        )}
      </Wrap>
    </Field>
  );
}

export function EventTimes({ values, errors, today, hint, onChange }) {
  const t = useT();
  const { allDay, endAt } = values;
  const backwards = endsBeforeStart(withWholeDays(values));
  return (
    <View style={styles.times}>
      <Toggle
        label={t("schedule.fields.allDay")}
        value={allDay}
        onChange={(on) => onChange({ allDay: on, endAt })}
      />
      <Moment
        side="start"
        {...{ allDay, today }}
        shown={shownStart(values)}
        error={errors.startAt}
        onChange={(change) => onChange(moveStart(values, change))}
      />
      <Moment
        side="end"
        {...{ allDay, today, hint }}
        shown={shownEnd(values)}
        error={backwards ? "end_before_start" : errors.endAt}
        onChange={(change) => onChange(moveEnd(values, change))}
      />
      {!allDay && (
        <Wrap>
          {QUICK_MINUTES.map((minutes) => (
            <Chip
              key={minutes}
              title={t(`schedule.lengths.${minutes}`)}
              chosen={lengthOf(values) === minutes * MINUTE}
              onPress={() => onChange(withLength(values, minutes * MINUTE))}
            />
          ))}
        </Wrap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  times: { gap: space.small, marginTop: -space.small },
  date: { flexGrow: 3, flexBasis: 160 },
  time: { flexGrow: 2, flexBasis: 104 },
});
