import { searchKeysAgain } from "../core/database.js";
import { demo } from "./demo.js";
import { fileRoutes } from "./files.js";
import { folderRoutes } from "./folders.js";
import { setUp } from "./storage.js";

export default {
  name: "files",
  migrations: [
    `CREATE TABLE folders (id TEXT PRIMARY KEY, name TEXT NOT NULL, parentId TEXT, createdBy TEXT NOT NULL,
       searchKey TEXT GENERATED ALWAYS AS (search_key(name)) STORED);
     CREATE INDEX foldersInOrder ON folders (searchKey);
     CREATE INDEX foldersOfParent ON folders (parentId, name);
     CREATE TABLE files (id TEXT PRIMARY KEY, folderId TEXT, name TEXT NOT NULL, mime TEXT NOT NULL, sizeBytes INTEGER NOT NULL,
       storageKey TEXT NOT NULL, ownerId TEXT NOT NULL, purpose TEXT NOT NULL, createdAt TEXT NOT NULL,
       searchKey TEXT GENERATED ALWAYS AS (search_key(name)) STORED);
     CREATE INDEX filesByName ON files (folderId, name) WHERE purpose = 'drive';
     CREATE INDEX filesInOrder ON files (folderId, searchKey) WHERE purpose = 'drive';
     CREATE INDEX filesByDate ON files (folderId, createdAt) WHERE purpose = 'drive';
     CREATE INDEX filesBySize ON files (folderId, sizeBytes) WHERE purpose = 'drive';
     CREATE INDEX filesOfEveryFolder ON files (searchKey) WHERE purpose = 'drive';
     CREATE TABLE uploads (userId TEXT NOT NULL, key TEXT NOT NULL, fileId TEXT, PRIMARY KEY (userId, key));`,
    `CREATE INDEX everyFileByDate ON files (createdAt) WHERE purpose = 'drive';
     CREATE INDEX everyFileBySize ON files (sizeBytes) WHERE purpose = 'drive';`,
    searchKeysAgain("folders", "name"),
    searchKeysAgain("files", "name"),
    `DROP INDEX foldersInOrder;
     DROP INDEX filesInOrder;
     DROP INDEX filesOfEveryFolder;
     CREATE INDEX foldersInOrder ON folders (sort_key(name));
     CREATE INDEX filesInOrder ON files (folderId, sort_key(name)) WHERE purpose = 'drive';
     CREATE INDEX filesOfEveryFolder ON files (sort_key(name)) WHERE purpose = 'drive';`,
  ],
  setUp,
  demo,
  routes: [...folderRoutes, ...fileRoutes],
};
