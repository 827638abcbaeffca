import { randomUUID } from "node:crypto";
import {
  makesPair,
  MEMBER_LIMIT,
  newRoom,
  roomChanges,
  roomRecord,
  roomWithReads,
} from "../../src/rules/chat.js";
import { invalid } from "../core/refusal.js";
import { markTargetRead } from "../notifications/notify.js";
import { requireActiveUsers } from "../people/index.js";
import {
  memberIdsOf,
  MY_ROOMS,
  readsOf,
  requireMyRoom,
  unreadIn,
} from "./membership.js";

const present = (context, { pairKey, ...room }) => ({
  ...room,
  isPair: Boolean(pairKey),
  memberIds: memberIdsOf(context.db, room.id),
  unreadCount: unreadIn(context, room.id) ?? 0,
  lastMessage:
    context.db.get(
      "SELECT * FROM messages WHERE roomId = :id ORDER BY createdAt DESC LIMIT 1",
      { id: room.id },
    ) ?? null,
});

const detailOf = (context, roomId) => ({
  ...present(context, requireMyRoom(context, roomId)),
  reads: readsOf(context.db, roomId),
});

function admit({ db }, roomId, userIds, field) {
  const present = memberIdsOf(db, roomId);
  const newcomers = userIds.filter((id) => !present.includes(id));
  if (present.length + newcomers.length > MEMBER_LIMIT)
    throw invalid({ [field]: "too_many_members" });
  requireActiveUsers(db, newcomers, field);
  for (const userId of newcomers) db.insert("roomMembers", { roomId, userId });
}

// The log names no room: only its members may know what it is called.
const logged = (action) => (room, context) =>
  context.outcome !== "reused" && {
    action: context.outcome === "started" ? "create" : action,
    targetType: "room",
  };

function start(context, name, invitedIds, field) {
  const { db, user, now } = context;
  const memberIds = [...new Set([user.id, ...invitedIds])];
  if (memberIds.length < 2) throw invalid({ [field]: "no_members" });
  const pairKey = makesPair(name, memberIds.length)
    ? [...memberIds].sort().join()
    : null;
  const pair = db.get("SELECT id FROM rooms WHERE pairKey = :pairKey", {
    pairKey,
  });
  context.outcome = pair ? "reused" : "started";
  if (pair) return detailOf(context, pair.id);
  const id = randomUUID();
  db.insert("rooms", { id, name, pairKey, lastMessageAt: now });
  admit(context, id, memberIds, field);
  context.changed("room", id, memberIds);
  return detailOf(context, id);
}

function change(context) {
  const { db, user, params, body } = context;
  const { id, pairKey } = requireMyRoom(context, params.id);
  if (pairKey && body.add && !body.leave)
    return start(
      context,
      body.name ?? "",
      [...memberIdsOf(db, id), ...body.add],
      "add",
    );
  if (pairKey && body.name) throw invalid({ name: "pair_has_no_name" });
  if (body.name !== undefined) db.update("rooms", id, { name: body.name });
  if (body.add && !pairKey) admit(context, id, body.add, "add");
  const room = detailOf(context, id);
  context.changed("room", id, room.memberIds);
  if (!body.leave) return room;
  db.run("DELETE FROM roomMembers WHERE roomId = :id AND userId = :me", {
    id,
    me: user.id,
  });
  db.update("rooms", id, { pairKey: null });
  markTargetRead(context, id);
  return { ...room, memberIds: memberIdsOf(db, id), reads: readsOf(db, id) };
}

export const roomRoutes = [
  {
    method: "GET",
    path: "/rooms",
    summary: "My rooms, the latest message first",
    reply: roomRecord,
    list: (context) => ({
      select: "rooms.*, lastReadAt",
      from: MY_ROOMS,
      where: ["userId = :me"],
      values: { me: context.user.id },
      search: "rooms.searchKey",
      orderBy: ["lastMessageAt", "rooms.rowid"],
      descending: true,
      present: (room) => present(context, room),
    }),
  },
  {
    method: "POST",
    path: "/rooms",
    summary:
      "Start a room. Two people and no name make a pair, which is reused",
    body: newRoom,
    reply: roomWithReads,
    status: 201,
    log: logged("create"),
    handle: (context) =>
      start(context, context.body.name, context.body.memberIds, "memberIds"),
  },
  {
    method: "GET",
    path: "/rooms/:id",
    summary: "One room, with how far each member has read",
    reply: roomWithReads,
    handle: (context) => detailOf(context, context.params.id),
  },
  {
    method: "PATCH",
    path: "/rooms/:id",
    summary:
      "Rename, add people or leave. Adding to a pair answers with a new room",
    body: roomChanges,
    reply: roomWithReads,
    log: logged("update"),
    handle: change,
  },
];
