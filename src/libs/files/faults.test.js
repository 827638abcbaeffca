import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { phoneFor } from "../../../testing/device.js";
import { standInFor } from "../../../testing/standIn.js";
import { until } from "../../../testing/until.js";

const TRAY = { group: "drive", purpose: "drive", startAtOnce: true };

async function workADay(t, events) {
  const standIn = await standInFor(t);
  const phone = await phoneFor(t, standIn, { speed: 20 });
  await phone.signIn("sakura", "staff");
  const files = () => phone.connection().parts.files;
  const taken = [];
  const fault = (more) => () =>
    standIn.control("faults", { method: "POST", path: "/files", ...more });
  const happen = {
    async photo() {
      const name = `${taken.length}.jpg`;
      taken.push(name);
      phone.files.willPick({ name, bytes: name });
      await files().picking.pick("camera", TRAY);
      await until(() => phone.stored().includes(`"${name}"`));
    },
    retry: () => files().uploads.start("drive"),
    kill: phone.restart,
    offline: () => phone.setNetwork(false),
    online: () => phone.setNetwork(true),
    expiry: () => standIn.control("expire", { tokens: "access" }),
    lostReply: fault({ dropReply: true }),
    slowReply: fault({ delayReply: 30 }),
    serverError: fault({ status: 503 }),
  };
  for (const event of events) await happen[event]();

  happen.online();
  await until(() => {
    happen.retry();
    return files().uploads.itemsOf("drive").length === 0;
  });
  const web = await standIn.signIn("sakura", "staff");
  const { items } = await web.get("/files");
  assert.deepEqual(items.map(({ name }) => name).sort(), taken.sort());
  await until(() => phone.files.copies.size === 0);
}

test("through any faults and kills, every photo is stored once", (t) => {
  const event = fc.constantFrom(
    ...["photo", "photo", "photo", "retry", "kill", "offline", "online"],
    ...["expiry", "lostReply", "slowReply", "serverError"],
  );
  return fc.assert(
    fc.asyncProperty(
      fc.array(event, { minLength: 30, maxLength: 40 }),
      (events) => workADay(t, events),
    ),
    { seed: 7, numRuns: 3, endOnFailure: true },
  );
});
