import { useMemo } from "react";
import { changeTask, createTask, deleteTask } from "../../api/tasks";
import { isGone } from "../../helpers/errors";
import { newerOf } from "../../helpers/order";
import {
  findListedTask,
  forgetTask,
  storeTask,
} from "../../libs/tasks/cachedTasks";
import { taskQuery } from "../../libs/tasks/queries";
import { withChange } from "../../libs/tasks/statusChanges";
import { newTask } from "../../rules/tasks";
import { useCache, useConnection, useMe } from "../useConnection";
import { useRecordDeletion } from "../useRecordDeletion";
import { useRecordForm } from "../useRecordForm";
import { useRecord } from "../useServerData";
import { useStatusChanges } from "./useTaskStatus";

// A task that any list has shown opens from that copy, without waiting for the server.
export function useTask(id) {
  const { client } = useCache();
  const changes = useStatusChanges();
  const record = useRecord(taskQuery(useConnection(), id));
  const seen = useMemo(
    () => findListedTask(client, id) ?? changes.get(id)?.task,
    [client, id, changes],
  );
  const task = isGone(record.error) ? undefined : newerOf(record.data, seen);
  return {
    ...record,
    data: task && withChange(task, changes),
    unsent: changes.has(id) && !changes.get(id).confirmed,
  };
}

export const useDeleteTask = () =>
  useRecordDeletion({
    module: "tasks",
    root: "task",
    send: deleteTask,
    forget: forgetTask,
  });

// Edits `task`, or creates one without it. The status is left to the outbox.
export function useTaskForm(task, onSaved) {
  const me = useMe();
  const connection = useConnection();
  return useRecordForm({
    id: task?.id,
    initial: {
      title: task?.title ?? "",
      description: task?.description ?? null,
      assigneeId: task?.assigneeId ?? me.id,
      dueDate: task?.dueDate ?? null,
      priority: task?.priority ?? "normal",
    },
    draftName: `task:${task?.id ?? "new"}`,
    schema: newTask,
    create: createTask,
    update: changeTask,
    roots: ["task"],
    store: (client, saved) => storeTask(connection, client, saved),
    onSaved,
  });
}
