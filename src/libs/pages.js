import { newerOf } from "../helpers/order.js";

export const pagedQuery = (queryKey, loadPage) => ({
  queryKey,
  queryFn: ({ pageParam }) => loadPage(pageParam ?? undefined),
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
});

export const itemsOf = (list) =>
  list?.pages.flatMap(({ items }) => items) ?? [];

export const cachedLists = (client, queryKey) =>
  client.getQueriesData({ queryKey }).filter(([, list]) => list);

export const listedUnder = (client, queryKey) =>
  cachedLists(client, queryKey).flatMap(([, list]) => itemsOf(list));

export const newestCopy = (records, id) =>
  records.filter((each) => each.id === id).reduce(newerOf, undefined);

// Every list under the key gets edit(items, its filter, the page's index) in place of each page's items.
export function editPages(client, queryKey, edit) {
  for (const [key, list] of cachedLists(client, queryKey))
    client.setQueryData(key, {
      ...list,
      pages: list.pages.map((page, index) => ({
        ...page,
        items: edit(page.items, key.at(-1), index),
      })),
    });
}
