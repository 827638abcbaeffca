const EVENTS = ["online", "offline"];

export const network = {
  isConnected: () => navigator.onLine,
  subscribe(listener) {
    const tell = () => listener(navigator.onLine);
    EVENTS.forEach((name) => window.addEventListener(name, tell));
    return () =>
      EVENTS.forEach((name) => window.removeEventListener(name, tell));
  },
};
