import { useCallback } from "react";
import { openOutside } from "../platform/links";
import { useToast } from "./useFeedback";

export function useOpenLink() {
  const toast = useToast();
  return useCallback(
    (url) => openOutside(url).catch(() => toast.failure({ code: "link" })),
    [toast],
  );
}
