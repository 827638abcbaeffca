import * as v from "valibot";
import { date, optionalText, TITLE_LIMIT } from "../../src/rules/fields.js";
import { rosterTime } from "../../src/rules/shifts.js";
import { unknownOrMissing } from "../seed/apply.js";
import { derivedId, seedId } from "../seed/ids.js";

const typed = (tidy, schema) =>
  v.pipe(
    v.string(),
    v.transform((text) => tidy(text.normalize("NFKC").trim())),
    schema,
  );

const typedTime = typed((text) => text.padStart(5, "0"), rosterTime);
const typedDate = typed(
  (text) =>
    text
      .split(/[-/]/)
      .map((part) => part.padStart(2, "0"))
      .join("-"),
  date,
);

const shift = v.strictObject(
  {
    id: v.optional(seedId),
    userId: seedId,
    date: typedDate,
    startTime: typedTime,
    endTime: typedTime,
    note: v.optional(optionalText(TITLE_LIMIT), null),
  },
  unknownOrMissing,
);

export const seed = {
  entries: { shifts: v.optional(v.array(shift), []) },
  apply({ db }, { code, shifts }, refuse) {
    const applied = new Set();
    shifts.forEach((each, index) => {
      const id =
        each.id ?? derivedId(code, each.userId, each.date, each.startTime);
      if (!db.find("users", each.userId))
        refuse(`shifts.${index}.userId`, "no such user");
      if (applied.has(id))
        refuse(
          `shifts.${index}.${each.id ? "id" : "startTime"}`,
          "listed twice",
        );
      applied.add(id);
      db.upsert("shifts", { ...each, id });
    });
  },
};
