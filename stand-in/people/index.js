import { personRecord } from "../../src/rules/people.js";
import { searchKeysAgain } from "../core/database.js";
import { invalid } from "../core/refusal.js";
import { CAST, DEMO_DEPARTMENTS } from "../demo/cast.js";
import { seed } from "./seed.js";

export function requireActiveUsers(db, userIds, field) {
  for (const id of userIds)
    if (!db.find("users", id)?.active)
      throw invalid({ [field]: "unknown_person" });
}

export default {
  name: "people",
  migrations: [
    `CREATE TABLE departments (id TEXT PRIMARY KEY, name TEXT NOT NULL, parentId TEXT,
       searchKey TEXT GENERATED ALWAYS AS (search_key(name)) STORED);
     CREATE TABLE users (id TEXT PRIMARY KEY, email TEXT NOT NULL UNIQUE COLLATE NOCASE, displayName TEXT NOT NULL,
       role TEXT NOT NULL, departmentId TEXT, active BOOLEAN NOT NULL,
       searchKey TEXT GENERATED ALWAYS AS (search_key(displayName)) STORED);
     CREATE TABLE passwords (id TEXT PRIMARY KEY, hash TEXT NOT NULL);`,
    searchKeysAgain("departments", "name"),
    searchKeysAgain("users", "displayName"),
  ],
  seed,
  demo({ db }) {
    for (const department of Object.values(DEMO_DEPARTMENTS))
      db.insert("departments", department);
    for (const user of Object.values(CAST)) db.insert("users", user);
  },
  routes: [
    {
      method: "GET",
      path: "/people",
      summary: "Everyone at the location, by department",
      reply: personRecord,
      list: () => ({
        select:
          "users.id, displayName, departmentId, departments.name AS departmentName, active",
        from: "users LEFT JOIN departments ON departments.id = departmentId",
        search: "users.searchKey",
        orderBy: [
          "departmentId IS NULL",
          "coalesce(departments.rowid, 0)",
          "users.rowid",
        ],
      }),
    },
  ],
};
