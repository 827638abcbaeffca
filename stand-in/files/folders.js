import { randomUUID } from "node:crypto";
import {
  folderChanges,
  folderRecord,
  mayChangeFolder,
  newFolder,
} from "../../src/rules/files.js";
import { allowed, found, invalid, Refusal } from "../core/refusal.js";

const logged = (action) => ({ action, targetType: "folder", named: "name" });

export function requireFolder(db, folderId, field) {
  if (folderId && !db.find("folders", folderId))
    throw invalid({ [field]: "unknown_folder" });
}

function requireFreeName(db, { id, name, parentId }) {
  const taken = db.get(
    "SELECT 1 FROM folders WHERE parentId IS :parentId AND name = :name AND id != :id",
    { id, name, parentId },
  );
  if (taken) throw invalid({ name: "name_taken" });
}

function ownFolder({ db, user, params, changed }) {
  const folder = found(db.find("folders", params.id));
  allowed(mayChangeFolder(user, folder));
  changed("folder", folder.id);
  return folder;
}

export const folderRoutes = [
  {
    method: "GET",
    path: "/folders",
    summary: "Every folder of the location, by name",
    reply: folderRecord,
    list: () => ({
      from: "folders",
      search: "searchKey",
      orderBy: ["sort_key(name)", "rowid"],
    }),
  },
  {
    method: "POST",
    path: "/folders",
    summary: "Create a folder",
    body: newFolder,
    reply: folderRecord,
    status: 201,
    log: logged("create"),
    handle({ db, user, body, changed }) {
      const folder = { ...body, id: randomUUID(), createdBy: user.id };
      requireFolder(db, folder.parentId, "parentId");
      requireFreeName(db, folder);
      changed("folder", folder.id);
      return db.insert("folders", folder);
    },
  },
  {
    method: "PATCH",
    path: "/folders/:id",
    summary: "Rename a folder, as its creator or an administrator",
    body: folderChanges,
    reply: folderRecord,
    log: logged("update"),
    handle(context) {
      const { db, body } = context;
      const folder = ownFolder(context);
      requireFreeName(db, { ...folder, ...body });
      return db.update("folders", folder.id, body);
    },
  },
  {
    method: "DELETE",
    path: "/folders/:id",
    summary: "Delete an empty folder, as its creator or an administrator",
    status: 204,
    log: logged("delete"),
    handle(context) {
      const { id } = ownFolder(context);
      const holdsSomething = context.db.get(
        `SELECT 1 FROM files WHERE purpose = 'drive' AND folderId = :id
         UNION ALL SELECT 1 FROM folders WHERE parentId = :id LIMIT 1`,
        { id },
      );
      if (holdsSomething) throw new Refusal(409, "folder_not_empty");
      return context.db.remove("folders", id);
    },
  },
];
