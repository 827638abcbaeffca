import { useCallback } from "react";
import { useConnection } from "../useConnection";
import { useToast } from "../useFeedback";
import { useAttachments } from "./useAttachments";

// Uploads to Files. One tray serves every folder, so progress stays in sight while the user browses.
export function useSharing(folderId) {
  const connection = useConnection();
  const toast = useToast();
  const tray = useAttachments("drive", {
    purpose: "drive",
    folderId,
    startAtOnce: true,
    onUploaded: useCallback(
      () => connection.notice({ text: "files.uploaded" }),
      [connection],
    ),
  });

  function choose() {
    if (connection.isOnline()) return tray.choose();
    connection.checkOnline();
    return toast.failure({ code: "network" });
  }

  return { ...tray, choose };
}
