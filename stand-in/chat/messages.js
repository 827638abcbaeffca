import { randomUUID } from "node:crypto";
import * as v from "valibot";
import {
  isReadBy,
  messageRecord,
  newMessage,
  readMark,
} from "../../src/rules/chat.js";
import { id } from "../../src/rules/fields.js";
import { laterThan } from "../core/operations.js";
import { pageOf, pageQuery } from "../core/paging.js";
import { found, invalid } from "../core/refusal.js";
import { requireOwnUpload } from "../files/attachments.js";
import { markTargetRead, notify } from "../notifications/notify.js";
import { memberIdsOf, requireMyRoom, unreadIn } from "./membership.js";

const timeOf = (db, roomId, messageId) =>
  db.value(
    "SELECT createdAt FROM messages WHERE id = :messageId AND roomId = :roomId",
    { roomId, messageId },
  );

function listMessages(context) {
  const { db, params, query } = context;
  const { id: roomId } = requireMyRoom(context, params.id);
  const [before, after] = ["before", "after"].map((side) => {
    const time = query[side] && timeOf(db, roomId, query[side]);
    if (query[side] && !time) throw invalid({ [side]: "unknown_message" });
    return time;
  });
  const { items, nextCursor } = pageOf(
    db,
    {
      from: "messages",
      where: [
        "roomId = :roomId",
        before && "createdAt < :before",
        after && "createdAt > :after",
      ],
      values: { roomId, before, after },
      search: "searchKey",
      orderBy: ["createdAt"],
      descending: !after,
    },
    query,
  );
  return {
    nextCursor: nextCursor && items.at(-1).id,
    items: after ? items : items.reverse(),
  };
}

export function storeMessage(db, room, { createdAt, ...fields }) {
  const message = db.insert("messages", {
    ...fields,
    id: randomUUID(),
    roomId: room.id,
    createdAt: laterThan(room.lastMessageAt, createdAt),
  });
  db.update("rooms", room.id, { lastMessageAt: message.createdAt });
  return message;
}

export const announceMessage = (context, room, userIds) =>
  notify(context, {
    userIds,
    kind: "chat",
    reason: "message",
    title: room.name || context.user.displayName,
    targetType: "room",
    targetId: room.id,
  });

const echo = (message) => ({ type: "message", message });

function sendMessage(context) {
  const { db, user, now, body } = context;
  const room = requireMyRoom(context, body.roomId);
  if (body.attachmentFileId)
    requireOwnUpload(
      context,
      body.attachmentFileId,
      "chat",
      "attachmentFileId",
    );
  const message = storeMessage(db, room, {
    ...body,
    senderId: user.id,
    createdAt: now,
  });
  const memberIds = memberIdsOf(db, room.id);
  context.send(memberIds, echo(message));
  announceMessage(context, room, memberIds);
  return message;
}

// A mark that moves nothing is still answered, to its sender alone, so that a device knows it arrived.
function markRead(context) {
  const { db, user, body } = context;
  const room = requireMyRoom(context, body.roomId);
  const createdAt = found(timeOf(db, room.id, body.messageId));
  const moves = !isReadBy(room, { createdAt });
  const read = db.upsert("roomMembers", {
    roomId: room.id,
    userId: user.id,
    lastReadAt: moves ? createdAt : room.lastReadAt,
  });
  context.send(moves ? memberIdsOf(db, room.id) : [user.id], {
    type: "read",
    ...read,
  });
  if (unreadIn(context, room.id) === 0) markTargetRead(context, room.id);
}

export const messageRoutes = [
  {
    method: "GET",
    path: "/rooms/:id/messages",
    summary:
      "A page of messages, oldest first. Pass nextCursor as `after` if that was given, else as `before`",
    query: {
      before: v.optional(id),
      after: v.optional(id),
      limit: pageQuery.limit,
      q: pageQuery.q,
    },
    reply: v.object({
      items: v.array(messageRecord),
      nextCursor: v.nullable(id),
    }),
    handle: listMessages,
  },
];

export const messageFrames = [
  {
    type: "message",
    body: newMessage,
    log: { action: "create", targetType: "message" },
    handle: sendMessage,
    echo,
  },
  {
    type: "read",
    body: readMark,
    unlogged: "A read mark changes no record.",
    handle: markRead,
  },
];
