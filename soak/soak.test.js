import assert from "node:assert/strict";
import test from "node:test";
import fc from "fast-check";
import { FAULTS } from "./faults.js";
import { plan, play } from "./soak.js";

const CLEAN = {
  lost: 0,
  duplicated: 0,
  outOfOrder: 0,
  acrossLocations: 0,
  needlessSignOuts: 0,
};
const SHORT = { users: 6, writes: 500, faults: 65, seed: 1 };

test("a short soak loses, repeats and leaks nothing", async () =>
  assert.deepEqual(await play(plan(SHORT), SHORT), CLEAN));

test("the soak fails when the server stops de-duplicating", async () => {
  const steps = ["lost replies", "write", "write"].map((act) => ({
    act,
    person: 0,
    job: 0,
    choice: 0,
  }));
  const patience = Array.from({ length: 200 }, () => ({
    act: "switch",
    person: 1,
    job: 0,
  }));
  assert.ok(
    (
      await play([...steps, ...patience], {
        users: 3,
        withoutDeduplication: true,
      })
    ).duplicated > 0,
  );
});

test("no interleaving of switches, drops, expiries and restarts loses, repeats or leaks", () => {
  const act = fc.oneof(
    { weight: 3, arbitrary: fc.constant("write") },
    fc.constant("switch"),
    { weight: 2, arbitrary: fc.constantFrom(...Object.keys(FAULTS)) },
  );
  const steps = fc.array(
    fc.record({
      act,
      person: fc.constant(0),
      job: fc.nat(1),
      choice: fc.nat(5),
    }),
    { minLength: 40, maxLength: 80 },
  );
  return fc.assert(
    fc.asyncProperty(steps, async (each) =>
      assert.deepEqual(await play(each, { users: 3 }), CLEAN),
    ),
    { seed: 1, numRuns: 8, endOnFailure: true },
  );
});
