import assert from "node:assert/strict";
import test from "node:test";
import { phoneFor } from "../../testing/device.js";
import { standInFor } from "../../testing/standIn.js";
import { until } from "../../testing/until.js";
import { listPeople } from "../api/people.js";
import { listTasks } from "../api/tasks.js";
import { dashboardQuery } from "./home/queries.js";

async function signedIn(t) {
  const standIn = await standInFor(t);
  const phone = await phoneFor(t, standIn);
  const connection = await phone.signIn("sakura", "both");
  await until(connection.socket.isReady);
  await connection.cache.client.fetchQuery(dashboardQuery(connection));
  await connection.cache.flush();
  return { standIn, phone, connection };
}

const saved = (phone, code) =>
  phone.workspace.state().saved.find((each) => each.code === code);

test("five 401s, one arriving after the refresh, make one refresh and five successes", async (t) => {
  const { standIn, connection } = await signedIn(t);
  await standIn.control("expire", { tokens: "access" });
  let release;
  const refreshed = new Promise((resolve) => (release = resolve));
  const late = connection.withToken(async (headers) => {
    const { status } = await standIn.call("GET", "/people", undefined, headers);
    await refreshed;
    if (status === 401)
      throw Object.assign(new Error("unauthorised"), { status });
    return status;
  });
  const four = await Promise.all(
    [1, 2, 3, 4].map(() => listPeople(connection.request)),
  );
  release();
  assert.equal(await late, 200);
  assert.deepEqual(
    four.map((people) => people.length),
    [5, 5, 5, 5],
  );
  assert.equal((await standIn.requests("/auth/refresh")).length, 1);
});

test("a switch during a refresh saves the pair under the location that asked", async (t) => {
  const { standIn, phone, connection } = await signedIn(t);
  await phone.signIn("yamato", "both");
  await phone.workspace.open("sakura");
  const before = new Map(phone.secrets);
  await standIn.control("faults", { path: "/auth/refresh", delayReply: 300 });
  await standIn.control("expire", { tokens: "access", locationCode: "sakura" });
  const reading = listPeople(connection.request);
  await until(async () => (await standIn.requests("/auth/refresh")).length);
  await phone.workspace.open("yamato");
  await reading;
  assert.equal(
    phone.secrets.get("session.yamato"),
    before.get("session.yamato"),
  );
  assert.notEqual(
    phone.secrets.get("session.sakura"),
    before.get("session.sakura"),
  );
  assert.match(
    JSON.parse(phone.secrets.get("session.sakura")).refreshToken,
    /^sakura\./,
  );
});

const REFRESH_FAULTS = {
  "times out": { delayReply: 11_000 },
  "gets a 503": { status: 503 },
  "gets a 429": { status: 429 },
  "loses its reply": { dropReply: true },
};

test("a failed refresh signs nobody out", { concurrency: true }, (parent) =>
  Promise.all(
    Object.entries(REFRESH_FAULTS).map(([name, fault]) =>
      parent.test(`when it ${name}`, async (t) => {
        const { standIn, phone, connection } = await signedIn(t);
        await standIn.control("faults", {
          path: "/auth/refresh",
          times: 100,
          ...fault,
        });
        await standIn.control("expire", { tokens: "access" });
        await assert.rejects(listPeople(connection.request));
        await standIn.control("clear-faults");
        await phone.restart();
        assert.equal(
          phone.connection().cache.client.getQueryData(["dashboard"]).tasks
            .total,
          0,
        );
        assert.equal((await listPeople(phone.connection().request)).length, 5);
      }),
    ),
  ),
);

test("a locked key store is waited for", async (t) => {
  const { phone } = await signedIn(t);
  phone.keyStoreLocked = true;
  await phone.restart();
  await assert.rejects(listPeople(phone.connection().request), {
    code: "key_store",
  });
  assert.equal(saved(phone, "sakura").hasSession, true);
  phone.keyStoreLocked = false;
  assert.equal((await listPeople(phone.connection().request)).length, 5);
});

test("a refused refresh ends that location's session and no other", async (t) => {
  const { standIn, phone } = await signedIn(t);
  await phone.signIn("yamato", "both");
  await standIn.control("expire", {
    tokens: "refresh",
    locationCode: "sakura",
  });
  await until(() => !saved(phone, "sakura").hasSession);
  assert.equal(saved(phone, "sakura").endedBecause, "session_expired");
  assert.deepEqual([...phone.secrets.keys()], ["session.yamato"]);
  assert.deepEqual((await listTasks(phone.connection().request)).items, []);
});

test("tokens never reach ordinary storage", async (t) => {
  const { phone } = await signedIn(t);
  const { accessToken, refreshToken } = JSON.parse(
    phone.secrets.get("session.sakura"),
  );
  assert.ok(
    ![accessToken, refreshToken, "sample-pass"].some((secret) =>
      phone.stored().includes(secret),
    ),
  );
});
