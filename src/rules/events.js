import * as v from "valibot";
import { addDays, instantAt, japanDate } from "../helpers/japanTime.js";
import { compare } from "../helpers/order.js";
import {
  id,
  instant,
  optionalText,
  requiredText,
  TITLE_LIMIT,
} from "./fields.js";
import { isAdmin } from "./people.js";

export const PLACE_LIMIT = 200;
export const ATTENDEE_LIMIT = 500;

// Outside these years an instant no longer sorts as text, or has no four-digit day in Japan.
const eventInstant = v.pipe(
  instant,
  v.check((text) => text >= "1900" && text < "9999", "invalid_date"),
);

const eventFields = {
  title: requiredText(TITLE_LIMIT),
  startAt: eventInstant,
  endAt: eventInstant,
  allDay: v.boolean(),
  attendeeIds: v.pipe(
    v.array(id),
    v.transform((ids) => [...new Set(ids)]),
    v.maxLength(ATTENDEE_LIMIT, "too_many_attendees"),
  ),
  place: optionalText(PLACE_LIMIT),
};

export const eventChanges = v.partial(v.object(eventFields));

export const endsBeforeStart = ({ startAt, endAt }) => endAt < startAt;

export const newEvent = v.pipe(
  v.object({
    ...eventFields,
    allDay: v.optional(eventFields.allDay, false),
    attendeeIds: v.optional(eventFields.attendeeIds, []),
    place: v.optional(eventFields.place, null),
  }),
  v.forward(
    v.partialCheck(
      [["startAt"], ["endAt"]],
      (event) => !endsBeforeStart(event),
      "end_before_start",
    ),
    ["endAt"],
  ),
);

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

export const mayChangeEvent = (user, event) =>
  isAdmin(user) || event.createdBy === user.id;

export const isMyEvent = (user, { createdBy, attendeeIds }) =>
  createdBy === user.id ||
  attendeeIds.length === 0 ||
  attendeeIds.includes(user.id);

// A span is anything with startAt and endAt: an event, a shift's hours or a run of days.
export const spanOfDays = (first, last = first) => ({
  startAt: instantAt(first),
  endAt: instantAt(addDays(last, 1)),
});

// Ending as the period starts does not touch it; having no length there does.
export const touches = (span, period) =>
  span.startAt < period.endAt &&
  (span.endAt > period.startAt || span.startAt >= period.startAt);

export const firstDayOf = ({ startAt }) => japanDate(startAt);

export const lastDayOf = ({ startAt, endAt }) =>
  japanDate(Date.parse(endAt) - (endAt > startAt ? 1 : 0));

export const withWholeDays = (event) =>
  event.allDay
    ? {
        ...event,
        startAt: instantAt(firstDayOf(event)),
        endAt: new Date(
          Date.parse(spanOfDays(lastDayOf(event)).endAt) - 1000,
        ).toISOString(),
      }
    : event;

export const byStart = (a, b) =>
  compare(a.startAt, b.startAt) ||
  compare(b.endAt, a.endAt) ||
  compare(a.title, b.title) ||
  compare(a.id, b.id);

// The other events that hold one of this one's attendees at the same time.
export const clashesOf = (event, others) =>
  others
    .filter(
      (other) =>
        other.id !== event.id &&
        other.startAt < event.endAt &&
        event.startAt < other.endAt,
    )
    .map((other) => ({
      event: other,
      attendeeIds: other.attendeeIds.filter((each) =>
        event.attendeeIds.includes(each),
      ),
    }))
    .filter(({ attendeeIds }) => attendeeIds.length > 0);
