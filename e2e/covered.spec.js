import { expect, test } from "./fixtures.js";

test("a covered list keeps its place, is out of the keyboard's reach, and is current on return", async ({
  phone,
  standIn,
}) => {
  const { page } = phone;
  const staff = await standIn.signIn("hajime", "staff");
  for (let number = 10; number < 40; number++)
    await staff.post("/tasks", { title: `点検 ${number}` });
  await phone.signIn("hajime", "staff");
  await phone.openFromMore("Tasks");
  await page.mouse.move(195, 500);
  const row = phone.button(/^点検 25/);
  await expect(async () => {
    await page.mouse.wheel(0, 200);
    await expect(row).toBeInViewport({ ratio: 1, timeout: 200 });
  }).toPass();
  await row.hover();
  const { y } = await row.boundingBox();
  await row.click();
  await expect(phone.role("heading", "点検 25")).toBeVisible();

  for (let presses = 0; presses < 12; presses++) {
    await page.keyboard.press("Tab");
    await expect(page.locator('[aria-hidden="true"] :focus')).toHaveCount(0);
  }
  await phone.press("Edit");
  await phone.field("Title").fill("点検 25 済");
  await phone.press("Save");
  await expect(phone.role("heading", "点検 25 済")).toBeVisible();
  await phone.press("Back");
  expect(await phone.button(/^点検 25 済/).boundingBox()).toMatchObject({ y });
});
