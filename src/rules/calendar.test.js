import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { holidayName } from "../helpers/holidays.js";
import { startOfWeek } from "../helpers/japanTime.js";
import {
  calendarDays,
  datesFrom,
  datesOfMonth,
  kindOfDay,
  rosterFigures,
} from "./calendar.js";
import { blankEvent, formValuesOf, moveEnd, moveStart } from "./eventForm.js";
import { withWholeDays } from "./events.js";
import { formatEventTime, formatShiftHours } from "./scheduleWording.js";
import { shiftSpan, upcomingShifts } from "./shifts.js";

const at = (text) => new Date(`${text}+09:00`).toISOString();
const event = (start, end, more) => ({
  id: "event",
  title: "会議",
  allDay: false,
  attendeeIds: [],
  place: null,
  startAt: at(start),
  endAt: at(end),
  ...more,
});
const shift = (date, startTime, endTime) => ({ date, startTime, endTime });

// Each day that shows the event, with its minutes there or "banner".
const placesOf = (each, first = "2026-12-25") =>
  calendarDays(datesFrom(first, 90), [each], [])
    .filter(({ events }) => events.length > 0)
    .map(({ date, timed: [part] }) =>
      part ? [date, part.start, part.end] : [date, "banner"],
    );

const ZONES = { "Asia/Tokyo": -540, UTC: 0, "America/Los_Angeles": 480 };

for (const [zone, offset] of Object.entries(ZONES))
  describe(`with the device in ${zone}`, () => {
    const inZone = (name, check) =>
      test(name, () => {
        process.env.TZ = zone;
        assert.equal(new Date("2027-01-06").getTimezoneOffset(), offset);
        check();
      });

    inZone("00:30 on the first of a month is on the first", () => {
      const early = event("2027-02-01T00:30", "2027-02-01T01:00");
      assert.deepEqual(placesOf(early), [["2027-02-01", 30, 60]]);
      assert.equal(formatEventTime(early, "ja"), "2/1(月) 0:30〜1:00");
      const blank = blankEvent({
        user: { id: "me" },
        now: Date.parse(early.startAt),
      });
      assert.equal(blank.startAt, at("2027-02-01T01:00"));
    });

    for (const [last, days, words] of [
      ["2027-01-06", 1, "1/6(水) 終日"],
      ["2027-01-08", 3, "1/6(水)〜1/8(金) 終日"],
    ])
      inZone(`an all-day event of ${days} days survives an empty edit`, () => {
        const saved = withWholeDays(
          event("2027-01-06T08:00", `${last}T08:30`, { allDay: true }),
        );
        assert.equal(saved.startAt, at("2027-01-06T00:00:00"));
        assert.equal(saved.endAt, at(`${last}T23:59:59`));
        const edited = { id: saved.id, ...withWholeDays(formValuesOf(saved)) };
        assert.deepEqual(edited, saved);
        assert.deepEqual(
          placesOf(edited),
          datesFrom("2027-01-06", days).map((date) => [date, "banner"]),
        );
        assert.equal(formatEventTime(edited, "ja"), words);
      });

    inZone("22:00 to 24:00 does not touch the next day", () => {
      const late = event("2027-01-06T22:00", "2027-01-07T00:00");
      assert.deepEqual(placesOf(late), [["2027-01-06", 1320, 1440]]);
      assert.equal(formatEventTime(late, "en"), "Wed, Jan 6 22:00 – 24:00");
      assert.deepEqual(placesOf(withWholeDays({ ...late, allDay: true })), [
        ["2027-01-06", "banner"],
      ]);
    });

    inZone("a zero-length event shows, at midnight too", () => {
      const moment = event("2027-01-06T00:00", "2027-01-06T00:00");
      assert.deepEqual(placesOf(moment), [["2027-01-06", 0, 0]]);
      assert.equal(formatEventTime(moment, "ja"), "1/6(水) 0:00");
    });

    inZone("a night shift from the day before the week shows in it", () => {
      const [monday, tuesday] = calendarDays(
        datesFrom("2027-01-04", 7),
        [],
        [shift("2027-01-03", "16:30", "09:30")],
      );
      const [{ start, end, carriedOver }] = monday.shifts;
      assert.deepEqual([start, end, carriedOver], [0, 570, true]);
      assert.deepEqual(tuesday.shifts, []);
    });

    inZone("a week runs across New Year", () => {
      assert.equal(startOfWeek("2027-01-01"), "2026-12-28");
      assert.equal(startOfWeek("2027-01-01", 0), "2026-12-27");
      const watch = event("2026-12-30T22:00", "2027-01-01T01:00");
      assert.deepEqual(placesOf(watch), [
        ["2026-12-30", 1320, 1440],
        ["2026-12-31", "banner"],
        ["2027-01-01", 0, 60],
      ]);
      assert.equal(
        formatEventTime(watch, "ja"),
        "12/30(水) 22:00〜2027年1月1日(金) 1:00",
      );
      assert.deepEqual(datesFrom("2026-12-31", 4).map(kindOfDay), [
        undefined,
        "holiday",
        "saturday",
        "holiday",
      ]);
    });

    inZone(
      "moving the start over the device's clock change keeps the length",
      () => {
        const values = event("2027-03-13T18:30", "2027-03-13T20:00");
        assert.deepEqual(moveStart(values, { date: "2027-03-14" }), {
          startAt: at("2027-03-14T18:30"),
          endAt: at("2027-03-14T20:00"),
        });
      },
    );
  });

for (const [start, end, words, endAt, days] of [
  ["16:30", "09:30", "16:30〜翌9:30", "2027-01-07T09:30", [6, 7]],
  ["22:00", "26:00", "22:00〜翌2:00", "2027-01-07T02:00", [6, 7]],
  ["22:00", "02:00", "22:00〜翌2:00", "2027-01-07T02:00", [6, 7]],
  ["15:00", "24:00", "15:00〜24:00", "2027-01-07T00:00", [6]],
  ["15:00", "00:00", "15:00〜24:00", "2027-01-07T00:00", [6]],
  ["09:00", "09:00", "9:00〜翌9:00", "2027-01-07T09:00", [6, 7]],
  ["25:00", "29:00", "翌1:00〜翌5:00", "2027-01-07T05:00", [7]],
  ["47:00", "02:00", "翌23:00〜翌々2:00", "2027-01-08T02:00", [7, 8]],
])
  test(`a shift from ${start} to ${end} reads ${words}`, () => {
    const each = shift("2027-01-06", start, end);
    assert.equal(formatShiftHours(each, "ja"), words);
    assert.equal(shiftSpan(each).endAt, at(endAt));
    assert.deepEqual(
      calendarDays(datesOfMonth(each.date), [], [each])
        .filter(({ shifts }) => shifts.length > 0)
        .map(({ date }) => Number(date.slice(8))),
      days,
    );
  });

test("a shift written in the small hours reads from the day that shows it", () => {
  const each = shift("2027-01-06", "25:00", "29:00");
  const [{ shifts }] = calendarDays(["2027-01-07"], [], [each]);
  assert.equal(formatShiftHours(each, "ja", shifts[0].daysLater), "1:00〜5:00");
});

test("the morning after a night shift is neither a shift nor a free day", () => {
  const days = calendarDays(
    datesOfMonth("2027-02-01"),
    [],
    [
      shift("2027-01-31", "16:30", "09:30"),
      shift("2027-02-10", "16:30", "09:30"),
      shift("2027-02-20", "15:00", "24:00"),
    ],
  );
  assert.deepEqual(rosterFigures(days), { shifts: 2, overnight: 1, free: 24 });
});

test("last night's shift is under way until it ends", () => {
  const night = shift("2027-01-05", "16:30", "09:30");
  const next = shift("2027-01-07", "07:00", "16:00");
  const upcoming = (time) =>
    upcomingShifts([next, night], Date.parse(at(time)));
  assert.deepEqual(upcoming("2027-01-06T09:29"), [
    { shift: night, underWay: true },
    { shift: next, underWay: false },
  ]);
  assert.deepEqual(upcoming("2027-01-06T09:30"), [
    { shift: next, underWay: false },
  ]);
});

test("holidays include substitutes and the day between two", () => {
  for (const [date, name] of Object.entries({
    "2027-01-11": "成人の日",
    "2027-03-22": "振替休日",
    "2026-05-06": "振替休日",
    "2026-09-22": "休日",
    "2028-09-22": "秋分の日",
    "2050-01-01": "元日",
    "2028-01-03": undefined,
    "2027-12-23": undefined,
    "2051-01-01": undefined,
  }))
    assert.equal(holidayName(date, "ja"), name, date);
  assert.equal(holidayName("2027-01-11", "en"), "Coming of Age Day");
  assert.equal(kindOfDay("2028-01-01"), "holiday");
});

test("00:00 as an end means the end of the day that the event starts", () => {
  const values = event("2027-01-06T22:00", "2027-01-06T23:00");
  const late = { ...values, ...moveEnd(values, { time: "00:00" }) };
  assert.equal(late.endAt, at("2027-01-07T00:00"));
  const allDay = { ...late, allDay: true };
  assert.equal(
    withWholeDays({ ...allDay, ...moveEnd(allDay, { date: "2027-01-08" }) })
      .endAt,
    at("2027-01-08T23:59:59"),
  );
});

test("an end that passes through 00:00 comes back to the starting day", () => {
  const late = event("2027-01-06T22:00", "2027-01-07T00:00");
  for (const [change, end] of [
    [{ time: "23:30" }, "2027-01-06T23:30"],
    [{ time: "02:00" }, "2027-01-07T02:00"],
    [{ date: "2027-01-08" }, "2027-01-08T00:00"],
  ])
    assert.equal(moveEnd(late, change).endAt, at(end));
});

test("moving the start to mend an end before it leaves the end alone", () => {
  const values = event("2027-01-06T14:00", "2027-01-06T11:00");
  assert.deepEqual(moveStart(values, { time: "10:00" }), {
    startAt: at("2027-01-06T10:00"),
    endAt: values.endAt,
  });
});
