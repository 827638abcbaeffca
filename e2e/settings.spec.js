import { readFileSync } from "node:fs";
import { expect, test } from "./fixtures.js";

test("language, theme and week start apply at once and outlive a restart", async ({
  phone,
}) => {
  await phone.signIn("sakura", "staff");
  await phone.openFromMore("Settings");
  await expect(phone.text("Location code: sakura")).toBeVisible();
  for (const choice of ["Dark", "Sunday", "日本語"])
    await phone.role("radio", choice).click();
  await expect(phone.role("heading", "設定")).toBeVisible();

  await phone.restart();
  await phone.openFromMore("設定");
  await expect(phone.role("radio", "日曜日")).toBeChecked();
  await expect(phone.page.locator("html")).toHaveCSS("color-scheme", "dark");
});

test("a header's title is centred, whichever side has a button", async ({
  phone,
}) => {
  async function expectCentred(title) {
    const { x, width } = await phone.role("heading", title).boundingBox();
    expect(x + width / 2).toBeCloseTo(195, 0);
  }
  await phone.signIn("sakura", "staff");
  await expectCentred("Home");
  await phone.openFromMore("Settings");
  await expectCentred("Settings");
});

test("a test notification, the version and a licence show", async ({
  phone,
}) => {
  const { version } = JSON.parse(readFileSync("package.json", "utf8"));
  const banner = phone.page.getByRole("alert");
  await phone.signIn("sakura", "staff");
  await phone.openFromMore("Settings");
  await phone.press("Send a test notification");
  await expect(banner).toContainText("This is a test notification");
  await phone.press("Dismiss");
  await expect(banner).toHaveCount(0);

  await expect(phone.text(version)).toBeVisible();
  await phone.press("Licences");
  await phone.press(/^@babel\/runtime/);
  await expect(phone.text(/Permission is hereby granted/)).toBeVisible();
});

test("clearing cached data offline removes records and keeps an unsent change", async ({
  phone,
  standIn,
}) => {
  const staff = await standIn.signIn("sakura", "staff");
  const dueDate = "2020-01-01";
  const task = await staff.post("/tasks", { title: "終える", dueDate });
  await staff.post("/tasks", { title: "残す", dueDate });
  const stored = () => phone.page.evaluate(() => JSON.stringify(localStorage));
  await phone.signIn("sakura", "staff");
  await expect.poll(stored).toContain("残す");
  await phone.goOffline();
  await phone.press(/^Mark as done.*終える/);

  await phone.openFromMore("Settings");
  await phone.press(/^Clear cached data/);
  await expect(phone.text(/^You are offline/)).toBeVisible();
  await phone.press("Clear");
  await expect(phone.text("Cached data cleared")).toBeVisible();
  expect(await stored()).not.toContain("残す");

  await phone.goOnline();
  await expect
    .poll(async () => (await staff.get(`/tasks/${task.id}`)).status)
    .toBe("done");
});
