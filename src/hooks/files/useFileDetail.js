import { useCallback } from "react";
import { useT } from "../../assets/locales";
import { formatSize } from "../../helpers/fileNames";
import { formatRecency } from "../../helpers/format";
import { useToday } from "../useNow";
import { usePeople } from "../usePeople";

const unbroken = (text) => text.replaceAll(" ", "\u00A0");

export function useFileDetail() {
  const { language } = useT();
  const today = useToday();
  const { find } = usePeople();
  return useCallback(
    (file) =>
      [
        formatSize(file.sizeBytes),
        find(file.ownerId).displayName,
        formatRecency(file.createdAt, language, today),
      ]
        .map(unbroken)
        .join(" · "),
    [find, language, today],
  );
}
