import { noteInstalled } from "./setUp.js";
import { buildWeb } from "./webBuild.js";

// npm runs this after it installs the checkout, also the one that it makes for an install from git.
const justInstalled = ["ci", "install"].includes(process.env.npm_command);
const leftOutDevPackages = process.env.NODE_ENV === "production";

if (justInstalled && !leftOutDevPackages) noteInstalled();
buildWeb();
