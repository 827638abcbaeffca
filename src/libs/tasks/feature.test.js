import assert from "node:assert/strict";
import { test } from "node:test";
import { phoneFor } from "../../../testing/device.js";
import { standInFor } from "../../../testing/standIn.js";
import { until } from "../../../testing/until.js";
import { dashboardQuery } from "../home/queries.js";
import {
  findListedTask,
  forgetTask,
  narrowCachedList,
  taskListKey,
} from "./cachedTasks.js";
import feature from "./feature.js";
import { taskListQuery } from "./queries.js";
import { STATUS_CHANGE } from "./statusChanges.js";

async function withTask(t) {
  const standIn = await standInFor(t);
  const phone = await phoneFor(t, standIn, { speed: 50 });
  const connection = await phone.signIn("sakura", "staff");
  const manager = await standIn.signIn("sakura", "approver");
  const task = await manager.post("/tasks", {
    title: "シフト表",
    dueDate: "2020-01-01",
    assigneeId: connection.user.id,
  });
  await until(connection.socket.isReady);
  const { client } = connection.cache;
  await until(async () => {
    await feature.prefetch(connection, client);
    await client.prefetchQuery(dashboardQuery(connection));
    return totals(phone).join() === "1,0,0,1";
  });
  return { standIn, phone, connection, client, manager, task };
}

function totals(phone) {
  const { client } = phone.connection().cache;
  return [
    ...["todo", "doing", "done"].map(
      (status) =>
        client.getQueryData(taskListKey({ status, scope: "mine" }))?.pages[0]
          .total,
    ),
    client.getQueryData(["dashboard"])?.tasks.total,
  ];
}

const drained = (phone) =>
  until(() => phone.connection().outbox.entries().length === 0);

test("changes are applied once and in order despite a lost reply, and are on disk afterwards", async (t) => {
  const { standIn, phone, connection, manager, task } = await withTask(t);
  await standIn.control("faults", { method: "PATCH", dropReply: true });
  for (const status of ["doing", "done"])
    await connection.outbox.add(STATUS_CHANGE, { task, status });
  await drained(phone);

  assert.equal((await manager.get(`/tasks/${task.id}`)).status, "done");
  assert.equal((await standIn.requests(`/tasks/${task.id}`)).length, 4);
  phone.setNetwork(false);
  await phone.restart();
  assert.deepEqual(totals(phone), [0, 0, 1, 0]);
});

test("a change to a task that was handed to someone else is dropped, and the user is told", async (t) => {
  const { phone, connection, manager, task } = await withTask(t);
  phone.setNetwork(false);
  await connection.outbox.add(STATUS_CHANGE, { task, status: "done" });
  await manager.patch(`/tasks/${task.id}`, { assigneeId: manager.user.id });
  phone.setNetwork(true);

  const notice = await until(() => phone.notices[0]);
  assert.deepEqual([notice.type, notice.error], ["refused", "forbidden"]);
  assert.deepEqual(connection.outbox.entries(), []);
  assert.equal((await manager.get(`/tasks/${task.id}`)).status, "todo");
});

test("a listed task can be found and searched on the device until it is deleted", async (t) => {
  const { phone, connection, client, task } = await withTask(t);
  const search = (filter) =>
    narrowCachedList(client, connection.user, { status: "todo", ...filter })
      .pages[0].items;
  assert.deepEqual(findListedTask(client, task.id), task);
  assert.deepEqual(search({ scope: "mine", q: "ｼﾌﾄ" }), [task]);
  assert.deepEqual(search({ scope: "created" }), []);

  forgetTask(client, task.id);
  assert.equal(findListedTask(client, task.id), undefined);
  assert.deepEqual(totals(phone), [0, 0, 0, 0]);
});

test("part of a long list never claims that a search has no matches", async (t) => {
  const { connection, client, manager } = await withTask(t);
  await manager.post("/tasks", { title: "発注" });
  const filter = { status: "todo", scope: "all" };
  await client.cancelQueries();
  await client.fetchInfiniteQuery({
    ...taskListQuery(
      {
        request: (config) =>
          connection.request({ ...config, params: { ...filter, limit: 1 } }),
      },
      filter,
    ),
    staleTime: 0,
  });
  const search = (q) =>
    narrowCachedList(client, connection.user, { ...filter, q });
  assert.equal(search("発注"), undefined);
  assert.equal(search("シフト").pages[0].partial, true);
});
