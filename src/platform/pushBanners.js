import { createSignal } from "../helpers/signal.js";

// A tray that the app draws itself, so it needs no permission.
export function createBannerTray() {
  const changes = createSignal();
  const taps = createSignal();
  let shown = [];

  function keep(banners) {
    shown = banners;
    changes.emit();
  }

  const without = ({ id }) => shown.filter((each) => each.id !== id);

  return {
    onTap: async (listener) => void taps.subscribe(listener),
    askPermission: async () => {},
    isAllowed: async () => true,
    openSettings: async () => {},
    show: async (banner) => keep([...without(banner), banner]),
    dismiss: async (matches) =>
      keep(shown.filter(({ alert }) => !matches(alert))),
    banners: {
      shown: () => shown,
      subscribe: changes.subscribe,
      tap(banner) {
        keep(without(banner));
        taps.emit(banner.alert);
      },
    },
  };
}
