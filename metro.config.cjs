const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Inline requires run a module when it is first used, which keeps the launch short.
config.transformer.getTransformOptions = async (
  entryFiles,
  { dev, platform },
) => {
  if (!dev && platform !== "web") requireBackendAddress();
  return {
    transform: { experimentalImportSupport: true, inlineRequires: true },
  };
};

function requireBackendAddress() {
  if (!/^https:\/\/./.test(process.env.EXPO_PUBLIC_API_URL?.trim() ?? "")) {
    throw new Error(
      "A release build for phones needs EXPO_PUBLIC_API_URL: the https address of the backend's API.",
    );
  }
}

// Metro's cache does not notice a changed EXPO_PUBLIC_ value by itself.
config.cacheVersion = `backend:${process.env.EXPO_PUBLIC_API_URL ?? ""}`;

module.exports = config;
