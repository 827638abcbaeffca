import assert from "node:assert/strict";
import test from "node:test";
import { createPhone } from "../../testing/device.js";
import { createStorage, scopeOf } from "./storage.js";

const MEGABYTE = 1024 * 1024;
const japanese = (bytes) => "あ".repeat(Math.floor(bytes / 3));

function openStorage(options) {
  const phone = createPhone("", options);
  return { phone, storage: createStorage(phone.switchOn().disk) };
}

test("with Android's cap and five full locations, caches give way and every outbox survives", async () => {
  const { phone, storage } = openStorage({ capacity: 6 * MEGABYTE });
  const stores = ["a", "b", "c", "d", "e"].map((code) =>
    storage.scoped(scopeOf(code, "user")),
  );
  const outbox = japanese(MEGABYTE);
  let savedAt = 0;
  for (const store of stores)
    for (let page = 0; page < 10; page += 1)
      await store.writeCache(`page${page}`, {
        savedAt: (savedAt += 1),
        data: japanese(0.3 * MEGABYTE),
      });
  assert.ok(Buffer.byteLength(phone.stored()) < 3.1 * MEGABYTE);
  for (const store of stores) await store.write("outbox", outbox);

  for (const store of stores) assert.equal(await store.read("outbox"), outbox);
  const kept = (
    await Promise.all(stores.map((store) => store.readCache()))
  ).flat();
  assert.deepEqual(
    kept.map((entry) => entry.savedAt),
    [48, 49, 50],
  );
});

test("an entry too large for Android to read back is not written, and its older copy goes", async () => {
  const { device } = openStorage().storage;
  await device.writeCache("list", { savedAt: 1, data: "old" });
  await device.writeCache("list", { savedAt: 2, data: japanese(2 * MEGABYTE) });
  assert.deepEqual(await device.readCache(), []);
});

test("a corrupt cache entry loses only itself", async () => {
  const { phone, storage } = openStorage();
  await storage.device.writeCache("good", { savedAt: 1, data: "kept" });
  phone.disk.set("cache:device:-:bad", '{"savedAt":');
  assert.deepEqual(
    (await storage.device.readCache()).map(({ data }) => data),
    ["kept"],
  );
});

test("a newer format is refused, not misread", async () => {
  const { phone, storage } = openStorage();
  phone.disk.set(
    "own:device:-:locations",
    JSON.stringify({ format: 2, value: {} }),
  );
  await assert.rejects(storage.device.read("locations"), {
    code: "newer_storage",
  });
});

test("a value that Android could not read back is refused, and the last one stays", async () => {
  const store = openStorage().storage.scoped(scopeOf("a", "user"));
  await store.write("draft", "下書き");
  await assert.rejects(store.write("draft", japanese(2 * MEGABYTE)), {
    code: "too_long_to_keep",
  });
  assert.equal(await store.read("draft"), "下書き");
});
