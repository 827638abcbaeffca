import Constants from "expo-constants";

const STAND_IN_PORT = 8080;

// A development build finds the stand-in on the machine that serves its code. A release has no fallback.
const developmentUrl = () =>
  `http://${Constants.expoConfig?.hostUri?.split(":")[0]}:${STAND_IN_PORT}/api`;

export const apiUrl =
  process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, "") ||
  (__DEV__ ? developmentUrl() : undefined);
