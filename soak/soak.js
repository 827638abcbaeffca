import { seededRandom } from "../testing/random.js";
import { pause } from "../testing/until.js";
import { FAULTS } from "./faults.js";
import { verdictOn } from "./verdict.js";
import { createWorld } from "./world.js";

const TIMER_SPEED = 10;
const SWITCH_EVERY = 20;

// A step is {person, job, act, choice}, where act is "write", "switch" or the name of a fault.
export async function play(steps, { users, withoutDeduplication }) {
  const world = await createWorld({
    users,
    speed: TIMER_SPEED,
    withoutDeduplication,
  });
  try {
    for (const { act, choice, ...who } of steps) {
      const person = world.people[who.person];
      const action =
        { write: world.write, switch: world.visit }[act] ??
        ((...details) => FAULTS[act](world, ...details));
      await action(person, person.jobs[who.job], choice);
      await pause(2);
    }
    await world.settle();
    return verdictOn(world);
  } finally {
    await world.close();
  }
}

export function plan({ users, writes, faults, seed }) {
  const random = seededRandom(seed);
  const step = (act) => ({
    act,
    person: random.below(users),
    job: random.below(2),
    choice: random.below(1000),
  });
  const injected = Object.keys(FAULTS).filter((name) => name !== "signal back");
  const steps = Array.from({ length: writes }, () => step("write"));
  const insert = (added, at = random.below(steps.length)) =>
    steps.splice(at, 0, added) && at;
  for (let count = 0; count < writes / SWITCH_EVERY; count += 1)
    insert(step("switch"));
  for (let count = 0; count < faults; count += 1) {
    const fault = step(injected[count % injected.length]);
    const at = insert(fault);
    if (fault.act === "no signal")
      insert({ ...fault, act: "signal back" }, at + 1 + random.below(100));
  }
  return steps;
}
