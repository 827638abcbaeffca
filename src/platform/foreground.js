import { AppState } from "react-native";

export const foreground = {
  isInFront: () => !["background", "inactive"].includes(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", (state) =>
      listener(state === "active"),
    );
    return () => subscription.remove();
  },
};
