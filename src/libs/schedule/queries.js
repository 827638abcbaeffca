import { listEvents, readEvent } from "../../api/events.js";
import { listShifts } from "../../api/shifts.js";
import {
  addDays,
  addMonths,
  startOfMonth,
  startOfWeek,
} from "../../helpers/japanTime.js";
import { byStart, isMyEvent, spanOfDays, touches } from "../../rules/events.js";
import { SHIFT_REACH_DAYS } from "../../rules/shifts.js";
import { HOME } from "../home/queries.js";

const WEEKS = ["event", "week"];

const eventKey = (id) => ["event", "one", id];

// Sunday to Sunday, so that one query serves a week whichever day the user starts it on.
const spanAround = (monday) =>
  spanOfDays(addDays(monday, -1), addDays(monday, 6));

// `weekStart` is a Monday or a Sunday.
export function weekQuery({ request }, weekStart) {
  const monday = startOfWeek(addDays(weekStart, 1));
  return {
    queryKey: [...WEEKS, monday],
    queryFn: () => listEvents(request, spanAround(monday)),
  };
}

export const eventQuery = ({ request }, id) => ({
  queryKey: eventKey(id),
  queryFn: () => readEvent(request, id),
});

// The month of `date` and a margin, so that one query serves any week that touches the month.
export function shiftsQuery({ request }, date) {
  const month = startOfMonth(date);
  return {
    queryKey: ["shift", "month", month],
    queryFn: () =>
      listShifts(
        request,
        addDays(month, -6 - SHIFT_REACH_DAYS),
        addDays(addMonths(month, 1), 5),
      ),
  };
}

// The event as last read, whether by itself, in a week or on Home.
export function newestCopyOf(client, id) {
  const copiesIn = (queryKey, eventsOf) =>
    client
      .getQueryCache()
      .findAll({ queryKey })
      .map(({ state: { data, dataUpdatedAt } }) => ({
        event: data && eventsOf(data).find((event) => event.id === id),
        dataUpdatedAt,
      }));
  return [
    ...copiesIn(eventKey(id), (event) => [event]),
    ...copiesIn(WEEKS, (events) => events),
    ...copiesIn(HOME, (home) => home.events.items),
  ]
    .filter(({ event }) => event)
    .sort((a, b) => b.dataUpdatedAt - a.dataUpdatedAt)[0]?.event;
}

function replaceInWeeks(client, id, replacements) {
  for (const [queryKey, events] of client.getQueriesData({ queryKey: WEEKS })) {
    if (!events) continue;
    const week = spanAround(queryKey.at(-1));
    const others = events.filter((event) => event.id !== id);
    const added = replacements.filter((event) => touches(event, week));
    if (added.length > 0 || others.length < events.length)
      client.setQueryData(queryKey, [...others, ...added], {
        updatedAt: client.getQueryState(queryKey).dataUpdatedAt,
      });
  }
}

function replaceOnHome(client, id, replacements) {
  client.setQueryData(HOME, (home) => {
    if (!home) return undefined;
    const { items, total } = home.events;
    const kept = [
      ...items.filter((event) => event.id !== id),
      ...replacements.filter((event) => touches(event, spanOfDays(home.date))),
    ].sort(byStart);
    return {
      ...home,
      events: { items: kept, total: total - items.length + kept.length },
    };
  });
}

// Puts the server's reply wherever the event shows, since the signal may be gone before the next fetch.
export function storeEvent({ user }, client, event) {
  replaceInWeeks(client, event.id, [event]);
  replaceOnHome(client, event.id, isMyEvent(user, event) ? [event] : []);
  client.setQueryData(eventKey(event.id), event);
}

export function forgetEvent(client, id) {
  replaceInWeeks(client, id, []);
  replaceOnHome(client, id, []);
  client.removeQueries({ queryKey: eventKey(id) });
}
