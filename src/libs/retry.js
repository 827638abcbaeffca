import { backoffDelay } from "../helpers/backoff.js";

export function createRetry({ clock, random }, attempt) {
  let failures = 0;
  let timer;

  function cancel() {
    clock.clearTimeout(timer);
    timer = undefined;
  }

  function now() {
    cancel();
    attempt();
  }

  return {
    now,
    cancel,
    isWaiting: () => timer !== undefined,
    later(atLeast = 0) {
      timer ??= clock.setTimeout(
        now,
        Math.max(atLeast, backoffDelay(failures++, random)),
      );
    },
    succeeded: () => void (failures = 0),
  };
}
