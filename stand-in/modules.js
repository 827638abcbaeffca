import administration from "./administration/index.js";
import approvals from "./approvals/index.js";
import chat from "./chat/index.js";
import { core } from "./core/operations.js";
import dashboard from "./dashboard/index.js";
import { sandbox } from "./demo/sandbox.js";
import files from "./files/index.js";
import notes from "./notes/index.js";
import notifications from "./notifications/index.js";
import packages from "./packages/index.js";
import people from "./people/index.js";
import schedule from "./schedule/index.js";
import sessions from "./sessions/index.js";
import tasks from "./tasks/index.js";

// Migrations, seeds and demo data run in this order.
export const modules = [
  core,
  sandbox,
  sessions,
  people,
  files,
  tasks,
  schedule,
  chat,
  approvals,
  notes,
  notifications,
  packages,
  administration,
  dashboard,
];

export const routes = modules.flatMap((module) => module.routes ?? []);
export const frames = modules.flatMap((module) => module.frames ?? []);
