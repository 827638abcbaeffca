import { randomUUID } from "node:crypto";
import { writeFileSync } from "node:fs";
import { isShared, mimeOf } from "../../src/rules/files.js";
import { invalid } from "../core/refusal.js";
import { storedPath } from "./storage.js";

export function requireOwnUpload({ db, user }, fileId, purpose, field) {
  const file = typeof fileId === "string" && db.find("files", fileId);
  if (!file || file.ownerId !== user.id || file.purpose !== purpose)
    throw invalid({ [field]: "unknown_file" });
  return file;
}

export function addDemoFile({ db, tenant, user, now }, { bytes, ...file }) {
  const storageKey = randomUUID();
  writeFileSync(storedPath(tenant, storageKey), bytes);
  return db.insert("files", {
    id: randomUUID(),
    ownerId: user.id,
    purpose: "drive",
    createdAt: now,
    ...file,
    mime: mimeOf(file.name, file.mime),
    sizeBytes: Buffer.byteLength(bytes),
    storageKey,
  });
}

const someModule = (question, context, file) =>
  context.service.modules.some((module) => module[question]?.(context, file));

export const mayRead = (context, file) =>
  isShared(file) ||
  file.ownerId === context.user.id ||
  someModule("mayReadFile", context, file);

export const isLocked = (context, file) =>
  someModule("locksFile", context, file);
