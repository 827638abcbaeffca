import * as v from "valibot";
import { validate } from "../rules/fields.js";
import { alertRecord, notificationRecord } from "../rules/notifications.js";
import { path } from "./http.js";
import { pageOf } from "./replies.js";

const notificationPage = v.looseObject({
  ...pageOf(notificationRecord).entries,
  unread: v.number(),
});

export const listNotifications = (request, params) =>
  request({ url: "/notifications", params, reply: notificationPage });

export const sendReadMark = (request, { id, upTo }) =>
  request(
    upTo
      ? { method: "POST", url: "/notifications/read-all", data: { upTo } }
      : { method: "POST", url: path`/notifications/${id}/read`, data: {} },
  );

export const registerDevice = (request, data) =>
  request({ method: "POST", url: "/devices", data });

// An alert belongs to the location whose socket brought it, whatever the frame says.
export const alertOfFrame = (frame, locationCode) =>
  frame.type === "alert"
    ? validate(alertRecord, { ...frame, locationCode }).value
    : undefined;
