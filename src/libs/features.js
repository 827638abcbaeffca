import approvals from "./approvals/feature.js";
import chat from "./chat/feature.js";
import files from "./files/feature.js";
import home from "./home/feature.js";
import notes from "./notes/feature.js";
import notifications from "./notifications/feature.js";
import packages from "./packages/feature.js";
import schedule from "./schedule/feature.js";
import tasks from "./tasks/feature.js";

export const features = [
  home,
  tasks,
  schedule,
  chat,
  approvals,
  files,
  notes,
  notifications,
  packages,
];
