import { randomUUID } from "node:crypto";
import * as v from "valibot";
import {
  lastDueDateOnHome,
  mayChangeTask,
  mayDeleteTask,
  newTask,
  NO_DUE_DATE,
  TASK_SCOPES,
  TASK_STATUSES,
  taskChanges,
  taskRecord,
} from "../../src/rules/tasks.js";
import { searchKeysAgain } from "../core/database.js";
import { laterThan } from "../core/operations.js";
import { countOf, previewOf } from "../core/paging.js";
import { allowed, found } from "../core/refusal.js";
import { notify } from "../notifications/notify.js";
import { requireActiveUsers } from "../people/index.js";
import { demo } from "./demo.js";

const TASKS_ON_HOME = 20;
const BY_DUE_DATE = [
  `coalesce(dueDate, '${NO_DUE_DATE}')`,
  "CASE priority WHEN 'high' THEN 0 WHEN 'normal' THEN 1 ELSE 2 END",
  "title",
  "id",
];
const SCOPES = {
  mine: "assigneeId = :me OR createdBy = :me",
  created: "createdBy = :me",
};

const logged = (action) => ({ action, targetType: "task", named: "title" });

function announce(context, task, previousAssigneeId) {
  context.changed("task", task.id);
  if (task.assigneeId !== previousAssigneeId) {
    requireActiveUsers(context.db, [task.assigneeId], "assigneeId");
    notify(context, {
      userIds: [task.assigneeId],
      kind: "task",
      reason: "assigned",
      title: task.title,
      targetType: "task",
      targetId: task.id,
    });
  }
  return task;
}

function list({ db, user, query: { status, scope, q } }) {
  const listing = {
    from: "tasks",
    where: [SCOPES[scope], status && "status = :status"],
    values: { me: user.id, status },
    search: "searchKey",
    orderBy: status === "done" ? ["updatedAt", "rowid"] : BY_DUE_DATE,
    descending: status === "done",
  };
  return { ...listing, extras: { total: countOf(db, listing, q) } };
}

export default {
  name: "tasks",
  migrations: [
    `CREATE TABLE tasks (id TEXT PRIMARY KEY, title TEXT NOT NULL, description TEXT, assigneeId TEXT NOT NULL, dueDate TEXT,
       priority TEXT NOT NULL, status TEXT NOT NULL, createdBy TEXT NOT NULL, updatedAt TEXT NOT NULL,
       searchKey TEXT GENERATED ALWAYS AS (search_key(title, description)) STORED);
     CREATE INDEX tasksByDueDate ON tasks (status, coalesce(dueDate, '9999-12-31'),
       CASE priority WHEN 'high' THEN 0 WHEN 'normal' THEN 1 ELSE 2 END, title, id);
     CREATE INDEX tasksByChange ON tasks (status, updatedAt);
     CREATE INDEX tasksOfAssignee ON tasks (assigneeId);`,
    searchKeysAgain("tasks", "title"),
  ],
  demo,
  dashboard: ({ db, user, today }) => ({
    tasks: previewOf(
      db,
      {
        from: "tasks",
        where: ["assigneeId = :me", "status != 'done'", "dueDate <= :last"],
        values: { me: user.id, last: lastDueDateOnHome(today) },
        orderBy: BY_DUE_DATE,
      },
      TASKS_ON_HOME,
    ),
  }),
  routes: [
    {
      method: "GET",
      path: "/tasks",
      summary: "Tasks by due date (done ones newest first), with their total",
      query: {
        status: v.optional(v.picklist(TASK_STATUSES)),
        scope: v.optional(v.picklist(TASK_SCOPES)),
      },
      reply: taskRecord,
      replyExtras: { total: v.number() },
      list,
    },
    {
      method: "POST",
      path: "/tasks",
      summary: "Create a task",
      body: newTask,
      reply: taskRecord,
      status: 201,
      log: logged("create"),
      handle(context) {
        const { db, user, body, now } = context;
        const defaults = {
          assigneeId: user.id,
          priority: "normal",
          status: "todo",
        };
        return announce(
          context,
          db.insert("tasks", {
            ...defaults,
            ...body,
            id: randomUUID(),
            createdBy: user.id,
            updatedAt: now,
          }),
        );
      },
    },
    {
      method: "GET",
      path: "/tasks/:id",
      summary: "One task",
      reply: taskRecord,
      handle: ({ db, params }) => found(db.find("tasks", params.id)),
    },
    {
      method: "PATCH",
      path: "/tasks/:id",
      summary: "Change a task",
      body: taskChanges,
      reply: taskRecord,
      log: logged("update"),
      handle(context) {
        const { db, user, params, body, now } = context;
        const task = found(db.find("tasks", params.id));
        allowed(mayChangeTask(user, task));
        return announce(
          context,
          db.update("tasks", task.id, {
            ...body,
            updatedAt: laterThan(task.updatedAt, now),
          }),
          task.assigneeId,
        );
      },
    },
    {
      method: "DELETE",
      path: "/tasks/:id",
      summary: "Delete a task",
      status: 204,
      log: logged("delete"),
      handle({ db, user, params, changed }) {
        allowed(mayDeleteTask(user, found(db.find("tasks", params.id))));
        changed("task", params.id);
        return db.remove("tasks", params.id);
      },
    },
  ],
};
