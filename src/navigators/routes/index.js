import administration from "./administration";
import approvals from "./approvals";
import chat from "./chat";
import files from "./files";
import locations from "./locations";
import notes from "./notes";
import notifications from "./notifications";
import packages from "./packages";
import schedule from "./schedule";
import settings from "./settings";
import tasks from "./tasks";

// Each route gives its screen through a function, so a screen's code loads when it first opens.
export const routes = {
  ...administration,
  ...approvals,
  ...chat,
  ...files,
  ...locations,
  ...notes,
  ...notifications,
  ...packages,
  ...schedule,
  ...settings,
  ...tasks,
};
