import { dashboardShape } from "../rules/home.js";
import { previewOf } from "./replies.js";

const dashboardRecord = dashboardShape(previewOf);

export const readDashboard = (request) =>
  request({ url: "/dashboard", reply: dashboardRecord });
