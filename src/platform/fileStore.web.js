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

export const partOf = async ({ file, uri }) =>
  file ?? (await fetch(uri)).blob();

export const measure = async (picked) => (await partOf(picked)).size;

export const release = ({ uri }) => URL.revokeObjectURL(uri);

export const keepPicked = async (code, file, picked) =>
  keep(code, file, await partOf(picked));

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
