import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { isDeepStrictEqual } from "node:util";
import { collectLicences, LICENCE_FILE } from "./licenceList.js";

const shown = JSON.parse(readFileSync(LICENCE_FILE, "utf8"));

test("the licences in Settings are those of the installed packages", () => {
  assert.ok(
    isDeepStrictEqual(shown, collectLicences()),
    "Run `npm run licences` and commit the result.",
  );
});

test("they take in indirect packages and the font, and leave out the stand-in's and the tools'", () => {
  const names = shown.packages.map(({ name }) => name);
  for (const name of ["react", "immer", "@expo-google-fonts/biz-udpgothic"])
    assert.ok(names.includes(name), name);
  for (const name of ["fastify", "jest", "@expo/cli"])
    assert.ok(!names.includes(name), name);
});
