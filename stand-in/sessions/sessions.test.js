import assert from "node:assert/strict";
import test from "node:test";
import { PASSWORD } from "../../testing/api.js";
import { standInFor } from "../../testing/standIn.js";

const outcome = ({ status, body }) => [status, body.error];
const logIn = (standIn, email, password = PASSWORD) =>
  standIn.call("POST", "/auth/login", {
    locationCode: "sakura",
    email,
    password,
  });
const minutesAhead = (minutes) => ({
  now: new Date(Date.now() + minutes * 60_000).toISOString(),
});

test("the directory knows a code or answers 404", async (t) => {
  const standIn = await standInFor(t);
  assert.deepEqual((await standIn.call("GET", "/locations/yamato")).body, {
    code: "yamato",
    name: "サンプル建設 やまと支店",
    isDemo: false,
    enabledPackages: ["construction"],
  });
  for (const code of ["zzz999", "..%2Fdemo", "__proto__"])
    assert.deepEqual(outcome(await standIn.call("GET", `/locations/${code}`)), [
      404,
      "not_found",
    ]);
});

test("sign-in tells its three errors apart, and only to someone who knows the password", async (t) => {
  const standIn = await standInFor(t);
  assert.equal(
    (await logIn(standIn, " ＳＴＡＦＦ@Sakura.example ")).body.user.role,
    "staff",
  );
  assert.deepEqual(outcome(await logIn(standIn, "inactive@sakura.example")), [
    403,
    "account_inactive",
  ]);
  assert.deepEqual(outcome(await logIn(standIn, "staff@yamato.example")), [
    403,
    "not_member",
  ]);
  for (const email of [
    "staff@sakura.example",
    "inactive@sakura.example",
    "staff@yamato.example",
    "nobody@sakura.example",
  ]) {
    assert.deepEqual(outcome(await logIn(standIn, email, "wrong")), [
      401,
      "invalid_credentials",
    ]);
  }
});

test("five wrong passwords pause that account for five minutes", async (t) => {
  const standIn = await standInFor(t);
  const attempts = await Promise.all(
    Array.from({ length: 7 }, () =>
      logIn(standIn, "staff@sakura.example", "wrong"),
    ),
  );
  assert.deepEqual(
    attempts.map(({ status }) => status).sort(),
    [401, 401, 401, 401, 401, 429, 429],
  );
  assert.ok(
    (await logIn(standIn, "STAFF@sakura.example")).headers.get("retry-after") >
      0,
  );
  assert.equal((await logIn(standIn, "admin@sakura.example")).status, 200);
  await standIn.control("clock", minutesAhead(6));
  assert.equal((await logIn(standIn, "staff@sakura.example")).status, 200);
});

test("a refresh token repeats its successor until that one is used", async (t) => {
  const standIn = await standInFor(t);
  const staff = await standIn.signIn("sakura", "staff");
  const refresh = async (refreshToken) =>
    (await standIn.call("POST", "/auth/refresh", { refreshToken })).body;
  await standIn.control("clock", minutesAhead(16));
  assert.equal((await staff.call("GET", "/me")).status, 401);
  const successor = (await refresh(staff.refreshToken)).refreshToken;
  assert.equal((await refresh(staff.refreshToken)).refreshToken, successor);
  assert.notEqual((await refresh(successor)).refreshToken, successor);
  assert.deepEqual(
    [
      await refresh(staff.refreshToken),
      await refresh("sakura"),
      await refresh("demo.1.2"),
    ].map(({ error }) => error),
    ["session_expired", "session_expired", "sandbox_reset"],
  );
});

test("a socket needs its own location's token, and closes with its session", async (t) => {
  const standIn = await standInFor(t);
  const staff = await standIn.signIn("sakura", "staff");
  assert.equal(
    await (
      await standIn.socket({ ...staff, code: "yamato" })
    ).closed,
    4401,
  );
  const socket = await standIn.socket(staff);
  socket.send({ type: "ping" });
  await socket.next(({ type }) => type === "pong");
  await standIn.call("POST", "/auth/logout", {
    refreshToken: staff.refreshToken,
  });
  assert.equal(await socket.closed, 4401);
  assert.equal((await staff.call("GET", "/me")).status, 401);
});
