import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  useSyncExternalStore,
} from "react";
import { isGone } from "../../libs/cache";
import {
  conversationOf,
  firstUnreadOf,
  rowsOf,
} from "../../libs/chat/conversation";
import {
  loadOlderPage,
  timelineKey,
  timelineQuery,
} from "../../libs/chat/queries";
import { EMPTY_TIMELINE, latestPageOf } from "../../libs/chat/timeline";
import { isReadBy } from "../../rules/chat";
import { useCache, useConnection, useOutboxEntries } from "../useConnection";

const FURTHEST_UNREAD_JUMP = 500;

// What was unread on arrival. It stays marked during the visit, and messages that come live do not join it.
function useFirstUnread(room, { messages, hasOlder }, caughtUp, myId) {
  const [arrival, setArrival] = useState(room);
  const [until, setUntil] = useState();
  if (!arrival && room) setArrival(room);
  if (until === undefined && caughtUp)
    setUntil(messages.at(-1)?.createdAt ?? "");
  const first = arrival && firstUnreadOf(messages, arrival, myId);
  if (!first || first.createdAt > until) return {};
  const onAnOlderPage =
    hasOlder && arrival.unreadCount > 0 && !isReadBy(arrival, messages[0]);
  return {
    firstUnread: onAnOlderPage ? undefined : first,
    offersUnread: arrival.unreadCount <= FURTHEST_UNREAD_JUMP,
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
      const { data, error } = client.getQueryState(timelineKey(roomId)) ?? {};
      if (data && !isGone(error))
        client.setQueryData(timelineKey(roomId), latestPageOf(data));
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

  return { loadOlder, olderError };
}

// Rows come newest first, as an inverted list wants them.
export function useConversation(roomId, room) {
  const connection = useConnection();
  const myId = connection.user.id;
  const entries = useOutboxEntries();
  const { data, error, refetch, isFetchedAfterMount } = useQuery(
    timelineQuery(connection, roomId),
  );
  const timeline = data ?? EMPTY_TIMELINE;
  const { firstUnread, offersUnread } = useFirstUnread(
    room,
    timeline,
    isFetchedAfterMount,
    myId,
  );
  const rows = useMemo(
    () =>
      rowsOf(
        conversationOf(timeline.messages, entries, roomId, myId),
        firstUnread,
      ).reverse(),
    [timeline.messages, entries, roomId, myId, firstUnread],
  );
  return {
    ...useOlderPages(roomId),
    rows,
    offersUnread,
    hasOlder: timeline.hasOlder,
    continuousEnd: timeline.messages.findLast(
      ({ id }) => id === timeline.continuousTo,
    ),
    error,
    refresh: refetch,
  };
}

// Only what is on screen counts as read, and never a message beyond a gap.
export function useReadMark(room, message, atLatest) {
  const { parts, device, user } = useConnection();
  const focused = useIsFocused();
  const inFront = useSyncExternalStore(
    device.foreground.subscribe,
    device.foreground.isInFront,
  );
  const due =
    Boolean(room && message) &&
    focused &&
    inFront &&
    atLatest &&
    !isReadBy(room, message) &&
    (message.senderId !== user.id || room.unreadCount > 0);
  useEffect(() => {
    if (due) parts.chat.markRead(message);
  }, [due, message, parts]);
}
