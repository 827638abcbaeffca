import * as v from "valibot";
import { taskRecord } from "../rules/tasks.js";
import { path } from "./http.js";
import { pageOf } from "./replies.js";

const taskPage = v.looseObject({
  ...pageOf(taskRecord).entries,
  total: v.number(),
});

export const listTasks = (request, params) =>
  request({ url: "/tasks", params, reply: taskPage });

export const readTask = (request, id) =>
  request({ url: path`/tasks/${id}`, reply: taskRecord });

export const createTask = (request, data) =>
  request({ method: "POST", url: "/tasks", data, reply: taskRecord });

export const changeTask = (request, id, data) =>
  request({
    method: "PATCH",
    url: path`/tasks/${id}`,
    data,
    reply: taskRecord,
  });

export const deleteTask = (request, id) =>
  request({ method: "DELETE", url: path`/tasks/${id}` });
