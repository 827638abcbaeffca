import assert from "node:assert/strict";
import { test } from "node:test";
import { addDays, japanDate } from "../../src/helpers/japanTime.js";
import { standInFor } from "../../testing/standIn.js";
import { readSampleSeed } from "../seed/sample.js";

const at = (text) => new Date(`${text}+09:00`).toISOString();
const titles = ({ items }) => items.map(({ title }) => title);
const meeting = (more) => ({
  title: "会議",
  startAt: at("2027-01-06T10:00"),
  endAt: at("2027-01-06T11:00"),
  ...more,
});

async function sakura(t, options, now) {
  const standIn = await standInFor(t, options);
  if (now) await standIn.control("clock", { now: at(now) });
  const [staff, approver, admin] = await Promise.all(
    ["staff", "approver", "admin"].map((who) => standIn.signIn("sakura", who)),
  );
  return { standIn, staff, approver, admin };
}

function seedWithShifts(shiftsOf) {
  const seed = readSampleSeed();
  const [location] = seed.locations;
  const staff = location.users.find(({ email }) => email.startsWith("staff@"));
  location.shifts = shiftsOf(staff.id);
  return { seed: { locations: [location] } };
}

test("everyone at the location sees an event; its creator or an administrator changes it", async (t) => {
  const { standIn, staff, approver, admin } = await sakura(t);
  const { id } = await staff.post(
    "/events",
    meeting({ attendeeIds: [approver.user.id] }),
  );
  const path = `/events/${id}`;
  assert.equal((await approver.get(path)).title, "会議");
  assert.equal((await approver.call("PATCH", path, {})).status, 403);
  assert.equal((await approver.call("DELETE", path)).status, 403);
  const outsider = await standIn.signIn("yamato", "admin");
  assert.equal((await outsider.call("GET", path)).status, 404);

  const changed = await admin.patch(path, { place: " 会議室 " });
  assert.deepEqual(
    [changed.place, changed.createdBy, changed.attendeeIds],
    ["会議室", staff.user.id, [approver.user.id]],
  );
  await staff.delete(path);
  assert.equal((await staff.call("GET", path)).status, 404);
});

test("a bad event is refused at its field, and nothing is stored", async (t) => {
  const { standIn, staff } = await sakura(t);
  const outsider = await standIn.signIn("yamato", "staff");
  for (const [wrong, fields] of [
    [{ endAt: at("2027-01-06T09:59") }, { endAt: "end_before_start" }],
    [{ title: "　" }, { title: "required" }],
    [{ title: "あ".repeat(201) }, { title: "too_long" }],
    [{ place: "あ".repeat(201) }, { place: "too_long" }],
    [{ startAt: "2027-02-30T10:00:00Z" }, { startAt: "invalid_date" }],
    [{ endAt: "9999-12-31T23:00:00Z" }, { endAt: "invalid_date" }],
    [{ attendeeIds: [outsider.user.id] }, { attendeeIds: "unknown_person" }],
  ]) {
    const { status, body } = await staff.call(
      "POST",
      "/events",
      meeting(wrong),
    );
    assert.deepEqual([status, body.fields], [422, fields]);
  }
  assert.deepEqual((await staff.get("/events")).items, []);

  const { id } = await staff.post("/events", meeting());
  const { body } = await staff.call("PATCH", `/events/${id}`, {
    startAt: at("2027-01-06T12:00"),
  });
  assert.deepEqual(body.fields, { endAt: "end_before_start" });
});

test("an all-day event covers whole days, and an empty edit leaves it so", async (t) => {
  const { staff } = await sakura(t);
  const event = await staff.post(
    "/events",
    meeting({ allDay: true, endAt: "2027-01-08T08:00:00+09:00" }),
  );
  assert.deepEqual(
    [event.startAt, event.endAt],
    [at("2027-01-06T00:00:00"), at("2027-01-08T23:59:59")],
  );
  assert.deepEqual(await staff.patch(`/events/${event.id}`, {}), event);
  assert.deepEqual(await staff.patch(`/events/${event.id}`, event), event);
});

test("a period lists the events that touch it, and Home mine of today", async (t) => {
  const { staff, admin } = await sakura(t, {}, "2027-02-01T00:30");
  for (const [title, start, end, attendee] of [
    ["ends at midnight", "2027-01-31T22:00", "2027-02-01T00:00"],
    ["overnight", "2027-01-31T23:00", "2027-02-01T00:01", staff],
    ["no length", "2027-02-01T00:00", "2027-02-01T00:00"],
    ["not mine", "2027-02-01T10:00", "2027-02-01T11:00", admin],
    ["tomorrow", "2027-02-02T00:00", "2027-02-02T01:00"],
  ])
    await admin.post("/events", {
      title,
      startAt: at(start),
      endAt: at(end),
      attendeeIds: attendee ? [attendee.user.id] : [],
    });
  for (const period of [
    "from=2027-02-01&to=2027-02-01",
    `from=${at("2027-02-01T00:00")}&to=${at("2027-02-02T00:00")}`,
  ])
    assert.deepEqual(titles(await staff.get(`/events?${period}`)), [
      "overnight",
      "no length",
      "not mine",
    ]);
  const { events } = await staff.get("/dashboard");
  assert.deepEqual(
    [titles(events), events.total],
    [["overnight", "no length"], 2],
  );
  assert.equal((await staff.call("GET", "/events?from=soon")).status, 422);
});

test("a crowded morning leaves room on Home for the evening's event", async (t) => {
  const { staff } = await sakura(t, {}, "2027-01-06T17:00");
  const add = (title, hour) =>
    staff.post("/events", {
      title,
      startAt: at(`2027-01-06T${hour}:00`),
      endAt: at(`2027-01-06T${hour}:30`),
    });
  for (let count = 0; count < 20; count += 1) await add("morning", "09");
  await add("evening", "18");
  const { events } = await staff.get("/dashboard");
  assert.deepEqual([titles(events).at(-1), events.total], ["evening", 21]);
});

test("attendees hear of an invitation, a change and a cancellation; the actor never does", async (t) => {
  const { staff, approver, admin } = await sakura(t);
  const reasons = () =>
    Promise.all(
      [staff, approver, admin].map(async (account) =>
        (await account.get("/notifications")).items
          .map(({ reason }) => reason)
          .join(),
      ),
    );
  const { id } = await staff.post(
    "/events",
    meeting({ attendeeIds: [staff.user.id, approver.user.id] }),
  );
  const path = `/events/${id}`;
  await staff.patch(path, { title: "会議" });
  assert.deepEqual(await reasons(), ["", "invited", ""]);
  await staff.patch(path, { endAt: at("2027-01-06T12:00") });
  assert.deepEqual(await reasons(), ["", "changed", ""]);
  await staff.patch(path, { attendeeIds: [admin.user.id] });
  assert.deepEqual(await reasons(), ["", "cancelled", "invited"]);
  await staff.delete(path);
  assert.deepEqual(await reasons(), ["", "cancelled", "cancelled"]);
});

test("shifts are their owner's, and Home has the current and the next", async (t) => {
  const options = seedWithShifts((userId) => [
    { userId, date: "2027-01-04", startTime: "07:00", endTime: "16:00" },
    { userId, date: "2027/1/5", startTime: "１６：３０", endTime: " 9:30" },
    { userId, date: "2027-01-09", startTime: "22:00", endTime: "26:00" },
    { userId, date: "2027-01-10", startTime: "22:00", endTime: "26:00" },
  ]);
  const { staff, admin } = await sakura(t, options, "2027-01-06T09:00");
  const hours = ({ items }) =>
    items.map((each) => `${each.date} ${each.startTime} ${each.endTime}`);
  const expected = ["2027-01-05 16:30 09:30", "2027-01-09 22:00 26:00"];
  assert.deepEqual(hours((await staff.get("/dashboard")).shifts), expected);
  assert.deepEqual(
    hours(await staff.get("/shifts?from=2027-01-05&to=2027-01-09")),
    expected,
  );
  assert.deepEqual((await admin.get("/shifts")).items, []);
});

test("a bad shift refuses the seed, naming the field", async (t) => {
  const good = { date: "2027-01-05", startTime: "09:00", endTime: "18:00" };
  const stranger = "00000009-0002-4000-8000-000000000001";
  for (const [shiftsOf, message] of [
    [(userId) => [{ ...good, userId, endTime: "48:00" }], /shifts\.0\.endTime/],
    [() => [{ ...good, userId: stranger }], /shifts\.0\.userId: no such user/],
    [(userId) => Array(2).fill({ ...good, userId }), /shifts\.1.*listed twice/],
  ])
    await assert.rejects(standInFor(t, seedWithShifts(shiftsOf)), message);
});

test("the sample roster gives a day the same shift whenever it is read", () => {
  const shiftsOfFebruary = (today) =>
    readSampleSeed(today).locations[0].shifts.filter(({ date }) =>
      date.startsWith("2027-02"),
    );
  assert.ok(shiftsOfFebruary("2027-01-06").length > 20);
  assert.deepEqual(
    shiftsOfFebruary("2027-01-06"),
    shiftsOfFebruary("2027-02-17"),
  );
});

test("the demo has events today and shifts ahead", async (t) => {
  const visitor = await (await standInFor(t)).signIn("demo");
  const { events, shifts } = await visitor.get("/dashboard");
  assert.ok(events.total > 0);
  assert.ok(shifts.items[0].date <= addDays(japanDate(Date.now()), 3));
});
