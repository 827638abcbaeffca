import { expo, install } from "./setUp.js";

install();
expo([
  "export",
  "--platform",
  "ios",
  "--platform",
  "android",
  "--output-dir",
  "dist/native",
]);
