import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import test from "node:test";
import { standInFor } from "../testing/standIn.js";
import { routes } from "./modules.js";
import { describeApi } from "./openapi.js";

test("docs/openapi.json is current (npm run openapi rewrites it)", () => {
  assert.deepEqual(
    JSON.parse(readFileSync("docs/openapi.json", "utf8")),
    JSON.parse(JSON.stringify(describeApi())),
  );
});

test("a list's reply has just the fields that are described", async (t) => {
  const visitor = await (await standInFor(t)).signIn("demo");
  const { paths } = describeApi();
  for (const { path } of routes.filter(({ list }) => list))
    assert.deepEqual(
      Object.keys(await visitor.get(`${path}?from=2026-06-01&to=2026-06-07`)),
      paths[path].get.responses[200].content["application/json"].schema
        .required,
      path,
    );
});
