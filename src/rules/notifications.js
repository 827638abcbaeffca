import * as v from "valibot";
import { id, instant } from "./fields.js";
import { TARGET_TYPES } from "./links.js";

const optionalWord = v.nullish(v.string(), null);

// A kind, reason or target that a later service adds still shows, in the service's own words.
export const notificationRecord = v.object({
  id,
  userId: id,
  kind: v.string(),
  reason: optionalWord,
  title: v.string(),
  actorName: optionalWord,
  targetType: optionalWord,
  targetId: optionalWord,
  readAt: v.nullish(instant, null),
  createdAt: instant,
});

export const readAllRequest = v.object({ upTo: instant });

export const alertRecord = v.object({
  kind: v.string(),
  reason: optionalWord,
  title: v.string(),
  locationCode: v.string(),
  targetType: optionalWord,
  targetId: optionalWord,
  notificationId: optionalWord,
});

export const linkTo = (code, { targetType, targetId }) =>
  TARGET_TYPES.includes(targetType) && targetId
    ? { code, targetType, targetId }
    : { code };

// A read mark is {id} for one notification, or {upTo} for all made until then.
export const isCoveredBy = (notification, mark) =>
  mark.upTo ? notification.createdAt <= mark.upTo : notification.id === mark.id;
