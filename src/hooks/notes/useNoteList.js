import { useMemo, useSyncExternalStore } from "react";
import { isUnanswered } from "../../helpers/errors";
import { matchingNotes, overlayNotes } from "../../libs/notes/overlay";
import { noteListQuery, withWholeBodies } from "../../libs/notes/queries";
import { useCache, useConnection } from "../useConnection";
import { usePagedList } from "../useServerData";

// Until the server answers a search, and offline, the notes on this device are searched.
export function useNoteList(q) {
  const connection = useConnection();
  const { client } = useCache();
  const { subscribe, listed } = connection.parts.notes;
  const own = useSyncExternalStore(subscribe, listed);
  const all = usePagedList(noteListQuery(connection));
  const found = usePagedList(noteListQuery(connection, q));
  const onDevice = useMemo(
    () => (found.loaded ? null : withWholeBodies(client, all.items)),
    [all.items, client, found.loaded],
  );
  const items = useMemo(
    () =>
      overlayNotes(onDevice ? matchingNotes(onDevice, q) : found.items, own, q),
    [found.items, onDevice, own, q],
  );
  const offline = Boolean(found.error) && isUnanswered(found.error);
  return {
    ...found,
    items,
    isPartial:
      offline &&
      Boolean(onDevice) &&
      (!all.complete || onDevice.some(({ partial }) => partial)),
    loaded: found.loaded || items.length > 0 || (all.loaded && offline),
  };
}
