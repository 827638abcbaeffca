import { createHttp, sessionHeaders } from "../api/http.js";
import { readProfile } from "../api/sessions.js";
import { createSignal } from "../helpers/signal.js";
import { openCache } from "./cache.js";
import { createDrafts, readDrafts } from "./drafts.js";
import { createOutbox, isUnsent, readOutbox } from "./outbox.js";
import { createReachability } from "./reachability.js";
import { createSession } from "./session.js";
import { createSocket } from "./socket.js";
import { countUnsent } from "./unsentWork.js";
import { createWaitingCounts } from "./waitingCounts.js";

// Everything that one user does at one location goes through this object, and through no other.
export async function openConnection({
  location,
  user,
  store,
  device,
  features,
  onProfile,
  onRefused,
  onNotice,
}) {
  const { code } = location;
  const kinds = Object.assign({}, ...features.map((feature) => feature.outbox));
  const storedForms = Object.assign(
    {},
    ...features.map((feature) => feature.storedForms),
  );
  const [storedOutbox, storedDrafts] = await Promise.all([
    readOutbox(store),
    readDrafts(store),
  ]);

  const changes = createSignal();
  const http = createHttp(device);
  const session = createSession({
    code,
    userId: user.id,
    keyStore: device.keyStore,
    http,
    onRefused,
  });
  const socket = createSocket({ code, session, device });
  const reachability = createReachability({
    device,
    probe: refreshProfile,
    onChange: followReachability,
  });
  const drafts = createDrafts({ store, stored: storedDrafts });
  const outbox = createOutbox({
    store,
    stored: storedOutbox,
    device,
    send: (entry) => kinds[entry.kind].send(connection, entry),
    keepsRefused: (entry) => kinds[entry.kind].keepsRefused,
    onRefused(entry, error) {
      connection.cache?.refresh(...kinds[entry.kind].roots);
      connection.notice({
        type: "refused",
        kind: entry.kind,
        error: error.code,
      });
    },
  });

  let awake = false;
  let closed = false;
  let absorbing = false;
  let wantsPrefetch = false;

  const withToken = (send) =>
    reachability.watch(
      session.withToken((token) => send(sessionHeaders(code, token))),
    );

  const requestOnce = (key) => (config) =>
    withToken((headers) =>
      http({
        ...config,
        headers: {
          ...headers,
          ...(config.method && { "Idempotency-Key": key }),
        },
      }),
    );

  const request = (config) =>
    requestOnce(config.method && device.newId())(config);

  const counts = createWaitingCounts({
    clock: device.clock,
    request,
    isWanted: () => awake && !connection.cache,
    onChange: changes.emit,
  });

  const tell = (event, ...details) => {
    for (const part of Object.values(connection.parts))
      part[event]?.(...details);
  };

  async function refreshProfile() {
    const profile = await readProfile(request);
    if (closed) return;
    connection.user = profile.user;
    await onProfile(profile);
  }

  function followReachability(online) {
    if (!online) counts.forget();
    changes.emit();
    if (!online || !awake) return;
    socket.wake();
    outbox.wake();
    connection.cache?.refreshFailed();
    counts.refreshSoon();
    tell("onReachable");
  }

  function prefetch() {
    const { cache } = connection;
    if (!cache || !wantsPrefetch || !socket.isReady()) return;
    wantsPrefetch = false;
    for (const feature of features)
      feature.prefetch?.(connection, cache.client)?.catch(() => {});
  }

  function receive(frame) {
    if (frame.type === "ready") {
      reachability.set(true);
      outbox.wake();
      connection.cache?.refresh();
      prefetch();
      tell("onReachable");
    }
    if (frame.type === "changed")
      connection.cache?.refresh(frame.targetType, "dashboard");
    if (frame.type !== "pong") counts.refreshSoon();
    tell("onFrame", frame);
  }

  // Confirmed entries stay laid over what is read until their results are in the cache and on disk.
  async function absorbConfirmed() {
    const { cache } = connection;
    const confirmed = outbox.entries().filter((entry) => !isUnsent(entry));
    if (absorbing || !cache || confirmed.length === 0) return;
    absorbing = true;
    try {
      for (const entry of confirmed) {
        const { roots, absorb } = kinds[entry.kind];
        await cache.apply(roots, (client) => absorb(connection, client, entry));
      }
      if (connection.cache === cache && (await cache.flush()))
        await outbox.remove(confirmed.map(({ clientId }) => clientId));
      else if (connection.cache === cache) return;
    } catch {
      return;
    } finally {
      absorbing = false;
    }
    await absorbConfirmed();
  }

  function deactivate() {
    connection.cache?.close();
    connection.cache = null;
    counts.refreshSoon();
  }

  const connection = {
    code,
    isDemo: location.isDemo,
    user,
    device,
    store,
    socket,
    outbox,
    drafts,
    cache: null,
    parts: {},
    request,
    requestOnce,
    withToken,
    refreshCounts: counts.refresh,
    refreshProfile,
    isOnline: reachability.isOnline,
    checkOnline: () => awake && reachability.wake(),
    notice: (notice) => onNotice({ ...notice, code }),
    subscribe: changes.subscribe,
    status: () => ({
      online: reachability.isOnline(),
      counts: counts.value(),
      entries: outbox.entries(),
      unsent: countUnsent(outbox.entries(), drafts.count()),
    }),
    openCache: () => openCache({ store, clock: device.clock, storedForms }),
    activate(cache) {
      connection.cache = cache;
      counts.forget();
      wantsPrefetch = false;
      absorbConfirmed();
      tell("onActivate");
    },
    prefetch() {
      wantsPrefetch = true;
      prefetch();
    },
    deactivate,
    wake() {
      if (closed) return;
      awake = true;
      for (const machine of [socket, outbox, reachability]) machine.wake();
      connection.cache?.refresh();
      tell("onWake");
    },
    loseNetwork() {
      reachability.set(false);
      socket.stop();
    },
    close() {
      if (closed) return;
      closed = true;
      tell("onClose");
      awake = false;
      for (const machine of [reachability, outbox, socket]) machine.stop();
      deactivate();
      session.end();
      drafts.flush();
      store.seal();
    },
  };

  socket.onFrame(receive);
  socket.onDrop(reachability.check);
  drafts.onCountChange(changes.emit);
  outbox.subscribe(() => {
    changes.emit();
    absorbConfirmed();
  });
  for (const { name, attach } of features)
    if (attach) connection.parts[name] = await attach(connection);
  return connection;
}
