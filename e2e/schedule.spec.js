import { readSampleSeed } from "../stand-in/seed/sample.js";
import { expect, test } from "./fixtures.js";

const at = (text) => new Date(`${text}+09:00`).toISOString();
const event = (title, start, end, more) => ({
  title,
  startAt: at(start),
  endAt: at(end),
  ...more,
});

async function openSchedule(phone, now = "2027-01-06T09:10") {
  await phone.page.clock.setSystemTime(at(now));
  await phone.signIn("sakura", "staff");
  await phone.tab("Schedule").click();
  return phone;
}

const choose = (phone, name) => phone.role("radio", name).click();
const stored = async (account) => (await account.get("/events")).items;

async function swipe(phone, from, to, y = 600) {
  await phone.page.mouse.move(from, y);
  await phone.page.mouse.down();
  await phone.page.mouse.move(to, y, { steps: 8 });
  await phone.page.mouse.up();
}

test("an event is created in a free slot, edited, duplicated and deleted", async ({
  phone,
  standIn,
}) => {
  const staff = await standIn.signIn("sakura", "staff");
  await openSchedule(phone);
  const slots = phone.page.getByTestId("free-slots-2027-01-06");
  const hour = (await slots.boundingBox()).height / 24;
  await slots.tap({ position: { x: 100, y: hour * 10.7 } });
  await expect(phone.field("Start time")).toHaveValue("10:30");
  await phone.field("Title").fill("担当者会議");
  await phone.field("Place").fill("会議室");
  await phone.press("Save");

  await phone.press("担当者会議, 10:30 – 11:30, 会議室");
  await phone.press("Edit");
  await phone.field("Start time").fill("13:00");
  await expect(phone.field("End time")).toHaveValue("14:00");
  await phone.field("End time").fill("12:00");
  await phone.press("Save");
  await expect(
    phone.text("The end must not be before the start."),
  ).toBeVisible();
  await phone.press("2 hr");
  await phone.press("Save");
  await expect(phone.text("Wed, Jan 6 13:00 – 15:00")).toBeVisible();

  await phone.press("Duplicate");
  await phone.field("Start date").fill("2027-01-07");
  await phone.press("Save");
  await expect(phone.text("Thu, Jan 7 13:00 – 15:00")).toBeVisible();
  expect(await stored(staff)).toHaveLength(2);

  await phone.press("Delete");
  await phone.page
    .getByRole("dialog")
    .getByRole("button", { name: "Delete" })
    .click();
  await expect(phone.button(/^担当者会議, 13:00/)).toBeVisible();
  expect(await stored(staff)).toMatchObject([
    { startAt: at("2027-01-06T13:00") },
  ]);
});

test("the form warns of a booked attendee, asks before leaving and keeps its words offline", async ({
  phone,
  standIn,
}) => {
  const admin = await standIn.signIn("sakura", "admin");
  await admin.post(
    "/events",
    event("面接", "2027-01-06T10:30", "2027-01-06T11:30", {
      attendeeIds: [admin.user.id],
    }),
  );
  await openSchedule(phone);
  await phone.press("New event");
  await phone.field("Title").fill("打ち合わせ");
  await phone.press(/^Attendees/);
  await phone.role("checkbox", /見本 和子/).click();
  await phone.press("Done (2)");
  const warning = phone.text("見本 和子: 面接, 10:30 – 11:30");
  await expect(warning).toBeVisible();
  await phone.press("30 min");
  await expect(warning).toBeHidden();

  await phone.press("Back");
  await phone.press("Keep editing");
  await phone.goOffline();
  await phone.press("Save");
  await expect(phone.text("Needs connection")).toBeVisible();
  await phone.goOnline();
  await expect(phone.text("Offline")).toBeHidden();
  await phone.press("Save");
  await expect(phone.button(/^打ち合わせ, 10:00 – 10:30/)).toBeVisible();
  expect((await admin.get("/notifications")).items).toMatchObject([
    { reason: "invited", title: "打ち合わせ" },
  ]);
});

test("another user's event arrives, changes and goes live, and is read-only", async ({
  phone,
  standIn,
}) => {
  const admin = await standIn.signIn("sakura", "admin");
  await openSchedule(phone);
  await choose(phone, "Everyone");
  const { id } = await admin.post(
    "/events",
    event("面接", "2027-01-06T10:00", "2027-01-06T11:00", {
      attendeeIds: [admin.user.id],
    }),
  );
  await expect(phone.button(/^面接/)).toBeVisible();
  await choose(phone, "Mine");
  await expect(phone.button(/^面接/)).toBeHidden();
  await choose(phone, "Everyone");
  await phone.press(/^面接/);
  await expect(phone.button("Duplicate")).toBeVisible();
  await expect(phone.button(/^(Edit|Delete)$/)).toHaveCount(0);
  await admin.patch(`/events/${id}`, { title: "二次面接" });
  await expect(phone.role("heading", "二次面接")).toBeVisible();
  await admin.delete(`/events/${id}`);
  await expect(phone.text("No longer available")).toBeVisible();
});

test("swipes, steps and the month sheet move through days and weeks, and the next week opens offline", async ({
  phone,
  standIn,
}) => {
  const admin = await standIn.signIn("sakura", "admin");
  for (const each of [
    event("研修", "2027-01-06T07:00", "2027-01-06T18:00"),
    event("往診", "2027-01-13T10:00", "2027-01-13T11:00"),
    event("面談", "2027-01-13T10:30", "2027-01-13T11:30"),
  ])
    await admin.post("/events", each);
  await openSchedule(phone);
  const chosen = phone.page.getByRole("button", { pressed: true });
  await expect(phone.button(/^研修/)).toBeVisible();
  await swipe(phone, 320, 120);
  await expect(chosen).toHaveAccessibleName("Thu 7 January");
  await swipe(phone, 120, 320);
  await expect(chosen).toHaveAccessibleName(/6 January.*Today/);
  const tiles = await phone.page.getByTestId("day-tiles").boundingBox();
  await swipe(phone, 320, 120, tiles.y + tiles.height / 2);
  await expect(chosen).toHaveAccessibleName(/^Wed 13 January/);
  await phone.press(/Choose a date/);
  await phone.press("Next month");
  await phone.press("Thu, February 11, National Foundation Day");
  await expect(chosen).toHaveAccessibleName(/^Thu 11 February/);
  await phone.press("Today");

  await choose(phone, "Week");
  await phone.page.waitForFunction(() =>
    Object.values(localStorage).join().includes("往診"),
  );
  await phone.goOffline();
  await phone.restart();
  await phone.tab("Schedule").click();
  await phone.press("Next week");
  await phone.press("往診, 面談, Wed, Jan 13, 10:00");
  await phone.press(/^面談/);
  await expect(phone.text("Wed, Jan 13 10:30 – 11:30")).toBeVisible();
  await phone.press("Back");
  for (let weeks = 0; weeks < 10; weeks += 1)
    await phone.press("Previous week");
  await expect(phone.text(/^Needs connection/)).toBeVisible();
});

test.describe("with a night shift before New Year's week", () => {
  const seed = readSampleSeed();
  const [sakura] = seed.locations;
  sakura.shifts = [
    {
      userId: sakura.users.find(({ email }) => email.startsWith("staff@")).id,
      date: "2026-12-27",
      startTime: "16:30",
      endTime: "09:30",
      note: "夜勤",
    },
  ];
  test.use({ standInOptions: { seed } });

  for (const timezoneId of ["Asia/Tokyo", "UTC", "America/Los_Angeles"])
    test(`the screens show Japan's days in ${timezoneId}`, async ({
      newPhone,
      standIn,
    }) => {
      const staff = await standIn.signIn("sakura", "staff");
      await staff.post(
        "/events",
        event("巡回", "2027-01-01T00:30", "2027-01-01T01:30"),
      );
      await staff.post(
        "/events",
        event("夜警", "2026-12-31T22:00", "2027-01-01T00:00"),
      );
      await staff.post(
        "/events",
        event("休業", "2026-12-29T09:00", "2026-12-31T09:00", { allDay: true }),
      );
      const before = await stored(staff);
      const phone = await openSchedule(
        await newPhone({ timezoneId }),
        "2027-01-01T00:30",
      );
      await expect(
        phone.button("Fri 1 January, New Year's Day, 1 event, Today"),
      ).toBeVisible();
      await expect(phone.button("巡回, 0:30 – 1:30")).toBeVisible();
      await expect(phone.text("JST")).toHaveCount(
        timezoneId === "Asia/Tokyo" ? 0 : 1,
      );

      await choose(phone, "Week");
      await expect(phone.text("Until 9:30")).toBeVisible();
      await expect(phone.button("夜警, Thu, Dec 31 22:00 – 24:00")).toHaveCount(
        1,
      );
      await expect(phone.button("休業, All day")).toHaveCount(3);
      await phone.press("休業, All day");
      await phone.press("Edit");
      await expect(phone.field("End date")).toHaveValue("2026-12-31");
      await phone.press("Save");
      await expect(phone.text("Event saved")).toBeVisible();
      expect(await stored(staff)).toEqual(before);

      await phone.press("Back");
      await phone.openFromMore(/^Work schedule/);
      await expect(phone.text("No shifts this month")).toBeVisible();
      await phone.press("Previous month");
      const day = (date) => phone.page.getByTestId(`roster-${date}`);
      await expect(day("2026-12-27")).toContainText("夜勤16:30 – 9:30 (+1)");
      await expect(day("2026-12-28")).toContainText("until 9:30");
    });
});

test("a slow save leaves the screen alone once its form is closed, and offers the event", async ({
  phone,
}) => {
  await openSchedule(phone);
  let answer;
  const reply = new Promise((resolve) => (answer = resolve));
  await phone.page.route("**/api/events", async (route) => {
    await reply;
    await route.continue();
  });
  await phone.press("New event");
  await phone.field("Title").fill("棚卸し");
  await phone.press("Save");
  await phone.press("Back");
  await phone.press("Discard");
  await phone.openFromMore(/^Work schedule/);
  answer();
  await phone.press("View");
  await expect(phone.role("heading", "棚卸し")).toBeVisible();
  await phone.press("Back");
  await expect(phone.role("heading", "Work schedule")).toBeVisible();
});

test("a day whose shifts did not load does not pass for a day off", async ({
  phone,
}) => {
  await phone.page.route("**/api/shifts?*", (route) => route.abort());
  await openSchedule(phone);
  await expect(
    phone.text(/^Needs connection. Events and shifts/),
  ).toBeVisible();
});

test("the grid opens with the present in view on a small phone", async ({
  newPhone,
}) => {
  const phone = await newPhone({ viewport: { width: 320, height: 568 } });
  await openSchedule(phone, "2027-01-06T14:55");
  for (const view of ["Day", "Week"]) {
    await choose(phone, view);
    await expect(phone.page.getByTestId("now-line")).toBeInViewport();
  }
});

test("a start and an end are kept and sent as a pair", async ({
  phone,
  standIn,
}) => {
  const staff = await standIn.signIn("sakura", "staff");
  await openSchedule(phone);
  await phone.press("Next day");
  await phone.press("New event");
  await phone.field("Title").fill("棚卸し");
  await phone.press("2 hr");
  await phone.page.waitForFunction(
    (end) => Object.values(localStorage).join().includes(end),
    at("2027-01-07T11:00"),
  );
  await phone.restart();
  await phone.tab("Schedule").click();
  await phone.press("New event");
  await expect(phone.field("Start date")).toHaveValue("2027-01-07");
  await phone.press("Save");

  await phone.press("View");
  await phone.press("Edit");
  await phone.press("30 min");
  const [{ id }] = await stored(staff);
  await staff.patch(
    `/events/${id}`,
    event("期末棚卸し", "2027-01-04T09:00", "2027-01-04T11:00"),
  );
  await phone.press("Save");
  await expect(phone.text("Thu, Jan 7 9:00 – 9:30")).toBeVisible();
  await expect(phone.role("heading", "期末棚卸し")).toBeVisible();
});
