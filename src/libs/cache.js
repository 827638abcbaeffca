import { QueryClient } from "@tanstack/react-query";
import { isGone } from "../helpers/errors.js";
import { DAY, MINUTE } from "../helpers/japanTime.js";

const SAVE_DELAY = 400;
const PAGES_STORED = 2;
const KEPT_UNUSED = 30 * DAY;

const isSearch = (queryKey) => queryKey.some((part) => part?.q);

const firstPages = (data) =>
  data?.pages
    ? {
        pages: data.pages.slice(0, PAGES_STORED),
        pageParams: data.pageParams.slice(0, PAGES_STORED),
      }
    : data;

// The in-memory cache of the active location, mirrored to disk one query at a time.
export async function openCache({ store, clock, storedForms }) {
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: "always",
        retry: false,
        staleTime: 5 * MINUTE,
        gcTime: Infinity,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
  const queries = client.getQueryCache();
  const unsaved = new Set();
  const refreshAfterFetch = new Set();
  let timer;

  for (const {
    queryKey,
    data,
    updatedAt,
    savedAt,
  } of await store.readCache()) {
    if (clock.now() - savedAt < KEPT_UNUSED)
      client.setQueryData(queryKey, data, { updatedAt });
  }
  client.invalidateQueries();

  function save({
    queryKey,
    queryHash,
    state: { data, error, dataUpdatedAt },
  }) {
    if (isGone(error)) return store.removeCache(queryHash);
    const storedForm = storedForms[queryKey[0]] ?? firstPages;
    return store.writeCache(queryHash, {
      savedAt: clock.now(),
      queryKey,
      data: storedForm(data, queryKey),
      updatedAt: dataUpdatedAt,
    });
  }

  // A cache that cannot be written costs only a refetch.
  function flush() {
    clock.clearTimeout(timer);
    timer = undefined;
    const saves = [...unsaved].map(save);
    unsaved.clear();
    return Promise.allSettled(saves).then((results) =>
      results.every(({ status }) => status === "fulfilled"),
    );
  }

  const unsubscribe = queries.subscribe(({ type, query, action }) => {
    if (
      type === "observerRemoved" &&
      isSearch(query.queryKey) &&
      query.getObserversCount() === 0
    )
      return queries.remove(query);
    if (type === "removed") {
      unsaved.delete(query);
      if (!isSearch(query.queryKey))
        store.removeCache(query.queryHash).catch(() => {});
    }
    if (type !== "updated") return;
    if (query.state.fetchStatus === "idle" && refreshAfterFetch.delete(query)) {
      Promise.resolve().then(() =>
        client.invalidateQueries({ predicate: (each) => each === query }),
      );
    }
    if (
      !isSearch(query.queryKey) &&
      (action.type === "success" ||
        (action.type === "error" && isGone(action.error)))
    ) {
      unsaved.add(query);
      timer ??= clock.setTimeout(flush, SAVE_DELAY);
    }
  });

  // A fetch under way may predate the change, so it finishes and runs once more: a burst never starves it.
  function refreshWhere(matches) {
    const affected = queries.getAll().filter(matches);
    const idle = new Set(
      affected.filter((query) => query.state.fetchStatus === "idle"),
    );
    for (const query of affected)
      if (!idle.has(query)) refreshAfterFetch.add(query);
    return client.invalidateQueries({ predicate: (query) => idle.has(query) });
  }

  const under = (roots) => (query) =>
    roots.length === 0 || roots.includes(query.queryKey[0]);

  return {
    client,
    flush,
    refresh: (...roots) => refreshWhere(under(roots)),
    refreshFailed: () =>
      refreshWhere((query) => query.state.status === "error"),
    // For a change that this device made: older fetches are dropped, so none can undo it.
    async apply(roots, edit) {
      await client.cancelQueries({ predicate: under(roots) });
      edit?.(client);
      refreshWhere(under(roots));
    },
    forget() {
      unsaved.clear();
      client.removeQueries({ type: "inactive" });
      client.resetQueries();
    },
    lastUpdatedAt: () =>
      queries
        .getAll()
        .reduce(
          (latest, query) => Math.max(latest, query.state.dataUpdatedAt),
          0,
        ),
    close() {
      flush();
      unsubscribe();
      client.clear();
    },
  };
}
