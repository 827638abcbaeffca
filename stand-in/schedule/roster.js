import {
  addDays,
  addMonths,
  daysBetween,
  startOfMonth,
} from "../../src/helpers/japanTime.js";

const A_MONDAY = "2024-01-01";

const shift = (note, startTime, endTime) => ({ note, startTime, endTime });
const early = shift("早番", "07:00", "16:00");
const day = shift("日勤", "08:30", "17:30");
const late = shift("遅番", "11:00", "20:00");
const night = shift("夜勤", "16:30", "09:30");
const site = shift("現場", "08:00", "17:00");
const nightWorks = shift("夜間工事", "21:00", "29:00");
const off = null;

export const ROTAS = {
  care: [early, day, late, night, off, off, day, off],
  careDays: [day, late, day, off, early, off, off],
  construction: [site, site, site, site, nightWorks, off, off],
  weekendSite: [off, off, off, site, off, site, off],
};

// This month and the next. A day's shift depends on its date alone, so applying it again tomorrow moves nothing.
export function roster({ userId, rota, today, rotaStart = A_MONDAY }) {
  const first = addDays(startOfMonth(today), -7);
  const length = daysBetween(first, addMonths(startOfMonth(today), 2));
  const offset = daysBetween(rotaStart, first);
  return Array.from({ length }, (_, index) => {
    const hours = rota.at((offset + index) % rota.length);
    return hours && { userId, date: addDays(first, index), ...hours };
  }).filter(Boolean);
}
