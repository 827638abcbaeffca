import * as v from "valibot";
import { inJapan } from "../helpers/japanTime.js";
import { applicationRecord } from "./applications.js";
import { eventRecord } from "./events.js";
import { date } from "./fields.js";
import { shiftRecord } from "./shifts.js";
import { taskRecord } from "./tasks.js";

// `previewOf` describes the first few records of a kind, with their total.
export const dashboardShape = (previewOf) =>
  v.looseObject({
    date,
    unreadNotifications: v.number(),
    unreadMessages: v.number(),
    events: previewOf(eventRecord),
    shifts: previewOf(shiftRecord),
    tasks: previewOf(taskRecord),
    approvals: previewOf(applicationRecord),
  });

export function partOfDay(now) {
  const hour = inJapan(now).hour();
  if (hour < 4 || hour >= 17) return "evening";
  return hour < 11 ? "morning" : "day";
}

export function progressOf({ startAt, endAt, allDay }, now) {
  if (allDay) return "allDay";
  if (now < Date.parse(startAt)) return "ahead";
  return now < Date.parse(endAt) ? "underWay" : "over";
}

// Events that are over give up their places first, the earliest of them before the rest.
export function eventsWorthShowing(events, now, limit) {
  const over = events.filter((event) => progressOf(event, now) === "over");
  const dropped = over.slice(0, Math.max(events.length - limit, 0));
  return events.filter((event) => !dropped.includes(event)).slice(0, limit);
}
