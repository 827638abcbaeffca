import { useEffect, useMemo, useSyncExternalStore } from "react";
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
  const { device, parts } = useConnection();
  const online = useOnline();
  const { uploads } = parts.files;
  const items = useSyncExternalStore(uploads.subscribe, () =>
    uploads.itemsOf(group),
  );

  useEffect(
    () => uploads.deliverTo(group, onUploaded),
    [uploads, group, onUploaded],
  );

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
        const picks = await device.files.pick(source, { multiple });
        uploads.add(group, picks, { purpose, folderId, startAtOnce });
      } catch ({ code }) {
        toast.failure(
          { code: code === "camera_denied" ? code : "unreadable" },
          "files",
        );
      }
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
      cancel: uploads.cancel,
      cancelAll: () => uploads.cancelAll(group),
    };
  }, [
    ask,
    device,
    folderId,
    group,
    items,
    multiple,
    online,
    purpose,
    startAtOnce,
    t,
    toast,
    uploads,
  ]);
}
