import { hash } from "node:crypto";

export function seededRandom(seed) {
  let draws = 0;
  const below = (count) =>
    hash("sha1", `${seed} ${(draws += 1)}`, "buffer").readUInt32BE() % count;
  return { below, pick: (list) => list[below(list.length)] };
}
