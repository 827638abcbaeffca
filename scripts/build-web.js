import { install } from "./setUp.js";
import { buildWeb } from "./webBuild.js";

install();
buildWeb();
