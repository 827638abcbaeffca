import { expect, test, YAMATO } from "./fixtures.js";

test("a deactivated user's open app loses access at once and says why", async ({
  phone,
  newPhone,
}) => {
  const staff = await (await newPhone()).signIn("sakura", "staff");
  await phone.signIn("sakura", "admin");
  await phone.openFromMore("Users");
  await phone.field("Search").fill("ＳＴＡＦＦ");
  await expect(phone.button(/^仮屋 美咲/)).toBeHidden();
  await phone.press(/^試野 健 staff@sakura.example Staff 1階ユニット/);
  await phone.press("Deactivate");
  await expect(phone.text(/No applications are waiting/)).toBeVisible();
  await phone.press("Deactivate");

  await expect(staff.text(/^This account is inactive/)).toBeVisible();
  await expect(staff.tab("Home")).toBeHidden();
  await phone.press("Back");
  await expect(phone.button(/^試野 健.*Inactive/)).toBeVisible();
  await phone.press("Back");
  await phone.press("Operation log");
  await expect(
    phone.text("見本 和子 deactivated user “試野 健”"),
  ).toBeVisible();
});

test("a department leads to its members, and the question counts what waits", async ({
  phone,
  standIn,
}) => {
  const admin = await standIn.signIn("demo");
  const { items } = await admin.get("/users");
  const details = await Promise.all(
    items.map(({ id }) => admin.get(`/users/${id}`)),
  );
  const approver = details.find(
    (user) => user.waitingApplications > 0 && user.id !== admin.user.id,
  );
  await phone.signIn("demo");
  await phone.openFromMore("Departments");
  await phone.press(new RegExp(`^${approver.departmentName}`));
  await phone.button(new RegExp(`^${approver.displayName}`)).waitFor();
  await expect(phone.button(/^模範 さくら/)).toBeHidden();
  await phone.press(new RegExp(`^${approver.displayName}`));
  await phone.press("Deactivate");
  await expect(
    phone.text(new RegExp(`${approver.waitingApplications} application`)),
  ).toBeVisible();
});

test("what one location's toast says does not follow to another", async ({
  phone,
}) => {
  await phone.signIn("yamato", "staff");
  await phone.addLocation("sakura", "admin");
  await phone.openFromMore("Users");
  await phone.press(/^試野 健/);
  await phone.press("Deactivate");
  await phone.role("dialog", /^Deactivate/).waitFor();
  await phone.press("Deactivate");
  const toast = phone.text("試野 健 has been deactivated.");
  await toast.waitFor();
  await phone.press("Back");
  await phone.press("Back");
  await phone.switchTo(YAMATO);
  expect(await toast.count()).toBe(0);
});

test("a reply that comes after a switch shows nothing, unless it is a failure, which names its location", async ({
  phone,
}) => {
  await phone.signIn("yamato", "staff");
  await phone.addLocation("sakura", "admin");
  const held = [];
  await phone.page.route("**/api/users/*", (route) =>
    route.request().method() === "GET" ? route.fallback() : held.push(route),
  );
  await phone.openFromMore("Users");
  for (const name of [/^試野 健/, /^仮屋 美咲/]) {
    await phone.press(name);
    await phone.press("Deactivate");
    await phone.role("dialog", /^Deactivate/).waitFor();
    await phone.press("Deactivate");
    await phone.press("Back");
  }
  await phone.press("Back");
  await phone.switchTo(YAMATO);

  await held[0].fulfill({ status: 500, json: { error: "server_error" } });
  const failure = phone.page.getByText(/^サンプル介護 さくら苑: /);
  await expect(failure).toBeVisible();
  const answered = phone.page.waitForEvent(
    "requestfinished",
    (request) => request === held[1].request(),
  );
  await held[1].fallback();
  await answered;
  await phone.tab("More").click();
  expect(await phone.page.getByText(/has been deactivated/).count()).toBe(0);
});

test("a slow count does not ask about one user over another's page", async ({
  phone,
}) => {
  await phone.signIn("sakura", "admin");
  await phone.openFromMore("Users");
  await phone.press(/^試野 健/);
  await phone.text("0").waitFor();
  const held = [];
  await phone.page.route("**/api/users/*", (route) => held.push(route));
  await phone.press("Deactivate");
  await phone.press("Back");
  await phone.press(/^仮屋 美咲/);
  await expect.poll(() => held.length).toBe(2);
  await held[0].continue();
  await (await held[0].request().response()).finished();
  await held[1].continue();
  await phone.text("0").waitFor();
  expect(await phone.page.getByRole("dialog").count()).toBe(0);
});

test("administration is hidden from others, also behind a link", async ({
  phone,
  standIn,
}) => {
  const { user } = await standIn.signIn("sakura", "admin");
  await phone.signIn("sakura", "staff");
  await phone.tab("More").click();
  await phone.button("Notes").waitFor();
  await expect(phone.button(/^(Users|Departments|Operation log)/)).toBeHidden();
  await phone.page.goto(`/open/sakura/user/${user.id}`);
  await expect(phone.text("For administrators only")).toBeVisible();
});
