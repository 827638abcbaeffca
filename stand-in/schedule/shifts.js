import * as v from "valibot";
import { addDays } from "../../src/helpers/japanTime.js";
import { date } from "../../src/rules/fields.js";
import {
  SHIFT_REACH_DAYS,
  shiftRecord,
  upcomingShifts,
} from "../../src/rules/shifts.js";
import { pageOf } from "../core/paging.js";

const SHIFTS_ON_HOME = 2;

const shiftsOf = (user, { from, to }) => ({
  from: "shifts",
  where: ["userId = :me", from && "date >= :from", to && "date <= :to"],
  values: { me: user.id, from, to },
  orderBy: ["date", "startTime", "rowid"],
});

export function currentAndNextShift({ db, user, today, now }) {
  const from = addDays(today, -SHIFT_REACH_DAYS);
  const items = upcomingShifts(
    pageOf(db, shiftsOf(user, { from })).items,
    Date.parse(now),
  )
    .slice(0, SHIFTS_ON_HOME)
    .map(({ shift }) => shift);
  return { items, total: items.length };
}

export const shiftRoutes = [
  {
    method: "GET",
    path: "/shifts",
    summary: "The caller's shifts dated from one day to another, both included",
    query: { from: v.optional(date), to: v.optional(date) },
    reply: shiftRecord,
    list: ({ user, query }) => shiftsOf(user, query),
  },
];
