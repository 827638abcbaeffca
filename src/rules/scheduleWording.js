import { formatDay, formatTime } from "../helpers/format.js";
import { japanDate } from "../helpers/japanTime.js";
import { firstDayOf, lastDayOf } from "./events.js";
import { MINUTES_IN_DAY, shiftMinutes } from "./shifts.js";

const WORDS = {
  ja: {
    to: "〜",
    allDay: "終日",
    later: (clock, days) => `${days === 1 ? "翌" : "翌々"}${clock}`,
  },
  en: {
    to: " – ",
    allDay: "All day",
    later: (clock, days) => `${clock} (+${days})`,
  },
};

export const formatClock = (minutes) =>
  `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, "0")}`;

// As read `daysLater` days after its date: a shift dated the 6th at 25:00 starts at 1:00 on the 7th.
export function formatShiftHours(shift, language, daysLater = 0) {
  const { to, later } = WORDS[language];
  const { start, end } = shiftMinutes(shift);
  const clock = (minutes, days) => {
    const time = formatClock(minutes - days * MINUTES_IN_DAY);
    return days > daysLater ? later(time, days - daysLater) : time;
  };
  return (
    clock(start, Math.floor(start / MINUTES_IN_DAY)) +
    to +
    clock(end, Math.floor((end - 1) / MINUTES_IN_DAY))
  );
}

// Leaves the date out when the event lies within `shownDay`, and adds years when it is not within that day's year.
export function formatEventTime(event, language, { shownDay, today } = {}) {
  const { to, allDay } = WORDS[language];
  const [first, last] = [firstDayOf(event), lastDayOf(event)];
  const year = (shownDay ?? today ?? first).slice(0, 4);
  const day = (date) =>
    formatDay(date, language, date.startsWith(year) ? "compact" : "full");
  const start = formatTime(event.startAt);
  const end =
    japanDate(event.endAt) === last ? formatTime(event.endAt) : "24:00";
  if (first !== last)
    return event.allDay
      ? `${day(first)}${to}${day(last)} ${allDay}`
      : `${day(first)} ${start}${to}${day(last)} ${end}`;
  const range = event.startAt === event.endAt ? start : start + to + end;
  const hours = event.allDay ? allDay : range;
  return first === shownDay ? hours : `${day(first)} ${hours}`;
}
