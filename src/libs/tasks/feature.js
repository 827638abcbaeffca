import { changeTask } from "../../api/tasks.js";
import { storeTask } from "./cachedTasks.js";
import { taskListQuery } from "./queries.js";
import { STATUS_CHANGE } from "./statusChanges.js";

const KEPT_FOR_OFFLINE = [
  { status: "todo", scope: "mine" },
  { status: "doing", scope: "mine" },
  { status: "done", scope: "mine" },
  { status: "todo", scope: "all" },
  { status: "doing", scope: "all" },
];

export default {
  name: "tasks",
  outbox: {
    [STATUS_CHANGE]: {
      roots: ["task", "dashboard"],
      send: (connection, { clientId, payload }) =>
        changeTask(connection.requestOnce(clientId), payload.task.id, {
          status: payload.status,
        }),
      absorb: (connection, client, { result }) =>
        storeTask(connection, client, result),
    },
  },
  prefetch: (connection, client) =>
    Promise.all(
      KEPT_FOR_OFFLINE.map((filter) =>
        client.prefetchInfiniteQuery({
          ...taskListQuery(connection, filter),
          pages: filter.scope === "mine" ? 2 : 1,
        }),
      ),
    ),
};
