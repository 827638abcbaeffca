import { randomUUID } from "node:crypto";
import { storeMessage } from "../stand-in/chat/messages.js";

// Someone at Sakura who talks straight to the stand-in, as another device would.
export async function talker(standIn, who) {
  const account = await standIn.signIn("sakura", who);
  const socket = await standIn.socket(account);
  function say(roomId, body, more) {
    const frame = {
      type: "message",
      roomId,
      body,
      clientId: randomUUID(),
      ...more,
    };
    socket.frames.length = 0;
    socket.send(frame);
    return socket
      .next((reply) => (reply.message ?? reply).clientId === frame.clientId)
      .then((reply) => reply.message ?? reply);
  }
  return {
    ...account,
    id: account.user.id,
    socket,
    say,
    startRoom: (name, ...others) =>
      account.post("/rooms", { name, memberIds: others.map(({ id }) => id) }),
    bodiesIn: async (roomId) =>
      (await account.get(`/rooms/${roomId}/messages?limit=200`)).items.map(
        ({ body }) => body,
      ),
  };
}

export const numberedLines = (count, prefix = "line") =>
  Array.from({ length: count }, (_, index) => `${prefix} ${index + 1}`);

// Messages that no socket is told of.
export function addHistory(standIn, roomId, senderId, bodies) {
  const { db } = standIn.service.directory.find("sakura");
  const createdAt = new Date(standIn.service.clock.now()).toISOString();
  return db.transaction(() =>
    bodies.map((body) =>
      storeMessage(db, db.find("rooms", roomId), {
        senderId,
        body,
        createdAt,
        clientId: randomUUID(),
      }),
    ),
  );
}
