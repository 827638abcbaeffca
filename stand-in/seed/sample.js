import { readFileSync } from "node:fs";

export const readSampleSeed = () =>
  JSON.parse(readFileSync(new URL("sample.json", import.meta.url), "utf8"));
