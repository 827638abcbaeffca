import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  useSyncExternalStore,
} from "react";
import { isGone } from "../../helpers/errors";
import {
  conversationOf,
  firstUnreadOf,
  isMessageFor,
  rowsOf,
} from "../../libs/chat/conversation";
import {
  loadOlderPage,
  timelineKey,
  timelineQuery,
} from "../../libs/chat/queries";
import {
  EMPTY_TIMELINE,
  latestPageOf,
  PAGE_SIZE,
} from "../../libs/chat/timeline";
import { isUnsent } from "../../libs/outbox";
import { isReadBy } from "../../rules/chat";
import {
  useCache,
  useConnection,
  useOnline,
  useOutboxEntries,
} from "../useConnection";

const FURTHEST_UNREAD_JUMP = 500;

function useWatching() {
  const { foreground } = useConnection().device;
  const focused = useIsFocused();
  return (
    useSyncExternalStore(foreground.subscribe, foreground.isInFront) && focused
  );
}

// The line goes above the first message that came unseen: before the room opened, in a dead spot, or while the
// reader was away. It then stays put until they are away again.
function useUnreadLine(room, { messages, hasOlder, fetchedTo }, watching) {
  const myId = useConnection().user.id;
  const [heldOnArrival] = useState(messages.at(-1)?.createdAt);
  const [wasWatching, setWasWatching] = useState(watching);
  const [placed, setPlaced] = useState(false);
  const [line, setLine] = useState();
  if (watching !== wasWatching) {
    setWasWatching(watching);
    if (!watching) setPlaced(false);
  }
  const unreadFrom = room && firstUnreadOf(messages, room, myId)?.createdAt;
  const fetched = unreadFrom <= fetchedTo;
  if (
    !placed &&
    unreadFrom &&
    (fetched || !watching || unreadFrom <= heldOnArrival)
  ) {
    setPlaced(true);
    setLine({
      lastReadAt: room.lastReadAt,
      unreadCount: room.unreadCount,
      fetchedTo,
    });
  } else if (fetched && line.fetchedTo !== fetchedTo) {
    // A catch-up may have pushed the line off the screen, and a new object has the list look for it again.
    setLine({ ...line, fetchedTo });
  }
  if (!line) return {};
  const onAnOlderPage = hasOlder && messages[0] && !isReadBy(line, messages[0]);
  return {
    firstUnread: onAnOlderPage
      ? undefined
      : firstUnreadOf(messages, line, myId),
    unreadLine:
      watching && line.unreadCount <= FURTHEST_UNREAD_JUMP ? line : undefined,
  };
}

function useOlderPages(roomId) {
  const connection = useConnection();
  const { client } = useCache();
  const loading = useRef(false);
  const [olderError, setOlderError] = useState();

  // However far back someone read, the room next opens with one page.
  useEffect(
    () => () => {
      const { data, error, dataUpdatedAt } =
        client.getQueryState(timelineKey(roomId)) ?? {};
      if (data?.messages.length > PAGE_SIZE && !isGone(error))
        client.setQueryData(timelineKey(roomId), latestPageOf(data), {
          updatedAt: dataUpdatedAt,
        });
    },
    [client, roomId],
  );

  const loadOlder = useCallback(async () => {
    if (loading.current) return;
    loading.current = true;
    setOlderError(undefined);
    await loadOlderPage(connection, client, roomId).catch(setOlderError);
    loading.current = false;
  }, [connection, client, roomId]);

  const online = useOnline();
  const retry = useEffectEvent(() => olderError && loadOlder());
  useEffect(() => {
    if (online) retry();
  }, [online]);

  return { loadOlder, olderError };
}

// Only what is on screen counts as read, and never a message beyond a gap.
function useReadMark(room, message, onScreen) {
  const { parts, user } = useConnection();
  const due =
    Boolean(room && message) &&
    onScreen &&
    !isReadBy(room, message) &&
    (message.senderId !== user.id || room.unreadCount > 0);
  useEffect(() => {
    if (due) parts.chat.markRead(message);
  }, [due, message, parts]);
}

// Read apart from the server's messages, so that showing one that was just sent draws nothing else.
export function useUnsentRows(roomId, messages) {
  const myId = useConnection().user.id;
  const entries = useOutboxEntries((entry) => isMessageFor(roomId, entry));
  if (!entries.some(isUnsent)) return [];
  const all = conversationOf(messages, entries, roomId, myId);
  const lastSent = Math.max(
    0,
    all.findLastIndex(({ state }) => !state),
  );
  return rowsOf(all.slice(lastSent)).filter(({ message }) => message.state);
}

// Rows come newest first, as an inverted list wants them.
export function useConversation(roomId, room, atLatest) {
  const connection = useConnection();
  const myId = connection.user.id;
  const watching = useWatching();
  const { data, error, refetch } = useQuery(timelineQuery(connection, roomId));
  const timeline = data ?? EMPTY_TIMELINE;
  const { messages, continuousTo } = timeline;
  // Unsent ones have a list of their own, and matter here only when they are all there is.
  const entries = useOutboxEntries(
    (entry) =>
      isMessageFor(roomId, entry) &&
      (!isUnsent(entry) || messages.length === 0),
  );
  const { firstUnread, unreadLine } = useUnreadLine(room, timeline, watching);
  const continuousEnd = messages.findLast(({ id }) => id === continuousTo);
  useReadMark(room, continuousEnd, watching && atLatest);
  const isBehind =
    room?.lastMessage?.createdAt > (continuousEnd?.createdAt ?? "");
  const beforeGap = isBehind ? continuousEnd : undefined;
  const rows = useMemo(
    () =>
      rowsOf(
        conversationOf(messages, entries, roomId, myId).filter(
          ({ state }) => !state,
        ),
        firstUnread,
        beforeGap,
      ).reverse(),
    [messages, entries, roomId, myId, firstUnread, beforeGap],
  );
  return {
    ...useOlderPages(roomId),
    rows,
    messages,
    isEmpty: messages.length + entries.length === 0,
    unreadLine,
    // The list already tells that a room is empty, so a new one opens without a wait.
    hasOlder:
      room?.lastMessage !== null && (timeline.hasOlder || !continuousEnd),
    error,
    refresh: refetch,
  };
}
