import { useMemo } from "react";
import { changeTask, createTask, deleteTask } from "../../api/tasks";
import { useT } from "../../assets/locales";
import { isGone } from "../../libs/cache";
import {
  findListedTask,
  forgetTask,
  newestOf,
  storeTask,
} from "../../libs/tasks/cachedTasks";
import { taskQuery } from "../../libs/tasks/queries";
import { withChange } from "../../libs/tasks/statusChanges";
import { newTask } from "../../rules/tasks";
import { useCache, useConnection, useMe } from "../useConnection";
import { useAsk, useToast } from "../useFeedback";
import { useRecordForm } from "../useRecordForm";
import { useRecord } from "../useServerData";
import { useWrite } from "../useWrite";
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
  const task = isGone(record.error) ? undefined : newestOf([record.data, seen]);
  return {
    ...record,
    data: task && withChange(task, changes),
    unsent: changes.has(id) && !changes.get(id).confirmed,
  };
}

export function useDeleteTask(onDeleted) {
  const t = useT();
  const ask = useAsk();
  const toast = useToast();
  const write = useWrite({
    send: deleteTask,
    roots: ["task"],
    store: (client, _, id) => forgetTask(client, id),
  });

  async function run({ id, title }) {
    const agreed = await ask({
      danger: true,
      title: t("tasks.remove.title"),
      message: t("tasks.remove.message", { title }),
      action: t("common.delete"),
    });
    if (!agreed || !(await write.run(id)).succeeded) return;
    onDeleted();
    toast(t("tasks.deleted"));
  }

  return { run, busy: write.busy };
}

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
