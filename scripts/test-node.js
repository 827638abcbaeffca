import { readdirSync } from "node:fs";
import { availableParallelism } from "node:os";
import { join } from "node:path";
import { ROOT, run } from "./setUp.js";

const FOLDERS = [
  "stand-in",
  "scripts",
  "soak",
  "src/helpers",
  "src/rules",
  "src/api",
  "src/libs",
];

const files = FOLDERS.flatMap((folder) =>
  readdirSync(join(ROOT, folder), { recursive: true })
    .filter((name) => name.endsWith(".test.js"))
    .map((name) => join(folder, name)),
);

// A zone far from Japan's shows any date that leans on the device's own.
run(
  process.execPath,
  [
    "--test",
    "--test-reporter=spec",
    `--test-concurrency=${availableParallelism()}`,
    ...files,
  ],
  {
    env: { TZ: "America/Los_Angeles" },
  },
);
