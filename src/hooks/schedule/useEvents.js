import { changeEvent, createEvent, deleteEvent } from "../../api/events";
import { useT } from "../../assets/locales";
import { isGone } from "../../libs/cache";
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
import { useAsk, useToast } from "../useFeedback";
import { usePeople } from "../usePeople";
import { useRecordForm } from "../useRecordForm";
import { useRecord } from "../useServerData";
import { useWrite } from "../useWrite";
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
  const { clock } = useConnection().device;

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
    toRecord: withWholeDays,
    create: createEvent,
    update: changeEvent,
    roots: ["event"],
    store: storeEvent,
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

export function useDeleteEvent(onDeleted) {
  const t = useT();
  const ask = useAsk();
  const toast = useToast();
  const me = useMe();
  const { drafts } = useConnection();
  const write = useWrite({
    roots: ["event"],
    send: deleteEvent,
    store: (client, result, id) => forgetEvent(client, id),
  });

  async function remove({ id, title, attendeeIds }) {
    const othersAttend = attendeeIds.some((each) => each !== me.id);
    const confirmed = await ask({
      danger: true,
      icon: "trash-outline",
      title: t("schedule.remove.title"),
      message: t(`schedule.remove.${othersAttend ? "notifies" : "message"}`, {
        title,
      }),
      action: t("common.delete"),
    });
    if (!confirmed || !(await write.run(id)).succeeded) return;
    drafts.remove(`event:${id}`).catch(toast.failure);
    onDeleted();
    toast(t("schedule.deleted"));
  }

  return { remove, busy: write.busy };
}
