import {
  listDepartments,
  listOperations,
  listUsers,
  readUser,
} from "../../api/administration.js";
import { pagedQuery } from "../pages.js";

// No frame announces a log entry or a change made on the web, so these refresh whenever their screen opens.
const listQuery =
  (root, list) =>
  ({ request }, filter) => ({
    ...pagedQuery([root, "list", filter], (cursor) =>
      list(request, { ...filter, cursor }),
    ),
    staleTime: 0,
  });

export const userListQuery = listQuery("user", listUsers);
export const departmentListQuery = listQuery("department", listDepartments);
export const operationListQuery = listQuery("operation", listOperations);

export const userQuery = ({ request }, id) => ({
  queryKey: ["user", "one", id],
  queryFn: () => readUser(request, id),
  staleTime: 0,
});
