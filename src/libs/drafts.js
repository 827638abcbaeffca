import { createSignal } from "../helpers/signal.js";

const PREFIX = "draft:";

export const readDrafts = (store) => store.readAll(PREFIX);

// Words that have not been sent. Reads are instant; writes reach the disk in order, newest only.
export function createDrafts({ store, stored }) {
  const drafts = new Map(stored);
  const changes = createSignal();
  const writes = new Map();

  async function writeLatest(name) {
    try {
      let written;
      do {
        written = drafts.get(name);
        await (written === undefined
          ? store.remove(PREFIX + name)
          : store.write(PREFIX + name, written));
      } while (written !== drafts.get(name));
    } finally {
      writes.delete(name);
    }
  }

  function set(name, value) {
    if (value === undefined) drafts.delete(name);
    else drafts.set(name, value);
    if (!writes.has(name)) writes.set(name, writeLatest(name));
    changes.emit(name);
    return writes.get(name);
  }

  return {
    get: (name) => drafts.get(name),
    list: (prefix = "") =>
      [...drafts].filter(([name]) => name.startsWith(prefix)),
    set,
    remove: (name) => set(name, undefined),
    subscribe: changes.subscribe,
  };
}
