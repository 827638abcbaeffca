import { createSignal } from "../helpers/signal.js";

const PREFIX = "draft:";

export const readDrafts = (store) => store.readAll(PREFIX);

// Words that have not been sent. Reads are instant; writes reach the disk in order, newest only.
export function createDrafts({ store, stored }) {
  const drafts = new Map(stored);
  const changes = createSignal();
  const countChanges = createSignal();
  const writes = new Map();

  const write = (name, value) =>
    value === undefined
      ? store.remove(PREFIX + name)
      : store.write(PREFIX + name, value);

  async function writeLatest(name) {
    try {
      let written;
      do {
        written = drafts.get(name);
        await write(name, written);
      } while (written !== drafts.get(name));
    } finally {
      writes.delete(name);
    }
  }

  function set(name, value) {
    const { size } = drafts;
    if (value === undefined) drafts.delete(name);
    else drafts.set(name, value);
    if (!writes.has(name)) writes.set(name, writeLatest(name));
    changes.emit(name);
    if (drafts.size !== size) countChanges.emit();
    return writes.get(name);
  }

  return {
    get: (name) => drafts.get(name),
    list: (prefix = "") =>
      [...drafts].filter(([name]) => name.startsWith(prefix)),
    count: () => drafts.size,
    set,
    remove: (name) => set(name, undefined),
    subscribe: changes.subscribe,
    onCountChange: countChanges.subscribe,
    // For the moment before the store is sealed, after which a write that waits its turn would be refused.
    flush() {
      for (const name of writes.keys())
        write(name, drafts.get(name)).catch(() => {});
    },
  };
}
