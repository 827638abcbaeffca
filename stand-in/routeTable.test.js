import assert from "node:assert/strict";
import test from "node:test";
import { addDays, instantAt, japanDate } from "../src/helpers/japanTime.js";
import { standInFor } from "../testing/standIn.js";
import { upload } from "../testing/uploads.js";
import { isWrite } from "./core/routes.js";
import { routes } from "./modules.js";

const today = japanDate(Date.now());
const nameOf = ({ method, path }) => `${method} ${path}`;

// One valid request for each logged write, as [route, id, body]. Each is resumed with its reply.
function* everyWrite({ me, colleagueId, fileId, waiting }) {
  const folder = yield ["POST /folders", null, { name: "箱" }];
  yield ["PATCH /folders/:id", folder.id, { name: "棚" }];
  yield ["DELETE /folders/:id", folder.id];
  yield ["PATCH /files/:id", fileId, { name: "二.txt" }];
  yield ["DELETE /files/:id", fileId];
  yield ["DELETE /uploads/:key", "cancelled"];
  const task = yield ["POST /tasks", null, { title: "一" }];
  yield ["PATCH /tasks/:id", task.id, { status: "done" }];
  yield ["DELETE /tasks/:id", task.id];
  const event = yield [
    "POST /events",
    null,
    {
      title: "一",
      startAt: instantAt(today, "09:00"),
      endAt: instantAt(today, "10:00"),
      allDay: false,
      attendeeIds: [me.id],
    },
  ];
  yield ["PATCH /events/:id", event.id, { title: "二" }];
  yield ["DELETE /events/:id", event.id];
  const room = yield [
    "POST /rooms",
    null,
    { name: "一", memberIds: [colleagueId, waiting.applicantId] },
  ];
  yield ["PATCH /rooms/:id", room.id, { name: "二" }];
  const values = Object.fromEntries(
    waiting.fields
      .filter(({ type, name }) => type !== "file" && name in waiting.values)
      .map(({ name }) => [name, waiting.values[name]]),
  );
  const draft = yield [
    "POST /applications",
    null,
    { typeId: waiting.typeId, values: {} },
  ];
  yield ["PATCH /applications/:id", draft.id, { values }];
  yield ["POST /applications/:id/submit", draft.id, {}];
  yield ["POST /applications/:id/withdraw", draft.id, {}];
  const spare = yield [
    "POST /applications",
    null,
    { typeId: waiting.typeId, values: {} },
  ];
  yield ["DELETE /applications/:id", spare.id];
  yield [
    "POST /applications/:id/decisions",
    waiting.id,
    { step: waiting.currentStep, decision: "approve" },
  ];
  const note = yield ["POST /notes", null, { title: "一", body: "一" }];
  yield [
    "PATCH /notes/:id",
    note.id,
    { body: "二", baseUpdatedAt: note.updatedAt },
  ];
  yield ["DELETE /notes/:id", note.id];
  yield ["PATCH /users/:id", colleagueId, { active: false }];
}

test("every write is logged once, and another location cannot make it", async (t) => {
  const standIn = await standInFor(t);
  const [visitor, outsider] = await Promise.all([
    standIn.signIn("demo"),
    standIn.signIn("sakura", "admin"),
  ]);
  const logged = () =>
    standIn.service.directory
      .find("demo")
      .db.value("SELECT count(*) FROM operationLogs");
  let expected = logged() + 2;
  await upload(visitor, "取消.txt", Buffer.from("一"), { key: "cancelled" });
  await upload(visitor, "一.txt", Buffer.from("一"), {});
  assert.equal(logged(), expected);

  const [waiting] = (await visitor.get("/applications?box=to-approve")).items;
  const colleague = (await visitor.get("/people")).items.find(
    ({ id }) => ![visitor.user.id, waiting.applicantId].includes(id),
  );
  const [file] = (await visitor.get(`/files?q=${encodeURIComponent("一.txt")}`))
    .items;
  const writes = everyWrite({
    me: visitor.user,
    colleagueId: colleague.id,
    fileId: file.id,
    waiting,
  });
  const covered = new Set(["POST /files"]);
  for (let step = writes.next(); !step.done;) {
    const [name, id, body] = step.value;
    const [method, path] = name.replace(/:\w+/, id).split(" ");
    if (name.includes(":id"))
      assert.equal((await outsider.call(method, path, body)).status, 404, name);
    const reply = await visitor.call(method, path, body);
    assert.ok(reply.status < 300, `${name}: ${JSON.stringify(reply.body)}`);
    assert.equal(logged(), (expected += 1), name);
    covered.add(name);
    step = writes.next(reply.body);
  }
  assert.deepEqual(
    [...covered].sort(),
    routes
      .filter((route) => isWrite(route) && route.log)
      .map(nameOf)
      .sort(),
  );

  const socket = await standIn.socket(visitor);
  socket.send({
    type: "message",
    roomId: (await visitor.get("/rooms")).items[0].id,
    body: "一",
    clientId: "once",
  });
  await socket.next(({ type }) => type === "message");
  assert.equal(logged(), expected + 1);
});

test("no route gives anything away to another location's token", async (t) => {
  const standIn = await standInFor(t);
  const outsider = await standIn.signIn("sakura", "admin");
  const { db } = standIn.service.directory.find("demo");
  const tables = db.all(
    "SELECT m.name FROM sqlite_master m, pragma_table_info(m.name) c WHERE m.type = 'table' AND c.name = 'id'",
  );
  const idsByTable = tables
    .map(({ name }) => db.all(`SELECT id FROM ${name}`).map(({ id }) => id))
    .filter((ids) => ids.length > 0);
  assert.ok(idsByTable.length > 10);
  const changes = db.value("SELECT total_changes()");

  for (const route of routes.filter(({ access }) => access !== "public")) {
    const takesId = route.path.includes(":id");
    for (const [id] of takesId ? idsByTable : [["none"]]) {
      const path = `${route.path.replace(/:\w+/, id)}?from=${today}&to=${addDays(today, 6)}`;
      const body = route.method === "GET" ? undefined : {};
      assert.equal(
        (
          await outsider.call(route.method, path, body, {
            "x-location-code": "demo",
          })
        ).status,
        401,
        nameOf(route),
      );
      const reply = await outsider.call(route.method, path, body);
      if (takesId)
        assert.ok(
          [403, 404, 422].includes(reply.status),
          `${nameOf(route)}: ${reply.status}`,
        );
      const text = JSON.stringify(reply.body);
      assert.deepEqual(
        idsByTable.flat().filter((each) => text.includes(each)),
        [],
        nameOf(route),
      );
    }
  }
  assert.equal(db.value("SELECT total_changes()"), changes);
});
