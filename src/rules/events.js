import * as v from "valibot";
import { id, instant } from "./fields.js";

export const eventRecord = v.looseObject({
  id,
  title: v.string(),
  startAt: instant,
  endAt: instant,
  allDay: v.boolean(),
  attendeeIds: v.array(id),
  place: v.nullish(v.string()),
  createdBy: id,
});
