import assert from "node:assert/strict";
import test from "node:test";
import fc from "fast-check";
import { formatDay, formatMoment, formatRecency } from "./format.js";
import {
  instantAt,
  isRealDate,
  japanDate,
  japanTime,
  MINUTE,
  startOfWeek,
} from "./japanTime.js";

test("every minute reads as it does in Tokyo, and back", () => {
  const tokyo = new Intl.DateTimeFormat("sv-SE", {
    timeZone: "Asia/Tokyo",
    dateStyle: "short",
    timeStyle: "short",
  });
  const minutes = fc.integer({
    min: Date.UTC(2020, 0) / MINUTE,
    max: Date.UTC(2040, 0) / MINUTE,
  });
  fc.assert(
    fc.property(minutes, (minute) => {
      const instant = new Date(minute * MINUTE);
      assert.equal(
        `${japanDate(instant)} ${japanTime(instant)}`,
        tokyo.format(instant),
      );
      assert.equal(
        instantAt(japanDate(instant), japanTime(instant)),
        instant.toISOString(),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("dates are worded by Japanese convention", () => {
  const today = "2027-01-06";
  assert.equal(formatDay(today, "ja", "full"), "2027年1月6日(水)");
  assert.equal(formatDay(today, "en", "heading"), "Wed, January 6");
  assert.equal(
    formatMoment("2027-01-07T23:30:00Z", "ja", today),
    "1/8(金) 8:30",
  );
  const listed = [
    "2027-01-06T05:05:00Z",
    "2027-01-05T05:05:00Z",
    "2027-01-04T05:05:00Z",
    "2026-12-28T05:05:00Z",
  ];
  assert.deepEqual(
    listed.map((instant) => formatRecency(instant, "ja", today)),
    ["14:05", "昨日", "1/4(月)", "2026/12/28"],
  );
});

test("weeks start on the chosen day, and impossible dates are refused", () => {
  assert.equal(startOfWeek("2027-01-03"), "2026-12-28");
  assert.equal(startOfWeek("2027-01-03", 0), "2027-01-03");
  assert.deepEqual(["2028-02-29", "2027-02-29", "2027-1-6"].map(isRealDate), [
    true,
    false,
    false,
  ]);
});
