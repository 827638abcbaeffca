import { useEffect, useMemo } from "react";
import { carryOver } from "../../libs/home/carryOver";
import { overlayHome } from "../../libs/tasks/statusChanges";
import { useStatusChanges } from "../tasks/useTaskStatus";
import { useCache, useConnection, useMe } from "../useConnection";
import { useDashboard } from "./useDashboard";

export function useHome(today, minute) {
  const me = useMe();
  const connection = useConnection();
  const cache = useCache();
  const changes = useStatusChanges();
  const dashboard = useDashboard();
  const { data } = dashboard;
  const outdated = data?.date < today;

  // Asked again each minute, since the server's midnight may come a little after the phone's.
  useEffect(() => {
    if (outdated) cache.refresh("dashboard");
  }, [cache, outdated, minute]);

  const home = useMemo(() => {
    if (!data) return undefined;
    const current = outdated
      ? carryOver(connection, cache.client, data, today)
      : data;
    return {
      ...current,
      tasks: overlayHome(current.tasks, changes, me, today),
    };
  }, [connection, cache, data, outdated, changes, me, today]);

  return { ...dashboard, data: home };
}
