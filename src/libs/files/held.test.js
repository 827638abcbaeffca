import assert from "node:assert/strict";
import { test } from "node:test";
import { phoneFor } from "../../../testing/device.js";
import { standInFor } from "../../../testing/standIn.js";
import { until } from "../../../testing/until.js";
import { storedBytesAt } from "../../../testing/uploads.js";

const CAMERA = { group: "tray", purpose: "chat" };

async function setUp(t) {
  const standIn = await standInFor(t);
  const phone = await phoneFor(t, standIn);
  await phone.signIn("sakura", "staff");
  const account = await standIn.signIn("sakura", "staff");
  const files = () => phone.connection().parts.files;
  const items = () => files().uploads.itemsOf("tray");
  const ready = (count) =>
    until(() => items().filter(({ uri }) => uri).length === count);
  return {
    ...{ standIn, phone, account, files, items, ready },
    async take(...shots) {
      phone.files.willPick(...shots.map((bytes) => ({ bytes })));
      await files().picking.pick("camera", CAMERA);
    },
    // Resolves to the bytes that the server holds for each file delivered.
    async send() {
      const delivered = [];
      files().uploads.deliverTo("tray", ({ id }) => delivered.push(id));
      files().uploads.start("tray");
      await until(() => items().length === 0);
      const read = (id) => account.get(`/files/${id}`).then(String);
      return Promise.all(delivered.map(read));
    },
  };
}

test("picked photos are there after a kill, in order, and leave nothing once sent", async (t) => {
  const { phone, take, ready, items, send } = await setUp(t);
  await take("one", "two");
  await ready(2);
  await phone.restart();
  await take("three");
  await ready(3);
  await phone.restart();
  assert.deepEqual(
    items().map(({ state }) => state),
    ["picked", "picked", "picked"],
  );
  assert.deepEqual(await send(), [
    "one within 2560",
    "two within 2560",
    "three within 2560",
  ]);
  await until(() => phone.files.copies.size === 0);
  assert.equal(await phone.workspace.unsentWorkAt("sakura"), 0);
});

test("a kill while a photo is redrawn keeps the photo, and never sends the original", async (t) => {
  const { phone, take, send } = await setUp(t);
  const stuck = t.mock.method(
    phone.files,
    "shrinkPhoto",
    () => new Promise(() => {}),
  );
  await take("one");
  await until(() => stuck.mock.callCount() === 1);
  stuck.mock.restore();
  await phone.restart();
  assert.deepEqual(await send(), ["one within 2560"]);
});

test("a photo taken as Android ended the app joins its tray, on that launch only", async (t) => {
  const { phone, files, items, ready } = await setUp(t);
  t.mock.method(phone.files, "pick", () => new Promise(() => {}));
  files().picking.pick("camera", CAMERA);
  await until(() => phone.stored().includes("openCamera"));
  await phone.restart();
  phone.files.willPick({ bytes: "one" });
  await files().picking.recover("another tray");
  await files().picking.recover("tray");
  await ready(1);
  await phone.restart();
  phone.files.willPick({ bytes: "for somewhere else" });
  await files().picking.recover("tray");
  assert.equal(items().length, 1);
});

test("an upload that a kill cut off is mentioned, and its retry stores once", async (t) => {
  const { standIn, phone, files, take, items, send } = await setUp(t);
  await standIn.control("faults", {
    method: "POST",
    path: "/files",
    delayReply: 60_000,
  });
  await take("one");
  files().uploads.start("tray");
  await until(() => storedBytesAt(standIn, "sakura").length === 1);
  await phone.restart();
  assert.equal(items()[0].error, "interrupted");
  await until(() =>
    phone.notices.some(({ text }) => text === "files.transfers.left.chat"),
  );
  assert.deepEqual(await send(), ["one within 2560"]);
  await until(() => storedBytesAt(standIn, "sakura").length === 1);
});

test("removing a row that a kill left behind spares the file already delivered", async (t) => {
  const { phone, account, files, take, items } = await setUp(t);
  await take("one");
  const delivered = await new Promise((resolve) => {
    files().uploads.deliverTo(
      "tray",
      (file) => new Promise(() => resolve(file)),
    );
    files().uploads.start("tray");
  });
  await phone.restart();
  files().uploads.cancel(items()[0].key);
  await until(() => !/[uU]pload:/.test(phone.stored()));
  assert.equal(
    String(await account.get(`/files/${delivered.id}`)),
    "one within 2560",
  );
});

test("a photo outlives Clear cache and an expired session", async (t) => {
  const { standIn, phone, take, ready } = await setUp(t);
  await take("one");
  await ready(1);
  await phone.workspace.clearCache("sakura");
  await standIn.control("expire", { tokens: "access" });
  await standIn.control("expire", { tokens: "refresh" });
  phone
    .connection()
    ?.refreshProfile()
    .catch(() => {});
  await until(() => !phone.connection());
  await phone.signIn("sakura", "staff");
  await ready(1);
  assert.deepEqual([...phone.files.copies.values()].map(String), [
    "one within 2560",
  ]);
});

test("photos count as unsent work, and go at sign-out", async (t) => {
  const { phone, take, ready } = await setUp(t);
  await take("one", "two");
  await ready(2);
  assert.equal(await phone.workspace.unsentWorkAt("sakura"), 2);
  await phone.workspace.signOut("sakura");
  assert.equal(phone.files.copies.size, 0);
});

test("a removed photo stays removed, however soon", async (t) => {
  const { phone, files, take, items } = await setUp(t);
  await take("one", "two");
  files().uploads.cancelAll("tray");
  await until(() => phone.files.copies.size === 0);
  await phone.restart();
  assert.deepEqual(items(), []);
});

test("a full disk is told, and the photo is still sent", async (t) => {
  const { phone, take, send } = await setUp(t);
  t.mock.method(phone.files, "hold", () => Promise.reject(new Error("ENOSPC")));
  await take("one");
  assert.deepEqual(await send(), ["one within 2560"]);
  assert.deepEqual(
    phone.notices.map(({ text }) => text),
    ["files.transfers.notKept"],
  );
  await until(() => phone.files.copies.size === 0);
});
