import { isRefusal } from "../../api/failure.js";
import {
  changeNote,
  createNote,
  deleteNote,
  rivalNoteOf,
} from "../../api/notes.js";
import { hasSameText } from "../../rules/notes.js";
import { createRetry } from "../retry.js";
import {
  contentOf,
  fieldErrorsOf,
  hasSameContent,
  isUnsent,
} from "./copies.js";

// Sends the working copies that are `due`, one request at a time. No reply changes a copy's text.
export function createSync({ connection, copies, keep, onProgress }) {
  const { device } = connection;
  const retry = createRetry(device, drain);
  let running = false;
  let draining = false;
  let askedMeanwhile = false;

  const tell = (event) => connection.notice({ text: `notes.told.${event}` });

  function confirm(copy, note) {
    copy.baseUpdatedAt = note.updatedAt;
    copy.edited = copy.deleted || !hasSameContent(copy, copy.sent.content);
  }

  // The other side's text stays where it is, and this one becomes a note of its own.
  function branchOff(copy, changedElsewhere) {
    if (copy.deleted) return;
    copy.conflictOf = changedElsewhere ? copy.id : null;
    copy.id = device.newId();
    copy.baseUpdatedAt = null;
    copy.due = true;
    connection.cache?.refresh("note");
    if (isUnsent({ ...copy, sent: null }))
      tell(changedElsewhere ? "copied" : "restored");
    else if (changedElsewhere) tell("kept");
  }

  function takeRefusal(copy, error) {
    const rival = rivalNoteOf(error);
    if (rival && hasSameText(rival, copy.sent.content)) confirm(copy, rival);
    else if (error.status === 409 && (rival || copy.baseUpdatedAt))
      branchOff(copy, true);
    else if (error.status === 404 && copy.baseUpdatedAt) branchOff(copy, false);
    else if (!copy.deleted) {
      if (!copy.refusal) tell("refused");
      copy.refusal = error.code;
      copy.due = false;
      return;
    }
    copy.refusal = null;
  }

  async function save(copy) {
    if (!copy.sent) {
      copy.due = false;
      copy.sent = { key: device.newId(), content: contentOf(copy) };
      await keep(copy);
    }
    const { id, baseUpdatedAt, sent } = copy;
    const request = connection.requestOnce(sent.key);
    try {
      confirm(
        copy,
        await (baseUpdatedAt
          ? changeNote(request, id, { ...sent.content, baseUpdatedAt })
          : createNote(request, { ...sent.content, id })),
      );
      copy.refusal = null;
    } catch (error) {
      if (!isRefusal(error)) throw error;
      takeRefusal(copy, error);
    }
    copy.sent = null;
  }

  async function erase(copy) {
    try {
      await deleteNote(connection.request, copy.id, copy.baseUpdatedAt);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      if (error.status !== 404) {
        tell(error.status === 409 ? "kept" : "notDeleted");
        // With no base the copy stands for nothing, and the server's note shows again.
        Object.assign(copy, { id: device.newId(), baseUpdatedAt: null });
        connection.cache?.refresh("note");
      }
    }
    copy.edited = false;
  }

  const isReady = (copy) =>
    copy.sent ||
    (copy.due && isUnsent(copy) && (copy.deleted || !fieldErrorsOf(copy)));

  // A note that keeps failing is passed over until the next round, so it cannot hold up the others.
  async function drain() {
    askedMeanwhile = draining;
    if (draining) return;
    draining = true;
    const failures = new Map();
    while (running && connection.isOnline()) {
      const copy = [...copies.values()].find(
        (each) => !failures.has(each) && isReady(each),
      );
      if (!copy) break;
      try {
        await (copy.deleted && !copy.sent ? erase(copy) : save(copy));
        await keep(copy);
      } catch (error) {
        failures.set(copy, error);
      }
      copy.delayed = failures.has(copy);
      onProgress(copy);
    }
    draining = false;
    if (!running) return;
    if (failures.size === 0) return retry.succeeded();
    const retryAfter = Math.max(
      ...[...failures.values()].map((error) => error.retryAfter ?? 0),
    );
    if (askedMeanwhile && !retryAfter) retry.now();
    else retry.later(retryAfter * 1000);
  }

  return {
    run: () => void (!draining && !retry.isWaiting() && drain()),
    wake() {
      running = true;
      retry.now();
    },
    stop() {
      running = false;
      retry.cancel();
    },
  };
}
