import { listTasks, readTask } from "../../api/tasks.js";
import { pagedQuery } from "../cache.js";

export const taskListQuery = ({ request }, filter) =>
  pagedQuery(["task", "list", filter], (cursor) =>
    listTasks(request, { ...filter, cursor }),
  );

export const taskQuery = ({ request }, id) => ({
  queryKey: ["task", "one", id],
  queryFn: () => readTask(request, id),
});
