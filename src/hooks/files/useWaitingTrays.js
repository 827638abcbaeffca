import { useMemo, useSyncExternalStore } from "react";
import { useConnection } from "../useConnection";

// The trays that hold a file, each named by what follows `prefix`. Progress renders nothing here.
export function useWaitingTrays(prefix) {
  const { uploads } = useConnection().parts.files;
  const names = useSyncExternalStore(uploads.subscribe, () =>
    JSON.stringify(
      uploads
        .groups()
        .filter((group) => group.startsWith(prefix))
        .map((group) => group.slice(prefix.length)),
    ),
  );
  return useMemo(() => JSON.parse(names), [names]);
}
