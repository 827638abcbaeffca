import { found } from "../core/refusal.js";

export const MY_ROOMS =
  "roomMembers AS mine JOIN rooms ON rooms.id = mine.roomId";

export const UNREAD = `(SELECT count(*) FROM messages WHERE roomId = mine.roomId
  AND createdAt > coalesce(mine.lastReadAt, '') AND senderId != mine.userId)`;

export const readsOf = (db, roomId) =>
  db.all("SELECT * FROM roomMembers WHERE roomId = :roomId ORDER BY rowid", {
    roomId,
  });

export const memberIdsOf = (db, roomId) =>
  readsOf(db, roomId).map(({ userId }) => userId);

// To anyone else, an administrator included, a room does not exist.
export const requireMyRoom = ({ db, user }, roomId) =>
  found(
    db.get(
      `SELECT rooms.*, lastReadAt FROM ${MY_ROOMS} WHERE roomId = :roomId AND userId = :me`,
      { roomId, me: user.id },
    ),
  );

export const unreadIn = ({ db, user }, roomId) =>
  db.value(
    `SELECT ${UNREAD} FROM roomMembers AS mine WHERE roomId = :roomId AND userId = :me`,
    { roomId, me: user.id },
  );
