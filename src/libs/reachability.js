import { isUnanswered } from "../helpers/errors.js";
import { createRetry } from "./retry.js";

const STEADY_TIME = 30_000;

// Offline means that the phone has no network or that our own requests get no answer.
export function createReachability({ device, probe, onChange }) {
  const retry = createRetry(device, () =>
    probe().catch(() => !online && running && retry.later()),
  );
  let online = device.network.isConnected();
  let onlineSince = 0;
  let running = false;

  function set(next) {
    if (next) retry.cancel();
    else if (running) {
      if (online && device.clock.now() - onlineSince > STEADY_TIME)
        retry.succeeded();
      retry.later();
    }
    if (online === next) return;
    online = next;
    onlineSince = device.clock.now();
    onChange(online);
  }

  return {
    isOnline: () => online,
    set,
    async watch(request) {
      try {
        const reply = await request;
        set(true);
        return reply;
      } catch (error) {
        if (error.status > 0 || isUnanswered(error)) set(error.status > 0);
        throw error;
      }
    },
    check: () => running && !retry.isWaiting() && retry.now(),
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
