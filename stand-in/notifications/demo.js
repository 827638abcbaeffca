import { DAY, HOUR } from "../../src/helpers/japanTime.js";
import { CAST } from "../demo/cast.js";
import { notify } from "./notify.js";

// Chat and approvals raise their own notifications as their demo data is made.
export function demo(context) {
  const { db, now } = context;
  const me = CAST.visitor.id;
  const before = (span) => new Date(Date.parse(now) - span).toISOString();
  const tell = (actorId, hoursAgo, about) =>
    notify(
      { ...context, user: { id: actorId }, now: before(hoursAgo * HOUR) },
      { ...about, userIds: [me] },
    );

  db.all(
    "SELECT * FROM tasks WHERE assigneeId = :me AND createdBy != :me AND status = 'todo' LIMIT 2",
    { me },
  ).forEach(({ id, title, createdBy }, index) =>
    tell(createdBy, [30, 2.4][index], {
      kind: "task",
      reason: "assigned",
      title,
      targetType: "task",
      targetId: id,
    }),
  );
  db.all(
    "SELECT * FROM events WHERE instr(attendeeIds, :me) AND createdBy != :me AND startAt > :now ORDER BY startAt LIMIT 2",
    { me, now },
  ).forEach(({ id, title, createdBy }, index) =>
    tell(createdBy, [1.3, 26.5][index], {
      kind: "schedule",
      reason: ["changed", "invited"][index],
      title,
      targetType: "event",
      targetId: id,
    }),
  );
  tell(null, 4.2, {
    kind: "system",
    title: "デモ環境へようこそ。管理者のアカウントをご用意しました",
    targetType: "user",
    targetId: me,
  });
  db.run(
    "UPDATE notifications SET readAt = :now WHERE readAt IS NULL AND createdAt < :yesterday",
    { now, yesterday: before(DAY) },
  );
}
