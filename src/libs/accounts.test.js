import assert from "node:assert/strict";
import test from "node:test";
import { phoneFor } from "../../testing/device.js";
import { standInFor } from "../../testing/standIn.js";
import { isDrained, loggedUpdates, queueStatus } from "../../testing/tasks.js";
import { until } from "../../testing/until.js";
import { dashboardQuery } from "./home/queries.js";

const WORDS = "さくら苑だけの用件";

async function atSakura(t, options) {
  const standIn = await standInFor(t);
  const admin = await standIn.signIn("sakura", "admin");
  const phone = await phoneFor(t, standIn, options);
  const sakura = await phone.signIn("sakura", "both");
  const task = await admin.post("/tasks", {
    title: WORDS,
    assigneeId: sakura.user.id,
    dueDate: "2020-01-01",
  });
  await until(sakura.socket.isReady);
  await sakura.cache.client.fetchQuery(dashboardQuery(sakura));
  await sakura.cache.flush();
  assert.ok(phone.stored().includes(WORDS));
  return {
    ...{ standIn, phone, sakura, task },
    expire: () =>
      standIn.control("expire", { tokens: "refresh", locationCode: "sakura" }),
    deactivate: async () =>
      (await standIn.signIn("sakura", "admin")).patch(
        `/users/${sakura.user.id}`,
        { active: false },
      ),
    signedOut: () => until(() => !phone.connection("sakura")),
  };
}

for (const status of [400, 404, 422]) {
  test(`a ${status} from the refresh is not taken for the write's own refusal`, async (t) => {
    const { standIn, sakura, task } = await atSakura(t, { speed: 5 });
    await standIn.control("faults", { path: "/auth/refresh", status });
    await standIn.control("expire", { tokens: "access" });
    await queueStatus(sakura, task, "done");
    await until(() => isDrained(sakura));
    assert.deepEqual(loggedUpdates(standIn, "sakura"), [task.id]);
  });
}

test("the switcher and sign-out count the same unsent work, before and after an expiry", async (t) => {
  const { phone, sakura, task, expire, signedOut } = await atSakura(t);
  const shown = [];
  phone.setNetwork(false);
  await queueStatus(sakura, task, "done");
  const stop = sakura.subscribe(() => shown.push(sakura.status().unsent));
  for (const text of ["申", "申し", "申し送り"])
    await sakura.drafts.set("memo", text);
  stop();
  assert.deepEqual(shown, [2]);
  assert.equal(await phone.workspace.unsentWorkAt("sakura"), 2);
  await expire();
  phone.setNetwork(true);
  await signedOut();
  assert.equal(await phone.workspace.unsentWorkAt("sakura"), 2);
});

test("sign-out also counts words that a full disk could not take", async (t) => {
  const { phone, sakura } = await atSakura(t);
  phone.capacity = 0;
  await assert.rejects(sakura.drafts.set("memo", WORDS));
  assert.equal(await phone.workspace.unsentWorkAt("sakura"), 1);
});

test("the last keystrokes before a session ends are kept", async (t) => {
  const { phone, sakura } = await atSakura(t);
  for (const text of ["申し", "申し送り"])
    sakura.drafts.set("memo", text).catch(() => {});
  sakura.close();
  await sakura.store.read("outbox");
  await phone.restart();
  assert.equal(phone.connection().drafts.get("memo"), "申し送り");
});

async function followOffline({ phone, task }) {
  const target = { code: "sakura", targetType: "task", targetId: task.id };
  phone.setNetwork(false);
  await phone.workspace.follow(target);
  await phone.workspace.linkOpened(phone.workspace.state().link);
  assert.equal(phone.workspace.state().link, null);
}

test("a link opened in a dead spot outlives an expiry that is only noticed later", async (t) => {
  const setting = await atSakura(t);
  const { phone, task, expire, signedOut } = setting;
  await followOffline(setting);
  await expire();
  await phone.restart();
  phone.setNetwork(true);
  await signedOut();
  await phone.signIn("sakura", "both");
  assert.equal(phone.workspace.state().link?.targetId, task.id);
});

test("a link is done with once the server has answered", async (t) => {
  const setting = await atSakura(t);
  const { phone, sakura, expire, signedOut } = setting;
  await followOffline(setting);
  phone.setNetwork(true);
  await sakura.refreshProfile();
  await expire();
  await signedOut();
  await phone.signIn("sakura", "both");
  assert.equal(phone.workspace.state().link, null);
});

test("a session that ends at another location is announced", async (t) => {
  const { phone, expire } = await atSakura(t);
  await phone.signIn("yamato", "both");
  await expire();
  assert.deepEqual(await until(() => phone.notices[0]), {
    text: "locations.errors.session_expired",
    code: "sakura",
  });
});

test("a deactivated user's cache goes even if the app is killed on hearing of it", async (t) => {
  const { phone, deactivate } = await atSakura(t);
  const killed = new Promise((resolve) => {
    phone.onWrite = (key, text) =>
      text.includes("account_inactive") && resolve(phone.switchOff());
  });
  await deactivate();
  await killed;
  phone.onWrite = null;
  await phone.restart();
  await until(() => !phone.stored().includes(WORDS));
});

test("a user deactivated after their session expired loses the cache on trying to sign in", async (t) => {
  const { phone, expire, signedOut, deactivate } = await atSakura(t);
  await expire();
  await signedOut();
  await deactivate();
  const inactive = { code: "account_inactive" };
  await assert.rejects(phone.signIn("sakura", "inactive"), inactive);
  assert.ok(phone.stored().includes(WORDS));
  await assert.rejects(phone.signIn("sakura", "both"), inactive);
  assert.ok(!phone.stored().includes(WORDS));
});

test("a sign-out with the key store locked is revoked on the next launch", async (t) => {
  const { standIn, phone } = await atSakura(t);
  const { refreshToken } = JSON.parse(phone.secrets.get("session.sakura"));
  phone.keyStoreLocked = true;
  await assert.rejects(phone.workspace.signOut("sakura"));
  assert.ok(!phone.stored().includes(WORDS));
  phone.keyStoreLocked = false;
  await phone.restart();
  await until(() => phone.secrets.size === 0);
  const reply = await standIn.call("POST", "/auth/refresh", { refreshToken });
  assert.equal(reply.status, 401);
});

for (const code of ["yamato", "demo"]) {
  test(`a slow answer for "${code}" does not pull away someone who gave up on it`, async (t) => {
    const { standIn, phone } = await atSakura(t);
    const path = code === "demo" ? "/auth/demo" : `/locations/${code}`;
    await standIn.control("faults", { path, delayReply: 2000 });
    const entry = new AbortController();
    const opening = phone.workspace.open(code, entry.signal);
    await until(async () => (await standIn.requests(path)).length > 0);
    entry.abort();
    await assert.rejects(opening, { code: "cancelled" });
    assert.equal(phone.workspace.state().activeCode, "sakura");
  });
}
