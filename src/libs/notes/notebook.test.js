import assert from "node:assert/strict";
import { test } from "node:test";
import { phoneFor } from "../../../testing/device.js";
import { standInFor } from "../../../testing/standIn.js";
import { until } from "../../../testing/until.js";
import { listedNote, noteListQuery, noteQuery } from "./queries.js";

async function setUp(t, options) {
  const standIn = await standInFor(t);
  const phone = await phoneFor(t, standIn, { speed: 20, ...options });
  await phone.signIn("sakura", "both");
  const web = await standIn.signIn("sakura", "both");
  const notes = () => phone.connection("sakura").parts.notes;
  return {
    standIn,
    phone,
    web,
    notes,
    open(note) {
      const notebook = notes();
      const copy = notebook.copyOf(note);
      return {
        copy,
        leave: notebook.hold(copy),
        type: (body) => notebook.edit(copy, { body }),
        saved: () => until(() => !notebook.stateOf(copy).unsent),
      };
    },
    bodies: async () =>
      (await web.get("/notes")).items.map(({ body }) => body).sort(),
    synced: () =>
      until(async () => (await phone.workspace.unsentWorkAt("sakura")) === 0),
    told: () => phone.notices.map(({ text }) => text),
    writes: async () =>
      (await standIn.requests("/notes")).filter(
        ({ method }) => method !== "GET",
      ),
  };
}

test("steady typing is saved without a pause, and the last word arrives", async (t) => {
  const { open, bodies, writes } = await setUp(t);
  const editor = open();
  let text = "";
  const typist = setInterval(() => editor.type((text += "あ")), 2);
  t.after(() => clearInterval(typist));
  await until(async () => (await writes()).length >= 3);
  clearInterval(typist);
  await editor.saved();
  assert.deepEqual(await bodies(), [text]);
});

test("leaving and backgrounding save without waiting for a timer", async (t) => {
  const { open, phone, bodies } = await setUp(t, { speed: 0.001 });
  const editor = open();
  editor.type("背面へ");
  phone.setForeground(false);
  await editor.saved();
  assert.deepEqual(await bodies(), ["背面へ"]);
  editor.type("戻る");
  editor.leave();
  await editor.saved();
  assert.deepEqual(await bodies(), ["戻る"]);
});

test("an empty note is never created and leaves nothing behind", async (t) => {
  const { open, phone, notes, writes, synced } = await setUp(t);
  phone.setNetwork(false);
  const editor = open();
  editor.type("消す");
  await until(() => phone.stored().includes("消す"));
  editor.type(" 　\n");
  editor.leave();
  phone.setNetwork(true);
  await synced();
  await until(() => !notes().find(editor.copy.id));
  assert.deepEqual(await writes(), []);
});

test("text survives a kill soon after typing, and syncs from another location", async (t) => {
  const { open, phone, notes, bodies, synced } = await setUp(t, { speed: 1 });
  await phone.signIn("yamato", "both");
  phone.setNetwork(false);
  const editor = open();
  editor.type("申し送り");
  // Timers fire in order, so the write is under way by this one however busy the machine is.
  await new Promise((resolve) => setTimeout(resolve, 1000));
  await phone.restart();
  assert.equal(notes().listed()[0].body, "申し送り");
  assert.equal(await phone.workspace.unsentWorkAt("sakura"), 1);
  assert.deepEqual(phone.connection("yamato").parts.notes.listed(), []);

  phone.setNetwork(true);
  await synced();
  assert.deepEqual(await bodies(), ["申し送り"]);

  phone.setNetwork(false);
  await phone.restart();
  await phone.workspace.open("sakura");
  await until(() => notes().listed().length === 0);
  await phone.restart();
  const connection = phone.connection();
  const { queryKey } = noteQuery(connection, editor.copy.id);
  assert.equal(connection.cache.client.getQueryData(queryKey).body, "申し送り");
});

test("a slow save that returns after newer typing changes nothing", async (t) => {
  const { standIn, open, bodies, told } = await setUp(t);
  await standIn.control("faults", {
    method: "POST",
    path: "/notes",
    delayReply: 400,
  });
  const editor = open();
  editor.type("古い");
  await until(async () => (await bodies()).length === 1);
  editor.type("新しい");
  await editor.saved();
  assert.equal(editor.copy.body, "新しい");
  assert.deepEqual(await bodies(), ["新しい"]);
  assert.deepEqual(told(), []);
});

for (const method of ["POST", "PATCH"])
  test(`a lost reply to ${method} is no conflict, even across a kill`, async (t) => {
    const { standIn, phone, web, open, bodies, synced, told } = await setUp(t);
    const editor = open(
      method === "PATCH" ? await web.post("/notes", { body: "0" }) : undefined,
    );
    await standIn.control("faults", {
      method,
      path: "/notes",
      dropReply: true,
      times: 1000,
    });
    editor.type("一つ目");
    await until(async () => (await bodies())[0] === "一つ目");
    editor.type("二つ目");
    await until(() => phone.stored().includes("二つ目"));
    phone.kill();
    await standIn.control("clear-faults");
    await phone.launch();
    await synced();
    assert.deepEqual(await bodies(), ["二つ目"]);
    assert.deepEqual(told(), []);
  });

test("when both sides edit, both texts survive and typing goes on in the copy", async (t) => {
  const { web, open, bodies, told } = await setUp(t);
  const note = await web.post("/notes", { body: "元" });
  const editor = open(note);
  await web.patch(`/notes/${note.id}`, {
    body: "ウェブ",
    baseUpdatedAt: note.updatedAt,
  });
  editor.type("スマホ");
  await editor.saved();
  editor.type("スマホの続き");
  await editor.saved();
  assert.deepEqual(await bodies(), ["ウェブ", "スマホの続き"]);
  assert.equal((await web.get(`/notes/${editor.copy.id}`)).conflictOf, note.id);
  assert.deepEqual(told(), ["notes.told.copied"]);
});

test("an edit to a note that was deleted elsewhere becomes a new note", async (t) => {
  const { web, open, bodies, told } = await setUp(t);
  const note = await web.post("/notes", { body: "元" });
  const editor = open(note);
  await web.delete(`/notes/${note.id}`);
  editor.type("残したい");
  await editor.saved();
  assert.deepEqual(await bodies(), ["残したい"]);
  assert.deepEqual(told(), ["notes.told.restored"]);
});

test("an offline delete waits, and spares a note that has changed since", async (t) => {
  const { phone, web, open, notes, bodies, synced, told } = await setUp(t);
  const plain = await web.post("/notes", { body: "不要" });
  const changed = await web.post("/notes", { body: "元" });
  phone.setNetwork(false);
  for (const note of [plain, changed]) {
    const editor = open(note);
    notes().remove(editor.copy);
    editor.leave();
  }
  await web.patch(`/notes/${changed.id}`, {
    body: "追記",
    baseUpdatedAt: changed.updatedAt,
  });
  assert.equal(await phone.workspace.unsentWorkAt("sakura"), 2);
  phone.setNetwork(true);
  await synced();
  await until(() => notes().listed().length === 0);
  assert.deepEqual(await bodies(), ["追記"]);
  assert.deepEqual(told(), ["notes.told.kept"]);
});

test("a note past the limit stays on the device and holds up no other", async (t) => {
  const { phone, open, notes, bodies } = await setUp(t);
  const long = open();
  long.type("あ".repeat(100_001));
  long.leave();
  const short = open();
  short.type("短い");
  await short.saved();
  assert.deepEqual(await bodies(), ["短い"]);
  await phone.restart();
  const kept = notes().find(long.copy.id);
  assert.equal(kept.body.length, 100_001);
  assert.deepEqual(notes().stateOf(kept).errors, { body: "too_long" });
});

test("a refused save keeps its text and is tried again after the next edit", async (t) => {
  const { standIn, open, bodies, told } = await setUp(t);
  await standIn.control("faults", {
    method: "POST",
    path: "/notes",
    status: 403,
  });
  const editor = open();
  editor.type("拒否");
  await until(() => told().includes("notes.told.refused"));
  editor.type("拒否の後");
  await editor.saved();
  assert.deepEqual(await bodies(), ["拒否の後"]);
});

test("a full disk is reported, and the text still reaches the server", async (t) => {
  const { phone, open, notes, bodies } = await setUp(t);
  phone.setNetwork(false);
  phone.capacity = 0;
  const editor = open();
  editor.type("容量不足");
  await until(() => notes().stateOf(editor.copy).diskError === "storage_full");
  phone.setNetwork(true);
  await editor.saved();
  assert.deepEqual(await bodies(), ["容量不足"]);
});

test("prefetch leaves short and long notes ready for a dead spot", async (t) => {
  const { phone, web } = await setUp(t);
  const short = await web.post("/notes", { body: "短い" });
  const long = await web.post("/notes", { body: "長".repeat(5000) });
  const connection = phone.connection();
  const { client } = connection.cache;
  connection.prefetch();
  const whole = await until(() =>
    client.getQueryData(noteQuery(connection, long.id).queryKey),
  );
  assert.equal(whole.body, long.body);
  assert.ok(client.getQueryData(noteListQuery(connection).queryKey));
  assert.equal(listedNote(client, short.id).body, "短い");
  assert.equal(listedNote(client, long.id), undefined);
});
