import { useCallback } from "react";
import { useT } from "../../assets/locales";
import { DepartmentRow } from "../../components/administration/DepartmentRow";
import { SearchedList } from "../../components/administration/SearchedList";
import { useDepartmentList } from "../../hooks/administration/useAdministration";
import { AdminScreen } from "./AdminScreen";

function Tree({ navigation }) {
  const t = useT();
  const list = useDepartmentList();
  const open = useCallback(
    ({ id, name }) =>
      navigation.navigate("Users", { department: { id, name } }),
    [navigation],
  );
  return (
    <SearchedList
      list={list}
      placeholder={t("administration.departments.search")}
      empty={{
        icon: "git-network-outline",
        title: t("administration.departments.empty"),
        message: t("administration.onTheWeb"),
      }}
      renderItem={({ item }) => (
        <DepartmentRow department={item} flat={list.searching} onOpen={open} />
      )}
    />
  );
}

export function DepartmentsScreen({ navigation }) {
  const t = useT();
  return (
    <AdminScreen plain title={t("more.departments")}>
      <Tree navigation={navigation} />
    </AdminScreen>
  );
}
