import { randomUUID } from "node:crypto";
import { createBannerTray } from "../src/platform/pushBanners.js";
import { createLocalGateway } from "../src/platform/pushGateway.js";

// The real local gateway over a system tray that a test can read, tap and deny. Both outlive the app.
export function createFakePush() {
  const { banners, ...tray } = createBannerTray();
  const disk = new Map();
  const system = {
    allowed: true,
    timesAsked: 0,
    settingsOpened: 0,
    ...banners,
  };
  const gateway = createLocalGateway({
    platform: "android",
    newId: randomUUID,
    disk: {
      getItem: async (key) => disk.get(key),
      setItem: async (key, text) => void disk.set(key, text),
    },
    tray: {
      ...tray,
      askPermission: async () => void (system.timesAsked += 1),
      openSettings: async () => void (system.settingsOpened += 1),
      isAllowed: async () => system.allowed,
      show: async (banner) => system.allowed && tray.show(banner),
    },
  });
  gateway.start();
  return { ...gateway, system };
}
