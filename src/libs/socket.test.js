import assert from "node:assert/strict";
import test from "node:test";
import { setImmediate as settle } from "node:timers/promises";
import { createFakeSockets } from "../../testing/fakeSocket.js";
import { createSocket } from "./socket.js";

async function scripted(t, random = () => 1) {
  t.mock.timers.enable({ apis: ["setTimeout"] });
  const { opened, openSocket } = createFakeSockets();
  let generation = 1;
  const session = {
    accessToken: async () => `token-${generation}`,
    renew: async () => void (generation += 1),
  };
  const socket = createSocket({
    code: "sakura",
    session,
    device: {
      apiUrl: "https://backend.example/api",
      openSocket,
      random,
      clock: { setTimeout, clearTimeout },
    },
  });
  async function pass(time) {
    t.mock.timers.tick(time);
    await settle();
  }
  socket.wake();
  await settle();
  return { socket, opened, pass };
}

test("it signs in first, and hears nothing before it is ready", async (t) => {
  const {
    socket,
    opened: [line],
  } = await scripted(t);
  const heard = [];
  socket.onFrame(({ type }) => heard.push(type));
  line.emit({ type: "changed" });
  await assert.rejects(socket.exchange({ type: "read" }), { code: "network" });
  line.accept();
  assert.deepEqual(
    [line.sent, heard],
    [[{ type: "auth", token: "token-1", locationCode: "sakura" }], ["ready"]],
  );
});

test("a quiet line is pinged, and dropped if no answer comes", async (t) => {
  const { opened, pass } = await scripted(t);
  opened[0].accept();
  await pass(25_000);
  opened[0].emit({ type: "pong" });
  await pass(25_000);
  assert.deepEqual(
    [opened[0].sent.slice(1), opened[0].closed],
    [[{ type: "ping" }, { type: "ping" }], false],
  );
  await pass(10_000);
  await pass(500);
  assert.deepEqual([opened[0].closed, opened.length], [true, 2]);
});

test("on return to the foreground a dead line is found within three seconds", async (t) => {
  const { socket, opened, pass } = await scripted(t);
  opened[0].accept();
  socket.wake();
  await pass(3000);
  assert.equal(opened[0].closed, true);
});

for (const [jitter, waits] of [
  [1, [500, 1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]],
  [0, [250, 500, 1000]],
]) {
  test(`reconnection backs off, with jitter ${jitter}`, async (t) => {
    const { opened, pass } = await scripted(t, () => jitter);
    for (const [index, wait] of waits.entries()) {
      opened[index].drop();
      await pass(wait - 1);
      assert.equal(opened.length, index + 1);
      await pass(1);
      assert.equal(opened.length, index + 2);
    }
  });
}

test("a refused token is renewed at once, but only once without a pause", async (t) => {
  const { opened, pass } = await scripted(t);
  opened[0].drop(4401);
  await pass(0);
  opened[1].onopen();
  assert.equal(opened[1].sent[0].token, "token-2");
  opened[1].drop(4401);
  await pass(0);
  assert.equal(opened.length, 2);
});

test("an exchange ends with its echo, its refusal, or the line being dropped", async (t) => {
  const {
    socket,
    opened: [line],
    pass,
  } = await scripted(t);
  line.accept();
  const exchange = (clientId) =>
    socket.exchange(
      { type: "message", clientId },
      (frame) => frame.echoes === clientId,
    );
  const outcomes = Promise.allSettled(["a", "b", "c"].map(exchange));
  line.emit({ type: "error", clientId: "b", status: 403, error: "forbidden" });
  line.emit({ type: "message", echoes: "a" });
  await pass(10_000);
  assert.deepEqual(
    (await outcomes).map(({ value, reason }) => value?.echoes ?? reason.code),
    ["a", "forbidden", "network"],
  );
  assert.equal(line.closed, true);
});

test("a stopped socket stays stopped, whatever the old line says", async (t) => {
  const { socket, opened, pass } = await scripted(t);
  socket.stop();
  opened[0].accept();
  opened[0].drop();
  await pass(60_000);
  assert.deepEqual([socket.isReady(), opened.length], [false, 1]);
});
