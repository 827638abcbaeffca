import { useCallback, useMemo } from "react";
import { changeTask, createTask } from "../../api/tasks";
import { useT } from "../../assets/locales";
import { taskListQuery } from "../../libs/tasks/queries";
import {
  changedTasks,
  overlayHome,
  overlayList,
  STATUS_CHANGE,
} from "../../libs/tasks/statusChanges";
import { newTask } from "../../rules/tasks";
import { useConnection, useMe, useOutboxEntries } from "../useConnection";
import { useToast } from "../useFeedback";
import { useRecordForm } from "../useRecordForm";
import { usePagedList } from "../useServerData";

function useStatusChanges() {
  const entries = useOutboxEntries();
  return useMemo(() => changedTasks(entries), [entries]);
}

export function useTaskList(filter) {
  const me = useMe();
  const changes = useStatusChanges();
  const list = usePagedList(taskListQuery(useConnection(), filter));
  return { ...list, items: overlayList(list.items, changes, me, filter) };
}

export function useHomeTasks(preview, today) {
  const me = useMe();
  const changes = useStatusChanges();
  return overlayHome(preview, changes, me, today);
}

export function useSetTaskStatus() {
  const t = useT();
  const toast = useToast();
  const { outbox } = useConnection();
  return useCallback(
    (task, status) => {
      const queue = (next) => outbox.add(STATUS_CHANGE, { task, status: next });
      const undo = {
        title: t("common.undo"),
        onPress: () => queue(task.status).catch(toast.failure),
      };
      queue(status).then(
        () =>
          toast(
            t("tasks.markedAs", { status: t(`tasks.statuses.${status}`) }),
            undo,
          ),
        toast.failure,
      );
    },
    [outbox, t, toast],
  );
}

export function useTaskForm(onSaved) {
  const me = useMe();
  return useRecordForm({
    initial: {
      title: "",
      description: null,
      assigneeId: me.id,
      dueDate: null,
      priority: "normal",
    },
    draftName: "task:new",
    schema: newTask,
    create: createTask,
    update: changeTask,
    roots: ["task"],
    onSaved,
  });
}
