import { useState } from "react";
import { useT } from "../../assets/locales";
import { MonthGrid } from "../../components/schedule/MonthGrid";
import { Stepper } from "../../components/schedule/Stepper";
import { Sheet } from "../../components/Sheet";
import { addMonths, startOfMonth } from "../../helpers/japanTime";
import { useMonth, useScheduleChoices } from "../../hooks/schedule/useCalendar";

function MonthPicker({ date, today, onChoose }) {
  const t = useT();
  const { firstWeekday, scope } = useScheduleChoices();
  const [month, setMonth] = useState(startOfMonth(date));
  const weeks = useMonth(month, firstWeekday, scope);
  return (
    <>
      <Stepper
        date={month}
        unit="month"
        home={t("common.today")}
        onHome={() => onChoose(today)}
        onStep={(step) => setMonth(addMonths(month, step))}
      />
      <MonthGrid {...{ month, weeks, date, today, onChoose }} />
    </>
  );
}

export const MonthSheet = ({ visible, onClose, ...picker }) => (
  <Sheet title={useT()("schedule.chooseDate")} {...{ visible, onClose }}>
    <MonthPicker {...picker} />
  </Sheet>
);
