import { compare } from "../../helpers/order.js";
import { isReadBy } from "../../rules/chat.js";

const ROOMS_STORED = 200;
const PREVIEW_LENGTH = 80;

export const byRecency = (a, b) => compare(b.lastMessageAt, a.lastMessageAt);

export function withLastMessage(room, message, myId) {
  if (room.lastMessage?.createdAt >= message.createdAt) return room;
  const unread = message.senderId !== myId && !isReadBy(room, message);
  return {
    ...room,
    lastMessage: message,
    lastMessageAt: message.createdAt,
    unreadCount: room.unreadCount + Number(unread),
  };
}

export const isReadToEnd = (room, read) =>
  !room.lastMessage || isReadBy(read, room.lastMessage);

// Only the server can count what is left after a mark that stops short of the end.
export function withOwnRead(room, read) {
  if (!read || room.lastReadAt >= read.lastReadAt) return room;
  return {
    ...room,
    lastReadAt: read.lastReadAt,
    unreadCount: isReadToEnd(room, read) ? 0 : room.unreadCount,
  };
}

export const withMemberRead = (room, read) => ({
  ...room,
  reads: room.reads.map((each) =>
    each.userId === read.userId && !(each.lastReadAt >= read.lastReadAt)
      ? read
      : each,
  ),
});

export const previewOfText = (text) =>
  [...text.slice(0, PREVIEW_LENGTH * 2)]
    .slice(0, PREVIEW_LENGTH)
    .join("")
    .replace(/\s+/g, " ");

export const storedRooms = (rooms) =>
  rooms
    .filter((room, index) => index < ROOMS_STORED || room.unreadCount > 0)
    .map(({ lastMessage, ...room }) => ({
      ...room,
      lastMessage: lastMessage && {
        ...lastMessage,
        body: previewOfText(lastMessage.body),
      },
    }));
