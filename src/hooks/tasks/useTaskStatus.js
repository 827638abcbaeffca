import { useCallback, useMemo } from "react";
import { useT } from "../../assets/locales";
import { changedTasks, STATUS_CHANGE } from "../../libs/tasks/statusChanges";
import { useConnection, useOutboxEntries } from "../useConnection";
import { useToast } from "../useFeedback";

export function useStatusChanges() {
  const entries = useOutboxEntries(({ kind }) => kind === STATUS_CHANGE);
  return useMemo(() => changedTasks(entries), [entries]);
}

export function useSetTaskStatus() {
  const t = useT();
  const toast = useToast();
  const { outbox } = useConnection();
  return useCallback(
    async (task, status) => {
      if (status === task.status) return;
      const undo = () =>
        outbox
          .add(STATUS_CHANGE, {
            task: { ...task, status },
            status: task.status,
          })
          .catch(toast.failure);
      await outbox
        .add(STATUS_CHANGE, { task, status })
        .then(
          () =>
            toast(
              t("tasks.markedAs", { status: t(`tasks.statuses.${status}`) }),
              { title: t("common.undo"), onPress: undo },
            ),
          toast.failure,
        );
    },
    [outbox, t, toast],
  );
}
