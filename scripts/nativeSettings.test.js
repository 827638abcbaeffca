import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { test } from "node:test";
import { dark, light } from "../src/assets/theme/palettes.js";
import { EXPO_CLI, EXPO_SETTINGS, ROOT } from "./setUp.js";

// What `expo prebuild` would write, worked out in memory.
const { android, ios } = JSON.parse(
  execFileSync(
    process.execPath,
    [EXPO_CLI, "config", "--type", "introspect", "--json"],
    { cwd: ROOT, env: { ...process.env, ...EXPO_SETTINGS } },
  ),
)._internal.modResults;
const { manifest } = android.manifest;

test("Android keeps the app's data out of backups and transfers to a new phone", () => {
  const [{ $: application }] = manifest.application;
  assert.equal(application["android:allowBackup"], "false");
  assert.match(application["android:dataExtractionRules"], /^@xml\//);
});

test("Android asks for storage only where the camera needs it", () => {
  const asked = manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => [
      $["android:name"].split(".").at(-1),
      $["android:maxSdkVersion"],
    ]);
  assert.deepEqual(asked.sort(), [
    ["INTERNET", undefined],
    ["VIBRATE", undefined],
    ["WRITE_EXTERNAL_STORAGE", "28"],
  ]);
});

test("Android's own controls take the app's colour", () => {
  const named = (list, name) => list.find(({ $ }) => $.name === name);
  const { item } = named(android.styles.resources.style, "AppTheme");
  const colour = named(item, "colorAccent")._.replace("@color/", "");
  assert.deepEqual(
    [android.colors, android.colorsNight].map(
      ({ resources }) => named(resources.color, colour)._,
    ),
    [light.accentText, dark.accentText],
  );
});

test("iOS explains the camera and photos in Japanese, and needs no microphone or Face ID", () => {
  const { infoPlist } = ios;
  assert.match(infoPlist.NSCameraUsageDescription, /カメラ/);
  assert.match(infoPlist.NSPhotoLibraryUsageDescription, /写真/);
  assert.equal(infoPlist.NSMicrophoneUsageDescription, undefined);
  assert.equal(infoPlist.NSFaceIDUsageDescription, undefined);
});

test("the text's and the icons' fonts are embedded", () => {
  assert.deepEqual(ios.infoPlist.UIAppFonts, [
    "BIZUDPGothic_400Regular.ttf",
    "BIZUDPGothic_700Bold.ttf",
    "Ionicons.ttf",
  ]);
});
