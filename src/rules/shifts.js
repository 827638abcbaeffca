import * as v from "valibot";
import { date, id } from "./fields.js";

// Rosters write the small hours as 24:00 to 47:59.
export const rosterTime = v.pipe(
  v.string(),
  v.regex(/^([0-3]\d|4[0-7]):[0-5]\d$/, "invalid_time"),
);

export const shiftRecord = v.looseObject({
  id,
  userId: id,
  date,
  startTime: rosterTime,
  endTime: rosterTime,
  note: v.nullish(v.string()),
});
