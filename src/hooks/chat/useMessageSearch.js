import { useMemo } from "react";
import { rowsOf } from "../../libs/chat/conversation";
import { excerptQuery, messageSearchQuery } from "../../libs/chat/queries";
import { useConnection } from "../useConnection";
import { usePagedList } from "../useServerData";

export const useMessageSearch = (roomId, query) =>
  usePagedList(messageSearchQuery(useConnection(), roomId, query));

// The conversation from just before a found message, read downwards.
export function useExcerpt(hit, query) {
  const list = usePagedList(excerptQuery(useConnection(), hit, query));
  const rows = useMemo(() => rowsOf(list.items), [list.items]);
  return { ...list, items: rows };
}
