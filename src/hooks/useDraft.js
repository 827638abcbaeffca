import { useCallback, useRef } from "react";
import { useConnection } from "./useConnection";
import { useToast } from "./useFeedback";

// Returns keep(value), which stores a draft (undefined removes it) and says so, once, if the disk refuses.
export function useDraftKeeper(name) {
  const { drafts } = useConnection();
  const toast = useToast();
  const warned = useRef(false);
  return useCallback(
    (value) =>
      drafts.set(name, value).then(
        () => void (warned.current = false),
        (error) => {
          if (!warned.current) toast.failure(error);
          warned.current = true;
        },
      ),
    [drafts, name, toast],
  );
}
