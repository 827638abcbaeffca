import { isRefusal } from "../../api/failure.js";
import { findUpload } from "../../api/files.js";
import { isUnanswered } from "../../helpers/errors.js";
import { createTurns } from "../../helpers/inTurn.js";
import { createSignal } from "../../helpers/signal.js";
import { createHeld } from "./held.js";
import { createPreparation, describePicked } from "./preparation.js";
import { storeFile } from "./queries.js";
import { transmit } from "./sending.js";

const NONE = [];
// Attachments go one at a time, so that they arrive in the order picked.
const atOnce = ({ purpose }) => (purpose === "drive" ? 3 : 1);

const SHOWN = "key name mime size uri state progress error isOnlyCopy".split(
  " ",
);
const viewOf = (job) =>
  Object.fromEntries(SHOWN.map((name) => [name, job[name]]));

// A job is picked → waiting → sending → gone, or else failed (a retry may help) or refused (it will not).
// Its key is its Idempotency-Key for life. A group is one tray: a room, a form's field, or Files.
export function createUploads(connection, { abandoned, downloads }) {
  const { device } = connection;
  const held = createHeld(connection);
  const preparation = createPreparation(device, held);
  const jobs = new Map();
  const views = new Map();
  const receivers = new Map();
  const inSight = new Set();
  const changes = createSignal();
  let order = held.restored.at(-1)?.order ?? 0;
  let closed = false;

  const jobsOf = (group, ...states) =>
    [...jobs.values()].filter(
      (job) =>
        job.group === group &&
        (states.length === 0 || states.includes(job.state)),
    );

  // The user may be on another screen, or at another location, by now.
  const sayUnsent = ({ group, purpose }) =>
    !inSight.has(group) &&
    connection.notice({ text: `files.transfers.left.${purpose}` });

  function publish(group) {
    views.set(group, jobsOf(group).map(viewOf));
    changes.emit();
  }

  function update(job, changed) {
    Object.assign(job, changed);
    publish(job.group);
  }

  const showReady = (job) => update(job, { uri: job.picked.uri });

  // `job.inTurn` keeps apart the steps that move its bytes.
  function enter(job, take) {
    Object.assign(job, { stop: new AbortController(), inTurn: createTurns() });
    job.inTurn(() =>
      take(job).catch(({ code }) =>
        update(job, { state: "refused", error: code }),
      ),
    );
    jobs.set(job.key, job);
    return job;
  }

  const prepare = (job) =>
    job.inTurn(async () => {
      if (job.state === "refused") return;
      if (job.redraw) await preparation.redraw(job);
      showReady(job);
    });

  function drop(job) {
    jobs.delete(job.key);
    job.stop.abort();
    job.inTurn(() => held.forget(job)).catch(() => {});
    publish(job.group);
  }

  function fail(job, error) {
    const lostFolder = Boolean(error.fields?.folderId);
    if (lostFolder) job.folderId = undefined;
    // With no signal, those behind it would only time out one by one, or overtake it.
    if (isUnanswered(error))
      for (const next of jobsOf(job.group, "waiting"))
        Object.assign(next, { state: "failed", error: error.code });
    update(job, {
      state: isRefusal(error) && !lostFolder ? "refused" : "failed",
      error: lostFolder ? "folder_gone" : (error.code ?? "unknown"),
      delivering: false,
    });
    sayUnsent(job);
    if (isUnanswered(error)) finishIfArrived(job);
  }

  // A shared file whose reply was lost is in the list already, and removing its row would delete it.
  async function finishIfArrived({ key, purpose, state, mayBeStored }) {
    if (purpose !== "drive" || state !== "failed" || !mayBeStored) return;
    if (await findUpload(connection.request, key).catch(() => null)) retry(key);
  }

  // After a kill in here a message or a form may hold the file, so removing its row must not delete it.
  async function handOver(job, file) {
    const receive = receivers.get(job.group);
    if (!receive) return;
    await held.save({ ...job, handedOver: true });
    await receive(file);
  }

  async function send(job) {
    update(job, { state: "sending", progress: 0 });
    try {
      await prepare(job);
      if (job.state !== "sending" || !jobs.has(job.key)) return;
      const file = await transmit(connection, job, (progress) =>
        update(job, { progress }),
      );
      if (!jobs.has(job.key)) return;
      job.delivering = true;
      await downloads.adopt(file, job.picked);
      await connection.cache?.apply(["file"], (client) =>
        storeFile(client, file),
      );
      await handOver(job, file);
      drop(job);
    } catch (error) {
      if (jobs.has(job.key)) fail(job, error);
    } finally {
      advance(job.group);
    }
  }

  function advance(group) {
    let sending = jobsOf(group, "sending").length;
    for (const job of jobsOf(group, "waiting"))
      if (sending++ < atOnce(job)) send(job);
  }

  function enqueue(group, chosen) {
    for (const job of chosen) {
      if (!["picked", "failed"].includes(job.state)) continue;
      Object.assign(job, { state: "waiting", error: undefined, started: true });
      held.save(job);
    }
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
    if (job.mayBeStored && !job.handedOver) abandoned.add(key);
  }

  function add(group, picks, { startAtOnce, ...options }) {
    if (closed) {
      if (picks.length > 0)
        connection.notice({ text: "files.errors.unreadable" });
      return picks.forEach((picked) => device.files.release(picked));
    }
    const added = picks.map((picked) =>
      enter(
        {
          ...describePicked(picked, options.purpose, device.clock.now()),
          ...{ ...options, group, picked },
          key: device.newId(),
          order: ++order,
          state: "picked",
        },
        preparation.admit,
      ),
    );
    for (const job of added)
      prepare(job).catch((error) => job.state === "picked" && fail(job, error));
    enqueue(group, startAtOnce ? added : []);
  }

  // Nothing resumes by itself: only a tray's screen knows where its files go.
  for (const job of held.restored) {
    const state = job.started
      ? { state: "failed", error: "interrupted", mayBeStored: true }
      : { state: "picked" };
    enter({ ...job, ...state }, (each) =>
      held.find(each).then(() => showReady(each)),
    );
    publish(job.group);
  }
  let unmentioned = held.restored.filter(({ started }) => started);

  return {
    subscribe: changes.subscribe,
    itemsOf: (group) => views.get(group) ?? NONE,
    groups: () => [...new Set([...jobs.values()].map(({ group }) => group))],
    deliverTo: (group, receive) => void receivers.set(group, receive),
    watch(group) {
      inSight.add(group);
      return () => void inSight.delete(group);
    },
    add,
    start: (group) => enqueue(group, jobsOf(group)),
    retry,
    cancel,
    // Also the trays under it: a form's name covers those of its fields.
    cancelAll(group) {
      for (const job of jobs.values())
        if (`${job.group}:`.startsWith(`${group}:`)) cancel(job.key);
    },
    async onReachable() {
      await Promise.all([...jobs.values()].map(finishIfArrived));
      const job = unmentioned.find(
        ({ key }) => jobs.get(key)?.state === "failed",
      );
      if (job) sayUnsent(job);
      unmentioned = NONE;
    },
    close() {
      closed = true;
      jobs.forEach(({ stop }) => stop.abort());
      jobs.clear();
    },
  };
}
