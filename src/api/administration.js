import {
  departmentRecord,
  logRecord,
  managedUserRecord,
  userDetailRecord,
} from "../rules/administration.js";
import { path } from "./http.js";
import { pageOf } from "./replies.js";

function lister(url, record) {
  const reply = pageOf(record);
  return (request, params) => request({ url, params, reply });
}

export const listUsers = lister("/users", managedUserRecord);
export const listDepartments = lister("/departments", departmentRecord);
export const listOperations = lister("/operation-logs", logRecord);

export const readUser = (request, id) =>
  request({ url: path`/users/${id}`, reply: userDetailRecord });

export const setUserActive = (request, { id, active }) =>
  request({
    method: "PATCH",
    url: path`/users/${id}`,
    data: { active },
    reply: userDetailRecord,
  });
