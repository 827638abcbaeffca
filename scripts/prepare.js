import { buildWeb } from "./webBuild.js";

// npm runs this before it packs the project or installs it from git, so the package holds the browser version.
buildWeb();
