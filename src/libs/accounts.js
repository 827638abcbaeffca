import { Failure } from "../api/failure.js";
import { logIn, startDemo } from "../api/sessions.js";
import { openConnection } from "./connection.js";
import {
  withLinkRestored,
  withLocation,
  withoutLink,
  withoutLocation,
} from "./savedLocations.js";
import { saveTokens, sessionKey } from "./session.js";
import { scopeOf } from "./storage.js";
import { readUnsentCount } from "./unsentWork.js";

const DEACTIVATED = "account_inactive";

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

  const wipeFiles = (code, options) =>
    Promise.allSettled(
      features.map(async ({ wipe }) => wipe?.(device, code, options)),
    );

  const wipeCache = (location) =>
    Promise.all([storeOf(location).clearCache(), wipeFiles(location.code)]);

  async function unsentWorkAt(code) {
    const location = locations.find(code);
    if (connections.has(code)) return connections.get(code).status().unsent;
    return location?.user ? readUnsentCount(storeOf(location)) : 0;
  }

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
          locations.change((state) =>
            withLocation(withoutLink(state, "openedLink", code), code, {
              user,
              name,
              enabledPackages,
            }),
          ),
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
    const endedBecause = reason === DEACTIVATED ? reason : "session_expired";
    await locations.change((state) =>
      withLocation(withLinkRestored(state, code), code, {
        hasSession: false,
        endedBecause,
      }),
    );
    disconnect(code);
    if (locations.state().activeCode !== code)
      onNotice({ text: `locations.errors.${endedBecause}`, code });
    if (endedBecause === DEACTIVATED) await wipeCache(locations.find(code));
    await device.keyStore.remove(sessionKey(code));
  }

  async function wipe(code) {
    await locations.update(code, {
      hasSession: false,
      user: null,
      endedBecause: null,
    });
    disconnect(code);
    await Promise.all([sweep(), wipeFiles(code, { unsentToo: true })]);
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

  async function retireTokens(code) {
    const stored = JSON.parse(await device.keyStore.get(sessionKey(code)));
    if (!stored) return;
    await revocations.add(stored.refreshToken);
    await device.keyStore.remove(sessionKey(code));
  }

  async function signOut(code) {
    await wipe(code);
    await locations.change((state) =>
      withoutLink(withoutLink(state, "link", code), "openedLink", code),
    );
    await retireTokens(code).catch(() => {
      throw new Failure("key_store");
    });
  }

  // A deactivation that came after the session's end is first heard of here.
  async function askForGrant(code, { email, password }) {
    try {
      return await logIn(http, { locationCode: code, email, password });
    } catch (error) {
      const lastEmail = locations.find(code)?.user?.email;
      if (
        error.code === DEACTIVATED &&
        lastEmail?.toLowerCase() === email.toLowerCase()
      )
        await inTurn(() => expire(code, DEACTIVATED));
      throw error;
    }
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
    // Finishes a sign-out or a deactivation that a kill interrupted.
    tidy: () =>
      inTurn(async () => {
        await sweep();
        for (const location of locations.state().saved) {
          const { code, hasSession, user, endedBecause } = location;
          if (!user) await wipeFiles(code, { unsentToo: true });
          if (endedBecause === DEACTIVATED) await wipeCache(location);
          if (!hasSession) await retireTokens(code);
        }
      }),
    async startDemo(code, signal, saveLocation) {
      const grant = await startDemo(http, signal);
      await inTurn(async () => {
        await saveLocation();
        await begin(code, grant);
      });
    },
    async signIn(code, credentials, confirmDiscard) {
      const grant = await askForGrant(code, credentials);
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
      connections.get(code).cache?.forget();
      await wipeCache(locations.find(code));
    },
    signOut: (code) => inTurn(() => signOut(code)),
    forget: (code) =>
      inTurn(async () => {
        await signOut(code);
        await locations.change((state) => withoutLocation(state, code));
      }),
  };
}
