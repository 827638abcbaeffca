import assert from "node:assert/strict";
import test from "node:test";
import { isDeepStrictEqual } from "node:util";
import { createPhone } from "../../testing/device.js";
import { oldDevice, startOldStandIn } from "../../testing/format1/index.js";
import { until } from "../../testing/until.js";

async function openOldPhone(t) {
  const standIn = await startOldStandIn();
  const phone = createPhone(standIn.apiUrl, {
    overrides: {
      clock: {
        now: standIn.service.clock.now,
        setTimeout: (act, delay) => setTimeout(act, delay).unref(),
        clearTimeout,
      },
    },
  });
  phone.disk = new Map(Object.entries(oldDevice.disk));
  phone.secrets = new Map(Object.entries(oldDevice.secrets));
  phone.setNetwork(false);
  await phone.launch();
  t.after(phone.kill);
  t.after(standIn.close);
  return { standIn, phone };
}

test("storage at format 1 opens offline with its codes, sessions and unsent work", async (t) => {
  const { phone } = await openOldPhone(t);
  const { saved, activeCode } = phone.workspace.state();
  assert.equal(activeCode, "sakura");
  assert.deepEqual(
    saved.map(({ code, hasSession, lastEmail }) => [
      code,
      hasSession,
      lastEmail,
    ]),
    [
      ["hajime", false, "staff@hajime.example"],
      ["yamato", true, "both@sample.example"],
      ["sakura", true, "approver@sakura.example"],
    ],
  );
  const { outbox, parts } = phone.connection();
  assert.deepEqual(
    outbox.entries().map(({ state, payload }) => [state, payload.body]),
    [
      ["refused", "屋台を手伝います"],
      ["waiting", "承知しました"],
      ["waiting", "10時に伺います"],
      ["waiting", undefined],
    ],
  );
  assert.deepEqual(
    parts.notes
      .listed()
      .map(({ title, body, unsent }) => [title, body, unsent])
      .sort(),
    [
      ["圏外のメモ", "倉庫の鍵", true],
      ["議事録", "一と二", true],
    ],
  );
});

test("its waiting work reaches the server once, with no new sign-in", async (t) => {
  const { standIn, phone } = await openOldPhone(t);
  const sakura = await standIn.signIn("sakura", "approver");
  const yamato = await standIn.signIn("yamato", "both");
  const all = async (account, path, field) =>
    (await account.get(path)).items.map((each) => each[field]);
  const [roomId] = await all(sakura, "/rooms", "id");
  const onServer = async () => ({
    messages: await all(sakura, `/rooms/${roomId}/messages`, "body"),
    notes: (await all(sakura, "/notes", "body")).sort(),
    tasks: [
      ...(await all(sakura, "/tasks", "status")),
      ...(await all(yamato, "/tasks", "status")),
    ],
    unread: (await sakura.get("/notifications")).unread,
    toRevoke: phone.workspace.state().revocations,
  });
  const expected = {
    messages: [
      "おはようございます",
      "記録です",
      "承知しました",
      "10時に伺います",
    ],
    notes: ["一と二", "倉庫の鍵", "内線 12"],
    tasks: ["done", "done", "done"],
    unread: 0,
    toRevoke: [],
  };

  phone.setNetwork(true);
  await until(async () => isDeepStrictEqual(await onServer(), expected)).catch(
    async () => assert.deepEqual(await onServer(), expected),
  );
  const revoked = await standIn.call("POST", "/auth/refresh", {
    refreshToken: Object.entries(oldDevice.secrets).find(([key]) =>
      key.startsWith("revoke."),
    )[1],
  });
  assert.equal(revoked.status, 401);
  assert.deepEqual([...phone.workspace.connections.keys()].sort(), [
    "sakura",
    "yamato",
  ]);
  assert.deepEqual(phone.reports, []);
});
