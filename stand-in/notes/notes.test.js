import assert from "node:assert/strict";
import { test } from "node:test";
import { standInFor } from "../../testing/standIn.js";

async function setUp(t) {
  const standIn = await standInFor(t);
  return { standIn, owner: await standIn.signIn("sakura", "both") };
}

test("a note is its owner's alone, in the log too", async (t) => {
  const { standIn, owner } = await setUp(t);
  const note = await owner.post("/notes", { title: "内緒", body: "秘密" });
  const admin = await standIn.signIn("sakura", "admin");
  for (const other of [admin, await standIn.signIn("yamato", "both")]) {
    assert.deepEqual((await other.get("/notes")).items, []);
    for (const [method, body] of [
      ["GET"],
      ["PATCH", { body: "x", baseUpdatedAt: note.updatedAt }],
      ["DELETE"],
    ])
      assert.equal(
        (await other.call(method, `/notes/${note.id}`, body)).status,
        404,
      );
  }
  const taken = await admin.call("POST", "/notes", { id: note.id, body: "x" });
  assert.deepEqual([taken.status, taken.body], [409, { error: "conflict" }]);
  const log = await admin.get("/operation-logs");
  assert.equal(log.items[0].targetId, note.id);
  assert.doesNotMatch(JSON.stringify(log), /内緒|秘密/);
});

test("a stale save gets 409 with the current note", async (t) => {
  const { owner } = await setUp(t);
  const note = await owner.post("/notes", { title: "題", body: "一" });
  const change = (body) =>
    owner.call("PATCH", `/notes/${note.id}`, {
      body,
      baseUpdatedAt: note.updatedAt,
    });
  const { body: current } = await change("二");
  const stale = await change("三");
  assert.deepEqual([stale.status, stale.body.current], [409, current]);
  assert.equal(current.title, "題");
});

test("limits count code points, and text is kept as typed", async (t) => {
  const { owner } = await setUp(t);
  const fields = async (body) =>
    (await owner.call("POST", "/notes", body)).body.fields;
  const body = ` ①\n${"𠮷".repeat(99_998)}　\n`;
  assert.equal((await owner.post("/notes", { body })).body, body);
  assert.deepEqual(await fields({ body: "あ".repeat(100_001) }), {
    body: "too_long",
  });
  assert.deepEqual(await fields({ title: "あ".repeat(201) }), {
    title: "too_long",
  });
  assert.deepEqual(await fields({ title: "　", body: "\n" }), {
    body: "required",
  });
});

test("search reads whole bodies, and a brief list marks what it cut", async (t) => {
  const { owner } = await setUp(t);
  await owner.post("/notes", { body: `${"あ".repeat(2000)}シフト表` });
  await owner.post("/notes", { body: "い".repeat(1000) });
  const brief = async (q) =>
    (await owner.get(`/notes?view=brief&q=${encodeURIComponent(q)}`)).items.map(
      ({ body, partial }) => [body.length, partial],
    );
  assert.deepEqual(await brief("ｼﾌﾄ"), [[1000, true]]);
  assert.deepEqual(await brief("イ"), [[1000, false]]);
});
