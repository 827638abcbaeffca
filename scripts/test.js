import { ensureChromium } from "./chromium.js";
import { install, npm } from "./setUp.js";

install();
ensureChromium();
for (const step of ["lint", "test:node", "test:native", "test:browser"])
  npm(["run", step]);
