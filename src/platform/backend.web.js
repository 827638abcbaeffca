const STAND_IN_PORT = 8080;

const origin = __DEV__
  ? `http://${window.location.hostname}:${STAND_IN_PORT}`
  : window.location.origin;

export const apiUrl =
  process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, "") ||
  `${origin}/api`;
