import { validate } from "../../src/rules/fields.js";

export class Refusal extends Error {
  constructor(status, error, details = {}, headers = {}) {
    super(error);
    this.status = status;
    this.body = { error, ...details };
    this.headers = headers;
  }
}

export const invalid = (fields) => new Refusal(422, "invalid", { fields });

export function found(record) {
  if (!record) throw new Refusal(404, "not_found");
  return record;
}

export function allowed(permitted) {
  if (!permitted) throw new Refusal(403, "forbidden");
}

export function checked(schema, input) {
  const { value, fields } = validate(schema, input);
  if (fields) throw invalid(fields);
  return value;
}
