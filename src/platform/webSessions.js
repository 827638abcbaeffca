import { Networking } from "react-native";

let openViews = 0;

// Android's web views share one cookie jar on disk. On iOS each has a store in memory, which ends with it.
async function clear() {
  // An open view emptied the jar as it opened, so the jar holds only its session, which is cleared as it closes.
  if (openViews === 0)
    await new Promise((resolve) => Networking.clearCookies(resolve));
}

export const webSessions = {
  clear,
  begin() {
    openViews += 1;
    return () => {
      openViews -= 1;
      clear();
    };
  },
};
