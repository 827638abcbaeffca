import { randomUUID } from "node:crypto";
import { renameSync, rmSync } from "node:fs";
import * as v from "valibot";
import { keepingExtension, numberedName } from "../../src/helpers/fileNames.js";
import {
  FILE_SORTS,
  fileChanges,
  fileRecord,
  isShared,
  mayChangeFile,
  mimeOf,
  newUpload,
} from "../../src/rules/files.js";
import { allowed, checked, found, invalid, Refusal } from "../core/refusal.js";
import { isLocked, mayRead } from "./attachments.js";
import { requireFolder } from "./folders.js";
import { receiveUpload, sendBytes, storedPath } from "./storage.js";

const ORDERS = {
  name: "sort_key(name)",
  newest: "createdAt",
  largest: "sizeBytes",
};

// An attachment's name is as private as its message or application.
const logged = (action) => (file) =>
  file && {
    action,
    targetType: "file",
    named: isShared(file) ? "name" : undefined,
  };

function announce({ changed }, file) {
  changed("file", file.id, isShared(file) ? "everyone" : [file.ownerId]);
  return file;
}

function readable(context) {
  const file = found(context.db.find("files", context.params.id));
  return found(mayRead(context, file) && file);
}

function changeable(context, file = readable(context)) {
  allowed(mayChangeFile(context.user, file));
  if (isLocked(context, file)) throw new Refusal(409, "file_locked");
  return file;
}

const isTaken = (db, { id, folderId, purpose }, name) =>
  purpose === "drive" &&
  db.get(
    "SELECT 1 FROM files WHERE purpose = 'drive' AND folderId IS :folderId AND name = :name AND id != :id",
    { id, folderId, name },
  );

function freeName(db, file) {
  let { name } = file;
  for (let number = 2; isTaken(db, file, name); number += 1)
    name = numberedName(file.name, number);
  return name;
}

function list({ query: { folderId, sort = "name", q } }) {
  const searchesEverywhere = q?.trim() && !folderId;
  return {
    from: "files",
    where: [
      "purpose = 'drive'",
      !searchesEverywhere && "folderId IS :folderId",
    ],
    values: { folderId: folderId || null },
    search: "searchKey",
    orderBy: [ORDERS[sort], "rowid"],
    descending: sort !== "name",
  };
}

function store(context) {
  const { db, user, tenant, request, now } = context;
  const { content, ...fields } = context.body;
  const file = {
    ...fields,
    id: randomUUID(),
    folderId: isShared(fields) ? fields.folderId : null,
    mime: mimeOf(fields.name, content.mime),
    sizeBytes: content.sizeBytes,
    storageKey: randomUUID(),
    ownerId: user.id,
    createdAt: now,
  };
  requireFolder(db, file.folderId, "folderId");
  const key = request.headers["idempotency-key"];
  if (key && !claimUpload(context, key, file.id))
    throw new Refusal(409, "upload_abandoned");
  const stored = db.insert("files", { ...file, name: freeName(db, file) });
  renameSync(request.incomingPath, storedPath(tenant, file.storageKey));
  return announce(context, stored);
}

const claimUpload = ({ db, user }, key, fileId) =>
  db.run("INSERT OR IGNORE INTO uploads VALUES (:userId, :key, :fileId)", {
    userId: user.id,
    key,
    fileId,
  }).changes > 0;

function change(context) {
  const { db, body } = context;
  const file = changeable(context);
  const next = { ...file, ...body };
  if (next.folderId && !isShared(file)) throw invalid({ folderId: "invalid" });
  requireFolder(db, next.folderId, "folderId");
  const { name } = body.name
    ? checked(fileChanges, { name: keepingExtension(body.name, file.name) })
    : { name: freeName(db, next) };
  if (isTaken(db, next, name)) throw invalid({ name: "name_taken" });
  return announce(
    context,
    db.update("files", file.id, { name, folderId: next.folderId }),
  );
}

function erase(context, file) {
  context.afterCommit(() =>
    rmSync(storedPath(context.tenant, file.storageKey), { force: true }),
  );
  return announce(context, context.db.remove("files", file.id));
}

const uploadedAs = ({ db, user, params }) =>
  db.get(
    "SELECT files.* FROM uploads JOIN files ON files.id = fileId WHERE userId = :userId AND key = :key",
    { userId: user.id, key: params.key },
  );

// A cancel can cross the upload's last byte. Whichever comes first, nothing stays stored.
function abandon(context) {
  claimUpload(context, context.params.key, null);
  const file = uploadedAs(context);
  return file && erase(context, changeable(context, file));
}

export const fileRoutes = [
  {
    method: "GET",
    path: "/files",
    summary:
      "The shared files of a folder (the top one by default), or with q alone those of every folder",
    query: {
      folderId: v.optional(v.string()),
      sort: v.optional(v.picklist(FILE_SORTS)),
    },
    reply: fileRecord,
    list,
  },
  {
    method: "POST",
    path: "/files",
    summary:
      "Upload up to 50 MB as multipart: name, folderId, purpose, then file",
    specified: true,
    receive: receiveUpload,
    body: v.looseObject(newUpload.entries),
    reply: fileRecord,
    status: 201,
    log: logged("create"),
    handle: store,
  },
  {
    method: "GET",
    path: "/uploads/:key",
    summary: "The file that one's own upload with this Idempotency-Key stored",
    reply: fileRecord,
    handle: (context) => found(uploadedAs(context)),
  },
  {
    method: "DELETE",
    path: "/uploads/:key",
    summary:
      "Abandon the upload with this Idempotency-Key, whether or not it has arrived",
    status: 204,
    log: logged("delete"),
    handle: abandon,
  },
  {
    method: "GET",
    path: "/files/:id",
    summary: "A file's bytes, as an attachment",
    specified: true,
    handle: (context) => sendBytes(context, readable(context)),
  },
  {
    method: "GET",
    path: "/files/:id/info",
    summary: "A file's record",
    reply: fileRecord,
    handle: readable,
  },
  {
    method: "PATCH",
    path: "/files/:id",
    summary: "Rename or move one's own file; its extension is kept",
    body: fileChanges,
    reply: fileRecord,
    log: logged("update"),
    handle: change,
  },
  {
    method: "DELETE",
    path: "/files/:id",
    summary: "Delete one's own file",
    status: 204,
    log: logged("delete"),
    handle: (context) => erase(context, changeable(context)),
  },
];
