import { useT } from "../../assets/locales";
import { Screen } from "../../components/Screen";
import { EmptyState } from "../../components/States";

export function ApprovalsScreen() {
  const t = useT();
  return (
    <Screen tab title={t("approvals.title")}>
      <EmptyState icon="document-text-outline" title={t("approvals.title")} />
    </Screen>
  );
}
