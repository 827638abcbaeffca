import { Failure } from "../api/failure.js";
import { logIn, startDemo } from "../api/sessions.js";
import { countUnsentWork, openConnection } from "./connection.js";
import { saveTokens, sessionKey } from "./session.js";
import { scopeOf } from "./storage.js";

const withoutLocation = (state, code) => ({
  ...state,
  saved: state.saved.filter((each) => each.code !== code),
  activeCode: state.activeCode === code ? null : state.activeCode,
  link: state.link?.code === code ? null : state.link,
});

// Starts and ends sessions. `inTurn` runs one change at a time; requests are made outside it.
export function createAccounts({
  device,
  features,
  http,
  storage,
  locations,
  revocations,
  connections,
  inTurn,
  onChange,
  onNotice,
}) {
  const storeOf = ({ code, user }) => storage.scoped(scopeOf(code, user.id));

  const sweep = () =>
    storage.keepOnly(() =>
      locations
        .state()
        .saved.filter(({ user }) => user)
        .map(({ code, user }) => scopeOf(code, user.id)),
    );

  const wipeFiles = (code) =>
    Promise.allSettled(features.map(async ({ wipe }) => wipe?.(device, code)));

  const unsentWorkAt = async (code) =>
    locations.find(code)?.user
      ? countUnsentWork(storeOf(locations.find(code)))
      : 0;

  async function connect(code) {
    const location = locations.find(code);
    const whileOpen = (work) =>
      inTurn(() => connections.get(code) === connection && work());
    const connection = await openConnection({
      location,
      user: location.user,
      store: storeOf(location),
      device,
      features,
      onNotice,
      onProfile: ({ user, location: { name, enabledPackages } }) =>
        whileOpen(() =>
          locations.update(code, { user, name, enabledPackages }),
        ),
      async onRefused(reason) {
        if (!location.isDemo) return whileOpen(() => expire(code, reason));
        const grant = await startDemo(http);
        return whileOpen(async () => {
          await wipe(code);
          await begin(code, grant);
          onNotice({ text: "locations.demo.reset", code });
        });
      },
    });
    connection.subscribe(onChange);
    connections.set(code, connection);
  }

  function disconnect(code) {
    connections.get(code)?.close();
    connections.delete(code);
  }

  async function expire(code, reason) {
    const location = locations.find(code);
    const endedBecause =
      reason === "account_inactive" ? reason : "session_expired";
    await locations.update(code, { hasSession: false, endedBecause });
    disconnect(code);
    await device.keyStore.remove(sessionKey(code));
    if (endedBecause === "account_inactive")
      await Promise.all([storeOf(location).clearCache(), wipeFiles(code)]);
  }

  async function wipe(code) {
    await locations.update(code, {
      hasSession: false,
      user: null,
      endedBecause: null,
    });
    disconnect(code);
    await Promise.all([sweep(), wipeFiles(code)]);
  }

  async function begin(code, { user, ...tokens }, lastEmail) {
    disconnect(code);
    await saveTokens(device.keyStore, code, user.id, tokens).catch(() => {
      throw new Failure("key_store");
    });
    await locations.update(code, {
      hasSession: true,
      user,
      lastEmail,
      endedBecause: null,
    });
    await connect(code);
  }

  async function signOut(code) {
    const stored = JSON.parse(
      await device.keyStore.get(sessionKey(code)).catch(() => null),
    );
    if (stored)
      await revocations
        .add(stored.refreshToken)
        .catch(() => device.report("revocation_lost"));
    await wipe(code);
    await device.keyStore.remove(sessionKey(code));
    await locations.change((state) => ({
      ...state,
      link: state.link?.code === code ? null : state.link,
    }));
  }

  return {
    unsentWorkAt,
    async restore() {
      await Promise.all(
        locations
          .state()
          .saved.filter(({ hasSession }) => hasSession)
          .map(({ code }) => connect(code)),
      );
    },
    // Finishes a sign-out that a kill interrupted.
    tidy: () =>
      inTurn(async () => {
        await sweep();
        for (const { code, hasSession, user } of locations.state().saved) {
          if (!hasSession) await device.keyStore.remove(sessionKey(code));
          if (!user) await wipeFiles(code);
        }
      }),
    async startDemo(code, saveLocation) {
      const grant = await startDemo(http);
      await inTurn(async () => {
        await saveLocation();
        await begin(code, grant);
      });
    },
    async signIn(code, credentials, confirmDiscard) {
      const grant = await logIn(http, { locationCode: code, ...credentials });
      const previous = locations.find(code)?.user;
      const isSomeoneElse = previous && previous.id !== grant.user.id;
      const unsent = isSomeoneElse ? await unsentWorkAt(code) : 0;
      if (
        !locations.find(code) ||
        (unsent > 0 && !(await confirmDiscard(unsent)))
      )
        return revocations.add(grant.refreshToken);
      return inTurn(async () => {
        if (isSomeoneElse) await wipe(code);
        await begin(code, grant, credentials.email);
      });
    },
    async clearCache(code) {
      const { cache, store } = connections.get(code);
      cache?.forget();
      await Promise.all([store.clearCache(), wipeFiles(code)]);
    },
    signOut: (code) => inTurn(() => signOut(code)),
    forget: (code) =>
      inTurn(async () => {
        await signOut(code);
        await locations.change((state) => withoutLocation(state, code));
      }),
  };
}
