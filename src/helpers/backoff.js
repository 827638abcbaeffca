const FIRST_DELAY = 500;
const LONGEST_DELAY = 30_000;

export function backoffDelay(failures, random) {
  const ceiling = Math.min(FIRST_DELAY * 2 ** failures, LONGEST_DELAY);
  return (ceiling * (1 + random())) / 2;
}
