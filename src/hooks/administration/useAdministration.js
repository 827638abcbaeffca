import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { readUser, setUserActive } from "../../api/administration";
import { useT } from "../../assets/locales";
import { isGone } from "../../helpers/errors";
import {
  departmentListQuery,
  operationListQuery,
  userListQuery,
  userQuery,
} from "../../libs/administration/queries";
import { listedUnder, newestCopy } from "../../libs/pages";
import { useCache, useConnection } from "../useConnection";
import { useAsk, useToast } from "../useFeedback";
import { usePagedList, useRecord } from "../useServerData";
import { useWrite } from "../useWrite";

const LIST_QUERIES = {
  users: userListQuery,
  departments: departmentListQuery,
  log: operationListQuery,
};

export function useAdminList(name, filter) {
  const [q, search] = useState("");
  const list = usePagedList(
    LIST_QUERIES[name](useConnection(), { ...filter, q: q || undefined }),
  );
  return { ...list, search, searching: Boolean(q) };
}

export function useManagedUser(id) {
  const connection = useConnection();
  const { client } = useCache();
  const record = useRecord(userQuery(connection, id));
  const listed = () => newestCopy(listedUnder(client, ["user", "list"]), id);
  return isGone(record.error)
    ? record
    : { ...record, data: record.data ?? listed() };
}

export function useActiveSwitch() {
  const t = useT();
  const ask = useAsk();
  const toast = useToast();
  const connection = useConnection();
  const navigation = useNavigation();
  const [counting, setCounting] = useState(false);
  const write = useWrite({
    send: setUserActive,
    roots: ["user", "department", "operation"],
    module: "administration",
    store: (client, user) =>
      client.setQueryData(userQuery(connection, user.id).queryKey, user),
  });

  // The question states how many applications wait, so the number is read afresh and never from the cache.
  async function flip({ id, active }) {
    setCounting(true);
    const user = await readUser(connection.request, id).catch(
      (error) => void toast.failure(error),
    );
    setCounting(false);
    // On a slow signal the question could otherwise open over someone else's page.
    if (!user || !navigation.isFocused()) return;
    const words = `administration.${active ? "deactivate" : "reactivate"}`;
    const name = user.displayName;
    const waiting = t("administration.waiting", {
      count: user.waitingApplications,
    });
    const confirmed = await ask({
      danger: active,
      icon: active ? "person-remove-outline" : "person-add-outline",
      title: t(`${words}.title`, { name }),
      message: `${t(`${words}.message`)}\n${waiting}`,
      action: t(`${words}.action`),
    });
    if (confirmed && (await write.run({ id, active: !active })).succeeded)
      toast(t(`${words}.done`, { name }));
  }

  return { flip, busy: counting || write.busy };
}
