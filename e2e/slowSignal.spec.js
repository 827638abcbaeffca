import { alertsReady } from "../testing/alerts.js";
import { talker } from "../testing/chat.js";
import { upload } from "../testing/uploads.js";
import { approvalsOf, startExpenses } from "./approvalSteps.js";
import { expect, test } from "./fixtures.js";

// Holds the next matching request until the function that it resolves to is called.
async function holdNext({ page }, method, path) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  let taken = false;
  await page.route(`**/api${path}`, async (route) => {
    if (!taken && route.request().method() === method) {
      taken = true;
      await released;
    }
    await route.fallback();
  });
  return release;
}

// The server applies the write, and the phone hears nothing, however often the browser repeats it.
async function saveUnheard(phone, standIn, method) {
  await standIn.control("faults", {
    method,
    path: "/tasks",
    dropReply: true,
    times: 9,
  });
  await phone.press("Save");
  await expect(phone.text("Needs connection")).toBeVisible();
  await standIn.control("clear-faults");
  await expect(phone.text(/^Offline/)).toHaveCount(0);
}

async function editTask(phone, standIn, title) {
  const staff = await standIn.signIn("sakura", "staff");
  const { id } = await staff.post("/tasks", { title });
  await phone.signIn("sakura", "staff");
  await phone.openFromMore("Tasks");
  await phone.press(new RegExp(`^${title}`));
  await phone.press("Edit");
  return { staff, id };
}

const titlesOf = async (account) =>
  (await account.get("/tasks")).items.map(({ title }) => title).sort();

for (const [answer, titles] of [
  ["Save this as a new one", ["一つ目", "二つ目"]],
  ["Replace the earlier one", ["二つ目"]],
])
  test(`typing over a task whose reply was lost asks first: ${answer}`, async ({
    phone,
    standIn,
  }) => {
    const staff = await standIn.signIn("sakura", "staff");
    await phone.signIn("sakura", "staff");
    await phone.press("New task");
    await phone.field("Title").fill("一つ目");
    await saveUnheard(phone, standIn, "POST");
    await phone.restart();
    await phone.press("New task");
    await phone.field("Title").fill("二つ目");
    await phone.press("Save");
    await phone.press(new RegExp(`^${answer}`));
    await expect(phone.text("Task created")).toBeVisible();
    expect(await titlesOf(staff)).toEqual(titles);
  });

test("an edit whose reply was lost can be changed back", async ({
  phone,
  standIn,
}) => {
  const { staff } = await editTask(phone, standIn, "元の題");
  await phone.field("Title").fill("別の題");
  await saveUnheard(phone, standIn, "PATCH");
  await phone.field("Title").fill("元の題");
  await phone.press("Save");
  await expect(phone.text("Task saved")).toBeVisible();
  expect(await titlesOf(staff)).toEqual(["元の題"]);
});

test("what is typed during a save stays, and joins the same task", async ({
  phone,
  standIn,
}) => {
  const staff = await standIn.signIn("sakura", "staff");
  await phone.signIn("sakura", "staff");
  await phone.press("New task");
  await phone.field("Title").fill("発注");
  const release = await holdNext(phone, "POST", "/tasks");
  await phone.press("Save");
  await phone.field("Description").fill("手袋も");
  release();
  await expect(phone.text(/^Saved, except/)).toBeVisible();
  await phone.press("Save");
  await expect(phone.text("Task created")).toBeVisible();
  expect((await staff.get("/tasks")).items).toMatchObject([
    { title: "発注", description: "手袋も" },
  ]);
});

async function withTwoFiles(phone, standIn) {
  const staff = await standIn.signIn("sakura", "staff");
  for (const name of ["a.txt", "b.txt"]) await upload(staff, name, "x");
  await phone.signIn("sakura", "staff");
  await phone.openFromMore(/^Files/);
  return async () => (await staff.get("/files")).items.map(({ name }) => name);
}

test("a second delete waits for the first", async ({ phone, standIn }) => {
  const names = await withTwoFiles(phone, standIn);
  const release = await holdNext(phone, "DELETE", "/files/*");
  for (const name of ["a.txt", "b.txt"]) {
    await phone.press(`Actions: ${name}`);
    await phone.press("Delete");
    await phone.text(/^Delete this file/).waitFor();
    await phone.press("Delete");
    await expect(phone.page.getByRole("dialog")).toHaveCount(0);
  }
  release();
  await expect.poll(names).toEqual([]);
});

test("a late rename leaves the next dialog alone", async ({
  phone,
  standIn,
}) => {
  const names = await withTwoFiles(phone, standIn);
  const release = await holdNext(phone, "PATCH", "/files/*");
  await phone.press("Actions: a.txt");
  await phone.press("Rename");
  await phone.field("File name").fill("c");
  await phone.press("Save");
  await expect(phone.field("File name")).not.toBeEditable();
  await phone.page.keyboard.press("Escape");
  await phone.press("Actions: b.txt");
  await phone.press("Rename");
  await phone.field("File name").fill("d");
  release();
  await phone.page.getByText("c.txt", { exact: true }).waitFor();
  await phone.press("Save");
  await expect.poll(names).toEqual(["c.txt", "d.txt"]);
});

async function withTwoRooms(phone, standIn) {
  const [staff, approver] = await Promise.all(
    ["staff", "approver"].map((who) => talker(standIn, who)),
  );
  const rooms = [
    await staff.startRoom("一班", approver),
    await staff.startRoom("二班", approver),
  ];
  await phone.signIn("sakura", "staff");
  await phone.tab("Chat").click();
  await phone.press(/^一班/);
  return { approver, rooms };
}

test("leaving a room slowly does not close the next one", async ({
  phone,
  standIn,
}) => {
  await withTwoRooms(phone, standIn);
  const release = await holdNext(phone, "PATCH", "/rooms/*");
  await phone.press("Room details");
  await phone.press("Leave room");
  await phone.press("Leave");
  await phone.page.keyboard.press("Escape");
  await phone.press("Back");
  await phone.press("Back");
  await phone.press(/^二班/);
  release();
  await expect(phone.page.getByText("一班")).toHaveCount(0);
  await phone.field("Message").fill("まだここ");
});

test("a room opened again by an alert shares one draft", async ({
  phone,
  standIn,
}) => {
  const { approver, rooms } = await withTwoRooms(phone, standIn);
  await phone.field("Message").fill("前半");
  await phone.press("Room details");
  await alertsReady(standIn, "sakura");
  await approver.say(rooms[0].id, "見て");
  await phone.press("Open");
  await expect(phone.field("Message")).toHaveValue("前半");
  await phone.field("Message").fill("前半と後半");
  await phone.press("Back");
  await phone.press("Back");
  await expect(phone.field("Message")).toHaveValue("前半と後半");
});

test("a room's rename that fails late is told, and leaves the next sheet open", async ({
  phone,
  standIn,
}) => {
  await withTwoRooms(phone, standIn);
  const release = await holdNext(phone, "PATCH", "/rooms/*");
  await standIn.control("faults", {
    method: "PATCH",
    status: 500,
    error: "server_error",
  });
  await phone.press("Room details");
  await phone.press(/^Rename/);
  await phone.page.getByRole("dialog").getByRole("textbox").fill("三班");
  await phone.press("Save");
  await phone.page.keyboard.press("Escape");
  await phone.press(/^Add people/);
  release();
  const failure = /^The server had a problem/;
  await expect(phone.text(failure)).toBeVisible();
  await expect(phone.page.getByRole("dialog")).toBeVisible();
  await expect(phone.page.getByRole("dialog").getByText(failure)).toHaveCount(
    0,
  );
});

test("an application cannot be changed while it is sent", async ({ phone }) => {
  await startExpenses(await approvalsOf(phone, "staff"));
  await phone.field("金額").fill("100");
  const release = await holdNext(phone, "POST", "/applications");
  await phone.press("Save draft");
  await expect(phone.field("金額")).not.toBeEditable();
  release();
  await expect(phone.button(/^経費精算.*Draft.*100/)).toBeVisible();
});

async function followAlertTo(phone, standIn, title) {
  const [me, boss] = await Promise.all(
    ["staff", "approver"].map((who) => standIn.signIn("sakura", who)),
  );
  await alertsReady(standIn, "sakura");
  await boss.post("/tasks", { title, assigneeId: me.user.id });
  await phone.press("Open");
  await expect(phone.role("heading", title)).toBeVisible();
}

test("a form that was saved under another screen is gone on return", async ({
  phone,
  standIn,
}) => {
  await phone.signIn("sakura", "staff");
  await phone.press("New task");
  await phone.field("Title").fill("発注");
  const release = await holdNext(phone, "POST", "/tasks");
  await phone.press("Save");
  await followAlertTo(phone, standIn, "点検");
  release();
  await expect(phone.text("Task created")).toBeVisible();
  await phone.press("Back");
  await expect(phone.tab("Home")).toBeVisible();
});

test("an edit that was finished in a second form closes the first", async ({
  phone,
  standIn,
}) => {
  const staff = await standIn.signIn("sakura", "staff");
  await phone.signIn("sakura", "staff");
  await followAlertTo(phone, standIn, "点検");
  await phone.press("Edit");
  await phone.field("Description").fill("前半");
  const boss = await standIn.signIn("sakura", "approver");
  const [{ id }] = (await staff.get("/tasks")).items;
  for (const { user } of [boss, staff])
    await boss.call("PATCH", `/tasks/${id}`, { assigneeId: user.id });
  await phone.press("Open");
  await phone.press("Edit");
  await expect(phone.field("Description")).toHaveValue("前半");
  await phone.field("Description").fill("前半と後半");
  await phone.press("Save");
  await expect(phone.text("Task saved")).toBeVisible();
  await phone.press("Back");
  await expect(phone.page.locator("textarea")).toHaveCount(0);
  await expect(phone.text("前半と後半")).toBeVisible();
});

test("a field that was refused and changed back is not sent again", async ({
  phone,
  standIn,
}) => {
  const { staff, id } = await editTask(phone, standIn, "元の題");
  await standIn.control("faults", {
    method: "PATCH",
    status: 422,
    error: "invalid",
  });
  await phone.field("Title").fill("別の題");
  await phone.press("Save");
  await expect(phone.text("Please check what you entered.")).toBeVisible();
  await staff.call("PATCH", `/tasks/${id}`, { title: "同僚の題" });
  await phone.field("Title").fill("元の題");
  await phone.field("Description").fill("追記");
  await phone.press("Save");
  await expect(phone.text("Task saved")).toBeVisible();
  expect(await titlesOf(staff)).toEqual(["同僚の題"]);
});
