import assert from "node:assert/strict";
import { join } from "node:path";
import test from "node:test";
import Database from "better-sqlite3";
import {
  copyOldData,
  oldReplies,
  startOldStandIn,
} from "../testing/format1/index.js";
import { upload } from "../testing/uploads.js";
import { openDatabase } from "./core/database.js";
import { modules } from "./modules.js";

const RULES = "第1条 この規則は、職員の就業について定める。\n";

// A reply may gain fields, so only those that it had are compared.
function likeOld(value, old) {
  if (Array.isArray(value))
    return value.map((each, index) => likeOld(each, old?.[index]));
  if (!value || !old || typeof old !== "object") return value;
  return Object.fromEntries(
    Object.keys(old).map((name) => [name, likeOld(value[name], old[name])]),
  );
}

const columnsOf = (sqlite, table) =>
  sqlite.pragma(`table_info(${table})`).map(({ name }) => name);

test("a data folder at format 1 opens whole", async (t) => {
  const standIn = await startOldStandIn();
  t.after(standIn.close);

  for (const [who, replies] of Object.entries(oldReplies)) {
    const account = await standIn.signIn("sakura", who);
    for (const [path, old] of Object.entries(replies))
      await t.test(`${who} reads ${path}`, async () =>
        assert.deepEqual(likeOld(await account.get(path), old), old),
      );
  }

  const approver = await standIn.signIn("sakura", "approver");
  const [folder] = (await approver.get("/folders")).items;
  const [file] = (await approver.get(`/files?folderId=${folder.id}`)).items;

  await t.test("files keep their bytes and their readers", async () => {
    const [application] = (await approver.get("/applications?box=to-approve"))
      .items;
    const [room] = (await approver.get("/rooms")).items;
    const ids = [
      file.id,
      application.values.receipt,
      room.lastMessage.attachmentFileId,
    ];
    const read = async (id) => String(await approver.get(`/files/${id}`));
    assert.deepEqual(await Promise.all(ids.map(read)), [
      RULES,
      "12,800円\n",
      "体温 36.5\n",
    ]);
  });

  await t.test("a write that is repeated adds nothing", async () => {
    const { body } = await upload(approver, file.name, RULES, {
      type: "text/plain",
      folderId: folder.id,
      key: "upload-1",
    });
    assert.equal(body.id, file.id);
  });

  await t.test("search finds the old records", async () => {
    const found = async (path) => (await approver.get(path)).items.length;
    assert.deepEqual(
      await Promise.all(
        [
          "/tasks?q=ますく",
          "/notes?q=内線",
          "/files?q=規則",
          "/applications?box=to-approve&q=たくしー",
        ].map(found),
      ),
      [1, 1, 1, 1],
    );
  });
});

test("keys that an older folding made are all made again", () => {
  const file = join(copyOldData(), "sakura/location.sqlite");
  const old = new Database(file);
  old.function(
    "search_key",
    { deterministic: true, varargs: true },
    () => "ー",
  );
  const tables = old
    .prepare(
      "SELECT m.name FROM sqlite_master m, pragma_table_xinfo(m.name) c WHERE m.type = 'table' AND c.name = 'searchKey' AND c.hidden",
    )
    .pluck()
    .all();
  for (const table of tables)
    assert.ok(
      old
        .prepare(
          `REPLACE INTO ${table} SELECT ${columnsOf(old, table)} FROM ${table}`,
        )
        .run().changes,
      table,
    );
  old.close();

  const db = openDatabase(file, modules);
  assert.deepEqual(
    tables.filter((table) =>
      db.get(`SELECT 1 FROM ${table} WHERE searchKey = 'ー'`),
    ),
    [],
  );
  assert.equal(db.value("PRAGMA integrity_check"), "ok");
  db.close();
});
