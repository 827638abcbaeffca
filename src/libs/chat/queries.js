import { listMessages, listRooms, readRoom } from "../../api/chat.js";
import { pagedQuery } from "../pages.js";
import { withOwnRead } from "./rooms.js";
import {
  EMPTY_TIMELINE,
  fetchedDuring,
  isLive,
  PAGE_SIZE,
  withLatestPage,
  withMissed,
  withOlderPage,
} from "./timeline.js";

const CATCH_UP_PAGE = 200;
const CATCH_UP_PAGES = 5;
const LINES_BEFORE_A_HIT = 2;

export const ROOMS_KEY = ["room", "list"];
export const roomKey = (id) => ["room", "one", id];
export const timelineKey = (id) => ["message", "timeline", id];

function forgetOtherRooms(client, rooms) {
  const ids = new Set(rooms.map(({ id }) => id));
  for (const keyOf of [roomKey, timelineKey])
    client.removeQueries({
      queryKey: keyOf().slice(0, -1),
      type: "inactive",
      fetchStatus: "idle",
      predicate: ({ queryKey }) => !ids.has(queryKey.at(-1)),
    });
}

export const roomsQuery = ({ request, parts }) => ({
  queryKey: ROOMS_KEY,
  async queryFn({ client }) {
    // This reply will know of them, unless leaving and being added again has reset one.
    parts.chat.forgetSyncedMarks();
    const rooms = await listRooms(request);
    forgetOtherRooms(client, rooms);
    return rooms.map((room) => withOwnRead(room, parts.chat.markOf(room.id)));
  },
});

export const roomQuery = ({ request }, id) => ({
  queryKey: roomKey(id),
  queryFn: () => readRoom(request, id),
});

// Resolves to nothing when so much was missed that starting from the latest page is quicker.
async function fetchMissed(request, roomId, continuousTo) {
  const missed = [];
  let after = continuousTo;
  for (let pages = 0; after && pages < CATCH_UP_PAGES; pages += 1) {
    const page = await listMessages(request, roomId, {
      after,
      limit: CATCH_UP_PAGE,
    });
    missed.push(...page.items);
    after = page.nextCursor;
  }
  return after ? undefined : missed;
}

// Frames keep arriving during a fetch, so its result is merged into what is held when it ends.
async function catchUp({ request, parts }, client, roomId) {
  const held = () => client.getQueryData(timelineKey(roomId)) ?? EMPTY_TIMELINE;
  const stream = parts.chat.stream();
  if (isLive(held(), stream)) return held();
  const { continuousTo } = held();
  const missed =
    continuousTo && (await fetchMissed(request, roomId, continuousTo));
  const finish = (timeline) =>
    fetchedDuring(timeline, stream, parts.chat.stream());
  if (missed && held().continuousTo) return finish(withMissed(held(), missed));
  const page = await listMessages(request, roomId, { limit: PAGE_SIZE });
  return finish(withLatestPage(held(), page));
}

export const timelineQuery = (connection, roomId) => ({
  queryKey: timelineKey(roomId),
  queryFn: ({ client }) => catchUp(connection, client, roomId),
  staleTime: 0,
  // Merging already keeps identities, and comparing by position would undo that after an older page.
  structuralSharing: false,
});

export async function loadOlderPage({ request }, client, roomId) {
  const timeline = client.getQueryData(timelineKey(roomId));
  if (!timeline?.hasOlder || !timeline.continuousTo) return;
  const before = timeline.messages[0].id;
  const page = await listMessages(request, roomId, {
    before,
    limit: PAGE_SIZE,
  });
  client.setQueryData(
    timelineKey(roomId),
    (held) => held && withOlderPage(held, before, page),
  );
}

export const messageSearchQuery = ({ request }, roomId, q) => ({
  ...pagedQuery(["messageSearch", roomId, { q }], async (before) => {
    const page = await listMessages(request, roomId, { q, before });
    return { ...page, items: page.items.toReversed() };
  }),
  enabled: Boolean(q),
});

// Its key holds the search words, so like a search it is never stored.
export const excerptQuery = ({ request }, hit, q) =>
  pagedQuery(
    ["messageSearch", hit.roomId, { q, around: hit.id }],
    async (after) => {
      if (after) return listMessages(request, hit.roomId, { after });
      const [earlier, later] = await Promise.all([
        listMessages(request, hit.roomId, {
          before: hit.id,
          limit: LINES_BEFORE_A_HIT,
        }),
        listMessages(request, hit.roomId, { after: hit.id }),
      ]);
      return { ...later, items: [...earlier.items, hit, ...later.items] };
    },
  );
