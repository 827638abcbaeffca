import { isMyEvent } from "../../rules/events";
import { formatClock, formatShiftHours } from "../../rules/scheduleWording";
import { spoken } from "../wording";

const NAMES_SHOWN = 3;

export function nameList(t, people) {
  const names = spoken(
    t,
    ...people.slice(0, NAMES_SHOWN).map(({ displayName }) => displayName),
  );
  const count = people.length - NAMES_SHOWN;
  return count > 0 ? t("schedule.andOthers", { names, count }) : names;
}

// For one day's part of a shift. Its name comes from its note alone, never from its hours.
export function shiftWords(t, { shift, carriedOver, daysLater, start, end }) {
  return carriedOver
    ? {
        name: t("schedule.morningAfter"),
        shortName: t("schedule.morningAfterShort", { time: formatClock(end) }),
        hours: t("schedule.shiftUntil", { time: formatClock(end) }),
      }
    : {
        name: shift.note || t("schedule.shift"),
        shortName: shift.note || formatClock(start),
        hours: formatShiftHours(shift, t.language, daysLater),
      };
}

export function eventTone(event, me) {
  if (event.attendeeIds.length === 0) return "blue";
  return isMyEvent(me, event) ? "accent" : "neutral";
}
