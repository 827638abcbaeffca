import { expect, test } from "../fixtures.js";
import { inspectedPhone } from "./inspector.js";

// Each spoils the title of More's first row, and names the fault that must then be found.
const SPOILERS = [
  ["clipped", (text) => (text.parentElement.style.height = "8px")],
  ["clipped", (text) => (text.style.marginLeft = "-200px")],
  ["squeezed", (text) => (text.style.cssText = "width:20px; display:block")],
  [
    "cut short",
    (text) => (text.style.cssText = "width:50px; white-space:nowrap"),
  ],
  ["untranslated", (text) => (text.textContent = "Chores")],
  ["untranslated", (text) => (text.textContent = "%{名前}")],
  ["axe color-contrast", (text) => (text.style.color = "#ddd")],
];

test("each check of a screen can fail", async ({ newPhone, standIn }) => {
  const phone = await inspectedPhone(newPhone, standIn, {
    language: "ja",
    withAxe: true,
  });
  await phone.signIn("demo");
  await phone.tab("その他").click();
  expect(await phone.faults()).toEqual([]);
  const title = await phone.text("業種別パッケージ").elementHandle();
  for (const [fault, spoil] of SPOILERS) {
    await title.evaluate(spoil);
    expect(await phone.faults()).toContainEqual(
      expect.stringMatching(`^${fault}: `),
    );
    await title.evaluate((text) => {
      text.textContent = "業種別パッケージ";
      text.style.cssText = text.parentElement.style.cssText = "";
    });
  }
});

test("so can the checks of English, the console and the origin", async ({
  newPhone,
  standIn,
}) => {
  const phone = await inspectedPhone(newPhone, standIn, { language: "en" });
  await phone.text("Continue").evaluate((text) => (text.textContent = "次へ"));
  expect(await phone.faults()).toEqual(["untranslated: 次へ"]);

  const elsewhere = "https://other.example/";
  await phone.context.route(elsewhere, (route) => route.abort());
  await phone.page.evaluate(async (url) => {
    console.warn("Careful");
    await fetch(url).catch(() => {});
  }, elsewhere);
  await expect
    .poll(() => phone.problems)
    .toEqual(["Careful", `Left the backend: ${elsewhere}`]);
  phone.problems.length = 0;
});

test("large text grows as far as each text allows, and nothing else does", async ({
  newPhone,
  standIn,
}) => {
  const phone = await inspectedPhone(newPhone, standIn, {
    language: "en",
    textScale: 2,
  });
  await phone.signIn("demo");
  await phone.tab("More").click();
  const row = phone.button("Notes");
  await expect(row.getByText("Notes")).toHaveCSS("font-size", "30px");
  await expect(row.getByText("Notes")).toHaveCSS("line-height", "46px");
  await expect(row.locator("[aria-hidden]").first()).toHaveCSS("width", "40px");
  await expect(phone.role("heading", "More")).toHaveCSS("font-size", "22.1px");
  await expect(phone.text("Schedule")).toHaveCSS("font-size", "11px");
  // A row drops its chevron when it is told of large text.
  await expect(row.locator("[dir]")).toHaveCount(2);
});
