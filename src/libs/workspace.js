import { createHttp } from "../api/http.js";
import { findLocation } from "../api/sessions.js";
import { createTurns } from "../helpers/inTurn.js";
import { createSignal } from "../helpers/signal.js";
import { createAccounts } from "./accounts.js";
import { features } from "./features.js";
import { createRevocations } from "./revocations.js";
import { openSavedLocations, withLocation } from "./savedLocations.js";
import { createStorage } from "./storage.js";

// All of one device's locations: which are saved, which is open, and the connection of each.
export async function openWorkspace(device) {
  const storage = createStorage(device.disk);
  const http = createHttp(device);
  const locations = await openSavedLocations(storage.device);
  const revocations = createRevocations({ device, http, locations });
  const connections = new Map();
  const woken = new WeakSet();
  const changes = createSignal();
  const notices = createSignal();
  const takeTurn = createTurns();
  let shown = { ...locations.state(), connection: null, cache: null, visit: 0 };
  let drawn = false;
  let closed = false;

  function wakeNewcomers() {
    for (const connection of connections.values()) {
      if (
        closed ||
        woken.has(connection) ||
        !(drawn || connection === shown.connection)
      )
        continue;
      woken.add(connection);
      connection.wake();
    }
  }

  // The open code and its connection change in one step, so no screen ever pairs one with another's data.
  async function show() {
    const connection = connections.get(locations.state().activeCode) ?? null;
    let { cache, visit } = shown;
    if (connection !== shown.connection) {
      cache = await connection?.openCache();
      visit += 1;
      shown.connection?.deactivate();
      connection?.activate(cache);
    }
    shown = { ...locations.state(), connection, cache, visit };
    changes.emit();
    wakeNewcomers();
  }

  const inTurn = (work) =>
    takeTurn(async () => {
      try {
        return await work();
      } finally {
        await show();
      }
    });

  const accounts = createAccounts({
    device,
    features,
    http,
    storage,
    locations,
    revocations,
    connections,
    inTurn,
    onChange: changes.emit,
    onNotice: notices.emit,
  });

  const opened = (state, code, fields) => ({
    ...withLocation(state, code, {
      ...fields,
      lastUsedAt: new Date(device.clock.now()).toISOString(),
    }),
    activeCode: code,
  });

  const change = (edit) => inTurn(() => locations.change(edit));

  async function open(code, signal) {
    const saved = locations.find(code);
    if (saved && (saved.hasSession || !saved.isDemo))
      return change((state) => opened(state, code));
    const location = await findLocation(http, code, signal);
    const save = (state) => opened(state, location.code, location);
    return location.isDemo
      ? accounts.startDemo(location.code, signal, () => locations.change(save))
      : change(save);
  }

  async function follow(link) {
    const switches =
      locations.find(link.code) &&
      ![null, link.code].includes(locations.state().activeCode);
    // Its own id makes following the same link twice two events.
    const held =
      link.targetType || !locations.find(link.code)
        ? { ...link, id: device.newId() }
        : null;
    await change((state) => ({ ...state, link: held }));
    if (!locations.find(link.code)) return;
    await open(link.code);
    if (switches) notices.emit({ type: "switched", code: link.code });
  }

  // The session may have expired unnoticed, so an opened link is kept until the server has answered.
  async function linkOpened(link) {
    await change((state) =>
      state.link?.id === link.id && connections.has(link.code)
        ? { ...state, link: null, openedLink: link }
        : state,
    );
    connections
      .get(link.code)
      ?.refreshProfile()
      .catch(() => {});
  }

  function wakeAll() {
    for (const connection of connections.values())
      if (woken.has(connection)) connection.wake();
    revocations.send();
  }

  const stops = [
    device.network.subscribe((connected) =>
      connected
        ? wakeAll()
        : connections.forEach((connection) => connection.loseNetwork()),
    ),
    device.foreground.subscribe((inFront) =>
      inFront ? wakeAll() : shown.connection?.cache?.flush(),
    ),
  ];
  await inTurn(accounts.restore);

  return {
    device,
    store: storage.device,
    state: () => shown,
    connections,
    subscribe: changes.subscribe,
    onNotice: notices.subscribe,
    open,
    follow,
    forgetLink: () => change((state) => ({ ...state, link: null })),
    linkOpened,
    leave: () => change((state) => ({ ...state, activeCode: null })),
    signIn: accounts.signIn,
    signOut: accounts.signOut,
    forget: accounts.forget,
    clearCache: accounts.clearCache,
    unsentWorkAt: accounts.unsentWorkAt,
    // What can wait, waits until there is something on screen.
    firstScreenDrawn() {
      if (drawn) return;
      drawn = true;
      wakeNewcomers();
      revocations.send();
      accounts.tidy().catch(() => device.report("tidy_failed"));
    },
    close() {
      closed = true;
      stops.forEach((stop) => stop());
      connections.forEach((connection) => connection.close());
    },
  };
}
