import { applySeed } from "../stand-in/seed/apply.js";
import { readSampleSeed } from "../stand-in/seed/sample.js";
import { expect, SAKURA, test, YAMATO } from "./fixtures.js";

const pageOf = (phone) => phone.page.frameLocator("iframe");

test("acceptance 11: one tile, which opens signed in and stays so", async ({
  phone,
}) => {
  const page = pageOf(phone);
  await phone.signIn("yamato", "staff");
  await phone.openFromMore("Packages");
  await expect(phone.page.getByRole("button")).toHaveText([
    /./,
    /Construction$/,
  ]);
  await phone.press("Construction");
  await expect(page.getByText("試田 翔")).toBeVisible();
  await page.getByRole("link", { name: "Second page" }).click();
  const second = page.getByRole("heading", { name: "Second page" });
  await expect(second).toBeVisible();
  await expect(page.getByText("試田 翔")).toBeVisible();

  await second.evaluate(() => (window.unsentForm = "kept"));
  await phone.goOffline();
  await expect(phone.text("Needs connection")).toBeVisible();
  await phone.goOnline();
  await expect(phone.text("Needs connection")).toBeHidden();
  expect(await second.evaluate(() => window.unsentForm)).toBe("kept");

  await phone.press("Back");
  await page.getByRole("link", { name: "Second page" }).click({ trial: true });
  await phone.press("Back");
  await expect(phone.button("Construction")).toBeVisible();
});

test("after a switch, a package shows the other location's user", async ({
  phone,
}) => {
  async function expectPage(name, words) {
    await phone.openFromMore("Packages");
    await phone.press(name);
    await expect(pageOf(phone).getByRole("definition")).toHaveText(words);
    await phone.press("Close");
    await phone.press("Back");
  }
  await phone.signIn("yamato", "staff");
  await expectPage("Construction", [YAMATO, "試田 翔"]);
  await phone.addLocation("sakura", "approver");
  await expectPage("Welfare and care", [SAKURA, "仮屋 美咲"]);
});

test("a page that fails offers Retry, and outside links leave the frame alone", async ({
  phone,
  standIn,
}) => {
  await phone.signIn("yamato", "staff");
  await phone.openFromMore("Packages");
  await standIn.control("faults", { path: "/web/", status: 500 });
  await phone.press("Construction");
  await phone.press("Retry");
  const link = pageOf(phone).getByRole("link");
  await link.evaluate((anchor) => {
    anchor.href = "https://other.example/";
    window.parent.open = (url) => (window.opened = url);
  });
  await link.click();
  expect(await link.evaluate(() => window.opened)).toBe(
    "https://other.example/",
  );
});

test("a package that was disabled meanwhile says so, and its tile goes", async ({
  phone,
  standIn,
}) => {
  await phone.signIn("yamato", "staff");
  await phone.openFromMore("Packages");
  const yamato = readSampleSeed().locations.find(
    ({ code }) => code === "yamato",
  );
  await phone.button("Construction").waitFor();
  applySeed(standIn.service, {
    locations: [{ ...yamato, enabledPackages: [] }],
  });
  await phone.press("Construction");
  await expect(phone.text(/no longer enabled|not enabled/)).toBeVisible();
  await phone.press("Close");
  await expect(phone.text("No packages are enabled")).toBeVisible();
});
