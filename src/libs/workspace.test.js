import assert from "node:assert/strict";
import test from "node:test";
import { phoneFor } from "../../testing/device.js";
import { standInFor } from "../../testing/standIn.js";
import { isDrained, loggedUpdates, queueStatus } from "../../testing/tasks.js";
import { until } from "../../testing/until.js";
import { listTasks } from "../api/tasks.js";
import { taskListQuery } from "./tasks/queries.js";

const SECRET = "さくら苑だけの用件";
const ALL = { status: "todo", scope: "all" };

async function withTask(t, who = "both") {
  const standIn = await standInFor(t);
  const author = await standIn.signIn("sakura", who);
  const task = await author.post("/tasks", { title: SECRET });
  const phone = await phoneFor(t, standIn);
  return {
    standIn,
    author,
    task,
    phone,
    sakura: await phone.signIn("sakura", who),
  };
}

const loadTasks = (connection) =>
  connection.cache.client.fetchInfiniteQuery(taskListQuery(connection, ALL));
const inMemory = ({ cache }) => JSON.stringify(cache.client.getQueriesData({}));
const keysHolding = (phone, text) =>
  [...phone.disk]
    .filter(([, value]) => value.includes(text))
    .map(([key]) => key);

for (const route of [["yamato"], ["yamato", "sakura", "yamato"]]) {
  test(`a late reply and socket event stay in their location, switching to ${route}`, async (t) => {
    const { standIn, author, phone, sakura } = await withTask(t);
    const yamato = await phone.signIn("yamato", "both");
    await phone.workspace.open("sakura");
    await until(sakura.socket.isReady);
    const frames = [];
    sakura.socket.onFrame((frame) => frames.push(frame.type));
    await standIn.control("faults", {
      path: "/tasks",
      locationCode: "sakura",
      delayReply: 300,
    });
    let reply;
    sakura.cache.client.prefetchQuery({
      queryKey: ["task", "late"],
      queryFn: () => (reply = listTasks(sakura.request)),
    });
    for (const code of route) await phone.workspace.open(code);
    assert.equal((await reply).items[0].title, SECRET);
    await author.post("/tasks", { title: SECRET });
    await until(() => frames.includes("changed"));

    await loadTasks(yamato);
    await yamato.cache.flush();
    assert.equal(sakura.cache, null);
    assert.ok(!inMemory(yamato).includes(SECRET));
    assert.deepEqual(
      keysHolding(phone, SECRET).filter((key) => !key.includes(":sakura:")),
      [],
    );
  });
}

test("switching back, offline, restores the cache from disk", async (t) => {
  const { phone, sakura } = await withTask(t);
  await loadTasks(sakura);
  await phone.signIn("yamato", "both");
  phone.setNetwork(false);
  await phone.workspace.open("sakura");
  assert.ok(inMemory(phone.connection()).includes(SECRET));
});

async function expiredWithUnsentWork(t) {
  const setting = await withTask(t);
  const { standIn, phone, sakura, task } = setting;
  await loadTasks(sakura);
  await standIn.control("faults", {
    method: "PATCH",
    status: 503,
    times: 1000,
  });
  await queueStatus(sakura, task, "done");
  await sakura.drafts.set("memo", SECRET);
  await standIn.control("expire", { tokens: "refresh" });
  phone.setForeground(true);
  await until(() => !phone.connection());
  await standIn.control("clear-faults");
  return setting;
}

test("the same user resumes their outbox and drafts after an expiry", async (t) => {
  const { standIn, phone, task } = await expiredWithUnsentWork(t);
  await phone.restart();
  const again = await phone.signIn("sakura", "both", () =>
    assert.fail("Nothing is discarded"),
  );
  await until(() => isDrained(again));
  assert.deepEqual(loggedUpdates(standIn, "sakura"), [task.id]);
  assert.equal(again.drafts.get("memo"), SECRET);
});

test("someone else is warned, then sees and sends nothing of the previous user's", async (t) => {
  const { standIn, phone } = await expiredWithUnsentWork(t);
  const warnings = [];
  assert.equal(
    await phone.signIn("sakura", "admin", (count) => !warnings.push(count)),
    undefined,
  );
  assert.deepEqual(warnings, [2]);
  assert.ok(phone.stored().includes(SECRET));

  const other = await phone.signIn("sakura", "admin");
  await until(other.socket.isReady);
  assert.deepEqual(
    [
      other.outbox.entries(),
      other.drafts.list(),
      keysHolding(phone, SECRET),
      loggedUpdates(standIn, "sakura"),
    ],
    [[], [], [], []],
  );
});

test("signing out offline wipes that location, keeps its code, and revokes the session later", async (t) => {
  const { standIn, phone, sakura, task } = await withTask(t);
  await loadTasks(sakura);
  await phone.signIn("yamato", "both");
  const { refreshToken } = JSON.parse(phone.secrets.get("session.sakura"));
  phone.setNetwork(false);
  await queueStatus(sakura, task, "done");
  await phone.workspace.signOut("sakura");
  await assert.rejects(sakura.drafts.set("late", SECRET), {
    code: "signed_out",
  });
  assert.deepEqual(keysHolding(phone, SECRET), []);
  assert.deepEqual(
    phone.workspace
      .state()
      .saved.map(({ code, hasSession }) => [code, hasSession]),
    [
      ["sakura", false],
      ["yamato", true],
    ],
  );

  await phone.restart();
  phone.setNetwork(true);
  await until(() => phone.secrets.size === 1);
  assert.equal(
    (await standIn.call("POST", "/auth/refresh", { refreshToken })).status,
    401,
  );
  await phone.workspace.forget("sakura");
  assert.ok(!phone.stored().includes("sakura"));
});

test("the demo's nightly reset drops its outbox and takes a new session", async (t) => {
  const standIn = await standInFor(t);
  const phone = await phoneFor(t, standIn);
  await standIn.control("clock", { now: "2031-05-01T17:00:00Z" });
  await phone.workspace.open("demo");
  const before = phone.connection();
  await (await standIn.signIn("demo")).post("/tasks", { title: SECRET });
  await before.drafts.set("memo", SECRET);
  await loadTasks(before);
  await standIn.control("clock", { now: "2031-05-01T17:59:00Z" });
  assert.equal(
    (await listTasks(before.request, { q: SECRET })).items.length,
    1,
  );

  const shown = new Set();
  phone.workspace.subscribe(() => shown.add(Boolean(phone.connection())));
  await standIn.control("clock", { now: "2031-05-01T18:00:00Z" });
  phone.setForeground(true);
  await until(() => phone.connection() !== before);
  assert.deepEqual([...shown], [true]);
  assert.deepEqual(
    (await listTasks(phone.connection().request, { q: SECRET })).items,
    [],
  );
  assert.deepEqual(keysHolding(phone, SECRET), []);
});

test("another location's counts are read with its own token, and unknown is not zero", async (t) => {
  const { phone, sakura } = await withTask(t);
  await phone.signIn("yamato", "both");
  await sakura.refreshCounts();
  assert.deepEqual(sakura.status().counts, { approvals: 0, messages: 0 });
  phone.setNetwork(false);
  assert.equal(sakura.status().counts, null);
});

test("each location keeps its colour when another is removed", async (t) => {
  const { phone } = await withTask(t);
  await phone.workspace.open("yamato");
  await phone.workspace.forget("sakura");
  await phone.workspace.open("hajime");
  assert.deepEqual(
    phone.workspace.state().saved.map(({ code, colour }) => [code, colour]),
    [
      ["yamato", 1],
      ["hajime", 0],
    ],
  );
});
