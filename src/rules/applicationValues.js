import * as v from "valibot";
import { formatNumber, readNumber } from "../helpers/numbers.js";
import { date, id, TITLE_LIMIT, trimmedText, validate } from "./fields.js";

export const ATTACHMENTS = { name: "_attachments", type: "file" };
export const FILES_PER_FIELD = 20;
const LONG_TEXT_LIMIT = 4000;

export const limitOf = ({ type }) =>
  ({ textarea: LONG_TEXT_LIMIT, file: FILES_PER_FIELD })[type] ?? TITLE_LIMIT;

const text = (field) => trimmedText(limitOf(field));

const fileIds = v.pipe(
  v.union([id, v.array(id)]),
  v.transform((ids) => [...new Set([ids].flat())]),
  v.maxLength(FILES_PER_FIELD, "too_many_files"),
);

// One that comes as a number is held to the digits that could be typed, and is never rounded to fit.
function numberIn(value, unit) {
  if (typeof value === "string") return readNumber(value, unit);
  return readNumber(formatNumber(value)) === value ? value : NaN;
}

const SCHEMAS = new Map(
  Object.entries({
    text,
    textarea: text,
    number: ({ unit }) =>
      v.pipe(
        v.union([v.string(), v.number()]),
        v.transform((value) => numberIn(value, unit)),
        v.number("invalid_number"),
      ),
    date: () => date,
    time: () =>
      v.pipe(v.string(), v.regex(/^([01]\d|2[0-3]):[0-5]\d$/, "invalid_time")),
    select: ({ options }) => v.picklist(options ?? [], "invalid_option"),
    checkbox: () => v.boolean(),
    file: () => fileIds,
  }),
);

export const isKnownField = ({ type }) => SCHEMAS.has(type);

export const isBlank = (value) =>
  value === undefined ||
  value === null ||
  (typeof value === "string" && value.trim() === "") ||
  (Array.isArray(value) && value.length === 0);

function submittedValue(field, value) {
  const missing = isBlank(value) || (field.type === "checkbox" && !value);
  if (missing && field.required)
    return { error: isKnownField(field) ? "required" : "web_only" };
  if (isBlank(value)) return {};
  if (!isKnownField(field)) return { value };
  const result = validate(SCHEMAS.get(field.type)(field), value);
  return result.fields ? { error: Object.values(result.fields)[0] } : result;
}

// A draft keeps even a half-typed number; only limits and attachments are held to.
function draftValue(field, value) {
  const result = submittedValue({ ...field, required: false }, value);
  if (!result.error || field.type === "file") return result;
  const tooLong = typeof value === "string" && !v.is(text(field), value);
  return tooLong ? { error: "too_long" } : { value };
}

const checkerOf = (read) => (fields, typed) => {
  const values = {};
  const errors = {};
  for (const field of [...fields, ATTACHMENTS]) {
    const { value, error } = read(field, typed[field.name]);
    if (error) errors[field.name] = error;
    else if (value !== undefined) values[field.name] = value;
  }
  return Object.keys(errors).length > 0 ? { errors } : { values };
};

// Both take a type's fields and what was typed, and give {values} in their stored form, or {errors} by field name.
export const checkDraft = checkerOf(draftValue);
export const checkSubmission = checkerOf(submittedValue);

export const fileIdsIn = (value) =>
  [value].flat().filter((each) => typeof each === "string" && each);

export const attachedFiles = ({ fields, values }) =>
  [...fields, ATTACHMENTS]
    .filter(({ type }) => type === "file")
    .flatMap(({ name }) =>
      fileIdsIn(values[name]).map((fileId) => ({ name, fileId })),
    );
