// Crashlytics has no browser SDK.
export function startCrashReports() {}
export function reportScreen() {}
export function reportError() {}
