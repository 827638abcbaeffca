import assert from "node:assert/strict";
import test from "node:test";
import { addHistory, numberedLines, talker } from "../../testing/chat.js";
import { standInFor } from "../../testing/standIn.js";
import { upload } from "../../testing/uploads.js";

async function setUp(t) {
  const standIn = await standInFor(t);
  const [staff, approver, admin] = await Promise.all(
    ["staff", "approver", "admin"].map((who) => talker(standIn, who)),
  );
  const room = await staff.startRoom("申し送り", approver);
  return { standIn, staff, approver, admin, room, path: `/rooms/${room.id}` };
}

test("a pair is reused, and adding to it starts a new room without its messages", async (t) => {
  const { staff, approver, admin } = await setUp(t);
  const pair = await staff.startRoom("　", approver);
  assert.equal(pair.isPair, true);
  assert.equal((await approver.startRoom(undefined, staff)).id, pair.id);
  await staff.say(pair.id, "二人だけの話");
  const group = await staff.patch(`/rooms/${pair.id}`, { add: [admin.id] });
  assert.notEqual(group.id, pair.id);
  assert.deepEqual(group.memberIds, [staff.id, approver.id, admin.id]);
  assert.deepEqual(await admin.bodiesIn(group.id), []);
  assert.equal((await admin.call("GET", `/rooms/${pair.id}`)).status, 404);
  await staff.patch(`/rooms/${pair.id}`, { leave: true });
  assert.notEqual((await approver.startRoom("", staff)).id, pair.id);
});

test("a room needs other active people, at most 500, and a short name", async (t) => {
  const { staff, approver } = await setUp(t);
  for (const [body, fields] of [
    [{ memberIds: [] }, { memberIds: "no_members" }],
    [{ memberIds: [staff.id] }, { memberIds: "no_members" }],
    [{ memberIds: ["nobody"] }, { memberIds: "unknown_person" }],
    [{ memberIds: numberedLines(500) }, { memberIds: "too_many_members" }],
    [
      { memberIds: [approver.id], name: "あ".repeat(201) },
      { name: "too_long" },
    ],
  ])
    assert.deepEqual(
      (await staff.call("POST", "/rooms", body)).body.fields,
      fields,
    );
  assert.equal((await staff.get("/rooms")).items.length, 1);
});

test("only members see a room, an administrator included, and leaving ends that", async (t) => {
  const { staff, approver, admin, room, path } = await setUp(t);
  await approver.patch(path, { leave: true });
  await staff.say(room.id, "内緒");
  for (const outsider of [admin, approver]) {
    assert.deepEqual((await outsider.get("/rooms")).items, []);
    assert.ok(!outsider.socket.frames.some(({ type }) => type === "message"));
    for (const [method, url, body] of [
      ["GET", path],
      ["GET", `${path}/messages`],
      ["PATCH", path, { add: [outsider.id] }],
    ])
      assert.equal((await outsider.call(method, url, body)).status, 404);
    assert.equal((await outsider.say(room.id, "入れて")).status, 404);
  }
});

test("a repeated clientId is echoed again and stored once; the log and notifications hold no text", async (t) => {
  const { standIn, staff, approver, room } = await setUp(t);
  const first = await staff.say(room.id, "秘密の言葉", { clientId: "same" });
  assert.deepEqual(
    await staff.say(room.id, "秘密の言葉", { clientId: "same" }),
    first,
  );
  await staff.say(room.id, "秘密の続き");
  assert.deepEqual(await approver.bodiesIn(room.id), [
    "秘密の言葉",
    "秘密の続き",
  ]);
  const { db } = standIn.service.directory.find("sakura");
  const log = db.all("SELECT * FROM operationLogs");
  const notifications = db.all("SELECT * FROM notifications");
  assert.deepEqual(
    log.map(({ targetType }) => targetType),
    ["room", "message", "message"],
  );
  assert.deepEqual(
    notifications.map(({ userId, reason }) => [userId, reason]),
    [[approver.id, "message"]],
  );
  assert.doesNotMatch(JSON.stringify(log), /秘密|申し送り/);
  assert.doesNotMatch(JSON.stringify(notifications), /秘密/);
});

test("a body is text of 1 to 4,000 code points", async (t) => {
  const { staff, room } = await setUp(t);
  for (const body of [
    "😀".repeat(4000),
    "<b>太字</b> '); DROP TABLE messages; --",
    "①\n㎡",
  ])
    assert.equal((await staff.say(room.id, body)).body, body);
  assert.deepEqual((await staff.say(room.id, "😀".repeat(4001))).fields, {
    body: "too_long",
  });
  assert.deepEqual((await staff.say(room.id, "　\n")).fields, {
    body: "required",
  });
});

test("unread counts follow the read mark, which never moves back", async (t) => {
  const { staff, approver, room, path } = await setUp(t);
  const messages = [];
  for (const body of numberedLines(3))
    messages.push(await staff.say(room.id, body));
  await approver.say(room.id, "自分の発言");
  async function countsAfterReading({ id }) {
    approver.socket.frames.length = 0;
    approver.socket.send({ type: "read", roomId: room.id, messageId: id });
    await approver.socket.next(({ type }) => type === "read");
    const home = await approver.get("/dashboard");
    const { items } = await approver.get("/rooms");
    return [
      items[0].unreadCount,
      home.unreadMessages,
      home.unreadNotifications,
    ];
  }
  assert.deepEqual(await countsAfterReading(messages[1]), [1, 1, 1]);
  assert.deepEqual(await countsAfterReading(messages[0]), [1, 1, 1]);
  assert.deepEqual(await countsAfterReading(messages[2]), [0, 0, 0]);
  const { reads } = await staff.get(path);
  assert.equal(reads[1].lastReadAt, messages[2].createdAt);
});

test("pages run both ways without a gap, and search folds kana and width", async (t) => {
  const { standIn, staff, room, path } = await setUp(t);
  const bodies = ["シフト表を更新", ...numberedLines(24)];
  const [first] = addHistory(standIn, room.id, staff.id, bodies);
  async function walk(side, start) {
    const pages = [];
    let cursor = start;
    do {
      const page = await staff.get(
        `${path}/messages?limit=7${cursor ? `&${side}=${cursor}` : ""}`,
      );
      pages.push(page.items.map(({ body }) => body));
      cursor = page.nextCursor;
    } while (cursor);
    return pages;
  }
  assert.deepEqual((await walk("before")).reverse().flat(), bodies);
  assert.deepEqual((await walk("after", first.id)).flat(), bodies.slice(1));
  const found = await staff.get(
    `${path}/messages?q=${encodeURIComponent("ｼﾌﾄ 更新")}`,
  );
  assert.deepEqual(found.items, [first]);
  assert.equal(
    (await staff.call("GET", `${path}/messages?after=unknown`)).status,
    422,
  );
});

test("an attachment is one's own chat upload, and only members can fetch it", async (t) => {
  const { staff, approver, admin, room, path } = await setUp(t);
  const { body: file } = await upload(staff, "記録.txt", "記録", {
    purpose: "chat",
  });
  const { body: shared } = await upload(staff, "共有.txt", "共有");
  const statusFor = async (who) =>
    (await who.call("GET", `/files/${file.id}`)).status;
  assert.equal(await statusFor(approver), 404);
  assert.equal(
    (await approver.say(room.id, "", { attachmentFileId: file.id })).status,
    422,
  );
  assert.equal(
    (await staff.say(room.id, "", { attachmentFileId: shared.id })).status,
    422,
  );
  await staff.say(room.id, "", { attachmentFileId: file.id });
  assert.deepEqual(
    [await statusFor(approver), await statusFor(admin)],
    [200, 404],
  );
  await approver.patch(path, { leave: true });
  assert.equal(await statusFor(approver), 404);
});

test("the demo's rooms and dashboard agree on what is unread", async (t) => {
  const visitor = await (await standInFor(t)).signIn("demo");
  const { items } = await visitor.get("/rooms");
  assert.deepEqual(
    items.map(({ unreadCount }) => unreadCount),
    [3, 1, 0, 0],
  );
  assert.equal((await visitor.get("/dashboard")).unreadMessages, 4);
});
