import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from "@react-navigation/native";
import { useEffect, useState } from "react";
import { shallowEqual } from "react-redux";
import { useT } from "../../assets/locales";
import { GONE, isGone } from "../../helpers/errors";
import { newerOf } from "../../helpers/order";
import { listedNote, noteQuery } from "../../libs/notes/queries";
import { useCache, useConnection, useOnline } from "../useConnection";
import { useAsk } from "../useFeedback";
import { useRecord } from "../useServerData";

// Shaped like useRecord, with a working copy as its data. Once open, a note stays open whatever the server says.
export function useNoteToEdit(id) {
  const connection = useConnection();
  const { client } = useCache();
  const { notes } = connection.parts;
  const [copy, setCopy] = useState(() =>
    id ? notes.find(id) : notes.copyOf(),
  );
  const [deleted] = useState(copy?.deleted);
  const record = useRecord({ ...noteQuery(connection, id), enabled: !copy });
  if (!copy && !isGone(record.error)) {
    const note = newerOf(record.data, listedNote(client, id));
    if (note) setCopy(notes.copyOf(note));
  }
  return deleted ? { error: GONE } : { ...record, data: copy };
}

function useCopyState(notes, copy) {
  const [state, setState] = useState(() => notes.stateOf(copy));
  useEffect(() => {
    let shown;
    const update = () => {
      const next = notes.stateOf(copy);
      if (!shallowEqual(shown, next)) setState((shown = next));
    };
    const release = notes.hold(copy);
    const unsubscribe = notes.subscribe(update);
    update();
    return () => {
      unsubscribe();
      release();
    };
  }, [notes, copy]);
  return state;
}

function statusOf(state, online) {
  if (!state.unsent) return state.baseUpdatedAt ? "saved" : null;
  if (state.diskError) return "notSaved";
  const held = !online || state.delayed || state.refusal || state.errors;
  return held && !state.typing ? "onDevice" : "saving";
}

// Text that is neither on the disk nor on the server is not left behind without a question.
function useLeaveGuard(atRisk) {
  const t = useT();
  const ask = useAsk();
  const navigation = useNavigation();
  usePreventRemove(atRisk, async ({ data }) => {
    const leave = await ask({
      danger: true,
      title: t("notes.leave.title"),
      message: t("notes.leave.message"),
      action: t("notes.leave.action"),
      cancel: t("common.leave.stay"),
    });
    if (leave) navigation.dispatch(data.action);
  });
}

export function useNoteEditor(copy) {
  const t = useT();
  const ask = useAsk();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const connection = useConnection();
  const { notes } = connection.parts;
  const state = useCopyState(notes, copy);
  const [typedIn, setTypedIn] = useState(null);
  const { id, edition = 0, baseUpdatedAt, unsent, deleted } = state;
  const remote = useRecord({
    ...noteQuery(connection, id),
    enabled: Boolean(baseUpdatedAt) && !deleted,
  });
  const isQuiet = Boolean(baseUpdatedAt) && !unsent;
  const newer =
    isQuiet && remote.data?.updatedAt > baseUpdatedAt ? remote.data : null;
  const untouched = typedIn !== edition;

  useEffect(() => {
    if (newer && untouched) notes.adopt(copy, newer);
  }, [notes, copy, newer, untouched]);

  useEffect(
    () => navigation.addListener("beforeRemove", () => notes.flush(copy)),
    [navigation, notes, copy],
  );

  useEffect(() => {
    if (deleted && focused) navigation.goBack();
  }, [deleted, focused, navigation]);

  useLeaveGuard(Boolean(unsent && state.diskError && !deleted));

  return {
    ...state,
    edition,
    status: statusOf(state, useOnline()),
    exists: Boolean(baseUpdatedAt) || unsent,
    deletedElsewhere: isQuiet && isGone(remote.error),
    showLatest: newer && !untouched ? () => notes.adopt(copy, newer) : null,
    type(content) {
      if (untouched) setTypedIn(edition);
      notes.edit(copy, content);
    },
    keepBoth() {
      notes.edit(copy, { conflictOf: null });
      notes.flush(copy);
    },
    async remove() {
      const confirmed = await ask({
        danger: true,
        icon: "trash-outline",
        title: t("notes.delete.title"),
        message: t("notes.delete.message"),
        action: t("common.delete"),
      });
      if (confirmed) notes.remove(copy);
    },
  };
}
