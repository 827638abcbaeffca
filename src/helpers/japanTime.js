import dayjs from "dayjs";
import utc from "dayjs/plugin/utc.js";
import { remembered } from "./remembered.js";

dayjs.extend(utc);

// Shifting UTC by hand, because dayjs's timezone plugin relies on parsing that Hermes lacks.
const JAPAN_OFFSET_HOURS = 9;
const DATE = "YYYY-MM-DD";

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const inJapan = (instant) =>
  dayjs.utc(instant).add(JAPAN_OFFSET_HOURS, "hour");
export const calendarDay = (date) => dayjs.utc(date);

export const japanDate = remembered((instant) => inJapan(instant).format(DATE));
export const japanTime = (instant) => inJapan(instant).format("HH:mm");

export function minutesOfDay(time) {
  const [hours, minutes] = time.split(":").map(Number);
  return hours * 60 + minutes;
}

export const instantAt = remembered((date, time = "00:00") =>
  calendarDay(date)
    .add(minutesOfDay(time) - JAPAN_OFFSET_HOURS * 60, "minute")
    .toISOString(),
);

export const addDays = remembered((date, days) =>
  calendarDay(date).add(days, "day").format(DATE),
);
export const addMonths = (date, months) =>
  calendarDay(date).add(months, "month").format(DATE);
export const daysBetween = remembered((from, to) =>
  calendarDay(to).diff(calendarDay(from), "day"),
);
export const weekdayOf = remembered((date) => calendarDay(date).day());
export const startOfMonth = (date) => `${date.slice(0, 7)}-01`;
export const startOfWeek = (date, firstWeekday = 1) =>
  addDays(date, -((weekdayOf(date) - firstWeekday + 7) % 7));

export const isRealDate = (date) =>
  /^\d{4}-\d\d-\d\d$/.test(date) && calendarDay(date).format(DATE) === date;

export const deviceIsInJapanTime = (instant) =>
  new Date(instant).getTimezoneOffset() === -JAPAN_OFFSET_HOURS * 60;

export const inSameYear = (date, other) => date.startsWith(other.slice(0, 4));
