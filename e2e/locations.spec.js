import { expect, SAKURA, test, YAMATO } from "./fixtures.js";

async function taskAt(standIn, code, title) {
  return (await standIn.signIn(code, "both")).post("/tasks", {
    title,
    dueDate: "2020-01-01",
  });
}

const storedOn = ({ page }) =>
  page.evaluate(() => JSON.stringify(localStorage));

test("acceptance 9: switching shows one location's data and needs no new sign-in", async ({
  phone,
  standIn,
}) => {
  await taskAt(standIn, "sakura", "介護の用件");
  await taskAt(standIn, "yamato", "建設の用件");
  await phone.signIn("sakura", "both");
  await expect(phone.text("介護の用件")).toBeVisible();
  await phone.addLocation("yamato", "both");
  await expect(phone.text("建設の用件")).toBeVisible();
  expect(await phone.page.content()).not.toContain("介護の用件");

  await phone.goOffline();
  await phone.switchTo(SAKURA);
  await expect(phone.text("介護の用件")).toBeVisible();
  await expect(phone.text("Offline")).toBeVisible();
  expect(await phone.page.content()).not.toContain("建設の用件");
  await phone.press("Switch location");
  await expect(
    phone.button(new RegExp(`^${YAMATO}.*Signed in.*Counts unavailable`)),
  ).toBeVisible();
});

test("code entry names what is wrong, and saved codes open without a signal", async ({
  phone,
  standIn,
}) => {
  await phone.enterCode("さくら");
  await expect(phone.text(/3 to 20 letters/)).toBeVisible();
  expect(await standIn.requests()).toEqual([]);
  await phone.signIn("sakura", "both");
  await phone.press("Switch location");
  await phone.press("Add location");
  await phone.enterCode("ｙａｍａｔｏ");
  await phone.press("Change location");

  await phone.goOffline();
  await phone.enterCode("hajime");
  await expect(phone.text(/^Could not connect/)).toBeVisible();
  await expect(phone.button(/^サンプル/)).toHaveText([
    /yamato · Signed out/,
    /sakura · Signed in/,
  ]);
  await phone.press(new RegExp(`^${SAKURA}`));
  await expect(phone.tab("Home")).toBeVisible();
});

test("each sign-in error has its own message", async ({ phone, standIn }) => {
  await phone.enterCode("sakura");
  await phone.enterPassword("sakura", "nobody");
  await expect(phone.text("The email or password is incorrect.")).toBeVisible();
  await phone.enterPassword("sakura", "inactive");
  await expect(phone.text(/^This account is inactive/)).toBeVisible();
  await phone.enterPassword("yamato", "staff");
  await expect(phone.text(/not a member of this location/)).toBeVisible();
  await standIn.control("faults", {
    path: "/auth/login",
    status: 429,
    error: "too_many_attempts",
  });
  await phone.press("Sign in");
  await expect(phone.text(/^Too many attempts/)).toBeVisible();
  await phone.press("Show password");
  await expect(phone.field("Password")).toHaveJSProperty("type", "text");
});

test("a link switches location, survives expiry and a restart, and Back leads Home", async ({
  phone,
  standIn,
}) => {
  const task = await taskAt(standIn, "sakura", "リンク先の用件");
  await phone.signIn("sakura", "both");
  await phone.addLocation("yamato", "both");
  await phone.page.goto("about:blank");
  await standIn.control("expire", {
    tokens: "refresh",
    locationCode: "sakura",
  });
  await phone.page.goto(`/open/sakura/task/${task.id}`);
  await expect(phone.text(/^Your session has expired/)).toBeVisible();
  await phone.restart();
  await expect(phone.field("Email")).toHaveValue("both@sample.example");
  await phone.enterPassword("sakura", "both");
  await expect(phone.text("リンク先の用件")).toBeVisible();
  await phone.press("Back");
  await expect(phone.role("heading", "Home")).toBeVisible();
  await expect(phone.text(SAKURA)).toBeVisible();
});

test("a link to an unsaved code asks first, and a missing target says so", async ({
  phone,
  standIn,
}) => {
  await phone.page.goto(
    "/open/yamato/task/00000000-0000-4000-8000-000000000000",
  );
  await expect(phone.text("Add the location “yamato”?")).toBeVisible();
  expect(await standIn.requests()).toEqual([]);
  await phone.press("Add");
  await phone.enterPassword("yamato", "staff");
  await expect(phone.text("No longer available")).toBeVisible();
});

test("signing out with unsent work says how much, and works offline", async ({
  phone,
  standIn,
}) => {
  await taskAt(standIn, "sakura", "未送信になる用件");
  await phone.signIn("sakura", "both");
  await expect(phone.text("未送信になる用件")).toBeVisible();
  await phone.goOffline();
  await phone.press(/^Mark as done/);
  await phone.press("New task");
  await phone.field("Title").fill("未送信になる用件の続き");
  await expect.poll(() => storedOn(phone)).toContain("用件の続き");
  await phone.restart();
  await phone.press("Switch location");
  await expect(phone.text("2 unsent or in draft")).toBeVisible();
  await expect(phone.text("Counts unavailable")).toHaveCount(0);
  await phone.press("Back");
  await phone.openFromMore("Sign out");
  await expect(
    phone.text(/^2 messages, files, changes or drafts/),
  ).toBeVisible();
  await phone.press("Sign out");
  await expect(phone.button("Sign in")).toBeVisible();
  expect(await storedOn(phone)).not.toContain("未送信になる用件");
});

test("an expiry at another location is announced, and marked beside the name", async ({
  phone,
  standIn,
}) => {
  await phone.signIn("sakura", "both");
  await phone.addLocation("yamato", "both");
  const dot = phone.page.getByTestId("others-waiting").first();
  await expect(dot).toBeHidden();
  await standIn.control("expire", {
    tokens: "refresh",
    locationCode: "sakura",
  });
  await expect(
    phone.text(new RegExp(`^${SAKURA}: Your session has expired`)),
  ).toBeVisible();
  await expect(dot).toBeVisible();
});

test("going back from a slow code check gives it up", async ({
  phone,
  standIn,
}) => {
  await phone.signIn("sakura", "both");
  await phone.press("Switch location");
  await phone.press("Add location");
  await standIn.control("faults", { path: "/locations/", delayReply: 5000 });
  const checking = phone.page.waitForRequest("**/locations/yamato");
  await phone.enterCode("yamato");
  await phone.press("Back");
  expect(await (await checking).response()).toBeNull();
  await expect(phone.role("heading", "Locations")).toBeVisible();
});

test("a second tab waits until the first is closed", async ({ phone }) => {
  await phone.signIn("demo");
  const second = await phone.context.newPage();
  await second.goto("/");
  await expect(second.getByText("Open in another tab")).toBeVisible();
  await phone.page.close();
  await second.getByRole("button", { name: "Leave demo" }).click();
  await expect(second.getByLabel("Location code")).toBeVisible();
});
