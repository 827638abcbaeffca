import { compare } from "../../helpers/order.js";

// A timeline is the messages of a room that this device holds, oldest first.
// Nothing is missing from the first of them up to `continuousTo`; what lies beyond may have gaps.
// `stream` names the unbroken run of frames during which it was last fetched. While that lasts, no gap can open.
// `fetchedTo` is the time of its last message when that fetch ended, so anything later arrived live.

export const PAGE_SIZE = 40;

export const EMPTY_TIMELINE = {
  messages: [],
  hasOlder: true,
  continuousTo: null,
  stream: null,
};

export const isLive = (timeline, stream) =>
  Boolean(stream) && timeline?.stream === stream;

// Messages already held keep their identity, so their rows do not render again.
export function mergeMessages(held, arrivals) {
  const ids = new Set(held.map(({ id }) => id));
  const unseen = arrivals.filter(({ id }) => !ids.has(id) && ids.add(id));
  if (unseen.length === 0) return held;
  return [...held, ...unseen].sort((a, b) => compare(a.createdAt, b.createdAt));
}

const followed = (timeline, stream) =>
  isLive(timeline, stream)
    ? { ...timeline, continuousTo: timeline.messages.at(-1)?.id ?? null }
    : timeline;

export function withArrival(timeline, message, stream) {
  const { messages, hasOlder, continuousTo } = timeline;
  // A repeated echo can be older than all that is held. Its own page will bring it.
  if (continuousTo && hasOlder && message.createdAt < messages[0].createdAt)
    return timeline;
  const merged = mergeMessages(messages, [message]);
  return merged === messages
    ? timeline
    : followed({ ...timeline, messages: merged }, stream);
}

export function withLatestPage({ messages }, { items, nextCursor }) {
  const reached = nextCursor
    ? messages.filter(({ createdAt }) => createdAt >= items[0]?.createdAt)
    : messages;
  return {
    messages: mergeMessages(reached, items),
    hasOlder: Boolean(nextCursor),
    continuousTo: items.at(-1)?.id ?? null,
  };
}

export const withMissed = (timeline, missed) => ({
  ...timeline,
  messages: mergeMessages(timeline.messages, missed),
  continuousTo: missed.at(-1)?.id ?? timeline.continuousTo,
});

export const fetchedDuring = (timeline, stream, currentStream) =>
  followed(
    { ...timeline, stream, fetchedTo: timeline.messages.at(-1)?.createdAt },
    currentStream,
  );

export const withOlderPage = (timeline, before, { items, nextCursor }) =>
  timeline.messages[0]?.id === before
    ? {
        ...timeline,
        messages: mergeMessages(timeline.messages, items),
        hasOlder: Boolean(nextCursor),
      }
    : timeline;

export function latestPageOf(timeline) {
  if (timeline.messages.length <= PAGE_SIZE) return timeline;
  const messages = timeline.messages.slice(-PAGE_SIZE);
  return messages.some(({ id }) => id === timeline.continuousTo)
    ? { ...timeline, messages, hasOlder: true }
    : { ...EMPTY_TIMELINE, messages };
}
