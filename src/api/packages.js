import { launchRecord } from "../rules/packages.js";
import { path } from "./http.js";

export const launchPackage = (request, id) =>
  request({
    method: "POST",
    url: path`/packages/${id}/launch`,
    data: {},
    reply: launchRecord,
  });
