import { changeEvent, createEvent, deleteEvent } from "../../api/events";
import { isGone } from "../../helpers/errors";
import {
  eventQuery,
  newestCopyOf,
  forgetEvent,
  storeEvent,
} from "../../libs/schedule/queries";
import { weekStartsBetween } from "../../rules/calendar";
import { blankEvent, formValuesOf } from "../../rules/eventForm";
import {
  byStart,
  clashesOf,
  endsBeforeStart,
  firstDayOf,
  lastDayOf,
  newEvent,
  withWholeDays,
} from "../../rules/events";
import { useCache, useConnection, useMe } from "../useConnection";
import { usePeople } from "../usePeople";
import { useRecordDeletion } from "../useRecordDeletion";
import { useRecordForm } from "../useRecordForm";
import { useRecord } from "../useServerData";
import { useEventsOfWeeks } from "./useCalendar";

const MONDAY = 1;
const WEEKS_CHECKED = 6;

// Opens at once, and offline, from whichever list the event was seen in.
export function useEvent(id) {
  const { client } = useCache();
  const record = useRecord(eventQuery(useConnection(), id));
  return isGone(record.error)
    ? record
    : { ...record, data: newestCopyOf(client, id) };
}

// Edits `event`, or creates one: from `original` if given, otherwise in the `slot` {date, time}.
export function useEventForm({ event, original, slot, onSaved }) {
  const me = useMe();
  const people = usePeople();
  const connection = useConnection();
  const { clock } = connection.device;

  function initialValues() {
    if (event) return formValuesOf(event);
    if (!original) return blankEvent({ user: me, now: clock.now(), ...slot });
    return formValuesOf({
      ...original,
      attendeeIds: original.attendeeIds.filter(
        (id) => people.find(id).active !== false,
      ),
    });
  }

  return useRecordForm({
    id: event?.id,
    initial: initialValues(),
    draftName: `event:${event?.id ?? (original ? `copy:${original.id}` : "new")}`,
    schema: newEvent,
    together: ["startAt", "endAt", "allDay"],
    toRecord: withWholeDays,
    create: createEvent,
    update: changeEvent,
    roots: ["event"],
    store: (client, saved) => storeEvent(connection, client, saved),
    onSaved,
  });
}

export function useClashes(event) {
  const worthChecking = event.attendeeIds.length > 0 && !endsBeforeStart(event);
  const { events, failed } = useEventsOfWeeks(
    worthChecking
      ? weekStartsBetween(
          firstDayOf(event),
          lastDayOf(event),
          MONDAY,
          WEEKS_CHECKED,
        )
      : [],
  );
  return { clashes: clashesOf(event, [...events].sort(byStart)), failed };
}

export const useDeleteEvent = () =>
  useRecordDeletion({
    module: "schedule",
    root: "event",
    send: deleteEvent,
    forget: forgetEvent,
  });
