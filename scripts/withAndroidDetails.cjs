const {
  AndroidConfig: { Colors, Styles },
  withAndroidColorsNight,
  withAndroidManifest,
  withAndroidStyles,
  withPlugins,
} = require("expo/config-plugins");

const STORAGE = "android.permission.WRITE_EXTERNAL_STORAGE";

// On Android 9 and older, expo-image-picker opens the camera only with this permission. Later ones never get it.
const withStorageForOldCameras = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    manifest["uses-permission"] = [
      ...manifest["uses-permission"].filter(
        ({ $ }) => $["android:name"] !== STORAGE,
      ),
      {
        $: {
          "android:name": STORAGE,
          "android:maxSdkVersion": "28",
          "tools:replace": "android:maxSdkVersion",
        },
      },
    ];
    return mod;
  });

// Without this, the caret, selection handles and date and time pickers are Android's teal.
const withAccent = (config) =>
  withAndroidStyles(config, (mod) => {
    mod.modResults = Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: "colorAccent",
      value: "@color/colorPrimary",
    });
    return mod;
  });

const withDarkColour = (config, value) =>
  withAndroidColorsNight(config, (mod) => {
    mod.modResults = Colors.assignColorValue(mod.modResults, {
      name: "colorPrimary",
      value,
    });
    return mod;
  });

module.exports = (config, { darkPrimaryColor }) =>
  withPlugins(config, [
    withStorageForOldCameras,
    withAccent,
    [withDarkColour, darkPrimaryColor],
  ]);
