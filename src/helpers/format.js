import {
  calendarDay,
  daysBetween,
  inJapan,
  inSameYear,
  japanDate,
  weekdayOf,
} from "./japanTime.js";
import { remembered } from "./remembered.js";

const WEEKDAYS = {
  ja: [..."日月火水木金土"],
  en: ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"],
};

const DAY_PATTERNS = {
  ja: {
    full: "YYYY年M月D日(@)",
    heading: "M月D日(@)",
    compact: "M/D(@)",
    month: "YYYY年M月",
    numeric: "YYYY/MM/DD",
  },
  en: {
    full: "@, MMM D, YYYY",
    heading: "@, MMMM D",
    compact: "@, MMM D",
    month: "MMMM YYYY",
    numeric: "MMM D, YYYY",
  },
};

const NEARBY_DAYS = {
  ja: { "-1": "昨日", 0: "今日", 1: "明日" },
  en: { "-1": "Yesterday", 0: "Today", 1: "Tomorrow" },
};

export const weekdayName = (weekday, language) => WEEKDAYS[language][weekday];

export const formatDay = remembered((date, language, style = "compact") =>
  calendarDay(date)
    .format(DAY_PATTERNS[language][style])
    .replace("@", weekdayName(weekdayOf(date), language)),
);

export const formatNearbyDay = (date, language, today) =>
  NEARBY_DAYS[language][daysBetween(today, date)] ??
  formatDay(date, language, inSameYear(date, today) ? "compact" : "numeric");

export const formatTime = remembered((instant) =>
  inJapan(instant).format("H:mm"),
);

export const formatMoment = (instant, language, today) =>
  `${formatNearbyDay(japanDate(instant), language, today)} ${formatTime(instant)}`;

export function formatRecency(instant, language, today) {
  const date = japanDate(instant);
  return date === today
    ? formatTime(instant)
    : formatNearbyDay(date, language, today);
}

export const formatCount = (count) => (count > 99 ? "99+" : String(count));
