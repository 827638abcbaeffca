import { Failure, isRefusal } from "../api/failure.js";
import { createTurns } from "../helpers/inTurn.js";
import { createSignal } from "../helpers/signal.js";
import { countBytes } from "../helpers/typedInput.js";
import { createRetry } from "./retry.js";

const FAULTS_BEFORE_DISCARD = 5;
// The outbox is one stored value, and must leave room for each entry's result.
const FULL_AT_BYTES = 768 * 1024;

export const isUnsent = (entry) => entry.state !== "confirmed";
export const isStuck = (entry) =>
  entry.state === "waiting" && entry.serverFaults >= FAULTS_BEFORE_DISCARD;

export const readOutbox = async (store) => (await store.read("outbox")) ?? [];

// An entry is "waiting", then "confirmed" until the cache holds its result, or "refused" if its text must stay.
export function createOutbox({
  store,
  stored,
  device,
  send,
  keepsRefused,
  onRefused,
}) {
  const changes = createSignal();
  const inTurn = createTurns();
  const retry = createRetry(device, drain);
  let entries = stored;
  let running = false;
  let draining = false;
  let wokenMeanwhile = false;

  const change = (edit) =>
    inTurn(async () => {
      const next = edit(entries);
      await store.write("outbox", next);
      entries = next;
      changes.emit();
    });

  const amend = ({ clientId }, fields) =>
    change((list) =>
      list.map((each) =>
        each.clientId === clientId ? { ...each, ...fields } : each,
      ),
    );
  const remove = (clientIds) =>
    change((list) =>
      list.filter(({ clientId }) => !clientIds.includes(clientId)),
    );
  const nextWaiting = () => entries.find(({ state }) => state === "waiting");

  async function deliver(entry) {
    try {
      await amend(entry, { state: "confirmed", result: await send(entry) });
    } catch (error) {
      if (error.status >= 500)
        await amend(entry, { serverFaults: entry.serverFaults + 1 });
      if (!isRefusal(error)) throw error;
      await (keepsRefused(entry)
        ? amend(entry, { state: "refused", error: error.code })
        : remove([entry.clientId]));
      onRefused(entry, error);
    }
  }

  async function drain() {
    wokenMeanwhile = draining;
    if (draining) return;
    draining = true;
    let failure;
    try {
      while (running && nextWaiting()) {
        await deliver(nextWaiting());
        retry.succeeded();
      }
    } catch (error) {
      failure = error;
    }
    draining = false;
    if (!failure || !running) return;
    if (wokenMeanwhile && !failure.retryAfter) retry.now();
    else retry.later((failure.retryAfter ?? 0) * 1000);
  }

  return {
    entries: () => entries,
    subscribe: changes.subscribe,
    async add(kind, payload) {
      const entry = {
        clientId: device.newId(),
        kind,
        payload,
        queuedAt: new Date(device.clock.now()).toISOString(),
        state: "waiting",
        serverFaults: 0,
      };
      await change((list) => {
        if (countBytes(JSON.stringify(list)) > FULL_AT_BYTES)
          throw new Failure("outbox_full");
        return [...list, entry];
      });
      if (!draining && !retry.isWaiting()) drain();
      return entry;
    },
    remove,
    async discard(clientId) {
      await remove([clientId]);
      retry.now();
    },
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
