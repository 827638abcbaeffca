import { isImage, UNKNOWN_MIME } from "../rules/files";

const addresses = new Map();

const shelfName = (code) => `downloads:${code}`;
const keyOf = (code, id) => `/downloads/${code}/${encodeURIComponent(id)}`;

function revoke(key) {
  URL.revokeObjectURL(addresses.get(key));
  addresses.delete(key);
}

// A blob's address shares this origin, so nothing but a raster image keeps its type.
async function keep(code, file, blob) {
  const type = isImage(file) ? file.mime : UNKNOWN_MIME;
  const shelf = await caches.open(shelfName(code));
  await shelf.put(
    keyOf(code, file.id),
    new Response(blob, { headers: { "content-type": type } }),
  );
}

export const sweepLeftovers = () => {};

export const partOf = ({ file }) => file;

export const measure = async (picked) => picked.file.size;

const heldName = (code) => `unsent:${code}`;
const heldKey = (name) => `/unsent/${name}`;
// Opening a cache creates it, which must not follow a sign-out.
const heldIfAny = async (code) =>
  (await caches.has(heldName(code))) ? caches.open(heldName(code)) : null;

export function release({ uri, held }) {
  URL.revokeObjectURL(uri);
  if (held)
    heldIfAny(held.code)
      .then((cache) => cache?.delete(heldKey(held.name)))
      .catch(() => {});
}

export async function hold(code, name, picked) {
  const cache = await caches.open(heldName(code));
  await cache.put(heldKey(name), new Response(picked.file));
  return { ...picked, held: { code, name } };
}

export async function findHeld(code, name) {
  const kept = await caches.match(heldKey(name), { cacheName: heldName(code) });
  if (!kept) return null;
  const file = await kept.blob();
  return { uri: URL.createObjectURL(file), file, held: { code, name } };
}

export async function dropHeld(code, except) {
  if (except.length === 0) return void (await caches.delete(heldName(code)));
  const cache = await caches.open(heldName(code));
  for (const request of await cache.keys())
    if (!except.some((name) => request.url.endsWith(heldKey(name))))
      await cache.delete(request);
}

export const keepPicked = (code, file, picked) => keep(code, file, picked.file);

export async function download({ url, headers, signal, onProgress }) {
  const reply = await fetch(url, { headers, signal, credentials: "omit" });
  let received = 0;
  const counter = new TransformStream({
    transform(chunk, controller) {
      onProgress((received += chunk.length));
      controller.enqueue(chunk);
    },
  });
  const blob = await new Response(reply.body.pipeThrough(counter)).blob();
  return {
    status: reply.status,
    size: blob.size,
    errorText: reply.ok ? "" : await blob.text(),
    keep: (code, file) => keep(code, file, blob),
    discard() {},
  };
}

export async function find(code, { id }) {
  const key = keyOf(code, id);
  if (!addresses.has(key)) {
    const kept = await caches.match(key, { cacheName: shelfName(code) });
    if (!kept) return null;
    addresses.set(key, URL.createObjectURL(await kept.blob()));
  }
  return addresses.get(key);
}

export async function open(code, file) {
  Object.assign(document.createElement("a"), {
    href: await find(code, file),
    download: file.name,
  }).click();
}

export async function remove(code, id) {
  revoke(keyOf(code, id));
  await (await caches.open(shelfName(code))).delete(keyOf(code, id));
}

export async function wipe(code) {
  for (const key of addresses.keys())
    if (key.startsWith(keyOf(code, ""))) revoke(key);
  await caches.delete(shelfName(code));
}
