import * as v from "valibot";
import {
  notificationRecord,
  readAllRequest,
} from "../../src/rules/notifications.js";
import { found } from "../core/refusal.js";
import { demo } from "./demo.js";
import { markRead } from "./notify.js";

const READING = "reading changes no record";

const countUnread = ({ db, user }) =>
  db.value(
    "SELECT count(*) FROM notifications WHERE userId = :id AND readAt IS NULL",
    user,
  );

export default {
  name: "notifications",
  migrations: [
    `CREATE TABLE notifications (id TEXT PRIMARY KEY, userId TEXT NOT NULL, actorId TEXT, kind TEXT NOT NULL, reason TEXT,
       title TEXT NOT NULL, targetType TEXT NOT NULL, targetId TEXT NOT NULL, readAt TEXT, createdAt TEXT NOT NULL);
     CREATE INDEX notificationsOfUser ON notifications (userId, createdAt);
     CREATE INDEX unreadNotifications ON notifications (userId, targetId) WHERE readAt IS NULL;`,
  ],
  demo,
  dashboard: (context) => ({ unreadNotifications: countUnread(context) }),
  routes: [
    {
      method: "GET",
      path: "/notifications",
      summary: "My notifications, newest first, with the number unread",
      reply: notificationRecord,
      replyExtras: { unread: v.number() },
      list: (context) => ({
        select:
          "*, (SELECT displayName FROM users WHERE users.id = actorId) AS actorName",
        from: "notifications",
        where: ["userId = :me"],
        values: { me: context.user.id },
        orderBy: ["createdAt", "rowid"],
        descending: true,
        extras: { unread: countUnread(context) },
      }),
    },
    {
      method: "POST",
      path: "/notifications/:id/read",
      summary: "Mark one notification read",
      status: 204,
      unlogged: READING,
      handle(context) {
        const { db, user, params } = context;
        found(db.find("notifications", params.id)?.userId === user.id);
        markRead(context, "id = :id", params);
      },
    },
    {
      method: "POST",
      path: "/notifications/read-all",
      summary: "Mark read every notification made up to an instant",
      body: readAllRequest,
      status: 204,
      unlogged: READING,
      handle: (context) =>
        markRead(context, "createdAt <= :upTo", context.body),
    },
  ],
};
