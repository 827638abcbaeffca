import { useT } from "../../assets/locales";
import { OperationRow } from "../../components/administration/OperationRow";
import { SearchedList } from "../../components/administration/SearchedList";
import { useOperationList } from "../../hooks/administration/useAdministration";
import { AdminScreen } from "./AdminScreen";

function Operations() {
  const t = useT();
  return (
    <SearchedList
      list={useOperationList()}
      // No row takes focus, so the list must, for a keyboard to scroll it.
      tabIndex={0}
      placeholder={t("administration.log.search")}
      empty={{
        icon: "receipt-outline",
        title: t("administration.log.empty.title"),
        message: t("administration.log.empty.message"),
      }}
      renderItem={({ item }) => <OperationRow entry={item} />}
    />
  );
}

export function OperationLogScreen() {
  const t = useT();
  return (
    <AdminScreen plain title={t("more.operationLog")}>
      <Operations />
    </AdminScreen>
  );
}
