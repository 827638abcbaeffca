import { createHash, randomUUID } from "node:crypto";
import { japanDate } from "../../src/helpers/japanTime.js";
import { searchKeysAgain } from "./database.js";
import { Refusal } from "./refusal.js";

export const core = {
  name: "core",
  migrations: [
    `CREATE TABLE location (code TEXT PRIMARY KEY, name TEXT NOT NULL, isDemo BOOLEAN NOT NULL, enabledPackages JSON TEXT NOT NULL);
     CREATE TABLE replies (userId TEXT NOT NULL, key TEXT NOT NULL, fingerprint TEXT NOT NULL, result TEXT NOT NULL, PRIMARY KEY (userId, key));
     CREATE TABLE operationLogs (id TEXT PRIMARY KEY, actorId TEXT NOT NULL, action TEXT NOT NULL, targetType TEXT NOT NULL,
       targetId TEXT NOT NULL, targetName TEXT, at TEXT NOT NULL,
       searchKey TEXT GENERATED ALWAYS AS (search_key(targetName)) STORED);`,
    searchKeysAgain("operationLogs", "targetName"),
  ],
};

export const digest = (text) =>
  createHash("sha256").update(text).digest("base64url");

export const laterThan = (previous, now) =>
  previous && previous >= now
    ? new Date(Date.parse(previous) + 1).toISOString()
    : now;

export function createContext(service, { tenant, user, session }) {
  const effects = [];
  const afterCommit = (effect) => effects.push(effect);
  const send = (userIds, frame, accepts) =>
    afterCommit(() =>
      service.sockets.send(tenant.code, userIds, frame, accepts),
    );
  const now = new Date(service.clock.now()).toISOString();
  return {
    service,
    tenant,
    db: tenant?.db,
    user,
    session,
    now,
    today: japanDate(now),
    effects,
    afterCommit,
    send,
    changed: (targetType, targetId, userIds = "everyone") =>
      send(userIds, { type: "changed", targetType, targetId }),
  };
}

export function requireLogPolicy(operation, name) {
  if (!operation.log === !operation.unlogged)
    throw new Error(
      `${name} must declare either "log" or why it is "unlogged".`,
    );
}

function writeLog(context, log, record) {
  const entry = typeof log === "function" ? log(record, context) : log;
  if (!entry) return;
  context.db.insert("operationLogs", {
    id: randomUUID(),
    actorId: context.user.id,
    action: entry.action,
    targetType: entry.targetType,
    targetId: entry.targetId ?? record.id,
    targetName: entry.targetName ?? record[entry.named],
    at: context.now,
  });
}

function applyOnce(context, { key, request }, apply) {
  if (!key) return apply();
  const { db, user } = context;
  const fingerprint = digest(JSON.stringify(request));
  const earlier = db.get(
    "SELECT * FROM replies WHERE userId = :userId AND key = :key",
    { userId: user.id, key },
  );
  if (earlier) {
    if (earlier.fingerprint !== fingerprint)
      throw new Refusal(409, "idempotency_conflict");
    context.repeated = true;
    return JSON.parse(earlier.result);
  }
  const result = apply();
  db.insert("replies", {
    userId: user.id,
    key,
    fingerprint,
    result: JSON.stringify(result ?? null),
  });
  return result;
}

// The change, its log entry and its remembered reply commit together; frames leave only afterwards.
export function applyWrite(context, operation, identity) {
  const result = context.db.transaction(() =>
    applyOnce(context, identity, () => {
      const record = operation.handle(context);
      writeLog(context, operation.log, record);
      return record;
    }),
  );
  for (const effect of context.effects) effect();
  return result;
}
