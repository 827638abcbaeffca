import * as v from "valibot";
import { id, instant, TITLE_LIMIT, trimmedText } from "./fields.js";

export const MESSAGE_LIMIT = 4000;
export const MEMBER_LIMIT = 500;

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
