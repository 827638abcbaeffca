import { CODES, markOf } from "./world.js";

const tally = (keys) =>
  keys.reduce(
    (counts, key) => counts.set(key, (counts.get(key) ?? 0) + 1),
    new Map(),
  );

const surplus = (counts, others) =>
  [...counts].reduce(
    (sum, [key, count]) => sum + Math.max(0, count - (others.get(key) ?? 0)),
    0,
  );

// The operation log is the server's own account of what it applied, and in which order.
function appliedFor(db, job) {
  return db
    .all(
      `SELECT coalesce(messages.body, targetId) AS key FROM operationLogs LEFT JOIN messages ON messages.id = targetId
       WHERE actorId = :userId AND (messages.id IS NOT NULL OR (targetType = 'task' AND action = 'update')) ORDER BY operationLogs.rowid`,
      { userId: job.userId },
    )
    .map(({ key }) => key);
}

function judgeJob(db, job) {
  const written = job.written.map(({ key }) => key);
  const applied = appliedFor(db, job);
  const [lost, duplicated] = [
    surplus(tally(written), tally(applied)),
    surplus(tally(applied), tally(written)),
  ];
  const misplaced =
    lost + duplicated > 0
      ? 0
      : written.filter((key, index) => applied[index] !== key).length;
  const lastStatus = ({ id }) =>
    job.written.findLast(({ key }) => key === id)?.status ?? "todo";
  return {
    lost,
    duplicated,
    outOfOrder:
      misplaced +
      job.tasks.filter(
        (task) => db.find("tasks", task.id).status !== lastStatus(task),
      ).length,
  };
}

function countLeaks({ standIn, people }) {
  const holdings = [
    ...CODES.map((code) => [
      code,
      JSON.stringify(
        standIn.service.directory
          .find(code)
          .db.all("SELECT body FROM messages"),
      ),
    ]),
    ...people.flatMap(({ phone }) =>
      [...phone.disk].map(([key, text]) => [key.split(":")[1], text]),
    ),
    ...people.flatMap(({ phone }) =>
      [...phone.workspace.connections].map(([code, { cache }]) => [
        code,
        JSON.stringify(cache?.client.getQueriesData({}) ?? []),
      ]),
    ),
  ];
  return holdings.filter(([owner, text]) =>
    CODES.some((code) => code !== owner && text.includes(markOf(code))),
  ).length;
}

export function verdictOn(world) {
  const verdict = {
    lost: 0,
    duplicated: 0,
    outOfOrder: 0,
    acrossLocations: countLeaks(world),
    needlessSignOuts: world.needlessSignOuts,
  };
  for (const job of world.people.flatMap(({ jobs }) => jobs)) {
    for (const [name, count] of Object.entries(
      judgeJob(world.standIn.service.directory.find(job.code).db, job),
    ))
      verdict[name] += count;
  }
  return verdict;
}

export const isClean = (verdict) =>
  Object.values(verdict).every((count) => count === 0);
