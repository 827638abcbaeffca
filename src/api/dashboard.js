import * as v from "valibot";
import { applicationRecord } from "../rules/applications.js";
import { eventRecord } from "../rules/events.js";
import { shiftRecord } from "../rules/shifts.js";
import { taskRecord } from "../rules/tasks.js";
import { previewOf } from "./replies.js";

const dashboardRecord = v.looseObject({
  unreadNotifications: v.number(),
  unreadMessages: v.number(),
  events: previewOf(eventRecord),
  shifts: previewOf(shiftRecord),
  tasks: previewOf(taskRecord),
  approvals: previewOf(applicationRecord),
});

export const readDashboard = (request) =>
  request({ url: "/dashboard", reply: dashboardRecord });
