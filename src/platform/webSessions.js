import { Networking, Platform } from "react-native";
import { createSignal } from "../helpers/signal";
import { disk } from "./disk";

// On disk while Android's web storage may hold something, so that it is known after a kill too.
const USED = "webStorageUsed";

const changes = createSignal();
let openViews = 0;
let wantsCleaning = false;

// Android's web views share one cookie jar and one storage on disk. On iOS each has its own in memory, which ends with it.
export const sharesStorage = Platform.OS === "android";

function wantCleaning(wanted) {
  wantsCleaning = wanted && sharesStorage && openViews === 0;
  changes.emit();
}

// An open view began by emptying both, so they hold only its session, which goes as it closes.
async function clear() {
  if (openViews > 0) return;
  await new Promise((resolve) => Networking.clearCookies(resolve));
  if (await disk.getItem(USED)) wantCleaning(true);
}

export const webSessions = {
  clear,
  subscribe: changes.subscribe,
  wantsCleaning: () => wantsCleaning,
  cleaned() {
    if (wantsCleaning) disk.removeItem(USED);
    wantCleaning(false);
  },
  begin() {
    openViews += 1;
    wantCleaning(false);
    if (sharesStorage) disk.setItem(USED, "1");
    return () => {
      openViews -= 1;
      clear();
    };
  },
};
