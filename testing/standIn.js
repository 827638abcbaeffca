import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import WebSocket from "ws";
import { readSampleSeed } from "../stand-in/seed/sample.js";
import { startStandIn } from "../stand-in/server.js";
import { apiTools } from "./api.js";
import { until } from "./until.js";

async function openSocket(apiUrl, { accessToken, code }) {
  const socket = new WebSocket(`${apiUrl.replace("http", "ws")}/socket`);
  const frames = [];
  const send = (frame) => socket.send(JSON.stringify(frame));
  socket.on("message", (data) => frames.push(JSON.parse(data)));
  const closed = once(socket, "close").then(([closeCode]) => closeCode);
  await once(socket, "open");
  send({ type: "auth", token: accessToken, locationCode: code });
  await Promise.race([once(socket, "message"), closed]);
  return {
    frames,
    send,
    closed,
    next: (matches) => until(() => frames.find(matches)),
    close: () => socket.close(),
  };
}

export async function startTestStandIn(options = {}) {
  const standIn = await startStandIn({
    seed: readSampleSeed(),
    controls: true,
    ...options,
  });
  return {
    ...standIn,
    ...apiTools(standIn.apiUrl),
    socket: (account) => openSocket(standIn.apiUrl, account),
  };
}

export async function standInFor(test, options) {
  const standIn = await startTestStandIn(options);
  test.after(standIn.close);
  return standIn;
}

let scratch;

export function scratchFolder() {
  if (!scratch) {
    scratch = mkdtempSync(join(tmpdir(), "business-cloud-"));
    process.once("exit", () =>
      rmSync(scratch, { recursive: true, force: true }),
    );
  }
  return mkdtempSync(join(scratch, "test-"));
}
