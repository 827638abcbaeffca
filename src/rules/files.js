import * as v from "valibot";
import {
  composeName,
  extensionOf,
  NAME_BYTES,
  safeName,
} from "../helpers/fileNames.js";
import { compare } from "../helpers/order.js";
import { remembered } from "../helpers/remembered.js";
import { searchMatcher, sortKey } from "../helpers/search.js";
import { countBytes } from "../helpers/typedInput.js";
import { id, instant } from "./fields.js";
import { isAdmin } from "./people.js";

export const FILE_LIMIT = 50 * 1024 * 1024;
export const PHOTO_EDGE = 2560;
export const PHOTO_QUALITY = 0.82;
const FILE_PURPOSES = ["drive", "chat", "application"];
export const FILE_SORTS = ["name", "newest", "largest"];
export const UNKNOWN_MIME = "application/octet-stream";

const withinLimit = v.check(
  (name) => countBytes(name) <= NAME_BYTES,
  "name_too_long",
);

// A typed name is refused when it is unsafe; a picked file's is mended, since nobody can retype it.
export const typedName = v.pipe(
  v.string("required"),
  v.transform(composeName),
  v.nonEmpty("required"),
  v.check((name) => name === safeName(name), "invalid_name"),
  withinLimit,
);

const pickedName = v.pipe(
  v.string("required"),
  v.transform(safeName),
  v.nonEmpty("required"),
  withinLimit,
);

export const newUpload = v.object({
  name: pickedName,
  folderId: v.nullish(id, null),
  purpose: v.optional(v.picklist(FILE_PURPOSES), "drive"),
});

export const fileChanges = v.partial(
  v.object({ name: typedName, folderId: v.nullable(id) }),
);

export const folderChanges = v.object({ name: typedName });

export const newFolder = v.object({
  name: typedName,
  parentId: v.nullish(id, null),
});

export const fileRecord = v.looseObject({
  id,
  folderId: v.nullish(id, null),
  name: v.string(),
  mime: v.string(),
  sizeBytes: v.number(),
  ownerId: id,
  purpose: v.optional(v.string(), "drive"),
  createdAt: instant,
});

export const folderRecord = v.looseObject({
  id,
  name: v.string(),
  parentId: v.nullish(id, null),
  createdBy: v.nullish(id),
});

export const isShared = (file) => file.purpose === "drive";
export const mayChangeFile = (user, file) => file.ownerId === user.id;
export const mayChangeFolder = (user, folder) =>
  isAdmin(user) || folder.createdBy === user.id;

// Raster formats only: an SVG can carry a script.
const RASTER_TYPES = ["image/jpeg", "image/png", "image/gif", "image/webp"];

export const isImage = ({ mime }) => RASTER_TYPES.includes(mime);

// What cameras write, and so what may say where it was taken.
export const isCameraFormat = ({ mime }) =>
  ["image/jpeg", "image/heic", "image/heif"].includes(mime);

const OFFICE = "application/vnd.openxmlformats-officedocument";
const MIMES = new Map(
  Object.entries({
    jpg: "image/jpeg",
    jpeg: "image/jpeg",
    png: "image/png",
    gif: "image/gif",
    webp: "image/webp",
    heic: "image/heic",
    heif: "image/heif",
    pdf: "application/pdf",
    txt: "text/plain",
    csv: "text/csv",
    zip: "application/zip",
    docx: `${OFFICE}.wordprocessingml.document`,
    xlsx: `${OFFICE}.spreadsheetml.sheet`,
    pptx: `${OFFICE}.presentationml.presentation`,
  }),
);

// Android finds an app by this type, and pickers often give none.
export const mimeOf = (name, reported) =>
  /^[\w.+-]{1,80}\/[\w.+-]{1,120}$/.test(reported) && reported !== UNKNOWN_MIME
    ? reported.toLowerCase()
    : (MIMES.get(extensionOf(name)) ?? UNKNOWN_MIME);

export function pathTo(folders, folderId) {
  const byId = new Map(folders.map((folder) => [folder.id, folder]));
  const path = [];
  for (
    let folder = byId.get(folderId);
    folder && !path.includes(folder);
    folder = byId.get(folder.parentId)
  )
    path.unshift(folder);
  return path;
}

// Every folder under its parent, with how deep it lies.
export function folderTree(folders) {
  const children = new Map();
  for (const folder of folders) {
    if (!children.has(folder.parentId)) children.set(folder.parentId, []);
    children.get(folder.parentId).push(folder);
  }
  const under = (parentId, depth) =>
    (children.get(parentId) ?? []).flatMap((folder) => [
      { ...folder, depth },
      ...under(folder.id, depth + 1),
    ]);
  return under(null, 0);
}

const sortKeyOf = remembered(sortKey);

const ORDERS = {
  name: (a, b) => compare(sortKeyOf(a.name), sortKeyOf(b.name)),
  newest: (a, b) => compare(b.createdAt, a.createdAt),
  largest: (a, b) => b.sizeBytes - a.sizeBytes,
};

// What the server would list, for the folders and for files already on the device.
function selectIn(records, parentOf, { folderId = null, q, sort }) {
  const matches = searchMatcher(q ?? "");
  return records
    .filter((each) => (q ? matches(each.name) : parentOf(each) === folderId))
    .sort(ORDERS[sort]);
}

export const selectFolders = (folders, filter) =>
  selectIn(folders, ({ parentId }) => parentId, { ...filter, sort: "name" });

export const selectFiles = (files, filter) =>
  selectIn(files.filter(isShared), ({ folderId }) => folderId, filter);
