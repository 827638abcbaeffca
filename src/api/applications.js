import {
  applicationRecord,
  applicationTypeRecord,
} from "../rules/applications.js";
import { path } from "./http.js";
import { everyPage, pageOf } from "./replies.js";

const typePage = pageOf(applicationTypeRecord);
const applicationPage = pageOf(applicationRecord);

const write = (request, method, url, data = {}) =>
  request({ method, url, data, reply: applicationRecord });

export const listApplicationTypes = (request) =>
  everyPage((params) =>
    request({ url: "/application-types", params, reply: typePage }),
  );

export const listApplications = (request, params) =>
  request({ url: "/applications", params, reply: applicationPage });

export const readApplication = (request, id) =>
  request({ url: path`/applications/${id}`, reply: applicationRecord });

export const createApplication = (request, typeId, values) =>
  write(request, "POST", "/applications", { typeId, values });

export const changeApplication = (request, id, values) =>
  write(request, "PATCH", path`/applications/${id}`, { values });

export const deleteApplication = (request, id) =>
  request({ method: "DELETE", url: path`/applications/${id}` });

export const submitApplication = (request, id) =>
  write(request, "POST", path`/applications/${id}/submit`);

export const withdrawApplication = (request, id) =>
  write(request, "POST", path`/applications/${id}/withdraw`);

export const decideApplication = (request, id, decision) =>
  write(request, "POST", path`/applications/${id}/decisions`, decision);
