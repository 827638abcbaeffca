import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { request as httpRequest } from "node:http";
import { test } from "node:test";
import {
  FILE_LIMIT,
  selectFiles,
  selectFolders,
} from "../../src/rules/files.js";
import { standInFor } from "../../testing/standIn.js";
import { until } from "../../testing/until.js";
import { storedBytesAt, upload } from "../../testing/uploads.js";
import { requireOwnUpload } from "./attachments.js";

async function setUp(t) {
  const standIn = await standInFor(t);
  const [staff, admin] = await Promise.all(
    ["staff", "admin"].map((who) => standIn.signIn("sakura", who)),
  );
  const tenant = standIn.service.directory.find("sakura");
  const onDisk = () => storedBytesAt(standIn, "sakura");
  const names = async (query = "") =>
    (await staff.get(`/files${query}`)).items.map(({ name }) => name);
  return { standIn, staff, admin, tenant, onDisk, names };
}

test("exactly 50 MB comes back identical, and one byte more stores nothing", async (t) => {
  const { staff, onDisk, names } = await setUp(t);
  const bytes = randomBytes(FILE_LIMIT + 100_000);
  for (const size of [FILE_LIMIT + 1, bytes.length]) {
    const refused = await upload(staff, "a.bin", bytes.subarray(0, size));
    assert.deepEqual([refused.status, refused.body.error], [413, "too_large"]);
  }
  assert.deepEqual([onDisk(), await names()], [[], []]);
  const largest = bytes.subarray(0, FILE_LIMIT);
  const { body } = await upload(staff, "a.bin", largest);
  assert.ok(largest.equals(await staff.get(`/files/${body.id}`)));
});

test("names and bytes survive upload, list, search, rename and download", async (t) => {
  const { staff, names } = await setUp(t);
  const shiftJis = Buffer.from("8e8196bc2c8b6096b10d0a", "hex");
  for (const [picked, q, bytes, name = picked] of [
    ["勤務表 4月(確定)#1.pdf", "(確定)#1", Buffer.from("%PDF\0\xff")],
    ["ガイド.pdf".normalize("NFD"), "ｶﾞｲﾄﾞ", Buffer.from("%PDF"), "ガイド.pdf"],
    ["100%.txt", "100%", Buffer.alloc(0)],
    ["\uFA19田.csv", "神田", shiftJis],
  ]) {
    const { body } = await upload(staff, picked, bytes);
    assert.deepEqual(await names(`?q=${encodeURIComponent(q)}`), [name]);
    await staff.patch(`/files/${body.id}`, { name: `新 ${picked}` });
    const reply = await staff.call("GET", `/files/${body.id}`);
    assert.deepEqual(reply.body, bytes);
    assert.equal(
      decodeURIComponent(reply.headers.get("content-disposition")),
      `attachment; filename*=UTF-8''新 ${name}`,
    );
  }
});

test("a name with separators stays in its folder", async (t) => {
  const { staff, onDisk } = await setUp(t);
  const { body } = await upload(staff, "../..\\x.txt", "x");
  assert.equal(body.name, ".._.._x.txt");
  assert.deepEqual(onDisk(), [body.storageKey]);
  const renamed = await staff.call("PATCH", `/files/${body.id}`, {
    name: "../y",
  });
  assert.deepEqual(renamed.body.fields, { name: "invalid_name" });
});

test("a clash never overwrites, and a rename keeps the extension", async (t) => {
  const { staff, names } = await setUp(t);
  const folder = await staff.post("/folders", { name: "資料" });
  await upload(staff, "a.pdf", "1");
  const second = (await upload(staff, "a.pdf", "2")).body;
  const third = (await upload(staff, "a.pdf", "3", { folderId: folder.id }))
    .body;
  await staff.patch(`/files/${third.id}`, { folderId: null });
  assert.deepEqual(await names(), ["a (2).pdf", "a (3).pdf", "a.pdf"]);
  const rename = (name) => staff.call("PATCH", `/files/${second.id}`, { name });
  assert.deepEqual((await rename("a")).body.fields, { name: "name_taken" });
  assert.equal((await rename("b.exe")).body.name, "b.exe.pdf");
  assert.deepEqual((await rename("あ".repeat(85))).body.fields, {
    name: "name_too_long",
  });
});

test("lists sort and page within a folder, and search crosses folders", async (t) => {
  const { staff, names } = await setUp(t);
  const { id: folderId } = await staff.post("/folders", { name: "資料" });
  await upload(staff, "b.txt", "123");
  await upload(staff, "C.txt", "1");
  await upload(staff, "a.txt", "12");
  await upload(staff, "inner.txt", "", { folderId });
  assert.deepEqual(await names("?sort=newest"), ["a.txt", "C.txt", "b.txt"]);
  assert.deepEqual(await names("?sort=largest"), ["b.txt", "a.txt", "C.txt"]);
  const { nextCursor } = await staff.get("/files?limit=2");
  assert.deepEqual(await names(`?cursor=${nextCursor}`), ["C.txt"]);
  assert.deepEqual(await names(`?folderId=${folderId}`), ["inner.txt"]);
  assert.equal((await names("?q=ＴＸＴ")).length, 4);
});

test("names sort by their numbers, on the server and on the device alike", async (t) => {
  const { staff } = await setUp(t);
  const inOrder = ["4月", "１０月", "11月", "第2回", "第10回"];
  for (const name of inOrder.toReversed()) {
    await upload(staff, name, "");
    await staff.post("/folders", { name });
  }
  for (const [path, select] of [
    ["/files", selectFiles],
    ["/folders", selectFolders],
  ]) {
    const { items } = await staff.get(path);
    for (const listed of [items, select(items.toReversed(), { sort: "name" })])
      assert.deepEqual(
        listed.map(({ name }) => name),
        inOrder,
      );
  }
});

test("only the owner changes a file, and deleting removes its bytes", async (t) => {
  const { standIn, staff, admin, onDisk } = await setUp(t);
  const path = `/files/${(await upload(staff, "a.txt", "x")).body.id}`;
  assert.equal((await admin.call("PATCH", path, { name: "b" })).status, 403);
  assert.equal((await admin.call("DELETE", path)).status, 403);
  const elsewhere = await standIn.signIn("yamato", "both");
  assert.equal((await elsewhere.call("GET", path)).status, 404);
  await staff.delete(path);
  assert.deepEqual(onDisk(), []);
});

test("an attachment is unlisted, private and unnamed in the log", async (t) => {
  const { staff, admin, tenant, names } = await setUp(t);
  const { body } = await upload(staff, "診断書.pdf", "x", { purpose: "chat" });
  assert.deepEqual(await names("?q=pdf"), []);
  for (const path of [`/files/${body.id}`, `/files/${body.id}/info`])
    assert.equal((await admin.call("GET", path)).status, 404);
  assert.deepEqual(
    tenant.db.all("SELECT targetName FROM operationLogs WHERE targetId = :id", {
      id: body.id,
    }),
    [{ targetName: null }],
  );
  const attach = ({ user }, purpose) =>
    requireOwnUpload({ db: tenant.db, user }, body.id, purpose, "file");
  assert.equal(attach(staff, "chat").id, body.id);
  assert.throws(() => attach(admin, "chat"), { status: 422 });
  assert.throws(() => attach(staff, "application"), { status: 422 });
});

test("an upload is never served as a page", async (t) => {
  const { staff } = await setUp(t);
  for (const type of ["text/html", "image/svg+xml"]) {
    const { body } = await upload(staff, "a.html", "<p>", { type });
    const { headers } = await staff.call("GET", `/files/${body.id}`);
    assert.equal(headers.get("content-type"), "application/octet-stream");
    assert.match(headers.get("content-security-policy"), /^sandbox/);
  }
});

test("a repeated key stores once, and an abandoned one stores nothing in either order", async (t) => {
  const { standIn, staff, onDisk, names } = await setUp(t);
  const send = (key, bytes = "x") => upload(staff, "a.txt", bytes, { key });
  const first = await send("one");
  assert.deepEqual((await send("one")).body, first.body);
  assert.equal((await send("one", "y")).status, 409);
  assert.equal(onDisk().length, 1);
  assert.deepEqual(await staff.get("/uploads/one"), first.body);
  const other = await standIn.signIn("sakura", "admin");
  assert.equal((await other.call("GET", "/uploads/one")).status, 404);
  await staff.delete("/uploads/one");
  await staff.delete("/uploads/two");
  assert.equal((await send("two")).body.error, "upload_abandoned");
  assert.deepEqual([onDisk(), await names()], [[], []]);
});

test("a connection that drops mid-upload leaves nothing", async (t) => {
  const { standIn, staff, onDisk, names } = await setUp(t);
  const request = httpRequest(`${standIn.apiUrl}/files`, {
    method: "POST",
    headers: {
      ...staff.headers,
      "content-type": "multipart/form-data; boundary=edge",
    },
  }).on("error", () => {});
  request.write(
    `--edge\r\nContent-Disposition: form-data; name="file"; filename="a.txt"\r\n\r\n${"x".repeat(99_999)}`,
  );
  await until(() => onDisk().length === 1);
  request.destroy();
  await until(() => onDisk().length === 0);
  assert.deepEqual(await names(), []);
});

test("a bad upload names its field and stores nothing", async (t) => {
  const { staff, onDisk } = await setUp(t);
  for (const [sent, fields] of [
    [staff.call("POST", "/files", {}), { file: "required" }],
    [
      upload(staff, "a", "x", { folderId: "x" }),
      { folderId: "unknown_folder" },
    ],
    [upload(staff, "a", "x", { purpose: "x" }), { purpose: "invalid" }],
    [upload(staff, "あ".repeat(86), "x"), { name: "name_too_long" }],
  ])
    assert.deepEqual((await sent).body.fields, fields);
  assert.deepEqual(onDisk(), []);
});

test("a folder has a free name, and goes only when empty", async (t) => {
  const { staff, admin } = await setUp(t);
  const outer = await admin.post("/folders", { name: "資料" });
  const again = await staff.call("POST", "/folders", { name: " 資料　" });
  assert.deepEqual(again.body.fields, { name: "name_taken" });
  const inner = await staff.post("/folders", {
    name: "資料",
    parentId: outer.id,
  });
  const remove = (who, { id }) => who.call("DELETE", `/folders/${id}`);
  assert.equal((await remove(staff, outer)).status, 403);
  assert.equal((await remove(admin, outer)).body.error, "folder_not_empty");
  const { body } = await upload(staff, "a", "", { folderId: inner.id });
  assert.equal((await remove(staff, inner)).body.error, "folder_not_empty");
  await staff.delete(`/files/${body.id}`);
  assert.equal((await remove(staff, inner)).status, 204);
  const renamed = await admin.patch(`/folders/${outer.id}`, { name: "規程" });
  assert.deepEqual((await staff.get("/folders")).items, [renamed]);
});
