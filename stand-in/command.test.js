import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync, mkdirSync } from "node:fs";
import { join } from "node:path";
import test from "node:test";
import { apiTools } from "../testing/api.js";
import { scratchFolder, standInFor } from "../testing/standIn.js";
import { until } from "../testing/until.js";

function runCommand(t, ...args) {
  const child = spawn(process.execPath, ["scripts/stand-in.js", ...args]);
  const run = {
    output: "",
    exited: once(child, "close").then(([status]) => status),
    stop: () => child.kill() && run.exited,
  };
  for (const stream of [child.stdout, child.stderr])
    stream.on("data", (text) => (run.output += text));
  t.after(run.stop);
  return run;
}

test("a task is still there after stopping and starting", async (t) => {
  const folder = scratchFolder();
  async function start() {
    const run = runCommand(t, "--port", "0", "--data", folder);
    const [url] = await until(
      () =>
        run.output.includes("staff@hajime.example") &&
        /http:\S+/.exec(run.output),
      60_000,
    );
    return { run, api: apiTools(`${url}/api`) };
  }
  const first = await start();
  const task = await (
    await first.api.signIn("hajime", "staff")
  ).post("/tasks", { title: "残るタスク" });
  assert.equal(
    (await first.api.call("POST", "/control/reset-demo")).status,
    404,
  );
  await first.run.stop();
  const second = await start();
  assert.deepEqual(
    (await (await second.api.signIn("hajime", "staff")).get("/tasks")).items,
    [task],
  );
});

test("a folder that holds other things is left alone", async (t) => {
  const folder = scratchFolder();
  const theirs = join(folder, "demo", "slides");
  mkdirSync(theirs, { recursive: true });
  const run = runCommand(t, "--port", "0", "--data", folder);
  assert.equal(await run.exited, 1);
  assert.match(run.output, /holds other files/);
  assert.ok(existsSync(theirs));
});

test("what cannot work is refused with the reason", async (t) => {
  const { port } = new URL((await standInFor(t)).url);
  const refusals = [
    [["--port", port], /Port \d+ is in use/],
    [
      ["--controls", "--host", "127.0.0.1"],
      /--controls cannot be used with --host/,
    ],
    [["--seed", "README"], /could not be read as JSON/],
  ];
  for (const [args, reason] of refusals) {
    const run = runCommand(t, "--memory", ...args);
    assert.equal(await run.exited, 1);
    assert.match(run.output, reason);
  }
});
