import { createTurns } from "../../helpers/inTurn.js";
import { createSignal } from "../../helpers/signal.js";
import { contentOf, fieldErrorsOf, isUnsent, noteOf } from "./copies.js";
import { cacheNote } from "./queries.js";
import { createShelf } from "./shelf.js";
import { createSync } from "./sync.js";

const KEEP_INTERVAL = 400;
const AUTOSAVE_INTERVAL = 3000;

// One user's notes at one location, as far as they differ from the server's. It outlives every editor.
export async function openNotebook(connection) {
  const { clock, foreground, newId } = connection.device;
  const shelf = createShelf(connection);
  const copies = await shelf.readAll();
  const changes = createSignal();
  const inTurn = createTurns();
  const sync = createSync({ connection, copies, keep, onProgress });
  let listed = [];
  let closed = false;

  function publish() {
    listed = [...copies.values()]
      .filter((copy) => copy.touched && (copy.baseUpdatedAt || isUnsent(copy)))
      .map((copy) => ({ ...noteOf(copy), unsent: isUnsent(copy) }));
    changes.emit();
  }

  // A disk that refuses does not stop the save to the server, which is then the text's only way out.
  async function keep(copy) {
    copy.typedSinceKept = false;
    copy.diskError = await shelf.put(copy).then(
      () => null,
      (error) => error.code,
    );
    changes.emit();
  }

  const isSettled = (copy) => !copy.editors && !isUnsent(copy);

  async function handToCache(copy) {
    const { cache } = connection;
    if (!isSettled(copy) || !copies.has(copy.slot)) return;
    const { baseUpdatedAt } = copy;
    if (copy.touched && baseUpdatedAt) {
      if (!cache) return;
      const note = noteOf(copy);
      await cache.apply(["note"], (client) =>
        cacheNote(connection, client, note),
      );
      if (connection.cache !== cache || !(await cache.flush())) return;
      if (!isSettled(copy) || copy.baseUpdatedAt !== baseUpdatedAt) return;
    }
    copies.delete(copy.slot);
    publish();
    if (copy.touched) await shelf.forget(copy);
  }

  // A copy that could not be handed over stays, and is tried again when the location next opens.
  const release = (copy) => inTurn(() => handToCache(copy)).catch(() => {});

  function onProgress(copy) {
    if (copy.editors) return changes.emit();
    publish();
    release(copy);
  }

  // Runs on while typing lasts, so that a keystroke itself never touches the disk or renders.
  function keepWhileTyping(copy) {
    copy.keepTimer = clock.setTimeout(() => {
      copy.keepTimer = null;
      if (!copy.typedSinceKept) return changes.emit();
      keepWhileTyping(copy);
      keep(copy);
    }, KEEP_INTERVAL);
  }

  function autosave(copy) {
    copy.saveTimer = null;
    copy.due = true;
    sync.run();
  }

  function edit(copy, content) {
    if (closed) return;
    copy.editedAt = new Date(clock.now()).toISOString();
    Object.assign(copy, content, {
      edited: true,
      touched: true,
      typedSinceKept: true,
    });
    copy.saveTimer ??= clock.setTimeout(
      () => autosave(copy),
      AUTOSAVE_INTERVAL,
    );
    if (copy.keepTimer) return;
    keepWhileTyping(copy);
    changes.emit();
  }

  function flush(copy) {
    const { keepTimer, saveTimer } = copy;
    clock.clearTimeout(keepTimer);
    clock.clearTimeout(saveTimer);
    copy.keepTimer = null;
    if (copy.typedSinceKept) keep(copy);
    if (saveTimer) autosave(copy);
    publish();
  }

  const flushAll = () => copies.forEach(flush);
  const stopWatching = foreground.subscribe((inFront) => inFront || flushAll());
  const find = (id) => [...copies.values()].find((copy) => copy.id === id);

  for (const copy of copies.values())
    Object.assign(copy, { touched: true, due: true });
  publish();

  return {
    subscribe: changes.subscribe,
    // The notes to lay over the server's list. It stands still during typing, and so does the list behind the editor.
    listed: () => listed,
    find,
    copyOf: (note = { id: newId(), title: "", body: "", conflictOf: null }) =>
      find(note.id) ?? {
        slot: newId(),
        id: note.id,
        ...contentOf(note),
        baseUpdatedAt: note.updatedAt ?? null,
      },
    // An editor holds its copy until it calls the function returned.
    hold(copy) {
      copies.set(copy.slot, copy);
      copy.editors = (copy.editors ?? 0) + 1;
      return () => {
        copy.editors -= 1;
        // An editor of the same note further down the stack must show what this one typed.
        copy.edition = (copy.edition ?? 0) + 1;
        flush(copy);
        release(copy);
      };
    },
    edit,
    flush,
    remove(copy) {
      edit(copy, { deleted: true, title: "", body: "" });
      flush(copy);
    },
    // Takes the server's newer text, but never over a change that has not been sent.
    adopt(copy, note) {
      if (isUnsent(copy) || note.id !== copy.id) return;
      Object.assign(copy, contentOf(note), {
        baseUpdatedAt: note.updatedAt,
        edition: (copy.edition ?? 0) + 1,
      });
      changes.emit();
    },
    stateOf: (copy) => ({
      id: copy.id,
      edition: copy.edition,
      baseUpdatedAt: copy.baseUpdatedAt,
      ...contentOf(copy),
      deleted: copy.deleted,
      typing: Boolean(copy.keepTimer),
      unsent: isUnsent(copy),
      delayed: copy.delayed,
      refusal: copy.refusal,
      diskError: copy.diskError,
      errors: fieldErrorsOf(copy),
    }),
    onWake: sync.wake,
    onReachable: () => closed || sync.wake(),
    onActivate: () => copies.forEach(release),
    onClose() {
      closed = true;
      sync.stop();
      stopWatching();
      flushAll();
    },
  };
}
