import { randomUUID } from "node:crypto";
import { MINUTE } from "../../src/helpers/japanTime.js";

const APART = 47 * MINUTE;

// Entries about the demo's own records, so that the log agrees with the other screens.
const HISTORY = [
  ["task", "create", "SELECT id, createdBy AS actorId, title FROM tasks"],
  ["event", "create", "SELECT id, createdBy AS actorId, title FROM events"],
  ["note", "update", "SELECT id, ownerId AS actorId FROM notes"],
];

export function demo({ db, now }) {
  const entries = HISTORY.flatMap(([targetType, action, records]) =>
    db.all(`${records} LIMIT 4`).map(({ id, actorId, title }, turn) => ({
      turn,
      actorId,
      action,
      targetType,
      targetId: id,
      targetName: title,
    })),
  ).sort((a, b) => a.turn - b.turn);
  entries.forEach(({ turn, ...entry }, index) =>
    db.insert("operationLogs", {
      ...entry,
      id: randomUUID(),
      at: new Date(
        Date.parse(now) - (entries.length - index) * APART,
      ).toISOString(),
    }),
  );
}
