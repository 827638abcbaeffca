import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:http";
import test from "node:test";
import { createHttp, path } from "./http.js";
import { listPeople } from "./people.js";
import { findLocation, logIn } from "./sessions.js";

async function answeringWith(t, status, body) {
  const server = createServer((request, reply) =>
    reply.writeHead(status, { connection: "close" }).end(body),
  ).listen(0, "127.0.0.1");
  await once(server, "listening");
  t.after(() => server.close());
  const reports = [];
  return {
    reports,
    request: createHttp({
      apiUrl: `http://127.0.0.1:${server.address().port}`,
      report: (code) => reports.push(code),
    }),
  };
}

for (const status of [200, 401, 403, 404]) {
  test(`a Wi-Fi portal's page with status ${status} is no answer`, async (t) => {
    const { request } = await answeringWith(
      t,
      status,
      "<html>Accept the terms</html>",
    );
    await assert.rejects(listPeople(request), { code: "network", status: 0 });
    await assert.rejects(request({ method: "DELETE", url: "/tasks/1" }), {
      code: "network",
    });
  });
}

for (const body of ["", '{"message":"No"}'])
  test(`a refusal whose body is '${body}' keeps its meaning`, async (t) => {
    for (const [status, call, code] of [
      [404, (request) => findLocation(request, "zzz999"), "not_found"],
      [401, listPeople, "session_expired"],
      [401, (request) => logIn(request, {}), "invalid_credentials"],
      [422, listPeople, "unknown"],
    ]) {
      const { request } = await answeringWith(t, status, body);
      await assert.rejects(call(request), { code, status });
    }
  });

test("a gateway's error page is a server error", async (t) => {
  const { request } = await answeringWith(t, 502, "<html>Bad gateway</html>");
  await assert.rejects(listPeople(request), {
    code: "server_error",
    status: 502,
  });
});

test("one bad row is skipped and reported, and unknown fields pass", async (t) => {
  const person = {
    id: "1",
    displayName: "見本 和子",
    active: true,
    reading: "みほん",
  };
  const { request, reports } = await answeringWith(
    t,
    200,
    JSON.stringify({ items: [{ id: 2 }, person] }),
  );
  assert.deepEqual(await listPeople(request), [person]);
  assert.deepEqual(reports, ["bad_row"]);
});

test("a value stays one path segment", () =>
  assert.equal(
    path`/tasks/${"../me?x=#"}/read`,
    "/tasks/..%2Fme%3Fx%3D%23/read",
  ));
