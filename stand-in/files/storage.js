import { createHash, randomUUID } from "node:crypto";
import { createWriteStream, mkdirSync, rmSync } from "node:fs";
import { open, rm } from "node:fs/promises";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";
import multipart from "@fastify/multipart";
import { FILE_LIMIT, isImage, UNKNOWN_MIME } from "../../src/rules/files.js";
import { invalid, Refusal } from "../core/refusal.js";

const FORM_ALLOWANCE = 64 * 1024;
const INERT_MIMES = ["application/pdf", "text/plain", "text/csv"];

function placeIn(tenant, area, key) {
  mkdirSync(join(tenant.folder, area), { recursive: true });
  return join(tenant.folder, area, key);
}

// Bytes are stored under a key of our own, so a file's name never reaches the disk.
export const storedPath = (tenant, storageKey) =>
  placeIn(tenant, "files", storageKey);

export async function setUp(api, service) {
  for (const { folder } of service.directory.all())
    rmSync(join(folder, "incoming"), { recursive: true, force: true });
  await api.register(multipart, {
    throwFileSizeLimit: false,
    limits: { fileSize: FILE_LIMIT, fields: 10, fieldSize: 4096, parts: 12 },
  });
  api.decorateRequest("incomingPath", null);
  // An accepted upload has been moved away by now; what is left was refused, repeated or cut off.
  api.addHook("onSend", async ({ incomingPath }) => {
    if (incomingPath) await rm(incomingPath, { force: true });
  });
}

async function saveIncoming({ request, tenant }, part) {
  const hash = createHash("sha256");
  const target = createWriteStream(
    (request.incomingPath = placeIn(tenant, "incoming", randomUUID())),
  );
  await pipeline(
    part.file,
    async function* (chunks) {
      for await (const chunk of chunks) {
        hash.update(chunk);
        yield chunk;
      }
    },
    target,
  );
  if (part.file.truncated) throw new Refusal(413, "too_large");
  return {
    filename: part.filename,
    mime: part.mimetype,
    sizeBytes: target.bytesWritten,
    sha256: hash.digest("hex"),
  };
}

async function readParts(context) {
  const fields = new Map();
  let content;
  for await (const part of context.request.parts()) {
    if (part.type === "field") fields.set(part.fieldname, part.value);
    else if (content) throw invalid({ file: "invalid" });
    else content = await saveIncoming(context, part);
  }
  if (!content) throw invalid({ file: "required" });
  // The content is part of the body, so a key repeated with other bytes is a conflict.
  return {
    name: fields.get("name") || content.filename,
    folderId: fields.get("folderId") || undefined,
    purpose: fields.get("purpose") || undefined,
    content,
  };
}

export async function receiveUpload(context) {
  const { request } = context;
  if (!request.isMultipart()) throw invalid({ file: "required" });
  if (request.headers["content-length"] > FILE_LIMIT + FORM_ALLOWANCE)
    throw new Refusal(413, "too_large");
  return readParts(context).catch((error) => {
    const isOurs = error instanceof Refusal || error.path;
    throw isOurs ? error : new Refusal(400, "incomplete_upload");
  });
}

const headerText = (name) =>
  encodeURIComponent(name).replace(
    /['()*]/g,
    (mark) => `%${mark.charCodeAt(0).toString(16).toUpperCase()}`,
  );

// Always an attachment, sandboxed, and typed only when inert: an upload never runs as a page of this origin.
export async function sendBytes({ tenant, reply }, file) {
  const stored = await open(storedPath(tenant, file.storageKey));
  reply.headers({
    "content-type":
      isImage(file) || INERT_MIMES.includes(file.mime)
        ? file.mime
        : UNKNOWN_MIME,
    "content-length": file.sizeBytes,
    "content-disposition": `attachment; filename*=UTF-8''${headerText(file.name)}`,
    "content-security-policy": "sandbox; default-src 'none'",
  });
  return stored.createReadStream();
}
