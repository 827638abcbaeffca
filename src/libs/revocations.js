import { isRefusal } from "../api/failure.js";
import { logOut } from "../api/sessions.js";
import { createTurns } from "../helpers/inTurn.js";

// Signing out works offline, so the refresh token waits in the key store until it can be revoked.
export function createRevocations({
  device: { keyStore, newId },
  http,
  locations,
}) {
  const inTurn = createTurns();

  async function revoke(key) {
    const refreshToken = await keyStore.get(key);
    if (refreshToken) {
      await logOut(http, refreshToken).catch((error) => {
        if (!isRefusal(error) && error.status !== 401) throw error;
      });
    }
    await keyStore.remove(key);
    await locations.change((state) => ({
      ...state,
      revocations: state.revocations.filter((each) => each !== key),
    }));
  }

  const send = () =>
    inTurn(() => Promise.allSettled(locations.state().revocations.map(revoke)));

  return {
    send,
    async add(refreshToken) {
      const key = `revoke.${newId()}`;
      await keyStore.set(key, refreshToken);
      await locations.change((state) => ({
        ...state,
        revocations: [...state.revocations, key],
      }));
      send();
    },
  };
}
