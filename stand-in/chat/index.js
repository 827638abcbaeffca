import { searchKeysAgain } from "../core/database.js";
import { demo } from "./demo.js";
import { UNREAD } from "./membership.js";
import { messageFrames, messageRoutes } from "./messages.js";
import { roomRoutes } from "./rooms.js";

export default {
  name: "chat",
  migrations: [
    `CREATE TABLE rooms (id TEXT PRIMARY KEY, name TEXT NOT NULL, pairKey TEXT UNIQUE, lastMessageAt TEXT NOT NULL,
       searchKey TEXT GENERATED ALWAYS AS (search_key(name)) STORED);
     CREATE TABLE roomMembers (roomId TEXT NOT NULL, userId TEXT NOT NULL, lastReadAt TEXT, PRIMARY KEY (roomId, userId));
     CREATE INDEX roomsOfUser ON roomMembers (userId);
     CREATE TABLE messages (id TEXT PRIMARY KEY, roomId TEXT NOT NULL, senderId TEXT NOT NULL, body TEXT NOT NULL,
       attachmentFileId TEXT, createdAt TEXT NOT NULL, clientId TEXT NOT NULL,
       searchKey TEXT GENERATED ALWAYS AS (search_key(body)) STORED);
     CREATE INDEX messagesOfRoom ON messages (roomId, createdAt, senderId);
     CREATE INDEX messagesWithFile ON messages (attachmentFileId) WHERE attachmentFileId IS NOT NULL;`,
    // A search reads the index alone, and visits only the rows that match.
    "CREATE INDEX wordsOfRoom ON messages (roomId, createdAt, searchKey)",
    searchKeysAgain("rooms", "name"),
    searchKeysAgain("messages", "body"),
  ],
  demo,
  dashboard: ({ db, user }) => ({
    unreadMessages: db.value(
      `SELECT coalesce(sum(${UNREAD}), 0) FROM roomMembers AS mine WHERE userId = :me`,
      { me: user.id },
    ),
  }),
  mayReadFile: ({ db, user }, file) =>
    Boolean(
      db.get(
        "SELECT 1 FROM messages JOIN roomMembers USING (roomId) WHERE attachmentFileId = :fileId AND userId = :me LIMIT 1",
        { fileId: file.id, me: user.id },
      ),
    ),
  routes: [...roomRoutes, ...messageRoutes],
  frames: messageFrames,
};
