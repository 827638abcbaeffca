import { readFileSync } from "node:fs";
import { findFirebaseFiles } from "./scripts/firebaseFiles.cjs";
import { dark, light } from "./src/assets/theme/palettes.js";

const { version } = JSON.parse(readFileSync("package.json", "utf8"));
const APP_ID = process.env.APP_ID ?? "example.businesscloud.client";
const IMAGES = "./src/assets/images";
const FONTS = "@expo-google-fonts/biz-udpgothic";

const firebaseFiles = findFirebaseFiles(".");

const FIREBASE_PLUGINS = [
  "@react-native-firebase/app",
  "@react-native-firebase/crashlytics",
  ["expo-build-properties", { ios: { useFrameworks: "dynamic" } }],
];

const PERMISSION_TEXTS = {
  ja: {
    NSCameraUsageDescription:
      "チャットや申請、ファイルに添付する写真を撮るためにカメラを使用します。",
    NSPhotoLibraryUsageDescription:
      "チャットや申請、ファイルに添付する写真を選ぶために使用します。",
  },
  en: {
    NSCameraUsageDescription:
      "The camera takes photos for chat, applications and files.",
    NSPhotoLibraryUsageDescription:
      "Photos that you choose are attached to chat, applications and files.",
  },
};

const NEEDLESS_PERMISSIONS = [
  "READ_EXTERNAL_STORAGE",
  "DOWNLOAD_WITHOUT_NOTIFICATION",
  "ACCESS_WIFI_STATE",
  "RECORD_AUDIO",
  "SYSTEM_ALERT_WINDOW",
  "SCHEDULE_EXACT_ALARM",
  "ACCESS_NOTIFICATION_POLICY",
];

export default {
  name: "Business Cloud",
  slug: "business-cloud-client",
  version,
  scheme: "businesscloud",
  // No screen keeps clear of a notch at its side. An iPad still turns.
  orientation: "portrait",
  primaryColor: light.accentText,
  userInterfaceStyle: "automatic",
  icon: `${IMAGES}/icon.png`,
  locales: Object.fromEntries(
    Object.entries(PERMISSION_TEXTS).map(([language, ios]) => [
      language,
      { ios },
    ]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    googleServicesFile: firebaseFiles?.ios,
    supportsTablet: true,
    infoPlist: { CFBundleDevelopmentRegion: "ja" },
  },
  android: {
    package: APP_ID,
    googleServicesFile: firebaseFiles?.android,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: `${IMAGES}/glyph.png`,
      monochromeImage: `${IMAGES}/glyph.png`,
      backgroundColor: light.accent,
    },
    blockedPermissions: NEEDLESS_PERMISSIONS.map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { favicon: `${IMAGES}/mark.png`, output: "single" },
  extra: { crashReports: Boolean(firebaseFiles) },
  plugins: [
    [
      "expo-font",
      {
        fonts: [
          `${FONTS}/400Regular/BIZUDPGothic_400Regular.ttf`,
          `${FONTS}/700Bold/BIZUDPGothic_700Bold.ttf`,
          "@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf",
        ].map((file) => `./node_modules/${file}`),
      },
    ],
    [
      "expo-splash-screen",
      {
        image: `${IMAGES}/mark.png`,
        imageWidth: 96,
        backgroundColor: light.card,
        dark: { backgroundColor: dark.card },
      },
    ],
    // From Android 12, allowBackup leaves transfers to a new phone on. This plugin's rules keep the app's data out of them.
    ["expo-secure-store", { faceIDPermission: false }],
    ["./scripts/withAndroidDetails.cjs", { darkPrimaryColor: dark.accentText }],
    ["expo-localization", { supportedLocales: ["ja", "en"] }],
    [
      "expo-image-picker",
      {
        cameraPermission: PERMISSION_TEXTS.ja.NSCameraUsageDescription,
        photosPermission: PERMISSION_TEXTS.ja.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    "@react-native-community/datetimepicker",
    [
      "react-native-notify-kit",
      {
        android: {
          icons: [
            { name: "alert_glyph", path: `${IMAGES}/alert.png`, type: "small" },
          ],
        },
      },
    ],
    ...(firebaseFiles ? FIREBASE_PLUGINS : []),
  ],
};
