import { listTasks, readTask } from "../../api/tasks.js";
import { pagedQuery } from "../pages.js";
import { taskKey, taskListKey } from "./cachedTasks.js";

export const taskListQuery = ({ request }, filter) =>
  pagedQuery(taskListKey(filter), (cursor) =>
    listTasks(request, { ...filter, cursor }),
  );

export const taskQuery = ({ request }, id) => ({
  queryKey: taskKey(id),
  queryFn: () => readTask(request, id),
});
