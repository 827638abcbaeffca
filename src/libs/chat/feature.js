import { deliverMessage, messageInFrame, readInFrame } from "../../api/chat.js";
import { takeMessage, takeOwnMark, takeRead } from "./arrivals.js";
import { MESSAGE } from "./conversation.js";
import { roomsQuery, timelineKey, timelineQuery } from "./queries.js";
import { openReadMarks } from "./readMarks.js";
import { storedRooms } from "./rooms.js";
import { isLive, latestPageOf } from "./timeline.js";

const ROOMS_PREFETCHED = 30;

async function fetchLatestPages(connection, client) {
  const rooms = await client.fetchQuery(roomsQuery(connection));
  for (const { id, lastMessage } of rooms.slice(0, ROOMS_PREFETCHED)) {
    if (connection.cache?.client !== client || !connection.isOnline()) return;
    const held = client.getQueryData(timelineKey(id));
    if (!held || held.continuousTo !== (lastMessage?.id ?? null))
      await client.prefetchQuery(timelineQuery(connection, id));
  }
}

async function attach(connection) {
  const { socket, device } = connection;
  const marks = await openReadMarks(connection);
  let stream;
  let prefetched = false;

  // Whenever frames may have passed the cache by, the stream gets a new name and timelines must catch up.
  const breakStream = () => void (stream = undefined);
  function catchUpAgain() {
    breakStream();
    connection.cache?.refresh("message");
  }
  socket.onDrop(breakStream);

  const currentStream = () =>
    socket.isReady() ? (stream ??= device.newId()) : null;

  // A message may have landed beyond a gap, which is filled while there is a signal, whether or not its room is open.
  function fillGap({ client }, roomId) {
    if (!isLive(client.getQueryData(timelineKey(roomId)), currentStream()))
      client.prefetchQuery(timelineQuery(connection, roomId));
  }

  return {
    stream: currentStream,
    markOf: marks.of,
    forgetSyncedMarks: marks.forgetSynced,
    markRead(message) {
      marks.add(message);
      if (connection.cache) takeOwnMark(connection, marks.of(message.roomId));
    },
    prefetch(client) {
      prefetched = true;
      return fetchLatestPages(connection, client);
    },
    onFrame(frame) {
      const { cache } = connection;
      if (!cache) return;
      const message = messageInFrame(frame);
      const read = readInFrame(frame);
      if (message) {
        takeMessage(connection, message);
        fillGap(cache, message.roomId);
      }
      if (read) takeRead(connection, read);
      // Someone who left a room and is added again has missed what was said in between.
      if (frame.type === "changed" && frame.targetType === "room")
        catchUpAgain();
    },
    onReachable() {
      marks.sync();
      if (prefetched && connection.cache && socket.isReady())
        fetchLatestPages(connection, connection.cache.client).catch(() => {});
    },
    onWake: catchUpAgain,
    onActivate() {
      breakStream();
      prefetched = false;
      for (const mark of marks.all()) takeOwnMark(connection, mark);
    },
    onClose: marks.stop,
  };
}

export default {
  name: "chat",
  attach,
  outbox: {
    [MESSAGE]: {
      // Not the timelines: they merge what arrives, and a send must not cancel their catch-up.
      roots: ["messageSearch"],
      keepsRefused: true,
      send: ({ socket, user }, { clientId, payload }) =>
        deliverMessage(socket, user.id, { ...payload, clientId }),
      absorb: (connection, client, { result }) =>
        connection.cache?.client === client && takeMessage(connection, result),
    },
  },
  storedForms: {
    room: (data) => (Array.isArray(data) ? storedRooms(data) : data),
    message: (timeline) => ({ ...latestPageOf(timeline), stream: null }),
  },
  prefetch: (connection, client) => connection.parts.chat.prefetch(client),
};
