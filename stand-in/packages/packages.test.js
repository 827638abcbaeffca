import assert from "node:assert/strict";
import { test } from "node:test";
import { PACKAGE_IDS } from "../../src/rules/packages.js";
import { standInFor } from "../../testing/standIn.js";
import { applySeed } from "../seed/apply.js";
import { readSampleSeed } from "../seed/sample.js";

const enter = (url) => fetch(url, { redirect: "manual" });

async function openPackage(account, id) {
  const { url } = await account.post(`/packages/${id}/launch`);
  const { headers } = await enter(url);
  const cookie = headers.get("set-cookie").split(";")[0];
  const home = new URL(headers.get("location"), url).href;
  const visit = (page = home) => fetch(page, { headers: { cookie } });
  return { url, home, visit };
}

function changeYamato(standIn, changes) {
  const yamato = readSampleSeed().locations.find(
    ({ code }) => code === "yamato",
  );
  applySeed(standIn.service, { locations: [{ ...yamato, ...changes }] });
}

test("each package has two pages that show the location and user as text", async (t) => {
  const standIn = await standInFor(t);
  changeYamato(standIn, { enabledPackages: PACKAGE_IDS, name: "<b>支店" });
  const staff = await standIn.signIn("yamato", "staff");
  const titles = new Set();
  for (const id of PACKAGE_IDS) {
    const { home, visit } = await openPackage(staff, id);
    for (const page of [home, `${home}/second`]) {
      const html = await (await visit(page)).text();
      assert.match(html, /代替サーバー.*&#60;b&#62;支店.*試田 翔/s);
      titles.add(/<h1>(.*)<\/h1>/.exec(html)[1]);
    }
  }
  assert.equal(titles.size, 11);
});

test("a launch URL holds no token, and works once and for a minute", async (t) => {
  const standIn = await standInFor(t);
  const staff = await standIn.signIn("yamato", "staff");
  const { url } = await openPackage(staff, "construction");
  for (const token of [staff.accessToken, staff.refreshToken])
    assert.ok(!url.includes(token));
  assert.equal((await enter(url)).status, 401);
  const late = await staff.post("/packages/construction/launch");
  await standIn.control("clock", {
    now: new Date(Date.now() + 61_000).toISOString(),
  });
  assert.equal((await enter(late.url)).status, 401);
});

test("a disabled package is refused at launch and on its pages", async (t) => {
  const standIn = await standInFor(t);
  const staff = await standIn.signIn("yamato", "staff");
  const refused = await staff.call("POST", "/packages/welfare/launch");
  assert.equal(refused.body.error, "package_disabled");
  const { visit } = await openPackage(staff, "construction");
  changeYamato(standIn, { enabledPackages: [] });
  assert.equal((await visit()).status, 403);
});

test("a web session is for one location and ends with the app's", async (t) => {
  const standIn = await standInFor(t);
  const both = await standIn.signIn("yamato", "both");
  const { visit } = await openPackage(both, "construction");
  const elsewhere = `${standIn.apiUrl}/web/sakura/packages/welfare`;
  assert.equal((await visit(elsewhere)).status, 401);
  assert.equal((await visit()).status, 200);
  await both.post("/auth/logout", { refreshToken: both.refreshToken });
  assert.equal((await visit()).status, 401);
});
