import { useMemo } from "react";
import { overlayHome } from "../../libs/tasks/statusChanges";
import { useStatusChanges } from "../tasks/useTaskStatus";
import { useMe } from "../useConnection";

export function useHomeTasks(preview, today) {
  const me = useMe();
  const changes = useStatusChanges();
  return useMemo(
    () => overlayHome(preview, changes, me, today),
    [preview, changes, me, today],
  );
}
