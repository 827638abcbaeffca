import { expect, test } from "./fixtures.js";

const WEDNESDAY = "2027-01-06T03:00:00Z";

const row = (phone, title) => phone.button(new RegExp(`^${title}`));

async function drag(phone, title, distance) {
  const { mouse } = phone.page;
  await row(phone, title).hover();
  const { x, y, width, height } = await row(phone, title).boundingBox();
  await mouse.down();
  await mouse.move(x + width / 2 + distance, y + height / 2, { steps: 8 });
}

async function swipe(phone, title, distance) {
  await drag(phone, title, distance);
  await phone.page.mouse.up();
}

async function expectCounts(phone, ...names) {
  for (const name of names) await expect(phone.role("tab", name)).toBeVisible();
}

test("a task is created, edited and deleted", async ({ phone, standIn }) => {
  const staff = await standIn.signIn("sakura", "staff");
  await phone.signIn("sakura", "staff");
  await phone.openFromMore("Tasks");
  await phone.press("New task");
  await phone.field("Title").fill("あ".repeat(201));
  await phone.press("Save");
  await expect(phone.text("Use 200 characters or fewer.")).toBeVisible();
  await phone.field("Title").fill("　備品を発注する ");
  await phone.field("Description").fill("手袋とマスク");
  await phone.press("Today");
  await phone.press("Save");

  await row(phone, "備品を発注する").click();
  await expect(phone.text("手袋とマスク")).toBeVisible();
  await phone.press("Edit");
  await phone.field("Title").fill("備品を受け取る");
  await phone.role("radio", "High").click();
  await phone.press(/^Assignee/);
  await phone.page.getByRole("dialog").getByText("仮屋 美咲").click();
  await phone.press("Save");
  await expect(phone.role("heading", "備品を受け取る")).toBeVisible();
  await expect(phone.text("仮屋 美咲")).toBeVisible();
  expect((await staff.get("/tasks")).items).toMatchObject([
    { title: "備品を受け取る", description: "手袋とマスク", priority: "high" },
  ]);

  await phone.press("Delete");
  await expect(phone.text("Delete this task?")).toBeVisible();
  await phone.press("Delete");
  await expect(phone.text("Nothing to do")).toBeVisible();
  expect((await staff.get("/tasks")).items).toEqual([]);
});

test("swipes made offline survive a restart and are then replayed", async ({
  phone,
  standIn,
}) => {
  const staff = await standIn.signIn("sakura", "staff");
  for (const title of ["点検", "発注", "掲示"])
    await staff.post("/tasks", { title });
  await phone.signIn("sakura", "staff");
  await phone.openFromMore("Tasks");
  await expectCounts(phone, "To do 3");
  await phone.page.waitForFunction(() =>
    ["todo", "doing", "done"].every((status) =>
      Object.keys(localStorage).some((key) =>
        key.includes(`"scope":"mine","status":"${status}"`),
      ),
    ),
  );
  await phone.goOffline();

  await swipe(phone, "掲示", 40);
  await swipe(phone, "点検", 150);
  await expectCounts(phone, "To do 2", "Done 1");
  await phone.press("Undo");
  await expectCounts(phone, "To do 3", "Done");
  await swipe(phone, "発注", -150);
  await expectCounts(phone, "To do 2", "Doing 1");

  await phone.restart();
  await phone.openFromMore("Tasks");
  await expectCounts(phone, "To do 2", "Doing 1");
  await phone.field("Search").fill("点");
  await expectCounts(phone, "To do 1", "Doing");
  await row(phone, "点検").click();
  await phone.role("radio", "Done").click();
  await expect(phone.text(/will be sent when you are back/)).toBeVisible();
  expect((await staff.get("/tasks?status=todo")).total).toBe(3);

  await phone.goOnline();
  await expect
    .poll(async () =>
      Object.fromEntries(
        (await staff.get("/tasks")).items.map((task) => [
          task.title,
          task.status,
        ]),
      ),
    )
    .toEqual({ 点検: "done", 発注: "doing", 掲示: "todo" });
});

test("a colleague's changes arrive live, with only the controls that I may use", async ({
  phone,
  standIn,
}) => {
  const staff = await standIn.signIn("sakura", "staff");
  const manager = await standIn.signIn("sakura", "approver");
  await phone.signIn("sakura", "staff");
  await phone.openFromMore("Tasks");
  await phone.press("Everyone");
  await expect(phone.text("Nothing to do")).toBeVisible();

  const { id } = await manager.post("/tasks", { title: "シフト表を作る" });
  await expect(row(phone, "シフト表を作る.*仮屋 美咲")).toBeVisible();
  await expect(phone.button(/^Mark as done/)).toHaveCount(0);
  await row(phone, "シフト表").click();
  await expect(phone.text(/^Only its assignee/)).toBeVisible();
  await expect(phone.button("Edit")).toHaveCount(0);

  await manager.patch(`/tasks/${id}`, { assigneeId: staff.user.id });
  await expect(phone.button("Edit")).toBeVisible();
  await expect(phone.button("Delete")).toHaveCount(0);

  await manager.delete(`/tasks/${id}`);
  await expect(phone.text("No longer available")).toBeVisible();
});

test("open tasks are grouped by their due date in Japan", async ({
  newPhone,
  standIn,
}) => {
  await standIn.control("clock", { now: WEDNESDAY });
  const staff = await standIn.signIn("sakura", "staff");
  for (const day of ["11", "10", "06", "05"])
    await staff.post("/tasks", {
      title: `作業${day}`,
      dueDate: `2027-01-${day}`,
    });
  const phone = await newPhone({ timezoneId: "America/Los_Angeles" });
  await phone.page.clock.setFixedTime(WEDNESDAY);
  await phone.signIn("sakura", "staff");
  await phone.openFromMore("Tasks");

  const expected = [
    ["Overdue", "作業05"],
    ["Today", "作業06"],
    ["This week", "作業10"],
    ["Later", "作業11"],
  ].flatMap(([heading, title]) => [
    phone.role("heading", heading),
    row(phone, title),
  ]);
  await expect(async () => {
    const tops = [];
    for (const each of expected) tops.push((await each.boundingBox()).y);
    expect(tops).toEqual([...new Set(tops)].sort((a, b) => a - b));
  }).toPass();
});

test("a double tap ticks one task, not also the one that takes its place", async ({
  phone,
  standIn,
}) => {
  const staff = await standIn.signIn("sakura", "staff");
  for (const title of ["A", "B", "C"]) await staff.post("/tasks", { title });
  await phone.signIn("sakura", "staff");
  await phone.openFromMore("Tasks");
  await phone.button("Mark as done: A").hover();
  const { x, y } = await phone.button("Mark as done: A").boundingBox();
  const start = Date.now() / 1000;
  const tapAfter = (seconds) =>
    phone.tapAt({ x: x + 22, y: y + 22 }, start + seconds);

  await tapAfter(0);
  await expectCounts(phone, "Done 1");
  await tapAfter(0.2);
  await phone.press("Move to Doing: C");
  await expectCounts(phone, "To do 1", "Doing 1", "Done 1");
  await tapAfter(1);
  await expectCounts(phone, "Done 2");
});

test("a swipe on a task that leaves the list meanwhile changes no other", async ({
  phone,
  standIn,
}) => {
  const staff = await standIn.signIn("sakura", "staff");
  const { id } = await staff.post("/tasks", { title: "点検" });
  await phone.signIn("sakura", "staff");
  await phone.openFromMore("Tasks");
  await drag(phone, "点検", 150);
  await standIn.control("faults", { path: "/tasks?", delay: 300, times: 3 });
  await staff.delete(`/tasks/${id}`);
  await staff.post("/tasks", { title: "発注" });
  await expect(row(phone, "発注")).toBeAttached();
  await expect(row(phone, "点検")).toHaveCount(0);
  await phone.page.mouse.up();

  await phone.field("Search").fill("なし");
  await expectCounts(phone, "To do");
  await phone.field("Search").fill("");
  await expectCounts(phone, "To do 1", "Done");
});
