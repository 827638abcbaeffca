import { readSampleSeed } from "../stand-in/seed/sample.js";
import { instantAt } from "../src/helpers/japanTime.js";
import { expect, test } from "./fixtures.js";

const storedOnDisk = (phone, ...texts) =>
  phone.page.waitForFunction(
    (wanted) =>
      wanted.every((text) =>
        Object.values(localStorage).some((value) => value.includes(text)),
      ),
    texts,
  );

test("an empty location invites a first task or event, and fills live", async ({
  phone,
  standIn,
}) => {
  await phone.signIn("hajime", "staff");
  await phone.press(/^Add an event/);
  await expect(phone.role("heading", "New event")).toBeVisible();
  await phone.press("Back");
  await expect(phone.button(/^Add a task/)).toBeVisible();

  const staff = await standIn.signIn("hajime", "staff");
  const admin = await standIn.signIn("hajime", "admin");
  await admin.post("/tasks", {
    title: "名札を作る",
    assigneeId: staff.user.id,
    dueDate: "2020-01-01",
  });
  await expect(phone.button(/^名札を作る.*Overdue/)).toBeVisible();
  await expect(phone.button("Unread notifications 1")).toBeVisible();
  await expect(phone.button(/^Add a task/)).toHaveCount(0);
});

test("each card opens its module and each row its record", async ({
  phone,
}) => {
  await phone.signIn("demo");
  const heading = (name) =>
    phone.page.getByRole("heading", { name, exact: true, level: 1 });
  for (const [button, title] of [
    ["Notifications", "Notifications"],
    [/^Unread notifications \d/, "Notifications"],
    [/^Open tasks \d/, "Tasks"],
    [/^(On shift|Next shift)/, "Work schedule"],
    [/^家族会の案内状/, "Task"],
    [/^実習生の受け入れ/, "Event"],
  ]) {
    await phone.press(button);
    await expect(heading(title)).toBeVisible();
    await phone.press("Back");
  }
  for (const [button, tab] of [
    [/^Today's events \d/, "Schedule"],
    [/^Pending approvals \d/, "Approvals"],
  ]) {
    await phone.press(button);
    await expect(phone.tab(tab)).toHaveAttribute("aria-selected", "true");
    await phone.tab("Home").click();
  }
});

test("a task ticked on Home stays done through refetches until it is sent", async ({
  phone,
  standIn,
}) => {
  const staff = await standIn.signIn("hajime", "staff");
  const add = (title) => staff.post("/tasks", { title, dueDate: "2020-01-01" });
  const { id } = await add("点検");
  await phone.signIn("hajime", "staff");
  await standIn.control("faults", { method: "PATCH", status: 503, times: 99 });
  await phone.press("Mark as done: 点検");
  await expect(phone.button("Open tasks 0")).toBeVisible();

  await add("発注");
  await expect(phone.button(/^発注/)).toBeVisible();
  await expect(phone.button("Open tasks 1")).toBeVisible();
  await expect(phone.button(/^点検/)).toHaveCount(0);

  await standIn.control("clear-faults");
  await phone.restart();
  await expect
    .poll(async () => (await staff.get(`/tasks/${id}`)).status)
    .toBe("done");
  await expect(phone.button("Open tasks 1")).toBeVisible();
});

test.describe("at midnight in Japan", () => {
  const EVE = "2027-01-31";
  const FIRST = "2027-02-01";
  const seed = readSampleSeed();
  const hajime = seed.locations.find(({ code }) => code === "hajime");
  const userId = hajime.users.find(({ role }) => role === "staff").id;
  hajime.shifts = [
    { userId, date: EVE, startTime: "16:30", endTime: "09:30", note: "夜勤" },
    { userId, date: "2027-02-02", startTime: "25:00", endTime: "29:00" },
  ];
  test.use({ standInOptions: { seed } });

  for (const [timezoneId, signal] of [
    ["Asia/Tokyo", "online"],
    ["UTC", "online"],
    ["America/Los_Angeles", "offline"],
  ])
    test(`Home rolls over on a phone in ${timezoneId}, ${signal}`, async ({
      newPhone,
      standIn,
    }) => {
      const evening = instantAt(EVE, "23:55");
      await standIn.control("clock", { now: evening });
      const staff = await standIn.signIn("hajime", "staff");
      await staff.post("/tasks", { title: "七日後", dueDate: "2027-02-08" });
      await staff.post("/tasks", { title: "八日後", dueDate: "2027-02-09" });
      for (const [title, date, start, end] of [
        ["夜間巡回", EVE, "22:00", "24:00"],
        ["申し送り", FIRST, "09:00", "09:30"],
      ])
        await staff.post("/events", {
          title,
          startAt: instantAt(date, start),
          endAt: instantAt(date, end),
        });
      const phone = await newPhone({ timezoneId });
      await phone.page.clock.install({ time: evening });
      await phone.restart();
      await phone.signIn("hajime", "staff");
      await expect(phone.button(/^夜間巡回/)).toBeVisible();
      await expect(phone.button("Open tasks 0")).toBeVisible();

      await storedOnDisk(phone, "八日後", "申し送り");
      if (signal === "offline") await phone.goOffline();
      await standIn.control("clock", { now: instantAt(FIRST, "00:01") });
      await phone.page.clock.fastForward("06:00");

      await expect(phone.text(/^Mon, February 1/)).toBeVisible();
      await expect(phone.button(/^申し送り/)).toBeVisible();
      await expect(phone.button(/^七日後/)).toBeVisible();
      await expect(phone.button(/^(夜間巡回|八日後)/)).toHaveCount(0);
      await expect(phone.button(/^On shift · Yesterday · 夜勤/)).toBeVisible();

      await phone.page.clock.fastForward("10:00:00");
      await expect(
        phone.button(/^Next shift · Wed, Feb 3\s*1:00 – 5:00/),
      ).toBeVisible();
    });
});
