import * as v from "valibot";
import { ATTACHMENTS } from "../../src/rules/applicationValues.js";
import { requiredText, TITLE_LIMIT } from "../../src/rules/fields.js";
import { laterThan } from "../core/operations.js";
import { unknownOrMissing } from "../seed/apply.js";
import { derivedId, seedId } from "../seed/ids.js";
import { formOf, saveApplication } from "./records.js";

const words = requiredText(TITLE_LIMIT);

const field = v.strictObject(
  {
    name: v.pipe(
      words,
      v.check((name) => name !== ATTACHMENTS.name && !(name in {}), "reserved"),
    ),
    label: words,
    type: v.pipe(
      words,
      v.transform((type) => type.normalize("NFKC").toLowerCase()),
    ),
    required: v.optional(v.boolean(), false),
    options: v.optional(v.array(words)),
    unit: v.optional(words),
  },
  unknownOrMissing,
);

const applicationType = v.strictObject(
  {
    id: v.optional(seedId),
    name: words,
    fields: v.optional(v.array(field), []),
    approverChain: v.array(seedId),
  },
  unknownOrMissing,
);

function checkType(db, { fields, approverChain }, refuse) {
  approverChain.forEach((userId, step) => {
    if (!db.find("users", userId))
      refuse(`approverChain.${step}`, "no such user");
  });
  fields.forEach(({ name, type, options }, index) => {
    if (fields.findIndex((other) => other.name === name) !== index)
      refuse(`fields.${index}.name`, "listed twice");
    if (type === "select" && !options?.length)
      refuse(`fields.${index}.options`, "required");
  });
}

// Drafts follow their type; a submitted application keeps the fields and chain that it was sent with.
function updateDrafts({ db, now }, type) {
  const outdated = db.all(
    `SELECT * FROM applications WHERE status = 'draft' AND typeId = :id
       AND (typeName, fields, approverChain) != (:name, :fields, :approverChain)`,
    type,
  );
  for (const draft of outdated)
    saveApplication(db, {
      ...draft,
      ...formOf(type),
      updatedAt: laterThan(draft.updatedAt, now),
    });
}

export const seed = {
  entries: { applicationTypes: v.optional(v.array(applicationType), []) },
  apply(context, { code, applicationTypes }, refuse) {
    const applied = new Set();
    applicationTypes.forEach((type, index) => {
      const refuseHere = (name, reason) =>
        refuse(`applicationTypes.${index}.${name}`, reason);
      const id = type.id ?? derivedId(code, "applicationType", type.name);
      if (applied.has(id)) refuseHere(type.id ? "id" : "name", "listed twice");
      applied.add(id);
      checkType(context.db, type, refuseHere);
      updateDrafts(
        context,
        context.db.upsert("applicationTypes", { ...type, id }),
      );
    });
  },
};
