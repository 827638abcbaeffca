import * as v from "valibot";
import { id } from "./fields.js";

export const ROLES = ["staff", "approver", "admin"];

export const isAdmin = (user) => user.role === "admin";

export const userRecord = v.looseObject({
  id,
  email: v.string(),
  displayName: v.string(),
  role: v.picklist(ROLES),
  departmentId: v.nullish(id),
  active: v.boolean(),
});

export const personRecord = v.looseObject({
  id,
  displayName: v.string(),
  departmentName: v.nullish(v.string()),
  active: v.boolean(),
});
