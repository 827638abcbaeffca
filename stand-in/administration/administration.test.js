import assert from "node:assert/strict";
import { test } from "node:test";
import { en, ja } from "../../src/assets/locales/administration.js";
import { standInFor } from "../../testing/standIn.js";

async function setUp(t) {
  const standIn = await standInFor(t);
  const admin = await standIn.signIn("sakura", "admin");
  const staff = await standIn.signIn("sakura", "staff");
  const search = async (path, q, field) =>
    (await admin.get(`${path}?q=${encodeURIComponent(q)}`)).items.map(
      (item) => item[field],
    );
  async function oneByOne(path) {
    const items = [];
    let cursor = "";
    do {
      const page = await admin.get(`${path}?limit=1&cursor=${cursor}`);
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return items;
  }
  return { standIn, admin, staff, search, oneByOne };
}

test("only this location's administrators are let in", async (t) => {
  const { standIn, staff } = await setUp(t);
  const user = `/users/${staff.user.id}`;
  const approver = await standIn.signIn("sakura", "approver");
  for (const account of [staff, approver])
    for (const request of [
      ["GET", "/users"],
      ["GET", user],
      ["PATCH", user, { active: false }],
      ["GET", "/departments"],
      ["GET", "/operation-logs"],
    ])
      assert.equal((await account.call(...request)).status, 403);
  const stranger = await standIn.signIn("yamato", "admin");
  const { status } = await stranger.call("PATCH", user, { active: false });
  assert.equal(status, 404);
});

test("users are paged, and found whatever the width, case or kana", async (t) => {
  const { admin, search, oneByOne } = await setUp(t);
  const names = (q) => search("/users", q, "displayName");
  assert.deepEqual(await names("ＳＴＡＦＦ＠"), ["試野 健"]);
  assert.deepEqual(await names("例田花子"), ["例田 花子"]);
  assert.deepEqual(await names("２階ﾕﾆｯﾄ　架空"), ["架空 次郎"]);
  assert.deepEqual(await names("%"), []);
  const [care] = await search("/departments", "介護課", "id");
  const { items } = await admin.get(`/users?departmentId=${care}`);
  assert.deepEqual(
    items.map(({ departmentName }) => departmentName),
    ["介護課", "1階ユニット", "2階ユニット", "2階ユニット"],
  );
  assert.deepEqual(await oneByOne("/users"), (await admin.get("/users")).items);
});

test("users with no department are paged too", async (t) => {
  const standIn = await standInFor(t);
  const admin = await standIn.signIn("hajime", "admin");
  const { nextCursor } = await admin.get("/users?limit=1");
  const { items } = await admin.get(`/users?cursor=${nextCursor}`);
  assert.deepEqual(
    items.map(({ displayName }) => displayName),
    ["例井 葵"],
  );
});

test("departments come in the order of their tree, across pages", async (t) => {
  const { standIn, search, oneByOne } = await setUp(t);
  const { db } = standIn.service.directory.find("sakura");
  const parentId = db.value("SELECT id FROM departments WHERE name = '事務室'");
  db.insert("departments", { id: "late", name: "経理係", parentId });
  assert.deepEqual(
    (await oneByOne("/departments")).map(
      ({ ancestors, name, memberCount }) =>
        `${[...ancestors, name].join("/")} ${memberCount}`,
    ),
    [
      "事務室 1",
      "事務室/経理係 0",
      "介護課 4",
      "介護課/1階ユニット 1",
      "介護課/2階ユニット 2",
    ],
  );
  assert.deepEqual(await search("/departments", "１階ゆにっと", "name"), [
    "1階ユニット",
  ]);
});

test("deactivation ends sessions and sockets at once, and can be undone", async (t) => {
  const { standIn, admin, staff, search } = await setUp(t);
  const socket = await standIn.socket(staff);
  const user = `/users/${staff.user.id}`;
  await admin.patch(user, { active: false });
  assert.equal(await socket.closed, 4401);
  assert.equal((await staff.call("GET", "/me")).status, 401);
  const { refreshToken } = staff;
  const renewal = await standIn.call("POST", "/auth/refresh", { refreshToken });
  assert.equal(renewal.body.error, "account_inactive");
  await assert.rejects(standIn.signIn("sakura", "staff"), /account_inactive/);
  await admin.patch(user, { active: true });
  await standIn.signIn("sakura", "staff");
  assert.deepEqual(await search("/operation-logs", "試野", "action"), [
    "reactivate",
    "deactivate",
  ]);
});

test("administrators cannot deactivate themselves", async (t) => {
  const { admin } = await setUp(t);
  const { status, body } = await admin.call(
    "PATCH",
    `/users/${admin.user.id}`,
    { active: false },
  );
  assert.deepEqual([status, body.error], [403, "own_account"]);
});

test("the log is searched by the words that it shows, never by content", async (t) => {
  const { admin, staff, search } = await setUp(t);
  const task = await staff.post("/tasks", { title: "シフト表を配る" });
  await admin.delete(`/tasks/${task.id}`);
  const note = await staff.post("/notes", { body: "秘密" });
  const actors = (q) => search("/operation-logs", q, "actorName");
  assert.deepEqual(await actors("ｼﾌﾄ"), ["見本 和子", "試野 健"]);
  assert.deepEqual(await actors("たすく　削除"), ["見本 和子"]);
  assert.deepEqual(await actors("試野健 Task"), ["試野 健"]);
  assert.deepEqual(await actors(`#${note.id.slice(0, 8)}`), ["試野 健"]);
  assert.deepEqual(await actors("秘密"), []);
});

test("every action and kind that the app words can be searched by those words", async (t) => {
  const { standIn, admin, search } = await setUp(t);
  const { db } = standIn.service.directory.find("sakura");
  for (const [group, column] of [
    ["actions", "action"],
    ["kinds", "targetType"],
  ])
    for (const code of Object.keys(en.log[group])) {
      db.insert("operationLogs", {
        ...{ id: code, actorId: admin.user.id, targetId: "-", at: "-" },
        ...{ action: "other", targetType: "other", [column]: code },
      });
      for (const { log } of [en, ja]) {
        const words = log[group][code].replace(/%\{\w+\}(さんが|を)?/g, "");
        const found = await search("/operation-logs", words, "id");
        assert.ok(found.includes(code), words);
      }
    }
});
