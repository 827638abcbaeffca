import assert from "node:assert/strict";
import test from "node:test";
import { addHistory, numberedLines, talker } from "../../../testing/chat.js";
import { phoneFor } from "../../../testing/device.js";
import { standInFor } from "../../../testing/standIn.js";
import { until } from "../../../testing/until.js";
import { STATUS_CHANGE } from "../tasks/statusChanges.js";
import { conversationOf, MESSAGE } from "./conversation.js";
import {
  loadOlderPage,
  ROOMS_KEY,
  roomsQuery,
  timelineKey,
  timelineQuery,
} from "./queries.js";

async function setUp(t, options) {
  const standIn = await standInFor(t);
  const [me, other] = await Promise.all(
    ["both", "staff"].map((who) => talker(standIn, who)),
  );
  const room = await other.startRoom("申し送り", me);
  const phone = await phoneFor(t, standIn, options);
  await phone.signIn("sakura", "both");
  const here = () => phone.connection("sakura");
  const client = () => here().cache.client;
  const timeline = () => client().getQueryData(timelineKey(room.id));
  const app = {
    here,
    client,
    timeline,
    connected: () => until(() => here().socket.isReady()),
    open: () => client().fetchQuery(timelineQuery(here(), room.id)),
    send: (body, roomId = room.id) =>
      here().outbox.add(MESSAGE, { roomId, body }),
    drained: () => until(() => here().outbox.entries().length === 0),
    unread: () => client().getQueryData(ROOMS_KEY)[0].unreadCount,
    bubbles: () =>
      conversationOf(
        timeline()?.messages ?? [],
        here().outbox.entries(),
        room.id,
        me.id,
      ).map(({ body, state }) => (state ? `${body} (${state})` : body)),
  };
  await app.connected();
  await client().fetchQuery(roomsQuery(here()));
  await app.open();
  return { standIn, me, other, room, phone, app };
}

test("the echo is lost and the app restarts: one message, one bubble", async (t) => {
  const { standIn, other, room, phone, app } = await setUp(t);
  await standIn.control("sockets", { action: "lose-replies" });
  await app.send("届いた？");
  await until(async () => (await other.bodiesIn(room.id)).length === 1);
  await app.open();
  phone.setNetwork(false);
  await phone.restart();
  assert.deepEqual(app.bubbles(), ["届いた？ (waiting)"]);
  phone.setNetwork(true);
  await app.open();
  assert.deepEqual(app.bubbles(), ["届いた？"]);
  await app.drained();
  assert.deepEqual(app.bubbles(), ["届いた？"]);
  assert.deepEqual(await other.bodiesIn(room.id), ["届いた？"]);
});

test("a socket that swallows frames is noticed, and the message is delivered once", async (t) => {
  const { standIn, other, room, app } = await setUp(t, { speed: 10 });
  await standIn.control("sockets", { action: "silence" });
  await app.send("聞こえますか");
  await app.drained();
  assert.deepEqual(app.bubbles(), ["聞こえますか"]);
  assert.deepEqual(await other.bodiesIn(room.id), ["聞こえますか"]);
});

for (const restarts of [false, true])
  test(`120 missed and the 121st live before catch-up${restarts ? ", then a restart" : ""}: all there, once, in order`, async (t) => {
    const { standIn, other, room, phone, app } = await setUp(t);
    const lines = numberedLines(122);
    await other.say(room.id, lines[0]);
    await until(() => app.bubbles().length === 1);
    phone.setNetwork(false);
    addHistory(standIn, room.id, other.id, lines.slice(1, -1));
    phone.setNetwork(true);
    await app.connected();
    const path = `/rooms/${room.id}/messages`;
    await standIn.control("faults", { path, status: 503 });
    await other.say(room.id, lines.at(-1));
    await until(() => app.client().getQueryState(timelineKey(room.id)).error);
    assert.deepEqual(app.bubbles(), [lines[0], lines.at(-1)]);
    if (restarts) {
      await app.here().cache.flush();
      await phone.restart();
    }
    await app.open();
    assert.deepEqual(app.bubbles(), lines);
  });

test("a live message beyond a gap has the gap filled, with its room not open", async (t) => {
  const { standIn, other, room, phone, app } = await setUp(t);
  addHistory(standIn, room.id, other.id, ["圏外の間"]);
  phone.setForeground(true);
  const { id } = await other.say(room.id, "復帰後");
  await until(() => app.timeline().continuousTo === id);
  assert.deepEqual(app.bubbles(), ["圏外の間", "復帰後"]);
});

test("sending in one room does not cancel another's catch-up", async (t) => {
  const { standIn, me, other, room, phone, app } = await setUp(t);
  const second = await other.startRoom("送迎", me);
  addHistory(standIn, room.id, other.id, ["圏外の間"]);
  phone.setForeground(true);
  const path = `/rooms/${room.id}/messages`;
  await standIn.control("faults", { path, delayReply: 300 });
  await Promise.all([app.open(), app.send("別の話", second.id)]);
  assert.deepEqual(app.bubbles(), ["圏外の間"]);
});

test("a message that arrives while catch-up is on its way back is kept", async (t) => {
  const { standIn, other, room, phone, app } = await setUp(t);
  phone.setForeground(true);
  const path = `/rooms/${room.id}/messages`;
  await standIn.control("faults", { path, delayReply: 300 });
  const opening = app.open();
  await until(async () => (await standIn.requests(path)).length === 2);
  await other.say(room.id, "行き違い");
  await opening;
  await until(() => app.bubbles().length === 1);
  assert.equal(app.timeline().continuousTo, app.timeline().messages[0].id);
});

test("after missing thousands, the room starts from its latest page and pages back without a gap", async (t) => {
  const { standIn, other, room, phone, app } = await setUp(t);
  await other.say(room.id, "昔の話");
  await until(() => app.bubbles().length === 1);
  const lines = numberedLines(1200);
  addHistory(standIn, room.id, other.id, lines);
  phone.setForeground(true);
  await app.open();
  assert.deepEqual(app.bubbles(), lines.slice(-40));
  await loadOlderPage(app.here(), app.client(), room.id);
  assert.deepEqual(app.bubbles(), lines.slice(-80));
});

test("three messages in two rooms and a task change, queued in one tick, arrive in order after a restart", async (t) => {
  const { standIn, me, other, room, phone, app } = await setUp(t);
  const second = await other.startRoom("送迎", me);
  const task = await me.post("/tasks", { title: "点検" });
  phone.setNetwork(false);
  await Promise.all([
    app.send("一"),
    app.send("二", second.id),
    app.here().outbox.add(STATUS_CHANGE, { task, status: "done" }),
    app.send("三"),
  ]);
  await phone.restart();
  phone.setNetwork(true);
  await app.drained();
  const { db } = standIn.service.directory.find("sakura");
  const arrivals = db.all(
    `SELECT coalesce(body, targetName) AS what FROM operationLogs LEFT JOIN messages ON messages.id = targetId
     WHERE actorId = :id ORDER BY operationLogs.rowid`,
    { id: me.id },
  );
  assert.deepEqual(
    arrivals.slice(1).map(({ what }) => what),
    ["一", "二", "点検", "三"],
  );
  assert.deepEqual(await other.bodiesIn(room.id), ["一", "三"]);
});

test("leaving on another device refuses the waiting send, keeps its text and holds up nothing", async (t) => {
  const { me, other, room, phone, app } = await setUp(t);
  const second = await other.startRoom("送迎", me);
  phone.setNetwork(false);
  await app.send("間に合わず");
  await app.send("こちらは届く", second.id);
  await me.patch(`/rooms/${room.id}`, { leave: true });
  phone.setNetwork(true);
  await until(async () => (await other.bodiesIn(second.id)).length === 1);
  await phone.restart();
  assert.deepEqual(app.bubbles(), ["間に合わず (refused)"]);
  assert.deepEqual(
    phone.notices.map(({ type }) => type),
    ["refused"],
  );
  assert.deepEqual(await other.bodiesIn(room.id), []);
});

test("a room that was left is wiped from the device", async (t) => {
  const { me, other, room, phone, app } = await setUp(t);
  await other.say(room.id, "部外秘");
  await until(() => app.bubbles().length === 1);
  await app.here().cache.flush();
  assert.match(phone.stored(), /部外秘/);
  await me.patch(`/rooms/${room.id}`, { leave: true });
  await app.client().fetchQuery({ ...roomsQuery(app.here()), staleTime: 0 });
  await until(() => !phone.stored().includes("部外秘"));
});

test("someone added back to a room catches up on what was said meanwhile", async (t) => {
  const { me, other, room, app } = await setUp(t);
  await other.say(room.id, "前");
  await me.patch(`/rooms/${room.id}`, { leave: true });
  await other.say(room.id, "不在中");
  await other.patch(`/rooms/${room.id}`, { add: [me.id] });
  await other.say(room.id, "後");
  await until(() => app.bubbles().includes("後"));
  await app.open();
  assert.deepEqual(app.bubbles(), ["前", "不在中", "後"]);
});

test("a message confirmed while another location was open is there on switching back offline", async (t) => {
  const { standIn, other, room, phone, app } = await setUp(t);
  await standIn.control("sockets", { action: "silence" });
  await app.send("切り替え前に送信");
  await phone.signIn("yamato", "both");
  await standIn.control("sockets", { action: "drop" });
  await until(() => app.here().outbox.entries()[0].state === "confirmed");
  phone.setNetwork(false);
  await phone.workspace.open("sakura");
  assert.deepEqual(app.bubbles(), ["切り替え前に送信"]);
  await app.drained();
  await phone.restart();
  assert.deepEqual(app.bubbles(), ["切り替え前に送信"]);
  assert.deepEqual(await other.bodiesIn(room.id), ["切り替え前に送信"]);
});

test("reading offline clears the count at once, survives a restart and reaches the server", async (t) => {
  const { me, other, room, phone, app } = await setUp(t);
  await other.say(room.id, "一");
  const last = await other.say(room.id, "二");
  await until(() => app.unread() === 2);
  await app.here().cache.flush();
  phone.setNetwork(false);
  app.here().parts.chat.markRead(last);
  assert.equal(app.unread(), 0);
  await until(() => phone.stored().includes("messageId"));
  await phone.restart();
  assert.equal(app.unread(), 0);
  phone.setNetwork(true);
  await until(async () => (await me.get("/dashboard")).unreadMessages === 0);
  await until(() => !phone.stored().includes("messageId"));
});

test("reading on another device clears the count here", async (t) => {
  const { me, other, room, app } = await setUp(t);
  const { id } = await other.say(room.id, "一");
  await until(() => app.unread() === 1);
  me.socket.send({ type: "read", roomId: room.id, messageId: id });
  await until(() => app.unread() === 0);
});

test("after leaving and being added back, the count is the server's and can be read away", async (t) => {
  const { me, other, room, app } = await setUp(t);
  const message = await other.say(room.id, "一");
  const onServer = async () => (await me.get("/dashboard")).unreadMessages;
  await until(() => app.unread() === 1);
  app.here().parts.chat.markRead(message);
  await until(async () => (await onServer()) === 0);
  await me.patch(`/rooms/${room.id}`, { leave: true });
  await other.patch(`/rooms/${room.id}`, { add: [me.id] });
  await app.client().fetchQuery({ ...roomsQuery(app.here()), staleTime: 0 });
  assert.deepEqual([app.unread(), await onServer()], [1, 1]);
  app.here().parts.chat.markRead(message);
  await until(async () => (await onServer()) === 0);
});

test("prefetch stores each room's latest page for a dead spot", async (t) => {
  const { standIn, me, other, phone, app } = await setUp(t);
  const second = await other.startRoom("送迎", me);
  addHistory(standIn, second.id, other.id, ["圏外で読む", "最後の行"]);
  await app.here().cache.refresh();
  app.here().prefetch();
  await until(() => phone.stored().includes("圏外で読む"));
});
