import { useCallback } from "react";
import { useT } from "../../assets/locales";
import { UserRow } from "../../components/administration/UserRow";
import { AdminListScreen } from "./AdminListScreen";
import { UserScreen } from "./UserScreen";

// Everyone, one `department`'s members, or with `id` one user.
export function UsersScreen({ route, navigation }) {
  const t = useT();
  const { id, department } = route.params ?? {};
  const open = useCallback(
    (user) => navigation.push("Users", { id: user.id }),
    [navigation],
  );
  if (id) return <UserScreen id={id} />;
  return (
    <AdminListScreen
      name="users"
      title={department?.name ?? t("more.users")}
      icon="people-outline"
      filter={{ departmentId: department?.id }}
      renderRow={(user) => <UserRow user={user} onOpen={open} />}
    />
  );
}
