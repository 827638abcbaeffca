import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import test from "node:test";
import { describeApi } from "./openapi.js";

test("docs/openapi.json is current (npm run openapi rewrites it)", () => {
  assert.deepEqual(
    JSON.parse(readFileSync("docs/openapi.json", "utf8")),
    JSON.parse(JSON.stringify(describeApi())),
  );
});
