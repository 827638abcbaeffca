import assert from "node:assert/strict";
import test from "node:test";
import { parseLink } from "./links.js";

test("links name a location and perhaps a record", () => {
  assert.deepEqual(parseLink("businesscloud://open/Sakura/task/1-a"), {
    code: "sakura",
    targetType: "task",
    targetId: "1-a",
  });
  assert.deepEqual(parseLink("http://localhost:8080/open/sakura/?from=mail"), {
    code: "sakura",
  });
  assert.deepEqual(parseLink("businesscloud://open/sakura/invoice/1"), {
    code: "sakura",
  });
  for (const url of [
    null,
    "http://localhost/",
    "businesscloud://open/a",
    "businesscloud://open/sakura/task/../me",
  ])
    assert.equal(parseLink(url), null);
});
