const { existsSync } = require("node:fs");
const { join } = require("node:path");

const FILES = {
  android: "./google-services.json",
  ios: "./GoogleService-Info.plist",
};

// Firebase's config plugin fails on a platform that lacks its file, so one file alone counts as none.
function findFirebaseFiles(root) {
  const paths = Object.values(FILES);
  const missing = paths.filter((path) => !existsSync(join(root, path)));
  if (missing.length === 1)
    console.warn(`Crash reports are off: ${missing[0]} is missing.`);
  return missing.length === 0 ? FILES : null;
}

module.exports = { findFirebaseFiles };
