import { Failure, noAnswer } from "../../api/failure.js";

const STALL_TIME = 60_000;

// A large file may take any time on a weak signal, so a transfer is given up only when it stops moving.
export async function whileMoving({ clock }, cancelled, onProgress, transfer) {
  if (cancelled.aborted) throw new Failure("cancelled");
  const stop = new AbortController();
  const abort = () => stop.abort();
  let timer = clock.setTimeout(abort, STALL_TIME);
  cancelled.addEventListener("abort", abort);
  try {
    return await transfer({
      signal: stop.signal,
      onProgress(bytes) {
        if (timer === undefined) return;
        clock.clearTimeout(timer);
        timer = clock.setTimeout(abort, STALL_TIME);
        onProgress(bytes);
      },
    });
  } catch (error) {
    if (cancelled.aborted) throw new Failure("cancelled");
    throw stop.signal.aborted ? noAnswer() : error;
  } finally {
    clock.clearTimeout(timer);
    timer = undefined;
    cancelled.removeEventListener("abort", abort);
  }
}

export const shareOf = (bytes, size) => Math.min(1, bytes / (size || 1));
