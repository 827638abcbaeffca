import * as v from "valibot";
import { atMost, id, instant, TITLE_LIMIT } from "./fields.js";

export const MESSAGE_LIMIT = 4000;
export const MEMBER_LIMIT = 500;

const trimmedText = (limit) => v.pipe(v.string(), v.trim(), atMost(limit));

const personIds = v.pipe(
  v.array(id),
  v.transform((ids) => [...new Set(ids)]),
  v.nonEmpty("no_members"),
  v.maxLength(MEMBER_LIMIT, "too_many_members"),
);

export const newRoom = v.object({
  name: v.nullish(trimmedText(TITLE_LIMIT), ""),
  memberIds: personIds,
});

export const roomChanges = v.partial(
  v.object({
    name: trimmedText(TITLE_LIMIT),
    add: personIds,
    leave: v.boolean(),
  }),
);

export const newMessage = v.pipe(
  v.object({
    roomId: id,
    body: v.nullish(trimmedText(MESSAGE_LIMIT), ""),
    attachmentFileId: v.nullish(id),
    clientId: v.pipe(id, v.maxLength(100)),
  }),
  v.forward(
    v.check(
      ({ body, attachmentFileId }) => Boolean(body || attachmentFileId),
      "required",
    ),
    ["body"],
  ),
);

export const readMark = v.object({ roomId: id, messageId: id });

export const messageRecord = v.looseObject({
  id,
  roomId: id,
  senderId: id,
  body: v.string(),
  attachmentFileId: v.nullish(id),
  createdAt: instant,
  clientId: id,
});

export const readRecord = v.looseObject({
  roomId: id,
  userId: id,
  lastReadAt: v.nullable(instant),
});

export const roomRecord = v.looseObject({
  id,
  name: v.string(),
  isPair: v.boolean(),
  memberIds: v.array(id),
  lastMessageAt: instant,
  lastMessage: v.nullable(messageRecord),
  lastReadAt: v.nullable(instant),
  unreadCount: v.number(),
});

export const roomWithReads = v.looseObject({
  ...roomRecord.entries,
  reads: v.array(readRecord),
});

export const makesPair = (name, memberCount) => !name && memberCount === 2;

export const isReadBy = ({ lastReadAt }, { createdAt }) =>
  Boolean(lastReadAt) && createdAt <= lastReadAt;

const LINK = /https?:\/\/[!#-;=?-[\]_a-z~]+/gi;
const SENTENCE_MARKS = ".,:;!?'";

function withoutPunctuation(link) {
  const count = (letter) => link.split(letter).length;
  const unopened = {
    ")": count(")") - count("("),
    "]": count("]") - count("["),
  };
  let end = link.length;
  while (
    SENTENCE_MARKS.includes(link[end - 1]) ||
    unopened[link[end - 1]]-- > 0
  )
    end -= 1;
  return link.slice(0, end);
}

// Only web addresses are links. One ends at the first character that is not ASCII, since Japanese has no spaces.
export function splitLinks(body) {
  const parts = [];
  let position = 0;
  for (const match of body.matchAll(LINK)) {
    const link = withoutPunctuation(match[0]);
    if (link.endsWith("//")) continue;
    parts.push(
      { text: body.slice(position, match.index) },
      { text: link, isLink: true },
    );
    position = match.index + link.length;
  }
  return [...parts, { text: body.slice(position) }].filter(({ text }) => text);
}
