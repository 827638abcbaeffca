import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { describeApi } from "../stand-in/openapi.js";
import { ROOT } from "./setUp.js";

writeFileSync(
  join(ROOT, "docs/openapi.json"),
  `${JSON.stringify(describeApi(), null, 2)}\n`,
);
