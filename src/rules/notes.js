import * as v from "valibot";
import { atMost, id, instant, TITLE_LIMIT } from "./fields.js";

export const NOTE_LIMIT = 100_000;
// A brief list holds this many characters of each body.
export const BRIEF_LENGTH = 1000;

// A note is stored exactly as typed, spaces included.
export const noteContent = v.object({
  title: v.optional(v.pipe(v.string(), atMost(TITLE_LIMIT))),
  body: v.optional(v.pipe(v.string(), atMost(NOTE_LIMIT))),
  conflictOf: v.optional(v.nullable(id)),
});

export const newNote = v.object({
  ...noteContent.entries,
  id: v.optional(v.pipe(v.string(), v.uuid("invalid"))),
});

export const noteChanges = v.object({
  ...noteContent.entries,
  baseUpdatedAt: instant,
});

export const noteRecord = v.looseObject({
  id,
  title: v.string(),
  body: v.string(),
  conflictOf: v.nullish(id, null),
  updatedAt: instant,
  partial: v.optional(v.boolean()),
});

export const isBlankNote = ({ title, body }) =>
  !/\S/.test(title) && !/\S/.test(body);

export const hasSameText = (a, b) => a.title === b.title && a.body === b.body;

const PREVIEW_LENGTH = 160;

// An untitled note goes by its first line.
export function previewOfNote({ title, body }) {
  const opening = [...body.trimStart().slice(0, 2 * PREVIEW_LENGTH + 1)]
    .slice(0, PREVIEW_LENGTH)
    .join("");
  const lines = [title, ...opening.split("\n")]
    .map((line) => line.trim())
    .filter(Boolean);
  return { heading: lines[0] ?? "", rest: lines.slice(1).join(" ") };
}
