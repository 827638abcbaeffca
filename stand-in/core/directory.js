import { existsSync, mkdirSync, readdirSync, rmSync } from "node:fs";
import { join } from "node:path";
import { openDatabase } from "./database.js";

export const DATABASE_FILE = "location.sqlite";

// Each location has a database and a folder of its own, and a route is handed only those.
export function openDirectory({ folder, inMemory, modules }) {
  const tenants = new Map();

  function open(code) {
    if (tenants.has(code)) return tenants.get(code);
    const ownFolder = join(folder, code);
    mkdirSync(ownFolder, { recursive: true });
    const db = openDatabase(
      inMemory ? ":memory:" : join(ownFolder, DATABASE_FILE),
      modules,
    );
    const tenant = {
      code,
      db,
      folder: ownFolder,
      location: () => db.get("SELECT * FROM location"),
    };
    tenants.set(code, tenant);
    return tenant;
  }

  mkdirSync(folder, { recursive: true });
  for (const code of readdirSync(folder))
    if (existsSync(join(folder, code, DATABASE_FILE))) open(code);

  return {
    open,
    find: (code) => tenants.get(code),
    all: () => [...tenants.values()],
    erase(code) {
      tenants.get(code)?.db.close();
      tenants.delete(code);
      rmSync(join(folder, code), { recursive: true, force: true });
    },
    close: () => tenants.forEach(({ db }) => db.close()),
  };
}
