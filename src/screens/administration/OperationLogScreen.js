import { useT } from "../../assets/locales";
import { OperationRow } from "../../components/administration/OperationRow";
import { AdminListScreen } from "./AdminListScreen";

export function OperationLogScreen() {
  const t = useT();
  return (
    <AdminListScreen
      name="log"
      title={t("more.operationLog")}
      icon="receipt-outline"
      // No row takes focus, so the list must, for a keyboard to scroll it.
      tabIndex={0}
      renderRow={(entry) => <OperationRow entry={entry} />}
    />
  );
}
