import assert from "node:assert/strict";
import { test } from "node:test";
import { everyPage } from "../../src/api/replies.js";
import { byDueDate, matchesTaskFilter } from "../../src/rules/tasks.js";
import { standInFor } from "../../testing/standIn.js";

async function workplace(t) {
  const standIn = await standInFor(t);
  const [staff, manager, admin, colleague] = await Promise.all(
    ["staff", "approver", "admin", "both"].map((who) =>
      standIn.signIn("sakura", who),
    ),
  );
  return { standIn, staff, manager, admin, colleague };
}

const titles = ({ items }) => items.map(({ title }) => title);

test("a new task is mine, normal and to do, whatever else is claimed", async (t) => {
  const { staff, admin } = await workplace(t);
  const { status, body } = await staff.call("POST", "/tasks", {
    title: "　発注 ",
    description: " ",
    createdBy: admin.user.id,
  });
  assert.equal(status, 201);
  assert.deepEqual(body, {
    id: body.id,
    updatedAt: body.updatedAt,
    title: "発注",
    description: null,
    dueDate: null,
    priority: "normal",
    status: "todo",
    assigneeId: staff.user.id,
    createdBy: staff.user.id,
  });
});

test("bad input is refused at its field and stores nothing", async (t) => {
  const { standIn, staff } = await workplace(t);
  const inactive = (await staff.get("/people")).items.find((p) => !p.active);
  const outsider = await standIn.signIn("yamato", "staff");
  const longest = await staff.post("/tasks", {
    title: "𠮷".repeat(200),
    description: "𠮷".repeat(4000),
  });
  for (const [field, value, code] of [
    ["title", "　 ", "required"],
    ["title", "あ".repeat(201), "too_long"],
    ["description", "あ".repeat(4001), "too_long"],
    ["dueDate", "2027-02-29", "invalid_date"],
    ["priority", "urgent", "invalid"],
    ["status", "paused", "invalid"],
    ["assigneeId", inactive.id, "unknown_person"],
    ["assigneeId", outsider.user.id, "unknown_person"],
  ])
    for (const [method, path] of [
      ["POST", "/tasks"],
      ["PATCH", `/tasks/${longest.id}`],
    ]) {
      const reply = await staff.call(method, path, {
        title: "点検",
        [field]: value,
      });
      assert.deepEqual(
        [reply.status, reply.body.fields],
        [422, { [field]: code }],
      );
    }
  assert.deepEqual((await staff.get("/tasks")).items, [longest]);
});

test("the assignee may change a task, and only its creator or an administrator may delete it", async (t) => {
  const { standIn, staff, manager, admin, colleague } = await workplace(t);
  const outsider = await standIn.signIn("yamato", "admin");
  for (const [account, expected] of [
    [outsider, [404, 404, 404]],
    [colleague, [200, 403, 403]],
    [staff, [200, 200, 403]],
    [manager, [200, 200, 204]],
    [admin, [200, 200, 204]],
  ]) {
    const { id } = await manager.post("/tasks", {
      title: "点検",
      assigneeId: staff.user.id,
    });
    const path = `/tasks/${id}`;
    const replies = [
      await account.call("GET", path),
      await account.call("PATCH", path, { status: "done" }),
      await account.call("DELETE", path),
      await manager.call("GET", path),
    ];
    assert.deepEqual(
      replies.map(({ status }) => status),
      [...expected, expected[2] === 204 ? 404 : 200],
    );
  }
});

test("only a new assignee is notified, and never the actor", async (t) => {
  const { staff, manager, colleague } = await workplace(t);
  const unread = () =>
    Promise.all(
      [manager, staff, colleague].map(
        async (each) => (await each.get("/dashboard")).unreadNotifications,
      ),
    );
  const { id } = await manager.post("/tasks", { title: "点検" });
  await manager.patch(`/tasks/${id}`, { assigneeId: staff.user.id });
  assert.deepEqual(await unread(), [0, 1, 0]);
  await staff.post("/tasks", { title: "発注", assigneeId: colleague.user.id });
  await staff.patch(`/tasks/${id}`, { status: "done" });
  assert.deepEqual(await unread(), [0, 1, 1]);
});

test("the server filters, orders and pages as the app's own rules do", async (t) => {
  const { staff, manager } = await workplace(t);
  const all = [];
  for (let n = 0; n < 36; n += 1)
    all.push(
      await [staff, manager, manager][n % 3].post("/tasks", {
        title: ["シフト表", "見積.PDF", "100%確認", "髙橋さんへ連絡"][n % 4],
        description: n % 7 ? null : "しふとの件",
        assigneeId: [staff, manager][n % 2].user.id,
        dueDate: [null, "2027-01-09", "2026-12-31"][(n % 5) % 3],
        priority: ["low", "normal", "high"][(n % 7) % 3],
        status: n % 11 ? "todo" : "doing",
      }),
    );
  for (const scope of ["mine", "created", "all"])
    for (const q of ["", "ｼﾌﾄ", "ｐｄｆ　見積", "%", "高橋"]) {
      const filter = { status: "todo", scope, q };
      const expected = all
        .filter((task) => matchesTaskFilter(task, staff.user, filter))
        .sort(byDueDate);
      const listed = await everyPage(async ({ cursor }) => {
        const query = { ...filter, limit: 4, ...(cursor && { cursor }) };
        const page = await staff.get(`/tasks?${new URLSearchParams(query)}`);
        assert.equal(page.total, expected.length);
        return page;
      });
      assert.notEqual(listed.length, 0);
      assert.deepEqual(listed, expected);
    }
});

test("done tasks come latest change first", async (t) => {
  const { standIn, staff } = await workplace(t);
  const { id } = await staff.post("/tasks", { title: "先" });
  await staff.post("/tasks", { title: "後", status: "done" });
  const now = new Date(Date.now() + 5000).toISOString();
  await standIn.control("clock", { now });
  await staff.patch(`/tasks/${id}`, { status: "done" });
  assert.deepEqual(titles(await staff.get("/tasks?status=done")), ["先", "後"]);
});

test("at 00:30 on the first, Home has my open tasks up to day 7, overdue first", async (t) => {
  const standIn = await standInFor(t);
  await standIn.control("clock", { now: "2027-01-31T15:30:00Z" });
  const staff = await standIn.signIn("sakura", "staff");
  const manager = await standIn.signIn("sakura", "approver");
  for (const task of [
    { title: "day 8", dueDate: "2027-02-09" },
    { title: "day 7", dueDate: "2027-02-08", status: "doing" },
    { title: "overdue", dueDate: "2027-01-31" },
    { title: "undated" },
    { title: "done", dueDate: "2027-02-01", status: "done" },
    { title: "handed on", dueDate: "2027-02-01", assigneeId: manager.user.id },
  ])
    await staff.post("/tasks", task);
  const { tasks } = await staff.get("/dashboard");
  assert.deepEqual([titles(tasks), tasks.total], [["overdue", "day 7"], 2]);
});
