export default {
  name: "notifications",
  migrations: [
    `CREATE TABLE notifications (id TEXT PRIMARY KEY, userId TEXT NOT NULL, actorId TEXT, kind TEXT NOT NULL, reason TEXT,
       title TEXT NOT NULL, targetType TEXT NOT NULL, targetId TEXT NOT NULL, readAt TEXT, createdAt TEXT NOT NULL);
     CREATE INDEX notificationsOfUser ON notifications (userId, createdAt);
     CREATE INDEX unreadNotifications ON notifications (userId, targetId) WHERE readAt IS NULL;`,
  ],
  dashboard: ({ db, user }) => ({
    unreadNotifications: db.value(
      "SELECT count(*) FROM notifications WHERE userId = :id AND readAt IS NULL",
      user,
    ),
  }),
};
