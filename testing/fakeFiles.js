import { randomUUID } from "node:crypto";

// A phone's pickers and file system. `willPick({name, bytes, mime})` scripts the next picker; it reports no size.
export function createFakeFiles() {
  const nextPicks = [];
  const copies = new Map();
  const kept = new Map();
  const opened = [];
  const keyOf = (code, id) => `${code}/${id}`;

  function copy(bytes) {
    const uri = `file:///picked/${randomUUID()}`;
    copies.set(uri, Buffer.from(bytes));
    return uri;
  }

  const heldUri = (code, name) => `file:///unsent/${code}/${name}`;
  const pick = async (source) =>
    (nextPicks.shift() ?? []).map(({ bytes = "", ...picked }) => ({
      ...picked,
      uri: copy(bytes),
      isPhoto: source !== "file",
    }));

  return {
    copies,
    kept,
    opened,
    willPick: (...picks) => void nextPicks.push(picks),
    pick,
    pickedBeforeLaunch: () => pick("camera"),
    async hold(code, name, { uri }) {
      copies.set(heldUri(code, name), copies.get(uri)).delete(uri);
      return { uri: heldUri(code, name) };
    },
    findHeld: async (code, name) =>
      copies.has(heldUri(code, name)) ? { uri: heldUri(code, name) } : null,
    async dropHeld(code, except) {
      const wanted = except.map((name) => heldUri(code, name));
      for (const uri of copies.keys())
        if (uri.startsWith(heldUri(code, "")) && !wanted.includes(uri))
          copies.delete(uri);
    },
    shrinkPhoto: async ({ uri }, edge) => ({
      uri: copy(`${copies.get(uri)} within ${edge}`),
    }),
    measure: async ({ uri }) => copies.get(uri).length,
    release: ({ uri }) => void copies.delete(uri),
    formOf(fields, { uri, mime }) {
      const form = new FormData();
      for (const [name, value] of fields) form.append(name, value);
      form.append("file", new Blob([copies.get(uri)], { type: mime }));
      return form;
    },
    async download({ url, headers, signal, onProgress }) {
      // Under Jest the app's signal comes from another realm, which Node's fetch refuses.
      const stop = new AbortController();
      signal.addEventListener("abort", () => stop.abort());
      const reply = await fetch(url, { headers, signal: stop.signal });
      const bytes = Buffer.from(await reply.arrayBuffer());
      onProgress(bytes.length);
      return {
        status: reply.status,
        size: bytes.length,
        errorText: reply.ok ? "" : String(bytes),
        keep: async (code, { id }) => kept.set(keyOf(code, id), bytes),
        discard() {},
      };
    },
    keepPicked: async (code, { id }, { uri }) =>
      kept.set(keyOf(code, id), copies.get(uri)),
    find: async (code, { id }) =>
      kept.has(keyOf(code, id)) ? `file:///kept/${keyOf(code, id)}` : null,
    open: async (code, { id, name }) =>
      opened.push({ name, bytes: kept.get(keyOf(code, id)) }),
    remove: async (code, id) => kept.delete(keyOf(code, id)),
    async wipe(code) {
      for (const key of kept.keys())
        if (key.startsWith(keyOf(code, ""))) kept.delete(key);
    },
  };
}
