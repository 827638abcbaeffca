import { isRefusal } from "../../api/failure.js";
import { uploadFields, uploadFile } from "../../api/files.js";
import { createTurns } from "../../helpers/inTurn.js";
import { createSignal } from "../../helpers/signal.js";
import { describePicked, prepare } from "./preparation.js";
import { storeFile } from "./queries.js";
import { requireOnline, shareOf, whileMoving } from "./transfer.js";

const NONE = [];
const LARGE = 2 * 1024 * 1024;
// Attachments go one at a time, so that they arrive in the order picked.
const atOnce = ({ purpose }) => (purpose === "drive" ? 3 : 1);

const viewOf = ({ key, name, mime, size, picked, state, progress, error }) => ({
  key,
  name,
  mime,
  size,
  uri: picked.uri,
  state,
  progress,
  error,
});

// A job is picked → waiting → sending → gone, or else failed (a retry may help) or refused (it will not).
// Its key is its Idempotency-Key for life. A group is one tray: a room, a form's field, or Files.
export function createUploads(connection, { abandoned, downloads }) {
  const { device } = connection;
  const jobs = new Map();
  const views = new Map();
  const receivers = new Map();
  const changes = createSignal();
  const inTurn = createTurns();
  let closed = false;

  const jobsOf = (group) =>
    [...jobs.values()].filter((job) => job.group === group);

  // The user may be on another screen, or at another location, by now.
  const sayInterrupted = () =>
    connection.notice({ text: "files.transfers.interrupted" });

  function publish(group) {
    views.set(group, jobsOf(group).map(viewOf));
    changes.emit();
  }

  function update(job, changed) {
    Object.assign(job, changed);
    publish(job.group);
  }

  function drop(job) {
    jobs.delete(job.key);
    job.stop.abort();
    job.prepared.then(() => device.files.release(job.picked));
    publish(job.group);
  }

  async function transmit(job) {
    requireOnline(connection);
    // An expired token would be refused only after the whole body had been sent.
    if (job.size > LARGE) await connection.refreshProfile();
    const form = await device.files.formOf(uploadFields(job), {
      ...job.picked,
      mime: job.mime,
    });
    return whileMoving(
      device,
      job.stop.signal,
      (bytes) => update(job, { progress: shareOf(bytes, job.size) }),
      (transfer) => {
        job.mayBeStored = true;
        return uploadFile(connection.requestOnce(job.key), form, transfer);
      },
    );
  }

  async function send(job) {
    update(job, { state: "sending", progress: 0 });
    try {
      await job.prepared;
      if (job.state !== "sending") return;
      const file = await transmit(job);
      if (!jobs.has(job.key)) return;
      job.delivering = true;
      await downloads.adopt(file, job.picked);
      await connection.cache?.apply(["file"], (client) =>
        storeFile(client, file),
      );
      await receivers.get(job.group)?.(file);
      drop(job);
    } catch (error) {
      if (!jobs.has(job.key)) return;
      update(job, {
        state: isRefusal(error) ? "refused" : "failed",
        error: error.code ?? "unknown",
        delivering: false,
      });
      if (job.mayBeStored) sayInterrupted();
    } finally {
      advance(job.group);
    }
  }

  function advance(group) {
    const having = (state) =>
      jobsOf(group).filter((job) => job.state === state);
    let sending = having("sending").length;
    for (const job of having("waiting")) if (sending++ < atOnce(job)) send(job);
  }

  function enqueue(group, chosen) {
    for (const job of chosen)
      if (["picked", "failed"].includes(job.state))
        Object.assign(job, { state: "waiting", error: undefined });
    publish(group);
    advance(group);
  }

  function retry(key) {
    const job = jobs.get(key);
    if (job) enqueue(job.group, [job]);
  }

  function cancel(key) {
    const job = jobs.get(key);
    if (!job || job.delivering) return;
    drop(job);
    if (job.mayBeStored) abandoned.add(key);
  }

  function add(group, picks, { purpose, folderId, startAtOnce }) {
    if (closed) return picks.forEach((picked) => device.files.release(picked));
    const added = picks.map((picked) => {
      const job = {
        ...describePicked(picked, purpose, device.clock.now()),
        ...{ group, picked, purpose, folderId },
        key: device.newId(),
        state: "picked",
        stop: new AbortController(),
      };
      // One at a time: a decoded photo takes tens of megabytes.
      job.prepared = inTurn(() => prepare(device, job)).then(
        () => publish(group),
        (error) => update(job, { state: "refused", error: error.code }),
      );
      jobs.set(job.key, job);
      return job;
    });
    enqueue(group, startAtOnce ? added : []);
  }

  return {
    subscribe: changes.subscribe,
    itemsOf: (group) => views.get(group) ?? NONE,
    groups: () => [...new Set([...jobs.values()].map(({ group }) => group))],
    deliverTo: (group, receive) => void receivers.set(group, receive),
    add,
    start: (group) => enqueue(group, jobsOf(group)),
    retry,
    cancel,
    // Also the trays under it: a form's name covers those of its fields.
    cancelAll(group) {
      for (const job of jobs.values())
        if (`${job.group}:`.startsWith(`${group}:`)) cancel(job.key);
    },
    close() {
      closed = true;
      if ([...jobs.values()].some(({ state }) => state === "sending"))
        sayInterrupted();
      [...jobs.values()].forEach(drop);
    },
  };
}
