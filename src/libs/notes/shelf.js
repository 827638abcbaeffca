import { Failure } from "../../api/failure.js";
import { fitsOnDisk, isUnsent, storedFormOf } from "./copies.js";

const UNSENT = "note:";
const CONFIRMED = "confirmedNote:";

// Working copies on disk. An unsent one is a draft; a confirmed one waits for the cache, and is no longer unsent work.
export function createShelf({ drafts, store }) {
  async function dropDraft(copy) {
    if (!isUnsent(copy) && drafts.get(UNSENT + copy.slot))
      await drafts.remove(UNSENT + copy.slot);
  }

  return {
    async readAll() {
      const stored = [
        ...(await store.readAll(CONFIRMED)),
        ...drafts.list(UNSENT),
      ];
      return new Map(stored.map(([, copy]) => [copy.slot, { ...copy }]));
    },
    async put(copy) {
      if (!fitsOnDisk(copy)) throw new Failure("too_long_to_keep");
      const stored = storedFormOf(copy);
      if (isUnsent(copy)) return drafts.set(UNSENT + copy.slot, stored);
      try {
        await (copy.baseUpdatedAt
          ? store.write(CONFIRMED + copy.slot, stored)
          : store.remove(CONFIRMED + copy.slot));
      } finally {
        await dropDraft(copy);
      }
    },
    forget: (copy) => store.remove(CONFIRMED + copy.slot),
  };
}
