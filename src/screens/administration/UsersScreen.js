import { useCallback } from "react";
import { useT } from "../../assets/locales";
import { SearchedList } from "../../components/administration/SearchedList";
import { UserRow } from "../../components/administration/UserRow";
import { useUserList } from "../../hooks/administration/useAdministration";
import { AdminScreen } from "./AdminScreen";
import { UserScreen } from "./UserScreen";

function UserList({ departmentId, navigation }) {
  const t = useT();
  const list = useUserList({ departmentId });
  const open = useCallback(
    ({ id }) => navigation.push("Users", { id }),
    [navigation],
  );
  return (
    <SearchedList
      list={list}
      placeholder={t("administration.users.search")}
      empty={{
        icon: "people-outline",
        title: t("administration.users.empty"),
        message: t("administration.onTheWeb"),
      }}
      renderItem={({ item }) => <UserRow user={item} onOpen={open} />}
    />
  );
}

// Everyone, one `department`'s members, or with `id` one user.
export function UsersScreen({ route, navigation }) {
  const t = useT();
  const { id, department } = route.params ?? {};
  if (id) return <UserScreen id={id} />;
  return (
    <AdminScreen plain title={department?.name ?? t("more.users")}>
      <UserList departmentId={department?.id} navigation={navigation} />
    </AdminScreen>
  );
}
