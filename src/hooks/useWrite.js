import { useRef, useState } from "react";
import { isRefusal, noAnswer } from "../api/failure";
import { createTurns } from "../helpers/inTurn";
import { useCache, useConnection } from "./useConnection";
import { useToast } from "./useFeedback";

// A write that needs a connection. `run(input)` resolves to {succeeded, result} or {error}, or to {} if one is under way.
// Repeating an unanswered input reuses its idempotency key. Failures show as a toast unless `quiet`.
// One that serves many rows is `queued`: a run waits for the one before it.
export function useWrite({ send, roots = [], store, module, quiet, queued }) {
  const connection = useConnection();
  const cache = useCache();
  const toast = useToast();
  const [busy, setBusy] = useState(false);
  const [inTurn] = useState(createTurns);
  const progress = useRef({ running: false, unanswered: null });

  async function attempt(input) {
    if (!connection.isOnline()) {
      connection.checkOnline();
      throw noAnswer();
    }
    const fingerprint = JSON.stringify(input ?? null);
    const { unanswered } = progress.current;
    const key =
      unanswered?.fingerprint === fingerprint
        ? unanswered.key
        : connection.device.newId();
    progress.current.unanswered = { fingerprint, key };
    const result = await send(connection.requestOnce(key), input);
    progress.current.unanswered = null;
    await cache.apply([...roots, "dashboard"], (client) =>
      store?.(client, result, input),
    );
    return result;
  }

  async function run(input) {
    if (progress.current.running) return {};
    progress.current.running = true;
    setBusy(true);
    try {
      return { result: await attempt(input), succeeded: true };
    } catch (error) {
      if (isRefusal(error)) {
        progress.current.unanswered = null;
        cache.refresh(...roots, "dashboard");
      }
      if (!quiet) toast.failure(error, module);
      return { error };
    } finally {
      progress.current.running = false;
      setBusy(false);
    }
  }

  return { run: queued ? (input) => inTurn(() => run(input)) : run, busy };
}
