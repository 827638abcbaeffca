import { listNotes, readNote } from "../../api/notes.js";
import { byLatestChange, newerOf } from "../../helpers/order.js";
import { BRIEF_LENGTH } from "../../rules/notes.js";
import { itemsOf, listedUnder, newestCopy, pagedQuery } from "../pages.js";

const PAGES_PREFETCHED = 2;
const LONG_NOTES_PREFETCHED = 40;
// In Japanese a fifth of the cache, which every other module shares.
const CHARACTERS_PREFETCHED = 200_000;

export const noteListQuery = ({ request }, q = "") =>
  pagedQuery(["note", "list", q ? { q } : {}], (cursor) =>
    listNotes(request, { q: q || undefined, cursor }),
  );

const noteKey = (id) => ["note", "one", id];

export const noteQuery = ({ request }, id) => ({
  queryKey: noteKey(id),
  queryFn: () => readNote(request, id),
});

// A short note is whole in the list, so it opens with no request of its own.
export const listedNote = (client, id) =>
  newestCopy(
    listedUnder(client, ["note", "list"]).filter(({ partial }) => !partial),
    id,
  );

// The listed notes, each with its whole text where the device has it.
export const withWholeBodies = (client, rows) =>
  rows.map((row) => {
    const whole = row.partial && client.getQueryData(noteKey(row.id));
    return whole?.updatedAt >= row.updatedAt ? whole : row;
  });

export async function prefetchNotes(connection, client) {
  const list = await client.fetchInfiniteQuery({
    ...noteListQuery(connection),
    pages: PAGES_PREFETCHED,
  });
  const long = itemsOf(list).filter(({ partial }) => partial);
  let characters = 0;
  for (const { id, updatedAt } of long.slice(0, LONG_NOTES_PREFETCHED)) {
    const query = noteQuery(connection, id);
    if (connection.cache?.client !== client || !connection.isOnline()) return;
    if (client.getQueryData(query.queryKey)?.updatedAt !== updatedAt)
      await client.prefetchQuery({ ...query, staleTime: 0 });
    characters += client.getQueryData(query.queryKey)?.body.length ?? 0;
    if (characters >= CHARACTERS_PREFETCHED) return;
  }
}

const brief = (note) => ({
  ...note,
  body: note.body.slice(0, BRIEF_LENGTH),
  partial: note.body.length > BRIEF_LENGTH,
});

export function cacheNote(connection, client, note) {
  const { queryKey } = noteQuery(connection, note.id);
  if (note.deleted) client.removeQueries({ queryKey });
  else client.setQueryData(queryKey, (cached) => newerOf(note, cached));
  client.setQueryData(noteListQuery(connection).queryKey, (data) => {
    if (!data) return undefined;
    const listed = itemsOf(data).find(({ id }) => id === note.id);
    const row = note.deleted ? [] : [newerOf(brief(note), listed)];
    const pages = data.pages.map((page, index) => ({
      ...page,
      items: [
        ...(index === 0 ? row : []),
        ...page.items.filter(({ id }) => id !== note.id),
      ].sort(byLatestChange),
    }));
    return { ...data, pages };
  });
}
