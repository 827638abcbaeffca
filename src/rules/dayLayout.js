import { MINUTES_IN_DAY } from "./shifts.js";

const BUNDLE_MINUTES = 60;

const collide = (a, b) => a.top < b.bottom && b.top < a.bottom;

function runsOf(boxes, startsNewRun) {
  const runs = [];
  for (const box of boxes) {
    const run = runs.at(-1);
    if (run && !startsNewRun(box, run)) {
      run.boxes.push(box);
      run.bottom = Math.max(run.bottom, box.bottom);
    } else runs.push({ top: box.top, bottom: box.bottom, boxes: [box] });
  }
  return runs;
}

// Each box takes the first free lane and widens over free lanes to its right. Undefined if `laneLimit` is too few.
function sideBySide(boxes, laneLimit) {
  const lanes = [];
  const laneOf = [];
  for (const box of boxes) {
    const free = lanes.findIndex((lane) => lane.at(-1).bottom <= box.top);
    const index = free < 0 ? lanes.push([]) - 1 : free;
    if (index >= laneLimit) return undefined;
    lanes[index].push(box);
    laneOf.push(index);
  }
  return boxes.map((box, position) => {
    const own = laneOf[position];
    const blocked = lanes.findIndex(
      (lane, index) => index > own && lane.some((other) => collide(box, other)),
    );
    return {
      ...box,
      left: own / lanes.length,
      right: blocked < 0 ? 1 : blocked / lanes.length,
    };
  });
}

const bundle = (boxes, top, bottom, parts) => ({
  events: boxes.map(({ event }) => event),
  top,
  bottom,
  left: 0,
  right: 1,
  parts,
});

function hourlyBundles(boxes, shortest) {
  const length = Math.max(BUNDLE_MINUTES, shortest);
  return runsOf(boxes, (box, run) => box.top >= run.top + length).map(
    (run, index, runs) =>
      bundle(
        run.boxes,
        run.top,
        Math.min(run.bottom, runs[index + 1]?.top ?? Infinity),
      ),
  );
}

// Lays out one day's timed events as blocks that never overlap and are at least `shortest` minutes tall.
// A block has `top` and `bottom` in minutes, `left` and `right` from 0 to 1, and one `event` or a bundle of `events`.
// Up to `tappableLanes` overlapping events are blocks of their own. Up to `legibleLanes` are drawn side by side as the
// `parts` of one bundle. A denser crowd is bundled by the hour in which its events start.
export function layOutDay(timed, { shortest, tappableLanes, legibleLanes }) {
  const boxes = timed
    .map(({ event, start, end }) => {
      const top = Math.min(start, MINUTES_IN_DAY - shortest);
      return { event, top, bottom: Math.max(end, top + shortest) };
    })
    .sort((a, b) => a.top - b.top || b.bottom - a.bottom);
  return runsOf(boxes, (box, run) => box.top >= run.bottom).flatMap((crowd) => {
    const blocks = sideBySide(crowd.boxes, tappableLanes);
    if (blocks) return blocks;
    const parts = sideBySide(crowd.boxes, legibleLanes);
    return parts
      ? bundle(crowd.boxes, crowd.top, crowd.bottom, parts)
      : hourlyBundles(crowd.boxes, shortest);
  });
}
