import * as v from "valibot";
import { validate } from "../../src/rules/fields.js";
import { DEMO_CODE, locationCode } from "../../src/rules/locations.js";
import { createContext } from "../core/operations.js";
import { keyword, oneLineName } from "./fields.js";

class BadSeed extends Error {
  constructor(field, reason) {
    super(`The seed was refused: ${field}: ${reason.replaceAll("_", " ")}.`);
  }
}

const seedSchema = (modules) =>
  v.object({
    locations: v.array(
      v.strictObject(
        {
          code: v.pipe(
            locationCode,
            v.notValue(DEMO_CODE, "reserved_for_the_demo"),
          ),
          name: oneLineName,
          enabledPackages: v.optional(v.array(keyword)),
          ...Object.assign({}, ...modules.map(({ seed }) => seed?.entries)),
        },
        unknownOrMissing,
      ),
    ),
  });

export function unknownOrMissing(issue) {
  if (issue.expected === "never") return "unknown_field";
  return issue.input === undefined ? "required" : "invalid";
}

function applyLocation(service, location, path) {
  const tenant = service.directory.open(location.code);
  const { code, name } = location;
  const enabledPackages =
    location.enabledPackages ?? tenant.location()?.enabledPackages;
  tenant.db.upsert("location", {
    code,
    name,
    isDemo: false,
    enabledPackages: [...new Set(enabledPackages)],
  });
  const refuse = (field, reason) => {
    throw new BadSeed(`${path}.${field}`, reason);
  };
  for (const { seed } of service.modules)
    seed?.apply(createContext(service, { tenant }), location, refuse);
}

export function applySeed(service, input) {
  const { value, fields } = validate(seedSchema(service.modules), input);
  if (fields) throw new BadSeed(...Object.entries(fields)[0]);
  const codes = value.locations.map(({ code }) => code);
  const repeated = codes.findIndex(
    (code, index) => codes.indexOf(code) !== index,
  );
  if (repeated >= 0)
    throw new BadSeed(`locations.${repeated}.code`, "listed_twice");

  const added = codes.filter((code) => !service.directory.find(code));
  const applyAll = () =>
    value.locations.forEach((location, index) =>
      applyLocation(service, location, `locations.${index}`),
    );
  // Nested transactions, one per database, so that a refusal anywhere undoes every location.
  const whole = codes.reduce(
    (inner, code) => () => service.directory.open(code).db.transaction(inner),
    applyAll,
  );
  try {
    whole();
  } catch (error) {
    added.forEach(service.directory.erase);
    throw error;
  }
}
