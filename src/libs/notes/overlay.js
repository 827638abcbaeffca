import { byLatestChange, newerOf } from "../../helpers/order.js";
import { searchMatcher } from "../../helpers/search.js";

export function matchingNotes(notes, q) {
  const matches = searchMatcher(q);
  return notes.filter(({ title, body }) => matches(title, body));
}

// This device's notes replace the server's rows, and what has not been sent comes first.
export function overlayNotes(rows, own, q = "") {
  if (own.length === 0) return rows;
  const notes = new Map(rows.map((row) => [row.id, row]));
  const matching = new Set(matchingNotes(own, q));
  for (const note of own) {
    const shown = note.unsent ? note : newerOf(note, notes.get(note.id));
    if (note.deleted || (shown === note && !matching.has(note)))
      notes.delete(note.id);
    else notes.set(note.id, shown);
  }
  return [...notes.values()].sort(
    (a, b) => Boolean(b.unsent) - Boolean(a.unsent) || byLatestChange(a, b),
  );
}
