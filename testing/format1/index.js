import { cpSync, readFileSync } from "node:fs";
import { scratchFolder, startTestStandIn } from "../standIn.js";

// What release 0.1.0 wrote on 2026-06-10: a phone left offline in mid-work, the stand-in's
// data folder, and that stand-in's replies. Users hold such data, so never record these again.
const fixture = (name) => new URL(name, import.meta.url);
const readJson = (name) => JSON.parse(readFileSync(fixture(name), "utf8"));

export const AN_HOUR_LATER = "2026-06-10T04:00:00.000Z";
export const oldDevice = readJson("device.json");
export const oldReplies = readJson("replies.json");

export function copyOldData() {
  const folder = scratchFolder();
  cpSync(fixture("data"), folder, { recursive: true });
  return folder;
}

export async function startOldStandIn(options) {
  const standIn = await startTestStandIn({
    ...options,
    dataFolder: copyOldData(),
    seed: null,
  });
  await standIn.control("clock", { now: AN_HOUR_LATER });
  return standIn;
}
