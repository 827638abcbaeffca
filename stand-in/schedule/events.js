import { randomUUID } from "node:crypto";
import * as v from "valibot";
import {
  byStart,
  eventChanges,
  eventRecord,
  mayChangeEvent,
  newEvent,
  spanOfDays,
  withWholeDays,
} from "../../src/rules/events.js";
import { date, instant } from "../../src/rules/fields.js";
import { previewOf } from "../core/paging.js";
import { allowed, checked, found } from "../core/refusal.js";
import { notify } from "../notifications/notify.js";
import { requireActiveUsers } from "../people/index.js";

const EVENTS_ON_HOME = 20;
const ANNOUNCED_FIELDS = ["title", "startAt", "endAt", "allDay", "place"];
const MINE = `createdBy = :me OR attendeeIds = '[]' OR :me IN (SELECT value FROM json_each(attendeeIds))`;

const logged = (action) => ({ action, targetType: "event", named: "title" });

const bound = (side) =>
  v.optional(
    v.union(
      [
        instant,
        v.pipe(
          date,
          v.transform((day) => spanOfDays(day)[side]),
        ),
      ],
      "invalid_date",
    ),
  );

const touching = ({ startAt, endAt }) => ({
  from: "events",
  where: [
    startAt && "endAt >= :startAt AND (endAt > :startAt OR startAt = endAt)",
    endAt && "startAt < :endAt",
  ],
  values: { startAt, endAt },
  orderBy: ["startAt", "rowid"],
});

// On a crowded day, events that are over give up their places first.
export function todaysEvents({ db, user, today, now }) {
  const listing = touching(spanOfDays(today));
  const { items, total } = previewOf(
    db,
    {
      ...listing,
      where: [...listing.where, MINE],
      values: { ...listing.values, me: user.id, now },
      orderBy: ["endAt < :now", ...listing.orderBy],
    },
    EVENTS_ON_HOME,
  );
  return { items: items.sort(byStart), total };
}

// `before` is missing for a new event, and `after` for a deleted one.
function announce(context, { before, after }) {
  const event = after ?? before;
  const [had, has] = [before, after].map((each) => each?.attendeeIds ?? []);
  const invited = has.filter((id) => !had.includes(id));
  const differs = ANNOUNCED_FIELDS.some(
    (name) => before?.[name] !== after?.[name],
  );
  requireActiveUsers(context.db, invited, "attendeeIds");
  context.changed("event", event.id);
  for (const [reason, userIds] of Object.entries({
    invited,
    changed: differs ? has.filter((id) => had.includes(id)) : [],
    cancelled: had.filter((id) => !has.includes(id)),
  }))
    notify(context, {
      userIds,
      reason,
      kind: "schedule",
      title: event.title,
      targetType: "event",
      targetId: event.id,
    });
  return event;
}

function changeable({ db, user, params }) {
  const event = found(db.find("events", params.id));
  allowed(mayChangeEvent(user, event));
  return event;
}

export const eventRoutes = [
  {
    method: "GET",
    path: "/events",
    summary:
      "Events that touch a period, by start. Each bound is an instant, or a day in Japan that is included",
    query: { from: bound("startAt"), to: bound("endAt") },
    reply: eventRecord,
    list: ({ query }) => touching({ startAt: query.from, endAt: query.to }),
  },
  {
    method: "POST",
    path: "/events",
    summary: "Create an event",
    body: newEvent,
    reply: eventRecord,
    status: 201,
    log: logged("create"),
    handle: (context) =>
      announce(context, {
        after: context.db.insert("events", {
          ...withWholeDays(context.body),
          id: randomUUID(),
          createdBy: context.user.id,
        }),
      }),
  },
  {
    method: "GET",
    path: "/events/:id",
    summary: "One event",
    reply: eventRecord,
    handle: ({ db, params }) => found(db.find("events", params.id)),
  },
  {
    method: "PATCH",
    path: "/events/:id",
    summary: "Change an event",
    body: eventChanges,
    reply: eventRecord,
    log: logged("update"),
    handle(context) {
      const before = changeable(context);
      const changed = checked(newEvent, { ...before, ...context.body });
      return announce(context, {
        before,
        after: context.db.update("events", before.id, withWholeDays(changed)),
      });
    },
  },
  {
    method: "DELETE",
    path: "/events/:id",
    summary: "Delete an event",
    status: 204,
    log: logged("delete"),
    handle: (context) =>
      announce(context, {
        before: context.db.remove("events", changeable(context).id),
      }),
  },
];
