import { eventRecord } from "../rules/events.js";
import { path } from "./http.js";
import { everyPage, pageOf } from "./replies.js";

const eventPage = pageOf(eventRecord);

export const listEvents = (request, { startAt, endAt }) =>
  everyPage((page) =>
    request({
      url: "/events",
      params: { from: startAt, to: endAt, ...page },
      reply: eventPage,
    }),
  );

export const readEvent = (request, id) =>
  request({ url: path`/events/${id}`, reply: eventRecord });

export const createEvent = (request, data) =>
  request({ method: "POST", url: "/events", data, reply: eventRecord });

export const changeEvent = (request, id, data) =>
  request({
    method: "PATCH",
    url: path`/events/${id}`,
    data,
    reply: eventRecord,
  });

export const deleteEvent = (request, id) =>
  request({ method: "DELETE", url: path`/events/${id}` });
