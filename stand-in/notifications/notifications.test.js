import assert from "node:assert/strict";
import { test } from "node:test";
import { standInFor } from "../../testing/standIn.js";

async function office(t) {
  const standIn = await standInFor(t);
  const [admin, staff] = await Promise.all(
    ["admin", "staff"].map((who) => standIn.signIn("sakura", who)),
  );
  const assign = (title, to = staff) =>
    admin.post("/tasks", { title, assigneeId: to.user.id });
  return { standIn, admin, staff, assign };
}

test("the list is one's own, newest first, paged and counted", async (t) => {
  const { admin, staff, assign } = await office(t);
  for (const title of ["一", "二", "三"]) await assign(title);
  await assign("自分用", admin);

  const first = await staff.get("/notifications?limit=2");
  const rest = await staff.get(`/notifications?cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...rest.items].map(({ title }) => title),
    ["三", "二", "一"],
  );
  assert.equal(first.items[0].actorName, admin.user.displayName);
  assert.equal(first.unread, 3);
  assert.equal((await staff.get("/dashboard")).unreadNotifications, 3);
  assert.deepEqual((await admin.get("/notifications")).items, []);
});

test("only its owner marks a notification read, and doing so again changes nothing", async (t) => {
  const { admin, staff, assign } = await office(t);
  await assign("一");
  const [{ id }] = (await staff.get("/notifications")).items;
  const path = `/notifications/${id}/read`;
  assert.equal((await admin.call("POST", path)).status, 404);
  assert.equal((await staff.get("/notifications")).unread, 1);

  await staff.post(path);
  const read = await staff.get("/notifications");
  await staff.post(path);
  assert.equal(read.unread, 0);
  assert.deepEqual(await staff.get("/notifications"), read);
});

test("mark all read spares what came later, even in the same millisecond", async (t) => {
  const { standIn, staff, assign } = await office(t);
  const frozen = Date.now();
  standIn.service.clock.now = () => frozen;
  await assign("見た");
  const [seen] = (await staff.get("/notifications")).items;
  await assign("まだ");
  await staff.post("/notifications/read-all", { upTo: seen.createdAt });

  const { items } = await staff.get("/notifications");
  assert.deepEqual(
    items.filter(({ readAt }) => !readAt).map(({ title }) => title),
    ["まだ"],
  );
  const refused = await staff.call("POST", "/notifications/read-all", {});
  assert.deepEqual(refused.body.fields, { upTo: "required" });
});

test("an alert reaches only sessions with a device, and holds nothing of the record", async (t) => {
  const { standIn, staff, assign } = await office(t);
  const tablet = await standIn.socket(await standIn.signIn("sakura", "staff"));
  const phone = await standIn.socket(staff);
  await staff.post("/devices", { token: "phone", platform: "ios" });
  const task = await assign("ご家族への連絡");
  const later = await assign("次");
  await tablet.next(({ targetId }) => targetId === later.id);

  const { items } = await staff.get("/notifications");
  assert.deepEqual(await phone.next(({ type }) => type === "alert"), {
    type: "alert",
    kind: "task",
    reason: "assigned",
    title: "タスクが割り当てられました",
    locationCode: "sakura",
    targetType: "task",
    targetId: task.id,
    notificationId: items[1].id,
  });
  assert.ok(!tablet.frames.some(({ type }) => type === "alert"));
});

test("the demo has unread notifications of all five kinds, none from the future", async (t) => {
  const standIn = await standInFor(t);
  const visitor = await standIn.signIn("demo");
  const { items } = await visitor.get("/notifications");
  assert.deepEqual(
    new Set(items.filter(({ readAt }) => !readAt).map(({ kind }) => kind)),
    new Set(["chat", "approval", "task", "schedule", "system"]),
  );
  assert.ok(Date.parse(items[0].createdAt) <= Date.now());
});
