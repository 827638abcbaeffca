import { useCallback } from "react";
import { useT } from "../../assets/locales";
import { DepartmentRow } from "../../components/administration/DepartmentRow";
import { AdminListScreen } from "./AdminListScreen";

export function DepartmentsScreen({ navigation }) {
  const t = useT();
  const open = useCallback(
    ({ id, name }) =>
      navigation.navigate("Users", { department: { id, name } }),
    [navigation],
  );
  return (
    <AdminListScreen
      name="departments"
      title={t("more.departments")}
      icon="git-network-outline"
      renderRow={(department, { searching }) => (
        <DepartmentRow department={department} flat={searching} onOpen={open} />
      )}
    />
  );
}
