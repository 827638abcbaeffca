import { useMemo, useSyncExternalStore } from "react";
import { isUnanswered } from "../../api/failure";
import { matchingNotes, overlayNotes } from "../../libs/notes/overlay";
import { noteListQuery } from "../../libs/notes/queries";
import { useConnection } from "../useConnection";
import { usePagedList } from "../useServerData";

// Until the server answers a search, and offline, the notes on this device are searched.
export function useNoteList(q) {
  const connection = useConnection();
  const { subscribe, listed } = connection.parts.notes;
  const own = useSyncExternalStore(subscribe, listed);
  const all = usePagedList(noteListQuery(connection));
  const found = usePagedList(noteListQuery(connection, q));
  const items = useMemo(
    () =>
      overlayNotes(
        found.loaded ? found.items : matchingNotes(all.items, q),
        own,
        q,
      ),
    [all.items, found.items, found.loaded, own, q],
  );
  const offline = Boolean(found.error) && isUnanswered(found.error);
  return {
    ...found,
    items,
    loaded: found.loaded || items.length > 0 || (all.loaded && offline),
  };
}
