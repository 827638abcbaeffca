import * as v from "valibot";
import { searchWords } from "../../src/helpers/search.js";
import { atMost } from "../../src/rules/fields.js";
import { invalid } from "./refusal.js";

const DEFAULT_LIMIT = 50;
const LARGEST_LIMIT = 200;

export const pageQuery = {
  cursor: v.optional(v.string()),
  limit: v.optional(
    v.pipe(
      v.string(),
      v.digits(),
      v.transform(Number),
      v.minValue(1),
      v.transform((limit) => Math.min(limit, LARGEST_LIMIT)),
    ),
  ),
  q: v.optional(
    v.pipe(
      v.string(),
      atMost(200),
      v.description("Words to search for; lists with no search ignore them"),
    ),
  ),
};

function readCursor(cursor, length) {
  try {
    const position = v.pipe(
      v.array(v.union([v.string(), v.number()])),
      v.length(length),
    );
    return v.parse(position, JSON.parse(Buffer.from(cursor, "base64url")));
  } catch {
    throw invalid({ cursor: "invalid" });
  }
}

const numbered = (prefix, list) =>
  Object.fromEntries(list.map((value, index) => [prefix + index, value]));

export function selection({ from, where = [], values = {}, search }, q = "") {
  const words = numbered("word", search ? searchWords(q) : []);
  const conditions = [
    ...where,
    ...Object.keys(words).map((name) => `instr(${search}, :${name})`),
  ].filter(Boolean);
  return {
    sql: `FROM ${from} WHERE ${conditions.map((condition) => `(${condition})`).join(" AND ") || "1"}`,
    values: { ...values, ...words },
  };
}

export function countOf(db, listing, q) {
  const { sql, values } = selection(listing, q);
  return db.value(`SELECT count(*) ${sql}`, values);
}

// The expressions of orderBy are never null, and together they identify a row.
export function pageOf(db, listing, { cursor, limit = DEFAULT_LIMIT, q } = {}) {
  const {
    select = "*",
    orderBy,
    descending = false,
    present = (row) => row,
  } = listing;
  const { sql, values } = selection(listing, q);
  const after = cursor
    ? numbered("after", readCursor(cursor, orderBy.length))
    : {};
  const beyond = cursor
    ? `AND (${orderBy}) ${descending ? "<" : ">"} (${Object.keys(after).map((name) => `:${name}`)})`
    : "";
  const order = orderBy.map((key) => `${key} ${descending ? "DESC" : "ASC"}`);
  const rows = db.all(
    `SELECT ${select}, json_array(${orderBy}) AS pagePosition ${sql} ${beyond} ORDER BY ${order} LIMIT :pageSize`,
    { ...values, ...after, pageSize: limit + 1 },
  );
  return {
    items: rows.slice(0, limit).map(({ pagePosition, ...row }) => present(row)),
    nextCursor:
      rows.length > limit
        ? Buffer.from(rows[limit - 1].pagePosition).toString("base64url")
        : null,
  };
}

export const previewOf = (db, listing, limit) => ({
  items: pageOf(db, listing, { limit }).items,
  total: countOf(db, listing),
});
