import { parseArgs } from "node:util";
import { plan, play } from "./soak.js";
import { isClean } from "./verdict.js";

const TIME_LIMIT = 15 * 60_000;
const SIZES = { users: "20", writes: "10000", faults: "1000", seed: "1" };

const { values } = parseArgs({
  options: {
    ...Object.fromEntries(
      Object.entries(SIZES).map(([name, value]) => [
        name,
        { type: "string", default: value },
      ]),
    ),
    "without-deduplication": { type: "boolean" },
  },
});
const sizes = Object.fromEntries(
  Object.keys(SIZES).map((name) => [name, Number(values[name])]),
);
if (!Object.values(sizes).every(Number.isInteger) || sizes.users < 3)
  throw new Error("Sizes are whole numbers, with at least 3 users.");

setTimeout(() => {
  throw new Error("The soak did not finish within 15 minutes.");
}, TIME_LIMIT).unref();

console.log(
  `${sizes.users} users at 3 locations, ${sizes.writes} writes, ${sizes.faults} faults, seed ${sizes.seed}`,
);
const verdict = await play(plan(sizes), {
  users: sizes.users,
  withoutDeduplication: values["without-deduplication"],
});
console.table(verdict);
process.exit(isClean(verdict) ? 0 : 1);
