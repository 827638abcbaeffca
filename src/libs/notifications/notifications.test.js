import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { phoneFor } from "../../../testing/device.js";
import { standInFor } from "../../../testing/standIn.js";
import { until } from "../../../testing/until.js";
import { dashboardQuery } from "../home/queries.js";
import { notificationListQuery } from "./queries.js";
import { NOTIFICATION_LIST, withMarks } from "./readMarks.js";

const devicesAt = (standIn, code) =>
  standIn.service.directory
    .find(code)
    .db.all(
      "SELECT deviceToken, devicePlatform FROM sessions WHERE deviceToken IS NOT NULL",
    );

const registered = (standIn, code) => until(() => devicesAt(standIn, code)[0]);

async function assign(standIn, { code, user }, title) {
  const admin = await standIn.signIn(code, "admin");
  return admin.post("/tasks", { title, assigneeId: user.id });
}

test("one token is registered at each location, and never at the demo", async (t) => {
  const standIn = await standInFor(t);
  const phone = await phoneFor(t, standIn);
  await phone.workspace.open("demo");
  await until(() => phone.connection().socket.isReady());
  assert.equal(phone.push.system.timesAsked, 0);

  await phone.signIn("sakura", "both");
  await phone.signIn("yamato", "both");
  const device = await registered(standIn, "sakura");
  assert.deepEqual(await registered(standIn, "yamato"), device);
  assert.equal(phone.push.system.timesAsked, 1);
  assert.deepEqual(
    (await standIn.requests("/devices")).map((seen) => seen.locationCode),
    ["sakura", "yamato"],
  );
});

test("a failing registration does not hold up sign-in, and is repeated", async (t) => {
  const standIn = await standInFor(t);
  const phone = await phoneFor(t, standIn, { speed: 10 });
  await standIn.control("faults", {
    path: "/devices",
    status: 503,
    times: 1e6,
  });
  assert.ok(await phone.signIn("sakura", "staff"));
  await until(async () => (await standIn.requests("/devices")).length >= 3);
  assert.deepEqual(devicesAt(standIn, "sakura"), []);
  await standIn.control("clear-faults");
  await registered(standIn, "sakura");
});

test("an alert of a location that is not open reaches the gateway, and leaves with a sign-out", async (t) => {
  const standIn = await standInFor(t);
  const phone = await phoneFor(t, standIn);
  phone.push.onReceive((alert) => phone.push.show(alert, {}));
  for (const code of ["sakura", "yamato"]) await phone.signIn(code, "both");
  for (const code of ["sakura", "yamato"]) {
    await registered(standIn, code);
    await until(() => phone.connection(code).socket.isReady());
    await assign(standIn, phone.connection(code), "点検");
  }
  const shown = () =>
    phone.push.system.shown().map(({ alert }) => alert.locationCode);
  await until(() => shown().length === 2);

  await phone.workspace.signOut("sakura");
  assert.deepEqual(shown(), ["yamato"]);
  await until(() => devicesAt(standIn, "sakura").length === 0);
});

test("read marks made offline show at once, outlive a restart and spare later items", async (t) => {
  const standIn = await standInFor(t);
  const phone = await phoneFor(t, standIn);
  const connection = await phone.signIn("sakura", "staff");
  for (const title of ["一", "二", "三"])
    await assign(standIn, connection, title);
  const { client } = connection.cache;
  await client.fetchQuery(dashboardQuery(connection));
  const { pages } = await client.fetchInfiniteQuery(
    notificationListQuery(connection),
  );
  await connection.cache.flush();
  const counts = () => {
    const cached = (key) => phone.connection().cache.client.getQueryData(key);
    return [
      cached(NOTIFICATION_LIST).pages[0].unread,
      cached(["dashboard"]).unreadNotifications,
    ];
  };

  phone.setNetwork(false);
  const { markRead } = connection.parts.notifications;
  await markRead({ id: pages[0].items[1].id });
  assert.deepEqual(counts(), [2, 2]);
  await markRead({ id: "replaced-since" });
  await markRead({ upTo: pages[0].items[0].createdAt });
  await phone.restart();
  assert.deepEqual(counts(), [0, 0]);

  await assign(standIn, connection, "四");
  phone.setNetwork(true);
  await until(
    () => phone.connection().parts.notifications.unsentMarks().length === 0,
  );
  const staff = await standIn.signIn("sakura", "staff");
  const { items } = await staff.get("/notifications");
  assert.deepEqual(
    items.filter(({ readAt }) => !readAt).map(({ title }) => title),
    ["四"],
  );
});

test("marks laid over the loaded pages give the count that the server will have, however often", () => {
  const at = (index) => new Date(1e12 - index * 1000).toISOString();
  const mark = fc.record({ all: fc.boolean(), index: fc.nat() });
  fc.assert(
    fc.property(
      fc.array(fc.boolean(), { minLength: 1, maxLength: 12 }),
      fc.nat(),
      fc.array(mark, { maxLength: 4 }),
      (readBefore, loadedSeed, picks) => {
        const all = readBefore.map((read, index) => ({
          id: `n${index}`,
          createdAt: at(index),
          readAt: read ? at(0) : null,
        }));
        const loaded = (loadedSeed % all.length) + 1;
        const unread = (flags) => flags.filter((read) => !read).length;
        const pages = [0, 4, 8]
          .filter((start) => start < loaded)
          .map((start) => ({
            items: all.slice(start, Math.min(start + 4, loaded)),
            unread: unread(readBefore),
          }));
        const readAfter = [...readBefore];
        const marks = picks.map((pick) => {
          const index = pick.index % loaded;
          readAfter.fill(true, index, pick.all ? undefined : index + 1);
          const { id, createdAt } = all[index];
          return { ...(pick.all ? { upTo: createdAt } : { id }), at: at(0) };
        });

        const marked = withMarks(pages, marks);
        assert.equal(marked[0].unread, unread(readAfter));
        assert.deepEqual(withMarks(marked, marks), marked);
      },
    ),
    { seed: 5 },
  );
});
