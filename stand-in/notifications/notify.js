import { randomUUID } from "node:crypto";

// An alert leaves the service, so it names the kind and nothing of the record.
const ALERT_TITLES = {
  chat: "新着メッセージがあります",
  approval: "申請・承認の通知があります",
  task: "タスクが割り当てられました",
  schedule: "予定の通知があります",
  system: "お知らせがあります",
};

function pushAlert(
  { db, tenant, service, send, afterCommit },
  userIds,
  { kind, targetType, targetId },
) {
  if (tenant.location().isDemo) return;
  const alert = {
    type: "alert",
    kind,
    title: ALERT_TITLES[kind],
    locationCode: tenant.code,
    targetType,
    targetId,
  };
  const sessions = db.all(
    "SELECT id, userId FROM sessions WHERE deviceToken IS NOT NULL AND userId IN (SELECT value FROM json_each(:userIds))",
    { userIds },
  );
  send(userIds, alert, (peer) =>
    sessions.some(({ id }) => id === peer.sessionId),
  );
  afterCommit(() =>
    service.pushes?.push(
      ...sessions.map(({ userId }) => ({ ...alert, userId })),
    ),
  );
}

// A target keeps one unread item per person: the newest replaces the rest.
export function notify(
  context,
  { userIds, kind, reason, title, targetType, targetId },
) {
  const { db, user, now } = context;
  const recipients = [...new Set(userIds)].filter(
    (id) => id !== user.id && db.find("users", id)?.active,
  );
  for (const userId of recipients) {
    db.run(
      "DELETE FROM notifications WHERE userId = :userId AND targetId = :targetId AND readAt IS NULL",
      { userId, targetId },
    );
    db.insert("notifications", {
      id: randomUUID(),
      userId,
      actorId: user.id,
      kind,
      reason,
      title,
      targetType,
      targetId,
      createdAt: now,
    });
  }
  context.changed("notification", targetId, recipients);
  pushAlert(context, recipients, { kind, targetType, targetId });
}

export function markTargetRead({ db, user, now, changed }, targetId) {
  const { changes } = db.run(
    "UPDATE notifications SET readAt = :now WHERE userId = :userId AND targetId = :targetId AND readAt IS NULL",
    { now, userId: user.id, targetId },
  );
  if (changes > 0) changed("notification", targetId, [user.id]);
}
