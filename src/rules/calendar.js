import { holidayName } from "../helpers/holidays.js";
import {
  addDays,
  addMonths,
  daysBetween,
  MINUTE,
  startOfMonth,
  startOfWeek,
  weekdayOf,
} from "../helpers/japanTime.js";
import { byStart, spanOfDays, touches } from "./events.js";
import { MINUTES_IN_DAY, runsOvernight, shiftSpan } from "./shifts.js";

const SUNDAY = 0;
const SATURDAY = 6;

export const datesFrom = (first, count, step = 1) =>
  Array.from({ length: count }, (_, index) => addDays(first, index * step));

export const datesOfMonth = (date) =>
  datesFrom(
    startOfMonth(date),
    daysBetween(startOfMonth(date), addMonths(startOfMonth(date), 1)),
  );

export function weekStartsBetween(first, last, firstWeekday, limit = Infinity) {
  const start = startOfWeek(first, firstWeekday);
  const count = Math.floor(daysBetween(start, last) / 7) + 1;
  return datesFrom(start, Math.min(count, limit), 7);
}

// These are also the names of their colours.
export const kindOfWeekday = (weekday) =>
  ({ [SUNDAY]: "holiday", [SATURDAY]: "saturday" })[weekday];

export const kindOfDay = (date) =>
  holidayName(date, "ja") ? "holiday" : kindOfWeekday(weekdayOf(date));

function minutesWithin(day, { startAt, endAt }) {
  const midnight = Date.parse(day.startAt);
  const minute = (instant) => (Date.parse(instant) - midnight) / MINUTE;
  return {
    start: Math.max(0, Math.floor(minute(startAt))),
    end: Math.min(MINUTES_IN_DAY, Math.ceil(minute(endAt))),
  };
}

// What each date shows. `banner` holds the events that fill the day; the rest have minutes from its 00:00.
export function calendarDays(dates, events, shifts) {
  const shiftSpans = shifts.map((shift) => ({ shift, ...shiftSpan(shift) }));
  return dates.map((date) => {
    const day = spanOfDays(date);
    const own = events.filter((event) => touches(event, day)).sort(byStart);
    const fillsDay = (event) =>
      event.allDay ||
      (event.startAt <= day.startAt && event.endAt >= day.endAt);
    return {
      date,
      events: own,
      banner: own.filter(fillsDay),
      timed: own
        .filter((event) => !fillsDay(event))
        .map((event) => ({ event, ...minutesWithin(day, event) })),
      shifts: shiftSpans
        .filter((span) => touches(span, day))
        .map((span) => ({
          shift: span.shift,
          carriedOver: span.startAt < day.startAt,
          daysLater: daysBetween(span.shift.date, date),
          ...minutesWithin(day, span),
        })),
    };
  });
}

// The morning after a night shift is not a day off.
export function rosterFigures(days) {
  const own = days
    .flatMap(({ shifts }) => shifts)
    .filter(({ carriedOver }) => !carriedOver);
  return {
    shifts: own.length,
    overnight: own.filter(({ shift }) => runsOvernight(shift)).length,
    free: days.filter(({ shifts }) => shifts.length === 0).length,
  };
}
