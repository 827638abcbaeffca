import uuid from "react-native-uuid";
import { apiUrl } from "./backend";
import { reportError } from "./crashReports";
import { disk } from "./disk";
import { files } from "./files";
import { foreground } from "./foreground";
import { keyStore } from "./keyStore";
import { network } from "./network";
import { push } from "./push";
import { webSessions } from "./webSessions";

export const device = {
  apiUrl,
  disk,
  keyStore,
  network,
  foreground,
  files,
  push,
  webSessions,
  report: reportError,
  newId: () => uuid.v4(),
  random: Math.random,
  // Unlike Expo's fetch, XMLHttpRequest sends a file by its uri and reports progress.
  httpAdapter: "xhr",
  openSocket: (url) => new WebSocket(url),
  clock: {
    now: () => Date.now(),
    setTimeout: (act, delay) => setTimeout(act, delay),
    clearTimeout: (timer) => clearTimeout(timer),
  },
};
