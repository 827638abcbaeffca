import * as v from "valibot";
import { isRealDate } from "../helpers/japanTime.js";
import { countCharacters } from "../helpers/typedInput.js";

export const TITLE_LIMIT = 200;

export const id = v.pipe(v.string(), v.nonEmpty("required"));
export const date = v.pipe(v.string(), v.check(isRealDate, "invalid_date"));
export const instant = v.pipe(
  v.string(),
  v.regex(
    /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/,
    "invalid_date",
  ),
  v.check(
    (text) => isRealDate(text.slice(0, 10)) && !Number.isNaN(Date.parse(text)),
    "invalid_date",
  ),
  v.transform((text) => new Date(text).toISOString()),
);

export const atMost = (limit) =>
  v.check((text) => countCharacters(text.trim()) <= limit, "too_long");

export const trimmedText = (limit) =>
  v.pipe(v.string(), v.trim(), atMost(limit));

export const requiredText = (limit) =>
  v.pipe(v.string("required"), v.trim(), v.nonEmpty("required"), atMost(limit));

export const optionalText = (limit) =>
  v.nullable(
    v.pipe(
      v.string(),
      v.trim(),
      atMost(limit),
      v.transform((text) => text || null),
    ),
  );

const ERROR_CODE = /^[a-z_]+$/;

function codeOf(issue) {
  if (ERROR_CODE.test(issue.message)) return issue.message;
  return issue.input === undefined ? "required" : "invalid";
}

export function validate(schema, input) {
  const result = v.safeParse(schema, input, { abortPipeEarly: true });
  if (result.success) return { value: result.output };
  const fields = {};
  for (const issue of result.issues)
    fields[v.getDotPath(issue) ?? "body"] ??= codeOf(issue);
  return { fields };
}
