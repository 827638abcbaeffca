import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { isGone } from "../helpers/errors";
import { itemsOf } from "../libs/pages";

// A record that was deleted or became forbidden no longer shows from the cache.
export function useRecord(query) {
  const { data, error, refetch } = useQuery(query);
  return { data: isGone(error) ? undefined : data, error, refresh: refetch };
}

export function usePagedList(query) {
  const {
    data: cached,
    error,
    refetch,
    fetchNextPage,
    hasNextPage,
    isFetchingNextPage,
  } = useInfiniteQuery(query);
  const data = isGone(error) ? undefined : cached;
  // A record that moved between two fetches can be on two pages.
  const items = useMemo(
    () => [...new Map(itemsOf(data).map((item) => [item.id, item])).values()],
    [data],
  );

  async function loadMore() {
    if (!hasNextPage || isFetchingNextPage) return;
    const pageCount = data.pages.length;
    const result = await fetchNextPage({ cancelRefetch: false });
    // That only joined a refresh under way.
    if (
      result.isSuccess &&
      result.hasNextPage &&
      result.data.pages.length === pageCount
    )
      await fetchNextPage({ cancelRefetch: false });
  }

  return {
    items,
    loaded: data !== undefined,
    firstPage: data?.pages[0],
    complete: !hasNextPage,
    error,
    refresh: refetch,
    loadMore,
    loadingMore: isFetchingNextPage,
  };
}
