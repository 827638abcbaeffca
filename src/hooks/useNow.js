import { useCallback, useSyncExternalStore } from "react";
import { japanDate, MINUTE } from "../helpers/japanTime";
import { useWorkspace } from "./useConnection";

function useClock(read) {
  const { clock, foreground } = useWorkspace().device;
  const subscribe = useCallback(
    (notify) => {
      let timer;
      const tick = () => {
        clock.clearTimeout(timer);
        timer = clock.setTimeout(tick, MINUTE - (clock.now() % MINUTE));
        notify();
      };
      tick();
      const unsubscribe = foreground.subscribe(tick);
      return () => {
        clock.clearTimeout(timer);
        unsubscribe();
      };
    },
    [clock, foreground],
  );
  return useSyncExternalStore(subscribe, () => read(clock.now()));
}

const minuteOf = (now) => now - (now % MINUTE);

export const useMinute = () => useClock(minuteOf);

export const useToday = () => useClock((now) => japanDate(minuteOf(now)));
