import * as v from "valibot";
import { id, instant } from "./fields.js";
import { isAdmin, userRecord } from "./people.js";

export const managedUserRecord = v.looseObject({
  ...userRecord.entries,
  departmentName: v.nullish(v.string()),
});

export const userDetailRecord = v.looseObject({
  ...managedUserRecord.entries,
  waitingApplications: v.number(),
});

export const userChanges = v.object({ active: v.boolean() });

export const departmentRecord = v.looseObject({
  id,
  name: v.string(),
  parentId: v.nullish(id),
  ancestors: v.array(v.string()),
  memberCount: v.number(),
});

export const logRecord = v.looseObject({
  id,
  actorId: id,
  actorName: v.nullish(v.string()),
  action: v.string(),
  targetType: v.string(),
  targetId: id,
  targetName: v.nullish(v.string()),
  at: instant,
});

// Nobody deactivates themselves, so a location always keeps an administrator.
export const mayDeactivate = (me, user) => isAdmin(me) && me.id !== user.id;
