import { useCallback, useRef } from "react";
import { useConnection } from "./useConnection";
import { useToast } from "./useFeedback";

// keep(value) stores a draft (undefined removes it) and says so, once, if the disk refuses.
// A link can open a screen a second time: isOwn() is false once the draft has been changed from anywhere else.
export function useDraftKeeper(name) {
  const { drafts } = useConnection();
  const toast = useToast();
  const warned = useRef(false);
  const own = useRef(drafts.get(name));
  return {
    keep: useCallback(
      (value) => {
        own.current = value;
        return drafts.set(name, value).then(
          () => void (warned.current = false),
          (error) => {
            if (!warned.current) toast.failure(error);
            warned.current = true;
          },
        );
      },
      [drafts, name, toast],
    ),
    isOwn: useCallback(() => drafts.get(name) === own.current, [drafts, name]),
  };
}
