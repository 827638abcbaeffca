import assert from "node:assert/strict";
import test from "node:test";
import { standInFor } from "../testing/standIn.js";

test("a browser may call the API from the development server, and from no other site", async (t) => {
  const standIn = await standInFor(t, { seed: null });
  async function allowed(origin) {
    const { headers } = await standIn.call("OPTIONS", "/auth/demo", undefined, {
      origin,
      "access-control-request-method": "POST",
    });
    return headers.get("access-control-allow-origin") === origin;
  }
  const origins = ["http://localhost:8081", "https://site.example", "null"];
  assert.deepEqual(await Promise.all(origins.map(allowed)), [
    true,
    false,
    false,
  ]);
});
