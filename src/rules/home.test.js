import assert from "node:assert/strict";
import { test } from "node:test";
import { instantAt } from "../helpers/japanTime.js";
import { eventsWorthShowing, partOfDay } from "./home.js";

const at = (time) => instantAt("2027-02-01", time);

test("the greeting follows the hour in Japan", () => {
  assert.deepEqual(
    ["00:30", "04:00", "10:59", "11:00", "17:00"].map((time) =>
      partOfDay(at(time)),
    ),
    ["evening", "morning", "morning", "day", "evening"],
  );
});

test("on a full day, events that are over make way for those to come", () => {
  const events = [
    { id: "all day", allDay: true },
    ...[9, 10, 11, 12, 13].map((id) => ({
      id,
      startAt: at(`${id}:00`),
      endAt: at(`${id}:45`),
    })),
  ];
  const shownAt = (time) =>
    eventsWorthShowing(events, Date.parse(at(time)), 3).map(({ id }) => id);
  assert.deepEqual(shownAt("08:00"), ["all day", 9, 10]);
  assert.deepEqual(shownAt("11:30"), ["all day", 11, 12]);
  assert.deepEqual(shownAt("20:00"), ["all day", 12, 13]);
});
