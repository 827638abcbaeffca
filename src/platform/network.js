import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

// By default NetInfo polls a Google host on iOS. Our own requests tell us whether the backend is there.
NetInfo.configure({ reachabilityShouldRun: () => false });

let connected = true;

export const network = {
  isConnected: () => connected,
  subscribe(listener) {
    let type;
    const unsubscribe = NetInfo.addEventListener((state) => {
      const next = state.isConnected !== false;
      const changed =
        next !== connected || (type !== undefined && type !== state.type);
      connected = next;
      type = state.type;
      if (changed) listener(next);
    });
    const refresher = AppState.addEventListener(
      "change",
      (state) => state === "active" && NetInfo.refresh(),
    );
    return () => {
      unsubscribe();
      refresher.remove();
    };
  },
};
