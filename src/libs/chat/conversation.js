import { japanDate, MINUTE } from "../../helpers/japanTime.js";
import { searchKey, searchWords } from "../../helpers/search.js";
import { isReadBy } from "../../rules/chat.js";
import { mergeMessages } from "./timeline.js";

export const MESSAGE = "message";

const RUN_GAP = 5 * MINUTE;

// The same before and after the server confirms a message, so it is never shown twice.
const keyOfMessage = ({ senderId, clientId }) => `${senderId}:${clientId}`;

const dayOf = ({ createdAt }) => japanDate(createdAt);

const unsentMessages = new WeakMap();

// An entry gives the same message each time, so its row is not drawn again.
function unsentMessageOf(entry, senderId) {
  const { clientId, payload, queuedAt: createdAt, state, error } = entry;
  if (!unsentMessages.has(entry))
    unsentMessages.set(entry, {
      ...payload,
      clientId,
      senderId,
      createdAt,
      state,
      error,
    });
  return unsentMessages.get(entry);
}

export const isMessageFor = (roomId, { kind, payload }) =>
  kind === MESSAGE && payload.roomId === roomId;

// What a room shows: the server's messages in its order, then the unsent ones in the outbox's.
export function conversationOf(messages, entries, roomId, myId) {
  const own = entries.filter((entry) => isMessageFor(roomId, entry));
  if (own.length === 0) return messages;
  const confirmed = mergeMessages(
    messages,
    own.flatMap(({ result }) => result ?? []),
  );
  const arrived = new Set(confirmed.map(keyOfMessage));
  return [
    ...confirmed,
    ...own
      .map((entry) => unsentMessageOf(entry, myId))
      .filter((message) => !arrived.has(keyOfMessage(message))),
  ];
}

export const firstUnreadOf = (messages, read, myId) =>
  messages.find(
    (message) => message.senderId !== myId && !isReadBy(read, message),
  );

// Each message with its place in its day and in its sender's run.
export function rowsOf(messages, firstUnread, beforeGap) {
  let day = "";
  const rows = messages.map((message, index) => {
    const previous = messages[index - 1];
    // An unsent message has this device's time, which may be before that of the message above it.
    const startsDay = dayOf(message) > day;
    if (startsDay) day = dayOf(message);
    const startsUnread = message === firstUnread;
    return {
      key: keyOfMessage(message),
      message,
      day: startsDay ? day : undefined,
      startsUnread,
      precedesGap: message === beforeGap,
      startsRun:
        startsDay ||
        startsUnread ||
        previous.senderId !== message.senderId ||
        Date.parse(message.createdAt) - Date.parse(previous.createdAt) >
          RUN_GAP,
    };
  });
  rows.forEach((row, index) => {
    row.endsRun = rows[index + 1]?.startsRun ?? true;
  });
  return rows;
}

// A found message from the first sentence that holds a search word, since a result shows only a few lines.
export function fromFirstMatch(body, query) {
  const words = searchWords(query);
  const sentences = body.match(/.*?(?:[。！？\n]|[.!?] |$)/gs);
  const first = sentences.findIndex((sentence) => {
    const key = searchKey(sentence);
    return words.some((word) => key.includes(word));
  });
  const text = first > 0 ? `…${sentences.slice(first).join("")}` : body;
  return text.replace(/\s+/g, " ");
}

export const DRAFT_PREFIX = "chat:";
export const TRAY_PREFIX = "room:";

// By room, the most pressing thing written here that the server does not have: refused, waiting, or a draft.
export function unsentByRoom(entries, drafts, roomsWithFiles) {
  const unsent = new Map(
    roomsWithFiles.map((id) => [id, { state: "draft", body: "" }]),
  );
  for (const [name, body] of drafts)
    unsent.set(name.slice(DRAFT_PREFIX.length), { state: "draft", body });
  for (const pressing of ["waiting", "refused"])
    for (const { kind, state, payload } of entries)
      if (kind === MESSAGE && state === pressing)
        unsent.set(payload.roomId, { state, body: payload.body });
  return unsent;
}
