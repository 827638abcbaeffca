import { isRefusal } from "../api/failure.js";
import { createRetry } from "./retry.js";

// Background work that nobody waits for: one run at a time, repeated with backoff until it succeeds or is refused.
export function createErrand(connection, work) {
  const retry = createRetry(connection.device, run);
  let running = false;
  let askedAgain = false;
  let stopped = false;

  async function run() {
    askedAgain = running;
    if (running || stopped || !connection.isOnline()) return;
    running = true;
    retry.cancel();
    try {
      await work();
      retry.succeeded();
    } catch (error) {
      if (!stopped && !isRefusal(error))
        retry.later((error.retryAfter ?? 0) * 1000);
    }
    running = false;
    if (askedAgain && !retry.isWaiting()) run();
  }

  return {
    run,
    stop() {
      stopped = true;
      retry.cancel();
    },
  };
}
