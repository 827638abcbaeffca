import * as v from "valibot";
import {
  messageRecord,
  readRecord,
  roomRecord,
  roomWithReads,
} from "../rules/chat.js";
import { path } from "./http.js";
import { everyPage, pageOf } from "./replies.js";

const roomPage = pageOf(roomRecord);
const messagePage = pageOf(messageRecord);

export const listRooms = (request) =>
  everyPage((params) => request({ url: "/rooms", params, reply: roomPage }));

export const readRoom = (request, id) =>
  request({ url: path`/rooms/${id}`, reply: roomWithReads });

export const createRoom = (request, data) =>
  request({ method: "POST", url: "/rooms", data, reply: roomWithReads });

export const changeRoom = (request, id, data) =>
  request({
    method: "PATCH",
    url: path`/rooms/${id}`,
    data,
    reply: roomWithReads,
  });

export const listMessages = (request, roomId, params) =>
  request({ url: path`/rooms/${roomId}/messages`, params, reply: messagePage });

function recordIn(schema, input) {
  const { success, output } = v.safeParse(schema, input);
  return success ? output : undefined;
}

export const messageInFrame = (frame) =>
  frame.type === "message" ? recordIn(messageRecord, frame.message) : undefined;

export const readInFrame = ({ type, ...read }) =>
  type === "read" ? recordIn(readRecord, read) : undefined;

export async function deliverMessage(socket, senderId, outgoing) {
  const echo = await socket.exchange(
    { type: "message", ...outgoing },
    (frame) => {
      const message = messageInFrame(frame);
      return (
        message?.clientId === outgoing.clientId && message.senderId === senderId
      );
    },
  );
  return messageInFrame(echo);
}

// The clientId only lets a refusal find its way back.
export const deliverReadMark = (socket, userId, mark, clientId) =>
  socket.exchange(
    { type: "read", roomId: mark.roomId, messageId: mark.messageId, clientId },
    (frame) => {
      const read = readInFrame(frame);
      return (
        read?.roomId === mark.roomId &&
        read.userId === userId &&
        read.lastReadAt >= mark.lastReadAt
      );
    },
  );
