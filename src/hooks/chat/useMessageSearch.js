import { useMemo } from "react";
import { fromFirstMatch, rowsOf } from "../../libs/chat/conversation";
import { excerptQuery, messageSearchQuery } from "../../libs/chat/queries";
import { useConnection } from "../useConnection";
import { usePagedList } from "../useServerData";

export function useMessageSearch(roomId, query) {
  const list = usePagedList(messageSearchQuery(useConnection(), roomId, query));
  const items = useMemo(
    () =>
      list.items.map((message) => ({
        ...message,
        snippet: fromFirstMatch(message.body, query),
      })),
    [list.items, query],
  );
  return { ...list, items };
}

// The conversation from just before a found message, read downwards.
export function useExcerpt(hit, query) {
  const list = usePagedList(excerptQuery(useConnection(), hit, query));
  const rows = useMemo(() => rowsOf(list.items), [list.items]);
  return { ...list, items: rows };
}
