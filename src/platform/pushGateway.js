import { createSignal } from "../helpers/signal.js";

const TOKEN_KEY = "push:token";

// The local PushGateway: its alerts come from the app's own sockets, and `tray` is where the device shows them.
export function createLocalGateway({ platform, tray, disk, newId }) {
  const arrivals = createSignal();
  let token;
  let openHandler;
  let earlyTap;

  async function loadToken() {
    const stored = await disk.getItem(TOKEN_KEY);
    if (stored) return stored;
    const made = `local-${newId()}`;
    await disk.setItem(TOKEN_KEY, made);
    return made;
  }

  return {
    platform,
    start: () =>
      tray.onTap((alert) => {
        if (openHandler) openHandler(alert);
        else earlyTap = alert;
      }),
    register() {
      // The token does not wait for the user's answer.
      if (!token) tray.askPermission().catch(() => {});
      token ??= loadToken().catch((error) => {
        token = undefined;
        throw error;
      });
      return token;
    },
    onReceive: arrivals.subscribe,
    // The tap that launched the app comes before any handler, and is kept for the first.
    onOpen(handler) {
      const waiting = earlyTap;
      openHandler = handler;
      earlyTap = undefined;
      if (waiting) handler(waiting);
      return () => void (openHandler = undefined);
    },
    deliver: arrivals.emit,
    // One alert per record: a newer one takes the older one's place.
    show: (alert, words) =>
      tray.show({
        id: `${alert.locationCode}:${alert.targetId ?? alert.kind}`,
        alert,
        ...words,
      }),
    dismiss: tray.dismiss,
    isAllowed: tray.isAllowed,
    openSettings: tray.openSettings,
    banners: tray.banners,
  };
}
