import assert from "node:assert/strict";
import { test } from "node:test";
import { japanDate } from "../helpers/japanTime.js";
import { showsOnHome, withDueHeadings } from "./tasks.js";

const me = { id: "me" };
const due = (dueDate) => ({
  id: dueDate ?? "none",
  dueDate,
  status: "todo",
  assigneeId: me.id,
});
const grouped = (dates, today, firstWeekday) =>
  withDueHeadings(dates.map(due), today, firstWeekday)
    .map(({ id }) => id)
    .join(" ");

for (const zone of ["Asia/Tokyo", "UTC", "America/Los_Angeles"]) {
  test(`in ${zone}, at 00:30 in Japan on the first, day 7 is on Home and day 8 is not`, () => {
    process.env.TZ = zone;
    const today = japanDate("2027-01-31T15:30:00Z");
    assert.deepEqual(
      ["2027-01-31", "2027-02-08", "2027-02-09", null].map((date) =>
        showsOnHome(due(date), me, today),
      ),
      [true, true, false, false],
    );
  });

  test(`in ${zone}, a week across New Year ends where the user's week does`, () => {
    process.env.TZ = zone;
    const today = japanDate("2026-12-30T15:30:00Z");
    const dates = ["2026-12-30", today, "2027-01-02", "2027-01-03", null];
    assert.equal(
      grouped(dates, today, 1),
      "overdue 2026-12-30 today 2026-12-31 thisWeek 2027-01-02 2027-01-03 undated none",
    );
    assert.equal(
      grouped(dates, today, 0),
      "overdue 2026-12-30 today 2026-12-31 thisWeek 2027-01-02 later 2027-01-03 undated none",
    );
  });
}
