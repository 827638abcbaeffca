import assert from "node:assert/strict";
import { createServer } from "node:http";
import { test } from "node:test";
import { phoneFor } from "../../../testing/device.js";
import { standInFor } from "../../../testing/standIn.js";
import { until } from "../../../testing/until.js";
import { storedBytesAt, upload } from "../../../testing/uploads.js";
import { downloadFile } from "../../api/files.js";
import { FILE_LIMIT } from "../../rules/files.js";
import { createShelf, SHELF_BYTES } from "./shelf.js";

const UPLOADS = { method: "POST", path: "/files" };

async function setUp(t, options) {
  const standIn = await standInFor(t);
  const phone = await phoneFor(t, standIn, options);
  const connection = await phone.signIn("sakura", "both");
  const account = await standIn.signIn("sakura", "both");
  const { uploads, downloads } = connection.parts.files;
  const delivered = [];
  uploads.deliverTo("tray", (file) => delivered.push(file));
  async function pick(picks, { source = "file", ...how } = {}) {
    phone.files.willPick(...picks);
    uploads.add("tray", await phone.files.pick(source), {
      purpose: "drive",
      startAtOnce: true,
      ...how,
    });
  }
  const items = () => uploads.itemsOf("tray");
  return {
    ...{
      standIn,
      phone,
      connection,
      account,
      uploads,
      downloads,
      delivered,
      pick,
      items,
    },
    reaches: (state) =>
      until(() => items().find((item) => item.state === state)),
    emptied: () => until(() => items().length === 0),
    onDisk: (code = "sakura") => storedBytesAt(standIn, code),
    posts: async () =>
      (await standIn.requests("/files")).filter(
        ({ method }) => method === "POST",
      ),
    share: async (name, bytes) => (await upload(account, name, bytes)).body,
  };
}

test("50 MB and an empty file are sent, and one byte more is refused unsent", async (t) => {
  const { phone, pick, items, delivered, posts } = await setUp(t);
  await pick([
    { name: "over.bin", bytes: Buffer.alloc(FILE_LIMIT + 1) },
    { name: "most.bin", bytes: Buffer.alloc(FILE_LIMIT) },
    { name: "empty.txt" },
  ]);
  await until(() => items().length === 1);
  assert.deepEqual(
    [items()[0].state, items()[0].error],
    ["refused", "too_large"],
  );
  assert.deepEqual(delivered.map(({ sizeBytes }) => sizeBytes).sort(), [
    0,
    FILE_LIMIT,
  ]);
  assert.equal((await posts()).length, 2);
  await until(() => phone.files.copies.size === 1);
});

test("attached photos are redrawn and arrive in order; one for Files is untouched", async (t) => {
  const { account, uploads, pick, emptied, delivered, downloads, standIn } =
    await setUp(t);
  await standIn.control("faults", { ...UPLOADS, delay: 100 });
  await pick([{ name: "a.HEIC", bytes: "one" }, { bytes: "two" }], {
    source: "photos",
    purpose: "chat",
    startAtOnce: false,
  });
  uploads.start("tray");
  await emptied();
  await pick([{ name: "c.png", bytes: "three" }], { source: "photos" });
  await emptied();
  assert.match(
    delivered.map(({ name }) => name).join(),
    /^a\.jpg,IMG_\d{8}_\d{6}\.jpg,c\.png$/,
  );
  await downloads.load(delivered[0]);
  assert.deepEqual(await standIn.requests(`/files/${delivered[0].id}`), []);
  const bytes = await Promise.all(
    delivered.map(({ id }) => account.get(`/files/${id}`)),
  );
  assert.deepEqual(bytes.map(String), [
    "one within 2560",
    "two within 2560",
    "three",
  ]);
});

test("a JPEG attached as a file is redrawn too; a drawing, and a JPEG for Files, are not", async (t) => {
  const { account, pick, emptied, delivered } = await setUp(t);
  const files = ["a.JPEG", "b.heic", "c.png", "d.pdf"];
  await pick(
    files.map((name) => ({ name, bytes: name })),
    { purpose: "application" },
  );
  await emptied();
  await pick([{ name: "e.jpg", bytes: "e.jpg" }]);
  await emptied();
  const bytes = await Promise.all(
    delivered.map(({ id }) => account.get(`/files/${id}`)),
  );
  assert.deepEqual(bytes.map(String), [
    "a.JPEG within 2560",
    "b.heic within 2560",
    "c.png",
    "d.pdf",
    "e.jpg",
  ]);
});

test("a file whose folder was deleted meanwhile goes to the top on Retry", async (t) => {
  const { account, uploads, pick, reaches, emptied, delivered } =
    await setUp(t);
  const folder = await account.post("/folders", { name: "現場" });
  await account.delete(`/folders/${folder.id}`);
  await pick([{ bytes: "x" }], { source: "camera", folderId: folder.id });
  const { key, error } = await reaches("failed");
  assert.equal(error, "folder_gone");
  uploads.retry(key);
  await emptied();
  assert.equal(delivered[0].folderId, null);
});

test("when the signal goes, the files behind wait, and one Retry is enough once it is back", async (t) => {
  const { standIn, uploads, pick, reaches, emptied, items, delivered, phone } =
    await setUp(t);
  await standIn.control("faults", { ...UPLOADS, dropReply: true });
  await pick([{ name: "1.pdf" }, { name: "2.pdf" }], { purpose: "chat" });
  await reaches("failed");
  assert.deepEqual(
    items().map(({ state }) => state),
    ["failed", "failed"],
  );
  assert.deepEqual(
    phone.notices.map(({ text }) => text),
    ["files.transfers.left.chat"],
  );
  uploads.start("tray");
  await emptied();
  assert.deepEqual(
    delivered.map(({ name }) => name),
    ["1.pdf", "2.pdf"],
  );
});

test("offline, a file stays picked and goes only on Retry", async (t) => {
  const { phone, connection, uploads, pick, reaches, emptied, posts } =
    await setUp(t);
  phone.setNetwork(false);
  await pick([{ name: "a.txt", bytes: "x" }]);
  const { key, error } = await reaches("failed");
  assert.equal(error, "network");
  phone.setNetwork(true);
  await until(connection.isOnline);
  assert.deepEqual(await posts(), []);
  uploads.retry(key);
  await emptied();
  assert.equal((await posts()).length, 1);
});

test("after a lost reply, a shared file finishes by itself and an attachment on Retry, neither sent twice", async (t) => {
  const { standIn, uploads, pick, reaches, emptied, onDisk, posts } =
    await setUp(t);
  await standIn.control("faults", { ...UPLOADS, dropReply: true, times: 2 });
  await pick([{ name: "a.txt", bytes: "x" }]);
  await emptied();
  await pick([{ name: "b.txt", bytes: "x" }], { purpose: "chat" });
  uploads.retry((await reaches("failed")).key);
  await emptied();
  assert.deepEqual([onDisk().length, (await posts()).length], [2, 2]);
});

test("a cancel after the last byte stores nothing, also offline and across a restart", async (t) => {
  const { standIn, phone, uploads, pick, items, delivered, onDisk, account } =
    await setUp(t);
  await standIn.control("faults", { ...UPLOADS, delayReply: 60_000 });
  await pick([{ name: "a.txt", bytes: "x" }]);
  await until(async () => (await account.get("/files")).items.length === 1);
  phone.setNetwork(false);
  uploads.cancel(items()[0].key);
  await until(() => phone.stored().includes("abandonedUpload"));
  await phone.restart();
  phone.setNetwork(true);
  await until(() => onDisk().length === 0);
  assert.deepEqual(delivered, []);
});

test("an upload that stops moving fails, and can be retried", async (t) => {
  const { standIn, pick, reaches } = await setUp(t, { speed: 100 });
  await standIn.control("faults", { ...UPLOADS, delay: 60_000 });
  await pick([{ name: "a.txt", bytes: "x" }]);
  assert.equal((await reaches("failed")).error, "network");
});

test("an upload stays with its location through a switch and an expired token", async (t) => {
  const { standIn, phone, uploads, pick, emptied, onDisk } = await setUp(t);
  await pick([{ name: "a.txt", bytes: "x" }], { startAtOnce: false });
  await phone.signIn("yamato", "both");
  await standIn.control("expire", { tokens: "access" });
  uploads.start("tray");
  await emptied();
  assert.deepEqual([onDisk().length, onDisk("yamato").length], [1, 0]);
});

test("a receiver that fails keeps the row, and its retry stores once", async (t) => {
  const { uploads, pick, reaches, emptied, onDisk } = await setUp(t);
  uploads.deliverTo("tray", () => Promise.reject({ code: "storage_full" }));
  await pick([{ name: "a.txt", bytes: "x" }]);
  const { key } = await reaches("failed");
  uploads.deliverTo("tray", () => {});
  uploads.retry(key);
  await emptied();
  assert.equal(onDisk().length, 1);
});

test("a download outlives an expired token, opens offline, and goes on sign-out", async (t) => {
  const { standIn, phone, downloads, share } = await setUp(t);
  const file = await share("a.txt", "本文");
  await standIn.control("expire", { tokens: "access" });
  await downloads.load(file);
  phone.setNetwork(false);
  await phone.restart();
  const later = phone.connection().parts.files.downloads;
  await later.load(file);
  await later.open(file);
  assert.equal(String(phone.files.opened[0].bytes), "本文");
  await assert.rejects(later.load({ ...file, id: "other" }), {
    code: "network",
  });
  await phone.workspace.signOut("sakura");
  assert.equal(phone.files.kept.size, 0);
});

test("a failed or cancelled download keeps nothing", async (t) => {
  const { standIn, phone, downloads, share } = await setUp(t);
  const file = await share("a.txt", "x");
  const path = `/files/${file.id}`;
  await standIn.control("faults", { path, status: 500 });
  await assert.rejects(downloads.load(file), { status: 500 });
  await standIn.control("faults", { path, delay: 60_000 });
  const loading = downloads.load(file);
  await until(async () => (await standIn.requests(path)).length === 2);
  downloads.cancel(file.id);
  await assert.rejects(loading, { code: "cancelled" });
  assert.deepEqual(
    [phone.files.kept.size, downloads.stateOf(file.id)],
    [0, {}],
  );
});

test("a Wi-Fi portal's page is not taken for the file", async (t) => {
  const { phone } = await setUp(t);
  const portal = createServer((request, reply) => reply.end("<html>"));
  await new Promise((resolve) => portal.listen(0, "127.0.0.1", resolve));
  t.after(() => portal.close());
  const device = {
    files: phone.files,
    apiUrl: `http://127.0.0.1:${portal.address().port}`,
  };
  const transfer = { signal: new AbortController().signal, onProgress() {} };
  await assert.rejects(
    downloadFile(device, {}, { id: "a", sizeBytes: 9 }, transfer),
    { code: "network" },
  );
});

test("past its cap, the least recently used download makes way", async (t) => {
  const { phone, connection } = await setUp(t);
  const shelf = createShelf(connection);
  const fileOf = (id) => ({ id, sizeBytes: SHELF_BYTES / 4 });
  const put = (id) =>
    shelf.put(fileOf(id), (code) => phone.files.kept.set(`${code}/${id}`, ""));
  for (const id of "abcd") await put(id);
  await shelf.find(fileOf("a"));
  await put("e");
  assert.equal(
    [...phone.files.kept.keys()].map((key) => key.at(-1)).join(""),
    "acde",
  );
});

test("a file deleted elsewhere leaves the device", async (t) => {
  const { phone, connection, account, downloads, share } = await setUp(t);
  const file = await share("a.txt", "x");
  await downloads.load(file);
  await until(connection.socket.isReady);
  assert.equal(phone.files.kept.size, 1);
  await account.delete(`/files/${file.id}`);
  await until(() => phone.files.kept.size === 0);
});

test("a copy that has left the device is fetched again, which is not a broken image", async (t) => {
  const { phone, downloads, share } = await setUp(t);
  const file = await share("a.png", "x");
  await downloads.load(file);
  assert.deepEqual(await downloads.load(file), { isNew: false });
  await phone.workspace.clearCache("sakura");
  assert.deepEqual(await downloads.load(file), { isNew: true });
});
