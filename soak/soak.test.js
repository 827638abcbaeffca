import assert from "node:assert/strict";
import test from "node:test";
import fc from "fast-check";
import { isDrained } from "../testing/tasks.js";
import { until } from "../testing/until.js";
import { FAULTS } from "./faults.js";
import { plan, play } from "./soak.js";
import { verdictOn } from "./verdict.js";
import { createWorld, markOf } from "./world.js";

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

async function smallWorld(t, options) {
  const world = await createWorld({ users: 3, speed: 10, ...options });
  t.after(world.close);
  const [person] = world.people;
  return { world, person, job: person.jobs[0] };
}

test("the soak fails when the server stops de-duplicating", async (t) => {
  const { world, person, job } = await smallWorld(t, {
    withoutDeduplication: true,
  });
  await FAULTS["lost replies"](world, person, job);
  await world.write(person, job, 0);
  await until(() => isDrained(person.phone.connection(job.code)));
  assert.deepEqual(verdictOn(world), { ...CLEAN, duplicated: 2 });
});

test("the verdict sees a reordering, a loss, a leak and a needless sign-out", async (t) => {
  const { world, person, job } = await smallWorld(t);
  const { phone } = person;
  for (const choice of [0, 1]) await world.write(person, job, choice);
  await world.settle();
  assert.deepEqual(verdictOn(world), CLEAN);
  job.written.reverse();
  assert.deepEqual(verdictOn(world), { ...CLEAN, outOfOrder: 2 });

  phone.setNetwork(false);
  await world.write(person, job, 2);
  await phone.workspace.signOut(job.code);
  await phone
    .connection(person.jobs[1].code)
    .drafts.set("memo", markOf(job.code));
  await world.settle();
  const { lost, acrossLocations, needlessSignOuts } = verdictOn(world);
  assert.deepEqual([lost, acrossLocations, needlessSignOuts], [1, 1, 1]);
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
