import { randomUUID } from "node:crypto";
import { laterThan } from "../core/operations.js";

// An alert leaves the service, so it names the kind and nothing of the record.
const ALERT_TITLES = {
  chat: "新着メッセージがあります",
  approval: "申請・承認の通知があります",
  task: "タスクが割り当てられました",
  schedule: "予定の通知があります",
  system: "お知らせがあります",
};

// Nor does it tell a lock screen how an application ended.
const ALERT_REASONS = { approved: "decided", rejected: "decided" };

const SAME_BURST = 1000;

function pushAlert(
  { db, tenant, service, send, afterCommit },
  { id, userId, kind, reason, targetType, targetId },
) {
  const sessions = db.all(
    "SELECT id FROM sessions WHERE userId = :userId AND deviceToken IS NOT NULL",
    { userId },
  );
  if (sessions.length === 0 || tenant.location().isDemo) return;
  const alert = {
    type: "alert",
    kind,
    reason: ALERT_REASONS[reason] ?? reason,
    title: ALERT_TITLES[kind],
    locationCode: tenant.code,
    targetType,
    targetId,
    notificationId: id,
  };
  send([userId], alert, (peer) =>
    sessions.some((session) => session.id === peer.sessionId),
  );
  afterCommit(() =>
    service.pushes?.push(...sessions.map(() => ({ ...alert, userId }))),
  );
}

// A target keeps one unread item per person: the newest replaces the rest.
// Items of one burst get increasing times, so "read up to" one never takes in the next.
function addNotification({ db, user, now }, fields) {
  const latest = db.value(
    "SELECT max(createdAt) FROM notifications WHERE userId = :userId AND createdAt < :soon",
    { ...fields, soon: new Date(Date.parse(now) + SAME_BURST).toISOString() },
  );
  db.run(
    "DELETE FROM notifications WHERE userId = :userId AND targetId = :targetId AND readAt IS NULL",
    fields,
  );
  return db.insert("notifications", {
    ...fields,
    id: randomUUID(),
    actorId: user.id,
    createdAt: laterThan(latest, now),
  });
}

export function notify(
  context,
  { userIds, kind, reason, title, targetType, targetId },
) {
  const { db, user } = context;
  const recipients = [...new Set(userIds)].filter(
    (id) => id !== user.id && db.find("users", id)?.active,
  );
  context.changed("notification", targetId, recipients);
  const about = { kind, reason, title, targetType, targetId };
  for (const userId of recipients)
    pushAlert(context, addNotification(context, { ...about, userId }));
}

export function markRead({ db, user, now, changed }, condition, values) {
  const marked = db.all(
    `UPDATE notifications SET readAt = :now WHERE userId = :userId AND readAt IS NULL AND ${condition} RETURNING targetId`,
    { ...values, now, userId: user.id },
  );
  if (marked.length > 0) changed("notification", marked[0].targetId, [user.id]);
}

export const markTargetRead = (context, targetId) =>
  markRead(context, "targetId = :targetId", { targetId });
