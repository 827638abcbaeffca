import assert from "node:assert/strict";
import test from "node:test";
import { standInFor } from "../../testing/standIn.js";
import { addRoute } from "./routes.js";

test("a repeated key gives the first result, for that user and that body only", async (t) => {
  const standIn = await standInFor(t);
  const [staff, admin] = await Promise.all(
    ["staff", "admin"].map((who) => standIn.signIn("sakura", who)),
  );
  const create = (account, title) =>
    account.call("POST", "/tasks", { title }, { "idempotency-key": "once" });
  const first = await create(staff, "一");
  const again = await create(staff, "一");
  assert.deepEqual([again.status, again.body], [201, first.body]);
  assert.equal((await create(staff, "二")).status, 409);
  assert.notEqual((await create(admin, "一")).body.id, first.body.id);
  assert.equal((await staff.get("/tasks")).items.length, 2);
});

test("a cursor neither skips nor repeats when rows come and go", async (t) => {
  const staff = await (await standInFor(t)).signIn("sakura", "staff");
  const tasks = [];
  for (let number = 0; number < 7; number += 1)
    tasks.push(
      await staff.post("/tasks", { title: `${number}`, dueDate: "2030-01-01" }),
    );
  const first = await staff.get("/tasks?limit=3");
  await staff.delete(`/tasks/${tasks[2].id}`);
  await staff.post("/tasks", { title: "earlier", dueDate: "2029-01-01" });
  const rest = await staff.get(`/tasks?limit=4&cursor=${first.nextCursor}`);
  assert.deepEqual(
    [
      [...first.items, ...rest.items].map(({ title }) => title).join(""),
      rest.nextCursor,
    ],
    ["0123456", null],
  );
});

test("bad input gets a refusal in the API's own shape", async (t) => {
  const staff = await (await standInFor(t)).signIn("sakura", "staff");
  for (const [query, field] of [
    ["cursor=x", "cursor"],
    ["limit=0", "limit"],
    ["limit=a", "limit"],
    ["status=x", "status"],
  ]) {
    assert.deepEqual((await staff.call("GET", `/tasks?${query}`)).body, {
      error: "invalid",
      fields: { [field]: "invalid" },
    });
  }
  assert.deepEqual((await staff.call("POST", "/tasks", {})).body.fields, {
    title: "required",
  });
  assert.deepEqual(
    (await staff.call("POST", "/tasks", { title: "a".repeat(1_100_000) })).body,
    { error: "too_large" },
  );
  assert.deepEqual(
    (await staff.get(`/tasks?q=${encodeURIComponent("%' OR 1=1 --")}`)).items,
    [],
  );
});

test("a write that declares no log entry stops the server from starting", () => {
  assert.throws(
    () => addRoute({}, {}, { method: "POST", path: "/things", handle() {} }),
    /must declare/,
  );
});
