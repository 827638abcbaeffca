import { expect, SAKURA, test } from "./fixtures.js";

test("acceptance 1: a valid code shows the location's name on Sign-in", async ({
  phone,
}) => {
  await phone.enterCode("sakura");
  await expect(phone.role("heading", SAKURA)).toBeVisible();
  await expect(phone.button("Sign in")).toBeVisible();
});

test("acceptance 2: an unknown code stays on the code screen", async ({
  phone,
}) => {
  await phone.enterCode("zzz999");
  await expect(phone.text("Location not found")).toBeVisible();
  await expect(phone.field("Location code")).toHaveValue("zzz999");
});

test("acceptance 3: the demo opens without sign-in or push registration", async ({
  phone,
  standIn,
}) => {
  await phone.enterCode("demo");
  await expect(phone.text(/Shared demo/)).toBeVisible();
  await expect(phone.text("家族会の案内状を確認")).toBeVisible();
  await expect
    .poll(async () => (await standIn.requests("/tasks")).length)
    .toBeGreaterThan(0);
  expect(await standIn.requests("/devices")).toEqual([]);
});

test("acceptance 4: a first task, due tomorrow, shows on Home", async ({
  phone,
}) => {
  await phone.signIn("hajime", "staff");
  await phone.press("New task");
  await phone.field("Title").fill("備品を発注する");
  await phone.press("Tomorrow");
  await phone.press("Save");
  await expect(phone.button(/^備品を発注する.*Tomorrow/)).toBeVisible();
});
