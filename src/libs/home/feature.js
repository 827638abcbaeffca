import { dashboardQuery, peopleQuery } from "./queries.js";

export default {
  name: "home",
  prefetch: (connection, client) =>
    Promise.all(
      [dashboardQuery, peopleQuery].map((query) =>
        client.prefetchQuery(query(connection)),
      ),
    ),
};
