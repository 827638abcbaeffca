import { spawnSync } from "node:child_process";
import { createHash } from "node:crypto";
import {
  existsSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("..", import.meta.url));

export function stop(message) {
  console.error(message);
  process.exit(1);
}

export function run(command, args, { env, ...options } = {}) {
  const { status, error } = spawnSync(command, args, {
    cwd: ROOT,
    stdio: "inherit",
    env: { ...process.env, ...env },
    ...options,
  });
  if (error) stop(`Could not run ${command}: ${error.message}`);
  if (status !== 0) process.exit(status ?? 1);
}

// Windows has npm only as a batch file, which needs a shell.
export const npm = (args, options) =>
  run("npm", args, { shell: process.platform === "win32", ...options });

export const EXPO_CLI = join(ROOT, "node_modules/expo/bin/cli");
export const EXPO_SETTINGS = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

export const expo = (args, { env, ...options } = {}) =>
  run(process.execPath, [EXPO_CLI, ...args], {
    env: { ...EXPO_SETTINGS, ...env },
    ...options,
  });

// React Native's tools support no earlier release of these lines, and none of 21.
const OLDEST_MINOR = { 20: 19, 22: 13 };

export function requireNode() {
  const [major, minor] = process.versions.node.split(".").map(Number);
  if (!(major > 22 || minor >= OLDEST_MINOR[major]))
    stop(
      `This needs Node.js 20.19, 22.13 or later, and this is ${process.versions.node}.`,
    );
}

export const sourcesUnder = (folder) =>
  readdirSync(join(ROOT, folder), { recursive: true })
    .map((name) => join(folder, name))
    .filter(
      (file) =>
        !file.endsWith(".test.js") && statSync(join(ROOT, file)).isFile(),
    )
    .sort();

// Runs `work` unless it has already run for these files and settings.
export function whenStale({ stamp, files, settings = "" }, work) {
  const hash = createHash("sha256").update(settings);
  for (const file of files)
    hash.update(file).update(readFileSync(join(ROOT, file)));
  const state = hash.digest("hex");
  const stampFile = join(ROOT, stamp);
  if (existsSync(stampFile) && readFileSync(stampFile, "utf8") === state)
    return;
  work();
  writeFileSync(stampFile, state);
}

const INSTALLATION = {
  stamp: "node_modules/.installed",
  files: ["package-lock.json"],
  settings: process.versions.modules,
};

export const noteInstalled = () => whenStale(INSTALLATION, () => {});

export function install() {
  requireNode();
  whenStale(INSTALLATION, () => npm(["ci", "--include=dev"]));
}
