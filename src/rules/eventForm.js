import { HOUR, instantAt, japanDate, japanTime } from "../helpers/japanTime.js";
import {
  endsBeforeStart,
  firstDayOf,
  lastDayOf,
  spanOfDays,
  withWholeDays,
} from "./events.js";

const USUAL_START = "09:00";
const USUAL_END = "10:00";
const MIDNIGHT = "00:00";

const later = (instant, by) => new Date(Date.parse(instant) + by).toISOString();

export const lengthOf = ({ startAt, endAt }) =>
  Date.parse(endAt) - Date.parse(startAt);

export const withLength = ({ startAt }, length) => ({
  endAt: later(startAt, length),
});

// A form keeps hours even for an all-day event, so that turning "All day" off brings them back.
export function formValuesOf(event) {
  const { title, startAt, endAt, allDay, attendeeIds, place } = event;
  return {
    title,
    allDay,
    attendeeIds,
    place: place ?? null,
    startAt: allDay ? instantAt(firstDayOf(event), USUAL_START) : startAt,
    endAt: allDay ? instantAt(lastDayOf(event), USUAL_END) : endAt,
  };
}

export function blankEvent({ user, now, date = japanDate(now), time }) {
  const nextHour = japanTime(now - (now % HOUR) + HOUR);
  const isToday = date === japanDate(now) && nextHour !== MIDNIGHT;
  const startAt = instantAt(date, time ?? (isToday ? nextHour : USUAL_START));
  return {
    title: "",
    allDay: false,
    attendeeIds: [user.id],
    place: null,
    startAt,
    endAt: later(startAt, HOUR),
  };
}

export const shownStart = ({ startAt }) => ({
  date: japanDate(startAt),
  time: japanTime(startAt),
});

export const shownEnd = (values) => ({
  date: values.allDay ? lastDayOf(values) : japanDate(values.endAt),
  time: japanTime(values.endAt),
});

// Keeps the length, unless the end was before the start: then the user is mending that.
export function moveStart(values, change) {
  const { date, time } = { ...shownStart(values), ...change };
  const startAt = instantAt(date, time);
  return endsBeforeStart(withWholeDays(values))
    ? { startAt, endAt: values.endAt }
    : { startAt, endAt: later(startAt, lengthOf(values)) };
}

// A picker has no 24:00, so 00:00 on the day that the event starts means the end of that day.
// Going on from there to a time after the start comes back to that day.
export function moveEnd(values, change) {
  const { date, time } = { ...shownEnd(values), ...change };
  const firstDay = firstDayOf(values);
  const endAt = instantAt(date, time);
  const meansEndOfDay =
    time === MIDNIGHT &&
    (values.allDay || (date === firstDay && endAt < values.startAt));
  if (meansEndOfDay) return { endAt: spanOfDays(date).endAt };
  const sameDay = instantAt(firstDay, time);
  const comesBack =
    change.time &&
    values.endAt === spanOfDays(firstDay).endAt &&
    sameDay > values.startAt;
  return { endAt: comesBack ? sameDay : endAt };
}
