import { useMemo } from "react";
import { narrowCachedList } from "../../libs/tasks/cachedTasks";
import { taskListQuery } from "../../libs/tasks/queries";
import { overlayList } from "../../libs/tasks/statusChanges";
import { useCache, useConnection, useMe } from "../useConnection";
import { usePagedList } from "../useServerData";
import { useStatusChanges } from "./useTaskStatus";

function useTaskList(status, scope, q) {
  const me = useMe();
  const { client } = useCache();
  const changes = useStatusChanges();
  const filter = useMemo(
    () => ({ status, scope, ...(q && { q }) }),
    [status, scope, q],
  );
  const list = usePagedList({
    ...taskListQuery(useConnection(), filter),
    initialData: () => narrowCachedList(client, me, filter),
    initialDataUpdatedAt: 0,
  });
  const { items, firstPage } = list;
  const laidOver = useMemo(
    () =>
      firstPage &&
      overlayList({ items, total: firstPage.total }, changes, me, filter),
    [items, firstPage, changes, me, filter],
  );
  return { ...list, ...laidOver, partial: firstPage?.partial };
}

// Each status counts from its own rows, which show whether the server has a queued change yet.
export const useTaskLists = (scope, q) => ({
  todo: useTaskList("todo", scope, q),
  doing: useTaskList("doing", scope, q),
  done: useTaskList("done", scope, q),
});
