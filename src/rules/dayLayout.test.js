import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { instantAt, MINUTE } from "../helpers/japanTime.js";
import { calendarDays, datesFrom } from "./calendar.js";
import { layOutDay } from "./dayLayout.js";

const RUNS = { seed: 20270106, numRuns: 300 };
const DAY_VIEW = { shortest: 30, tappableLanes: 6, legibleLanes: 6 };

const minutes = (max) =>
  fc.oneof(
    fc.nat(max),
    fc.nat(max / 30).map((halfHours) => halfHours * 30),
  );

const timedEvents = fc
  .array(fc.tuple(minutes(1410), fc.oneof(minutes(120), minutes(1440))), {
    maxLength: 60,
    size: "max",
  })
  .map((spans) =>
    spans.map(([start, length], id) => ({
      event: { id },
      start,
      end: Math.min(1440, start + length),
    })),
  );

const limits = fc.record({
  shortest: fc.integer({ min: 20, max: 70 }),
  tappableLanes: fc.integer({ min: 1, max: 12 }),
  legibleLanes: fc.integer({ min: 1, max: 12 }),
});

function assertApart(boxes) {
  boxes.forEach((a, index) =>
    boxes
      .slice(index + 1)
      .forEach((b) =>
        assert.ok(
          a.bottom <= b.top ||
            b.bottom <= a.top ||
            a.right <= b.left ||
            b.right <= a.left,
        ),
      ),
  );
}

test("the day layout never hides or overlaps events", () =>
  fc.assert(
    fc.property(timedEvents, limits, (timed, limit) => {
      const blocks = layOutDay(timed, limit);
      const eventsOf = (block) => block.events ?? [block.event];
      assert.deepEqual(
        blocks
          .flatMap(eventsOf)
          .map(({ id }) => id)
          .sort((a, b) => a - b),
        timed.map(({ event }) => event.id),
      );
      assertApart(blocks);
      for (const block of blocks) {
        assert.ok(block.top >= 0 && block.bottom <= 1440);
        assert.ok(block.left >= 0 && block.right <= 1);
        assert.ok(block.bottom - block.top >= limit.shortest);
        assert.ok(block.right - block.left > 0.999 / limit.tappableLanes);
        assertApart(block.parts ?? []);
        for (const { id } of eventsOf(block))
          assert.ok(
            block.top <= timed[id].start &&
              Math.min(timed[id].start, 1440 - limit.shortest) < block.bottom,
          );
        for (const { event, bottom } of block.parts ?? [block])
          assert.ok(!event || bottom >= timed[event.id].end);
      }
    }),
    RUNS,
  ));

test("an event's minutes on each day add up to its length", () =>
  fc.assert(
    fc.property(minutes(2880), minutes(4320), (start, length) => {
      const first = Date.parse(instantAt("2026-12-30")) + start * MINUTE;
      const event = {
        startAt: new Date(first).toISOString(),
        endAt: new Date(first + length * MINUTE).toISOString(),
      };
      const lengths = calendarDays(
        datesFrom("2026-12-29", 8),
        [event],
        [],
      ).flatMap(({ banner, timed }) => [
        ...banner.map(() => 1440),
        ...timed.map((part) => part.end - part.start),
      ]);
      assert.equal(
        lengths.reduce((sum, each) => sum + each),
        length,
      );
      assert.ok(lengths.length === 1 || !lengths.includes(0));
    }),
    RUNS,
  ));

test("overlapping events stand side by side, and back-to-back ones do not", () => {
  const sides = (...spans) =>
    layOutDay(
      spans.map(([start, end]) => ({ event: {}, start, end })),
      DAY_VIEW,
    ).map(({ left, right }) => [left, right]);
  assert.deepEqual(sides([540, 600], [570, 630]), [
    [0, 0.5],
    [0.5, 1],
  ]);
  assert.deepEqual(sides([540, 570], [570, 600]), [
    [0, 1],
    [0, 1],
  ]);
});
