import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState, useSyncExternalStore } from "react";
import { useT } from "../../assets/locales";
import {
  conversationOf,
  DRAFT_PREFIX,
  isMessageFor,
  MESSAGE,
  rowsOf,
  TRAY_PREFIX,
} from "../../libs/chat/conversation";
import { copyText } from "../../platform/clipboard";
import { useAttachments } from "../files/useAttachments";
import { useConnection, useOutboxEntries } from "../useConnection";
import { useDraftKeeper } from "../useDraft";
import { useAsk, useToast } from "../useFeedback";

export function useComposer(roomId) {
  const { outbox, drafts } = useConnection();
  const toast = useToast();
  const { keep, isOwn } = useDraftKeeper(DRAFT_PREFIX + roomId);
  const attachments = useAttachments(TRAY_PREFIX + roomId, {
    purpose: "chat",
    onUploaded: ({ id }) =>
      outbox.add(MESSAGE, { roomId, body: "", attachmentFileId: id }),
  });
  // What was written in the same room, opened again above this one, makes a new edition of this composer.
  const [edition, setEdition] = useState(0);
  useFocusEffect(
    useCallback(() => {
      if (isOwn()) return;
      keep(drafts.get(DRAFT_PREFIX + roomId));
      setEdition((count) => count + 1);
    }, [drafts, roomId, keep, isOwn]),
  );
  return {
    attachments,
    edition,
    readDraft: () => drafts.get(DRAFT_PREFIX + roomId) ?? "",
    keepDraft: (text) => keep(text.trim() ? text : undefined),
    // Resolves to whether the message is safely in the outbox.
    send: (body) =>
      outbox.add(MESSAGE, { roomId, body }).then(
        () => true,
        (error) => void toast.failure(error),
      ),
  };
}

export function useMessageActions() {
  const t = useT();
  const ask = useAsk();
  const toast = useToast();
  const { outbox, drafts } = useConnection();
  return {
    copy: ({ body }) =>
      copyText(body).then(
        () => toast(t("chat.copied")),
        () => toast.failure({ code: "clipboard" }, "chat"),
      ),
    async remove({ clientId, roomId, isDraft }) {
      const confirmed = await ask({
        danger: true,
        title: t("chat.deleteUnsent.title"),
        message: t("chat.deleteUnsent.message"),
        action: t("common.delete"),
      });
      if (!confirmed) return;
      await (
        isDraft
          ? drafts.remove(DRAFT_PREFIX + roomId)
          : outbox.remove([clientId])
      ).catch(toast.failure);
    },
    sendAgain: ({ clientId, roomId, body, attachmentFileId }) =>
      outbox
        .add(MESSAGE, { roomId, body, attachmentFileId })
        .then(() => outbox.remove([clientId]))
        .catch(toast.failure),
  };
}

// What someone wrote in a room that is no longer theirs, the draft included.
export function useStrandedRows(roomId) {
  const { drafts, user, device } = useConnection();
  const entries = useOutboxEntries((entry) => isMessageFor(roomId, entry));
  const [createdAt] = useState(() =>
    new Date(device.clock.now()).toISOString(),
  );
  const body = useSyncExternalStore(drafts.subscribe, () =>
    drafts.get(DRAFT_PREFIX + roomId),
  );
  const draft = body && {
    roomId,
    body,
    createdAt,
    senderId: user.id,
    clientId: "draft",
    state: "refused",
    error: "not_found",
    isDraft: true,
  };
  return rowsOf([
    ...conversationOf([], entries, roomId, user.id).filter(
      ({ state }) => state,
    ),
    ...(draft ? [draft] : []),
  ]);
}
