import * as v from "valibot";
import { id, instant } from "./fields.js";

export const APPLICATION_STATUSES = [
  "draft",
  "pending",
  "approved",
  "rejected",
  "withdrawn",
];

export const applicationRecord = v.looseObject({
  id,
  typeId: id,
  applicantId: id,
  values: v.record(v.string(), v.unknown()),
  status: v.picklist(APPLICATION_STATUSES),
  currentStep: v.number(),
  submittedAt: v.nullish(instant),
});
