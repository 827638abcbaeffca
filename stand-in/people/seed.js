import * as v from "valibot";
import { ROLES } from "../../src/rules/people.js";
import { credentials } from "../../src/rules/sessions.js";
import { unknownOrMissing } from "../seed/apply.js";
import { keyword, oneLineName } from "../seed/fields.js";
import { derivedId, seedId } from "../seed/ids.js";
import { hashPassword } from "../sessions/passwords.js";
import { endSessions } from "../sessions/tokens.js";

const NEW_USER = { role: "staff", active: true };

const department = v.strictObject(
  {
    id: v.optional(seedId),
    name: oneLineName,
    parentId: v.nullish(seedId),
  },
  unknownOrMissing,
);

const user = v.strictObject(
  {
    id: v.optional(seedId),
    ...credentials.entries,
    displayName: oneLineName,
    role: v.optional(
      v.pipe(keyword, v.picklist(ROLES, "must_be_staff_or_approver_or_admin")),
    ),
    departmentId: v.nullish(seedId),
    active: v.optional(v.boolean("must_be_true_or_false")),
  },
  unknownOrMissing,
);

function applyDepartments({ db }, { code, departments }, refuse) {
  const rows = departments.map((each) =>
    db.upsert("departments", {
      id: derivedId(code, each.name, each.parentId ?? null),
      ...each,
    }),
  );
  rows.forEach((row, index) => {
    const seen = new Set();
    for (
      let step = row;
      step.parentId;
      step = db.find("departments", step.parentId)
    ) {
      if (!db.find("departments", step.parentId))
        refuse(`departments.${index}.parentId`, "no such department");
      if (seen.has(step.id))
        refuse(`departments.${index}.parentId`, "it is its own ancestor");
      seen.add(step.id);
    }
  });
}

function applyUsers({ db, service, tenant }, { code, users }, refuse) {
  // Sample seeds give hundreds of people one password, and each hash takes tens of milliseconds.
  const hashes = new Map();
  const applied = new Set();
  users.forEach(({ password, ...fields }, index) => {
    const holder = db.value(
      "SELECT id FROM users WHERE email = :email",
      fields,
    );
    const id =
      fields.id ?? holder ?? derivedId(code, fields.email.toLowerCase());
    if (holder && holder !== id)
      refuse(`users.${index}.email`, "another user has it");
    if (applied.has(id))
      refuse(`users.${index}.${fields.id ? "id" : "email"}`, "listed twice");
    if (fields.departmentId && !db.find("departments", fields.departmentId))
      refuse(`users.${index}.departmentId`, "no such department");
    applied.add(id);
    if (!hashes.has(password)) hashes.set(password, hashPassword(password));
    // What the seed leaves out stays as it is, so it never brings back someone who was deactivated.
    const before = db.find("users", id) ?? NEW_USER;
    const { active } = db.upsert("users", { ...before, ...fields, id });
    db.upsert("passwords", { id, hash: hashes.get(password) });
    if (!active)
      endSessions(service, tenant, "account_inactive", { userId: id });
  });
}

export const seed = {
  entries: {
    departments: v.optional(v.array(department), []),
    users: v.optional(v.array(user), []),
  },
  apply(...details) {
    applyDepartments(...details);
    applyUsers(...details);
  },
};
