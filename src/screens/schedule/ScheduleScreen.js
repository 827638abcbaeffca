import { useT } from "../../assets/locales";
import { Screen } from "../../components/Screen";
import { EmptyState } from "../../components/States";

export function ScheduleScreen() {
  const t = useT();
  return (
    <Screen tab title={t("schedule.title")}>
      <EmptyState icon="calendar-outline" title={t("schedule.title")} />
    </Screen>
  );
}
