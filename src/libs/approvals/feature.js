import {
  applicationListQuery,
  applicationTypesQuery,
  TO_APPROVE,
} from "./queries.js";

const prefetchLists = (connection, client) =>
  [TO_APPROVE, { box: "mine" }].map((filter) =>
    client.prefetchInfiniteQuery(applicationListQuery(connection, filter)),
  );

export default {
  name: "approvals",
  prefetch: (connection, client) =>
    Promise.all([
      client.prefetchQuery(applicationTypesQuery(connection)),
      ...prefetchLists(connection, client),
    ]),
  // The badge is always on screen and so always fresh; the lists must match it in the next dead spot.
  attach(connection) {
    let hasConnected = false;
    return {
      onFrame({ type, targetType }) {
        const mayHaveChanged =
          type === "ready"
            ? hasConnected
            : type === "changed" && targetType === "application";
        hasConnected ||= type === "ready";
        if (mayHaveChanged && connection.cache)
          prefetchLists(connection, connection.cache.client);
      },
    };
  },
};
