import Constants from "expo-constants";
import { safeScreen, scrubbed } from "./crashReportsScrub";

let reporter;

export function reportScreen(name) {
  reporter?.setScreen(safeScreen(name)).catch(() => {});
}

export function reportError(code, error) {
  reporter?.record(scrubbed(code, error));
}

export function startCrashReports() {
  if (__DEV__ || !Constants.expoConfig?.extra?.crashReports) return;
  // Firebase throws as it loads in a build without its native module.
  const firebase = require("@react-native-firebase/crashlytics");
  const crashlytics = firebase.getCrashlytics();
  reporter = {
    setScreen: (name) => firebase.setAttribute(crashlytics, "screen", name),
    record: (error) => firebase.recordError(crashlytics, error),
  };

  // getCrashlytics() has installed a handler that uploads an error's own message, and always ends the app.
  const crash = global.ErrorUtils.getGlobalHandler();
  global.ErrorUtils.setGlobalHandler((error, isFatal) =>
    isFatal
      ? crash(scrubbed("crash", error), isFatal)
      : reportError("uncaught_error", error),
  );

  // Firebase's own tracker watches a Promise polyfill that Hermes does not use.
  global.HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (id, reason) => reportError("unhandled_rejection", reason),
    onHandled() {},
  });
}
