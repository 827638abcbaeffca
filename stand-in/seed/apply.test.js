import assert from "node:assert/strict";
import test from "node:test";
import { standInFor } from "../../testing/standIn.js";
import { applySeed } from "./apply.js";

const ID = "00000009-0001-4000-8000-000000000001";
const user = (fields) => ({
  email: "staff@test.example",
  password: "sample-pass",
  displayName: "見本 一",
  ...fields,
});
const location = (fields) => ({
  code: "test",
  name: "見本",
  users: [user()],
  ...fields,
});

test("applying a seed again updates instead of adding", async (t) => {
  const standIn = await standInFor(t, {
    seed: { locations: [location({ departments: [{ name: "総務" }] })] },
  });
  const staff = await standIn.signIn("test", "staff");
  applySeed(standIn.service, {
    locations: [
      location({
        code: " ＴＥＳＴ",
        departments: [{ name: "総務" }],
        users: [user({ displayName: "見本 二" })],
      }),
    ],
  });
  assert.deepEqual(
    (await staff.get("/people")).items.map(({ id, displayName }) => [
      id,
      displayName,
    ]),
    [[staff.user.id, "見本 二"]],
  );
  assert.equal(
    standIn.service.directory
      .find("test")
      .db.value("SELECT count(*) FROM departments"),
    1,
  );
});

test("what a later seed leaves out stays as it was", async (t) => {
  const first = location({
    enabledPackages: ["hr"],
    departments: [{ id: ID, name: "総務" }],
    users: [user({ role: "admin", departmentId: ID, active: false })],
  });
  const { service } = await standInFor(t, { seed: { locations: [first] } });
  applySeed(service, { locations: [location()] });
  const tenant = service.directory.find("test");
  assert.deepEqual(tenant.location().enabledPackages, ["hr"]);
  assert.deepEqual(
    tenant.db.get("SELECT role, departmentId, active FROM users"),
    { role: "admin", departmentId: ID, active: false },
  );
});

test("words and names are read as people type and paste them", async (t) => {
  const typed = location({
    name: "見本\r\n\t支店\0",
    enabledPackages: ["ＨＲ", "hr "],
    users: [user({ role: " Ａｄｍｉｎ", displayName: "見本\u00a0一" })],
  });
  const standIn = await standInFor(t, { seed: { locations: [typed] } });
  const me = await (await standIn.signIn("test", "staff")).get("/me");
  assert.deepEqual(
    [me.location.name, me.location.enabledPackages],
    ["見本 支店", ["hr"]],
  );
  assert.deepEqual([me.user.displayName, me.user.role], ["見本 一", "admin"]);
});

const BAD = {
  "locations.1.code: reserved": { code: "demo" },
  "locations.1.users.0.role: must be staff or approver or admin": {
    users: [user({ role: "owner" })],
  },
  "locations.1.users.0.displayname: unknown field": {
    users: [user({ displayname: "x" })],
  },
  "locations.1.users.1.email: listed twice": {
    users: [user(), user({ email: "STAFF@test.example" })],
  },
  "locations.1.users.0.departmentId: no such": {
    users: [user({ departmentId: ID })],
  },
  "locations.1.departments.0.parentId: it is its own": {
    departments: [{ id: ID, name: "輪", parentId: ID }],
  },
};

test("a bad seed is refused whole, naming the field", async (t) => {
  const { service } = await standInFor(t, {
    seed: { locations: [location()] },
  });
  for (const [message, fields] of Object.entries(BAD)) {
    const seed = {
      locations: [
        location({ name: "changed" }),
        location({ code: "second", ...fields }),
      ],
    };
    assert.throws(
      () => applySeed(service, seed),
      (error) => error.message.includes(message),
      message,
    );
    assert.deepEqual(
      [
        service.directory.find("test").location().name,
        service.directory.find("second"),
      ],
      ["見本", undefined],
    );
  }
});
