export function startCrashReports() {}
export function reportScreen() {}
export function reportError() {}
