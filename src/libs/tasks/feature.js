import { changeTask } from "../../api/tasks.js";
import { japanDate } from "../../helpers/japanTime.js";
import { taskListQuery } from "./queries.js";
import {
  changedTasks,
  overlayHome,
  overlayList,
  STATUS_CHANGE,
  withChange,
} from "./statusChanges.js";

function absorb({ user, device }, client, entry) {
  const changes = changedTasks([entry]);
  for (const [queryKey, data] of client.getQueriesData({
    queryKey: ["task", "list"],
  })) {
    if (!data) continue;
    const items = overlayList(
      data.pages.flatMap((page) => page.items),
      changes,
      user,
      queryKey[2],
    );
    const pages = data.pages.map((page, index) => ({
      ...page,
      items: items.splice(
        0,
        index === data.pages.length - 1 ? items.length : page.items.length,
      ),
    }));
    client.setQueryData(queryKey, { ...data, pages });
  }
  client.setQueryData(
    ["task", "one", entry.result.id],
    (task) => task && withChange(task, changes),
  );
  client.setQueryData(
    ["dashboard"],
    (home) =>
      home && {
        ...home,
        tasks: overlayHome(
          home.tasks,
          changes,
          user,
          japanDate(device.clock.now()),
        ),
      },
  );
}

export default {
  name: "tasks",
  outbox: {
    [STATUS_CHANGE]: {
      roots: ["task", "dashboard"],
      send: (connection, { clientId, payload }) =>
        changeTask(connection.requestOnce(clientId), payload.task.id, {
          status: payload.status,
        }),
      absorb,
    },
  },
  prefetch: (connection, client) =>
    Promise.all(
      ["todo", "doing"].map((status) =>
        client.prefetchInfiniteQuery(
          taskListQuery(connection, { status, scope: "mine" }),
        ),
      ),
    ),
};
