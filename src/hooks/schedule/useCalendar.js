import { useQueries } from "@tanstack/react-query";
import { useDeferredValue, useEffect, useMemo } from "react";
import { addDays, addMonths, startOfWeek } from "../../helpers/japanTime";
import { shiftsQuery, weekQuery } from "../../libs/schedule/queries";
import {
  calendarDays,
  datesFrom,
  datesOfMonth,
  weekStartsBetween,
} from "../../rules/calendar";
import { isMyEvent } from "../../rules/events";
import { useCache, useConnection, useMe } from "../useConnection";
import { usePreferences, useSetPreferences } from "../usePreferences";
import { useRecord } from "../useServerData";

const NONE = [];

export function useScheduleChoices() {
  const { scheduleView, scheduleScope, firstWeekday } = usePreferences();
  const setPreferences = useSetPreferences();
  return {
    firstWeekday,
    view: scheduleView ?? "day",
    scope: scheduleScope ?? "mine",
    setView: (view) => setPreferences({ scheduleView: view }),
    setScope: (scope) => setPreferences({ scheduleScope: scope }),
  };
}

const inScope = (events, scope, me) =>
  scope === "mine" ? events.filter((event) => isMyEvent(me, event)) : events;

// The seven days from `weekStart`. `date` is the chosen one among them.
export function useWeek(weekStart, date, scope) {
  const me = useMe();
  const connection = useConnection();
  const events = useRecord(weekQuery(connection, weekStart));
  const shifts = useRecord(shiftsQuery(connection, date));
  const days = useMemo(
    () =>
      calendarDays(
        datesFrom(weekStart, 7),
        inScope(events.data ?? NONE, scope, me),
        shifts.data ?? NONE,
      ),
    [weekStart, events.data, shifts.data, scope, me],
  );
  return {
    days,
    loaded: Boolean(events.data && shifts.data),
    error: events.error ?? shifts.error,
    refresh: () => Promise.all([events.refresh(), shifts.refresh()]),
  };
}

// Waits until `date` is on screen.
export function usePrefetchedNeighbours(date, firstWeekday) {
  const connection = useConnection();
  const { client } = useCache();
  const settled = useDeferredValue(date);
  useEffect(() => {
    for (const day of [addDays(settled, 7), addDays(settled, -7)]) {
      client.prefetchQuery(
        weekQuery(connection, startOfWeek(day, firstWeekday)),
      );
      client.prefetchQuery(shiftsQuery(connection, day));
    }
  }, [client, connection, settled, firstWeekday]);
}

const mergeWeeks = (weeks) => ({
  failed: weeks.some(({ data, error }) => error && !data),
  events: [
    ...new Map(
      weeks.flatMap(({ data }) => data ?? []).map((event) => [event.id, event]),
    ).values(),
  ],
});

export function useEventsOfWeeks(weekStarts) {
  const connection = useConnection();
  return useQueries({
    queries: weekStarts.map((week) => weekQuery(connection, week)),
    combine: mergeWeeks,
  });
}

// The weeks of a month, each as seven days.
export function useMonth(month, firstWeekday, scope) {
  const me = useMe();
  const last = datesOfMonth(month).at(-1);
  const weekStarts = weekStartsBetween(month, last, firstWeekday);
  const events = inScope(useEventsOfWeeks(weekStarts).events, scope, me);
  return weekStarts.map((week) =>
    calendarDays(datesFrom(week, 7), events, NONE),
  );
}

// Shaped like a record, whose data is the month's days.
export function useRoster(month) {
  const connection = useConnection();
  const { client } = useCache();
  const shifts = useRecord(shiftsQuery(connection, month));

  useEffect(() => {
    for (const step of [1, -1])
      client.prefetchQuery(shiftsQuery(connection, addMonths(month, step)));
  }, [client, connection, month]);

  const data = useMemo(
    () => shifts.data && calendarDays(datesOfMonth(month), NONE, shifts.data),
    [month, shifts.data],
  );
  return { ...shifts, data };
}
