import { validate } from "../../rules/fields.js";
import { hasSameText, isBlankNote, noteContent } from "../../rules/notes.js";

// A working copy is this device's version of a note, from its first keystroke until the cache holds the result.
//   slot           its name on disk, which stays when a conflict gives the copy a new `id`
//   baseUpdatedAt  the server's version that it started from; null until the note is created
//   edited         it holds a change that the server has not confirmed
//   sent           a save with no answer yet, to be repeated unchanged under the same key
const STORED = [
  "slot",
  "id",
  "title",
  "body",
  "conflictOf",
  "baseUpdatedAt",
  "editedAt",
  "edited",
  "deleted",
  "sent",
];

// Android cannot read back a row above 2 MB, and a row also holds the save that is under way.
const LONGEST_STORED = 250_000;

export const storedFormOf = (copy) =>
  Object.fromEntries(STORED.map((name) => [name, copy[name]]));

export const contentOf = ({ title, body, conflictOf }) => ({
  title,
  body,
  conflictOf,
});

export const hasSameContent = (a, b) =>
  hasSameText(a, b) && a.conflictOf === b.conflictOf;

export const fitsOnDisk = ({ title, body }) =>
  title.length + body.length <= LONGEST_STORED;

export const fieldErrorsOf = (copy) =>
  validate(noteContent, contentOf(copy)).fields;

export function isUnsent(copy) {
  if (copy.sent) return true;
  if (!copy.edited) return false;
  return Boolean(copy.baseUpdatedAt) || !(copy.deleted || isBlankNote(copy));
}

export const noteOf = (copy) => ({
  id: copy.id,
  ...contentOf(copy),
  updatedAt: copy.edited ? copy.editedAt : copy.baseUpdatedAt,
  ...(copy.deleted && { deleted: true }),
});
