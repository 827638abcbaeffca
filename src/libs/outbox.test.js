import assert from "node:assert/strict";
import test from "node:test";
import { phoneFor } from "../../testing/device.js";
import { standInFor } from "../../testing/standIn.js";
import { isDrained, loggedUpdates, queueStatus } from "../../testing/tasks.js";
import { until } from "../../testing/until.js";
import { isStuck, isUnsent } from "./outbox.js";

async function withTasks(t, options) {
  const standIn = await standInFor(t);
  const author = await standIn.signIn("sakura", "both");
  const tasks = [
    await author.post("/tasks", { title: "一" }),
    await author.post("/tasks", { title: "二" }),
  ];
  const phone = await phoneFor(t, standIn, options);
  return {
    standIn,
    author,
    tasks,
    phone,
    connection: await phone.signIn("sakura", "both"),
  };
}

const MOMENTS = {
  "the outbox write": async () => {},
  async "the send"({ standIn, phone }) {
    await standIn.control("faults", { method: "PATCH", delayReply: 60_000 });
    phone.setNetwork(true);
    await until(() => loggedUpdates(standIn, "sakura").length === 1);
  },
  "the server's answer": ({ phone }) =>
    new Promise((resolve) => {
      phone.onWrite = (key, text) =>
        text.includes('"confirmed"') && resolve(phone.switchOff());
      phone.setNetwork(true);
    }),
};

for (const [moment, reach] of Object.entries(MOMENTS)) {
  test(`killed after ${moment}, each change applies once and in order`, async (t) => {
    const setting = await withTasks(t);
    const {
      standIn,
      author,
      phone,
      connection,
      tasks: [first, second],
    } = setting;
    phone.setNetwork(false);
    await Promise.all([
      queueStatus(connection, first, "doing"),
      queueStatus(connection, second, "done"),
      queueStatus(connection, first, "done"),
    ]);
    await reach(setting);
    phone.onWrite = null;
    await phone.restart();
    phone.setNetwork(true);
    await until(() => phone.connection().outbox.entries().length === 0);
    assert.deepEqual(loggedUpdates(standIn, "sakura"), [
      first.id,
      second.id,
      first.id,
    ]);
    assert.equal((await author.get(`/tasks/${first.id}`)).status, "done");
  });
}

for (const status of [400, 403, 404, 409, 422]) {
  test(`a ${status} drops the entry with a notice, and the next one goes`, async (t) => {
    const { standIn, phone, connection, tasks } = await withTasks(t);
    await standIn.control("faults", { method: "PATCH", status });
    await Promise.all(
      tasks.map((task) => queueStatus(connection, task, "done")),
    );
    await until(() => isDrained(connection));
    assert.deepEqual(loggedUpdates(standIn, "sakura"), [tasks[1].id]);
    assert.deepEqual(
      phone.notices.map(({ type, code }) => [type, code]),
      [["refused", "sakura"]],
    );
  });
}

test("408, 429 and 5xx are retried, also for a location that is not open", async (t) => {
  const { standIn, phone, connection, tasks } = await withTasks(t, {
    speed: 5,
  });
  await phone.signIn("yamato", "both");
  for (const status of [408, 429, 500])
    await standIn.control("faults", { method: "PATCH", status });
  await queueStatus(connection, tasks[0], "done");
  await until(() => isDrained(connection));
  assert.deepEqual(
    [loggedUpdates(standIn, "sakura"), phone.notices],
    [[tasks[0].id], []],
  );
});

test("after five server errors an entry can be discarded, which frees the rest", async (t) => {
  const { standIn, connection, tasks } = await withTasks(t, { speed: 5 });
  await standIn.control("faults", {
    method: "PATCH",
    path: `/tasks/${tasks[0].id}`,
    status: 500,
    times: 1000,
  });
  await Promise.all(tasks.map((task) => queueStatus(connection, task, "done")));
  const stuck = await until(() => connection.outbox.entries().find(isStuck));
  assert.deepEqual(
    [
      stuck.serverFaults,
      connection.isOnline(),
      loggedUpdates(standIn, "sakura"),
    ],
    [5, true, []],
  );
  await connection.outbox.discard(stuck.clientId);
  await until(() => isDrained(connection));
  assert.deepEqual(loggedUpdates(standIn, "sakura"), [tasks[1].id]);
});

test("when even the outbox cannot be written, the entry is refused and never shown", async (t) => {
  const { phone, connection, tasks } = await withTasks(t);
  phone.capacity = 0;
  await assert.rejects(queueStatus(connection, tasks[0], "done"), {
    code: "storage_full",
  });
  assert.deepEqual(connection.outbox.entries(), []);
});

test("a full outbox refuses more, and what it holds is still sent", async (t) => {
  const { author, phone, connection } = await withTasks(t);
  const people = (await author.get("/people")).items;
  const room = await author.post("/rooms", {
    name: "班",
    memberIds: people.filter(({ active }) => active).map(({ id }) => id),
  });
  const queue = () =>
    connection.outbox.add("message", {
      roomId: room.id,
      body: "あ".repeat(4000),
    });
  phone.setNetwork(false);
  await assert.rejects(
    async () => {
      for (let count = 0; count < 100; count += 1) await queue();
    },
    { code: "outbox_full" },
  );
  const held = connection.outbox.entries().length;
  // At a location that is not open, every entry keeps its result too.
  await phone.workspace.leave();
  phone.setNetwork(true);
  await until(() => !connection.outbox.entries().some(isUnsent));
  const { items } = await author.get(`/rooms/${room.id}/messages?limit=200`);
  assert.equal(items.length, held);
});
