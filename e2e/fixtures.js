import { test as base, expect } from "@playwright/test";
import { startTestStandIn } from "../testing/standIn.js";
import { openPhone } from "./phone.js";

export { expect };

export const SAKURA = "サンプル介護 さくら苑";
export const YAMATO = "サンプル建設 やまと支店";

// Each test has a stand-in of its own, and fails on any console error or request to another origin.
export const test = base.extend({
  standInOptions: [{}, { option: true }],
  async standIn({ standInOptions }, use) {
    const standIn = await startTestStandIn(standInOptions);
    await use(standIn);
    await standIn.close();
  },
  async newPhone({ browser, standIn }, use) {
    const phones = [];
    await use(
      async (options) =>
        phones[phones.push(await openPhone(browser, standIn.url, options)) - 1],
    );
    await Promise.all(phones.map(({ context }) => context.close()));
    expect(phones.flatMap(({ problems }) => problems)).toEqual([]);
  },
  phone: async ({ newPhone }, use) => use(await newPhone()),
});
