import * as v from "valibot";
import { instantAt, minutesOfDay } from "../helpers/japanTime.js";
import { date, id } from "./fields.js";

export const MINUTES_IN_DAY = 24 * 60;
// The latest start is 47:59, so a shift can end two days after its date.
export const SHIFT_REACH_DAYS = 2;

// Rosters write the small hours as 24:00 to 47:59.
export const rosterTime = v.pipe(
  v.string(),
  v.regex(/^([0-3]\d|4[0-7]):[0-5]\d$/, "invalid_time"),
);

export const shiftRecord = v.looseObject({
  id,
  userId: id,
  date,
  startTime: rosterTime,
  endTime: rosterTime,
  note: v.nullish(v.string()),
});

// Counted from 00:00 on the shift's date. An end at or before the start is on the following day.
export function shiftMinutes({ startTime, endTime }) {
  const start = minutesOfDay(startTime);
  let end = minutesOfDay(endTime);
  while (end <= start) end += MINUTES_IN_DAY;
  return { start, end };
}

export function shiftSpan(shift) {
  const { start, end } = shiftMinutes(shift);
  return {
    startAt: instantAt(shift.date, `0:${start}`),
    endAt: instantAt(shift.date, `0:${end}`),
  };
}

export const runsOvernight = (shift) =>
  shiftMinutes(shift).end > MINUTES_IN_DAY;

// The shifts not yet over at `now`, soonest first, each saying whether it is `underWay`.
export const upcomingShifts = (shifts, now) =>
  shifts
    .map((shift) => {
      const { startAt, endAt } = shiftSpan(shift);
      return { shift, start: Date.parse(startAt), end: Date.parse(endAt) };
    })
    .filter(({ end }) => end > now)
    .sort((a, b) => a.start - b.start)
    .map(({ shift, start }) => ({ shift, underWay: start <= now }));
