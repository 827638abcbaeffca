import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useMemo, useSyncExternalStore } from "react";
import { useT } from "../../assets/locales";
import { useConnection, useOnline } from "../useConnection";
import { useAsk, useToast } from "../useFeedback";

const SOURCES = [
  { value: "camera", icon: "camera-outline" },
  { value: "photos", icon: "images-outline" },
  { value: "file", icon: "document-outline" },
];

// One tray of uploads, named by `group`. It lives on the connection, so it outlasts the screen; so does the latest `onUploaded`.
export function useAttachments(
  group,
  { purpose, folderId, multiple = true, startAtOnce, onUploaded },
) {
  const t = useT();
  const ask = useAsk();
  const toast = useToast();
  const { uploads, picking } = useConnection().parts.files;
  const online = useOnline();
  const items = useSyncExternalStore(uploads.subscribe, () =>
    uploads.itemsOf(group),
  );

  useEffect(
    () => uploads.deliverTo(group, onUploaded),
    [uploads, group, onUploaded],
  );

  useEffect(() => void picking.recover(group), [picking, group]);
  useFocusEffect(useCallback(() => uploads.watch(group), [uploads, group]));

  return useMemo(() => {
    async function choose() {
      const source = await ask({
        title: t(
          purpose === "drive" ? "files.upload" : "files.transfers.attach",
        ),
        options: SOURCES.map((option) => ({
          ...option,
          title: t(`files.transfers.sources.${option.value}`),
        })),
      });
      if (!source) return;
      try {
        await picking.pick(source, {
          group,
          multiple,
          purpose,
          folderId,
          startAtOnce,
        });
      } catch ({ code }) {
        toast.failure(
          { code: code === "camera_denied" ? code : "unreadable" },
          "files",
        );
      }
    }
    // The camera keeps no copy, and the button lies next to Retry.
    async function cancel(key) {
      const { isOnlyCopy, state } = items.find((item) => item.key === key);
      const question = {
        danger: true,
        icon: "trash-outline",
        title: t("files.transfers.discard.title"),
        message: t("files.transfers.discard.message"),
        action: t("common.discard"),
      };
      if (!isOnlyCopy || state === "picked" || (await ask(question)))
        uploads.cancel(key);
    }
    const some = (...states) =>
      items.some(({ state }) => states.includes(state));
    return {
      items,
      online,
      ready: some("picked", "failed"),
      unfinished: some("picked", "waiting", "sending", "failed"),
      choose,
      start: () => uploads.start(group),
      retry: uploads.retry,
      cancel,
      cancelAll: () => uploads.cancelAll(group),
    };
  }, [
    ask,
    folderId,
    group,
    items,
    multiple,
    online,
    picking,
    purpose,
    startAtOnce,
    t,
    toast,
    uploads,
  ]);
}
