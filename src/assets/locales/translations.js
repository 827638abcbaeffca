import * as administration from "./administration";
import * as approvals from "./approvals";
import * as chat from "./chat";
import * as common from "./common";
import * as files from "./files";
import * as home from "./home";
import * as locations from "./locations";
import * as more from "./more";
import * as notes from "./notes";
import * as notifications from "./notifications";
import * as packages from "./packages";
import * as schedule from "./schedule";
import * as settings from "./settings";
import * as tasks from "./tasks";

const parts = {
  common,
  locations,
  home,
  tasks,
  more,
  schedule,
  chat,
  approvals,
  files,
  notes,
  notifications,
  settings,
  packages,
  administration,
};

const inLanguage = (language) =>
  Object.fromEntries(
    Object.entries(parts).map(([name, part]) => [name, part[language]]),
  );

export const translations = { en: inLanguage("en"), ja: inLanguage("ja") };
