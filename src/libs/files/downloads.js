import { Failure, noAnswer } from "../../api/failure.js";
import { downloadFile } from "../../api/files.js";
import { createSignal } from "../../helpers/signal.js";
import { isImage } from "../../rules/files.js";
import { createShelf } from "./shelf.js";
import { shareOf, whileMoving } from "./transfer.js";

const UNTOUCHED = {};

const asFailure = (error, otherwise) =>
  error instanceof Failure ? error : otherwise;

// A file's state is {}, {progress}, {uri} or {error}. Everyone who wants the same file shares one transfer.
export function createDownloads(connection) {
  const { device, code } = connection;
  const shelf = createShelf(connection);
  const states = new Map();
  const running = new Map();
  const changes = createSignal();

  function show(id, state) {
    states.set(id, state);
    changes.emit();
  }

  async function transmit(file, cancelled) {
    if (!connection.isOnline()) {
      connection.checkOnline();
      throw noAnswer();
    }
    show(file.id, { progress: 0 });
    const { keep, discard } = await connection.withToken((headers) =>
      whileMoving(
        device,
        cancelled,
        (bytes) => show(file.id, { progress: shareOf(bytes, file.sizeBytes) }),
        (transfer) => downloadFile(device, headers, file, transfer),
      ).catch((error) => {
        throw asFailure(error, error.isDiskFull ? error : noAnswer());
      }),
    );
    return shelf.put(file, keep).finally(discard);
  }

  async function obtain(file, cancelled) {
    try {
      const kept = await shelf.find(file);
      const isNew = !kept || kept !== states.get(file.id)?.uri;
      const uri = kept ?? (await transmit(file, cancelled));
      if (cancelled.aborted) throw new Failure("cancelled");
      show(file.id, { uri });
      return { isNew };
    } catch (thrown) {
      const error = asFailure(thrown, new Failure("storage_full"));
      show(file.id, error.code === "cancelled" ? UNTOUCHED : { error });
      if (error.status === 404) connection.cache?.refresh("file");
      throw error;
    } finally {
      running.delete(file.id);
    }
  }

  function load(file) {
    if (!running.has(file.id)) {
      const stop = new AbortController();
      running.set(file.id, { stop, done: obtain(file, stop.signal) });
    }
    return running.get(file.id).done;
  }

  return {
    subscribe: changes.subscribe,
    stateOf: (id) => states.get(id) ?? UNTOUCHED,
    load,
    isKept: shelf.has,
    isLoading: (id) => running.has(id),
    cancel: (id) => running.get(id)?.stop.abort(),
    async open(file) {
      shelf.saveOrder().catch(() => {});
      await device.files.open(code, file).catch(() => {
        throw new Failure("no_viewer");
      });
    },
    // An image just sent is shown without fetching it back.
    async adopt(file, picked) {
      if (!isImage(file)) return;
      await shelf
        .put(file, () => device.files.keepPicked(code, file, picked))
        .catch(() => {});
    },
    forget(id) {
      states.delete(id);
      return shelf.remove(id).catch(() => {});
    },
    close: () => running.forEach(({ stop }) => stop.abort()),
  };
}
