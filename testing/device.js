import { randomUUID } from "node:crypto";
import { getAdapter } from "axios";
import WebSocket from "ws";
import { createSignal } from "../src/helpers/signal.js";
import { openWorkspace } from "../src/libs/workspace.js";
import { emailOf, PASSWORD } from "./api.js";
import { createFakeFiles } from "./fakeFiles.js";
import { createFakePush } from "./fakePush.js";

const sendOverHttp = getAdapter("http");

function deadSocket() {
  const socket = { close() {} };
  setImmediate(() => socket.onclose({ code: 1006 }));
  return socket;
}

function createSwitch() {
  const signal = createSignal();
  const toggle = { on: true, subscribe: signal.subscribe };
  toggle.set = (on) => {
    toggle.on = on;
    signal.emit(on);
  };
  return toggle;
}

// A phone in Node: its disk and key store outlive kill(), and its timers run `speed` times faster.
export function createPhone(
  apiUrl,
  { capacity = Infinity, speed = 1, overrides = {} } = {},
) {
  const network = createSwitch();
  const foreground = createSwitch();
  const phone = {
    disk: new Map(),
    secrets: new Map(),
    reports: [],
    notices: [],
    capacity,
    keyStoreLocked: false,
    onWrite: null,
  };
  let life;

  function deviceFor(own) {
    // A killed app's pending work never resumes.
    const alive =
      (work) =>
      (...details) =>
        new Promise(
          (resolve, reject) =>
            own.alive &&
            Promise.resolve()
              .then(() => work(...details))
              .then((result) => own.alive && resolve(result), reject),
        );
    const secret = (work) =>
      alive((...details) => {
        if (phone.keyStoreLocked) throw new Error("The key store is locked");
        return work(...details);
      });
    const usedWithout = (skipped) =>
      [...phone.disk].reduce(
        (sum, [key, text]) =>
          sum + (key === skipped ? 0 : Buffer.byteLength(key + text)),
        0,
      );
    return {
      apiUrl,
      disk: {
        getItem: alive((key) => phone.disk.get(key) ?? null),
        getAllKeys: alive(() => [...phone.disk.keys()]),
        multiGet: alive((keys) =>
          keys.map((key) => [key, phone.disk.get(key) ?? null]),
        ),
        multiRemove: alive((keys) =>
          keys.forEach((key) => phone.disk.delete(key)),
        ),
        setItem: alive((key, text) => {
          if (
            phone.capacity < Infinity &&
            usedWithout(key) + Buffer.byteLength(key + text) > phone.capacity
          )
            throw new Error("The disk is full");
          phone.disk.set(key, text);
          phone.onWrite?.(key, text);
        }),
      },
      keyStore: {
        get: secret((key) => phone.secrets.get(key) ?? null),
        set: secret((key, text) => void phone.secrets.set(key, text)),
        remove: secret((key) => void phone.secrets.delete(key)),
      },
      network: { isConnected: () => network.on, subscribe: network.subscribe },
      foreground: {
        isInFront: () => foreground.on,
        subscribe: foreground.subscribe,
      },
      files: phone.files,
      push: phone.push,
      webSessions: { clear: async () => {} },
      report: (code) => phone.reports.push(code),
      newId: randomUUID,
      random: Math.random,
      httpAdapter: (config) =>
        network.on && own.alive
          ? sendOverHttp(config)
          : Promise.reject(new Error("No network")),
      openSocket: (url) =>
        network.on && own.alive ? new WebSocket(url) : deadSocket(),
      clock: {
        now: () => Date.now(),
        setTimeout: (act, delay) =>
          setTimeout(() => own.alive && act(), delay / speed).unref(),
        clearTimeout,
      },
      ...overrides,
    };
  }

  return Object.assign(phone, {
    files: createFakeFiles(),
    push: createFakePush(),
    setNetwork: network.set,
    setForeground: foreground.set,
    connection: (code) =>
      code
        ? phone.workspace.connections.get(code)
        : phone.workspace.state().connection,
    stored: () => [...phone.disk].flat().join("\n"),
    switchOn: () => deviceFor((life = { alive: true })),
    switchOff: () => void (life.alive = false),
    async launch() {
      phone.workspace = await openWorkspace(phone.switchOn());
      phone.workspace.onNotice((notice) => phone.notices.push(notice));
      phone.workspace.firstScreenDrawn();
      return phone;
    },
    kill() {
      phone.switchOff();
      phone.workspace.close();
    },
    restart() {
      phone.kill();
      return phone.launch();
    },
    async signIn(code, who, confirmDiscard = () => true) {
      await phone.workspace.open(code);
      await phone.workspace.signIn(
        code,
        { email: emailOf(code, who), password: PASSWORD },
        confirmDiscard,
      );
      return phone.connection(code);
    },
  });
}

export async function phoneFor(test, standIn, options) {
  const phone = await createPhone(standIn.apiUrl, options).launch();
  test.after(phone.kill);
  return phone;
}
