import Database from "better-sqlite3";
import { searchKey, sortKey } from "../../src/helpers/search.js";

const DECODERS = { BOOLEAN: Boolean, "JSON TEXT": JSON.parse };

function encode(value) {
  if (typeof value === "boolean") return Number(value);
  if (value === undefined || value === null) return null;
  return typeof value === "object" ? JSON.stringify(value) : value;
}

const encodeAll = (values) =>
  Object.fromEntries(
    Object.entries(values).map(([name, value]) => [name, encode(value)]),
  );

function decoderFor(statement) {
  const typed = statement.reader
    ? statement.columns().filter(({ type }) => DECODERS[type])
    : [];
  return (row) => {
    for (const { name, type } of typed)
      if (row[name] !== null) row[name] = DECODERS[type](row[name]);
    delete row.searchKey;
    return row;
  };
}

// A migration: SQLite works a stored key out again when a column that it comes from is written.
export const searchKeysAgain = (table, column) =>
  `UPDATE ${table} SET ${column} = ${column}`;

function migrate(sqlite, modules) {
  sqlite.exec(
    "CREATE TABLE IF NOT EXISTS migrations (module TEXT PRIMARY KEY, applied INTEGER NOT NULL)",
  );
  const appliedOf = sqlite
    .prepare("SELECT applied FROM migrations WHERE module = ?")
    .pluck();
  const record = sqlite.prepare("REPLACE INTO migrations VALUES (?, ?)");
  for (const { name, migrations = [] } of modules) {
    const applied = appliedOf.get(name) ?? 0;
    if (applied > migrations.length)
      throw new Error(`${sqlite.name} was written by a newer release.`);
    for (const sql of migrations.slice(applied)) sqlite.exec(sql);
    record.run(name, migrations.length);
  }
}

// Rows come back as records: BOOLEAN and JSON TEXT columns are decoded, and searchKey is dropped.
export function openDatabase(file, modules) {
  const sqlite = new Database(file);
  sqlite.pragma("journal_mode = WAL");
  sqlite.function(
    "search_key",
    { deterministic: true, varargs: true },
    searchKey,
  );
  sqlite.function("sort_key", { deterministic: true }, sortKey);
  sqlite.transaction(migrate)(sqlite, modules);

  const statements = new Map();
  function prepared(sql) {
    if (!statements.has(sql)) {
      const statement = sqlite.prepare(sql);
      statements.set(sql, { statement, decode: decoderFor(statement) });
    }
    return statements.get(sql);
  }

  function all(sql, values = {}) {
    const { statement, decode } = prepared(sql);
    return statement.all(encodeAll(values)).map(decode);
  }

  const get = (sql, values) => all(sql, values)[0];
  const run = (sql, values = {}) =>
    prepared(sql).statement.run(encodeAll(values));
  const assignments = (row) =>
    Object.keys(row).map((name) => `"${name}" = :${name}`);
  const insertion = (table, row) => {
    const names = Object.keys(row);
    return `INSERT INTO ${table} (${names.map((name) => `"${name}"`)}) VALUES (${names.map((name) => `:${name}`)})`;
  };

  return {
    all,
    get,
    run,
    value: (sql, values) => Object.values(get(sql, values) ?? {})[0],
    find: (table, id) => get(`SELECT * FROM ${table} WHERE id = :id`, { id }),
    insert: (table, row) => get(`${insertion(table, row)} RETURNING *`, row),
    upsert: (table, row) =>
      get(
        `${insertion(table, row)} ON CONFLICT DO UPDATE SET ${assignments(row)} RETURNING *`,
        row,
      ),
    update: (table, id, changes) =>
      get(
        `UPDATE ${table} SET ${assignments({ id, ...changes })} WHERE id = :id RETURNING *`,
        { ...changes, id },
      ),
    remove: (table, id) =>
      get(`DELETE FROM ${table} WHERE id = :id RETURNING *`, { id }),
    transaction: (work) => sqlite.transaction(work)(),
    close: () => sqlite.close(),
  };
}
