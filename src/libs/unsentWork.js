import { readDrafts } from "./drafts.js";
import { isUnsent, readOutbox } from "./outbox.js";

// Unsent work is whatever a sign-out would lose. Unsynced notes and waiting uploads are drafts.
export const countUnsent = (entries, draftCount) =>
  entries.filter(isUnsent).length + draftCount;

export const readUnsentCount = async (store) =>
  countUnsent(await readOutbox(store), (await readDrafts(store)).length);
