import assert from "node:assert/strict";
import { test } from "node:test";
import { remembered } from "./remembered.js";

test("each input is computed once, until too many others have passed", () => {
  const computed = [];
  const sum = remembered((a, b) => (computed.push([a, b]), a + b));
  assert.deepEqual([sum(1, 23), sum(12, 3), sum(1, 23)], [24, 15, 24]);
  assert.equal(computed.length, 2);

  for (let number = 0; number < 5000; number += 1) sum(number, 0);
  assert.equal(sum(1, 23), 24);
  assert.deepEqual(computed.at(-1), [1, 23]);
});
