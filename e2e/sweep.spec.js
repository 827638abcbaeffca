import { expect, test } from "./fixtures.js";
import { controlsOf } from "./sweep/controls.js";
import { inspectedPhone } from "./sweep/inspector.js";
import { TOURS } from "./sweep/tours.js";

// All at 320 dp. Each language meets each theme and each text size, and axe sees both languages and themes.
const CONDITIONS = [
  { language: "ja", theme: "light", textScale: 1, withAxe: true },
  { language: "en", theme: "dark", textScale: 1, withAxe: true },
  { language: "ja", theme: "dark", textScale: 2 },
  { language: "en", theme: "light", textScale: 2 },
];

for (const conditions of CONDITIONS) {
  const { language, theme, textScale } = conditions;
  const label = `${language}, ${theme}, ${textScale * 100}% text`;
  for (const [name, { walk, routes }] of Object.entries(TOURS)) {
    test(`${name} holds in ${label}`, async ({ newPhone, standIn }) => {
      const phone = await inspectedPhone(newPhone, standIn, conditions);
      const faults = new Set();
      const shown = [];
      let stop = 0;
      async function look(screen, options) {
        for (const fault of await phone.faults(options))
          faults.add(`${screen}: ${fault}`);
        shown.push(...(await phone.routes()).shown);
        if (process.env.SWEEP_SHOTS)
          await phone.page.screenshot({
            path: `${process.env.SWEEP_SHOTS}/${language}-${textScale}/${walk.name}-${String(++stop).padStart(2, "0")} ${screen}.png`,
          });
      }
      try {
        await walk({ phone, look, ...controlsOf(phone) });
      } finally {
        expect.soft([...faults]).toEqual([]);
      }
      expect(shown).toEqual(expect.arrayContaining(routes));
    });
  }
}

test("the tours leave out no route", async ({ newPhone, standIn }) => {
  const phone = await inspectedPhone(newPhone, standIn, { language: "en" });
  await phone.signIn("demo");
  const { registered } = await phone.routes();
  const toured = Object.values(TOURS).flatMap(({ routes }) => routes);
  expect(new Set(toured)).toEqual(new Set(registered));
});
