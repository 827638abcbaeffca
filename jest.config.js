const COMPILED = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "expo",
  "@expo",
  "@shopify",
  "@gorhom",
  "immer",
  "react-redux",
  "@reduxjs",
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testEnvironment: "<rootDir>/testing/native/environment.cjs",
  resolver: "react-native-worklets/jest/resolver",
  setupFilesAfterEnv: ["<rootDir>/testing/native/setUp.js"],
  testMatch: [
    "<rootDir>/src/{assets,components,hooks,navigators,platform,redux,screens}/**/*.test.js",
  ],
  modulePathIgnorePatterns: ["<rootDir>/dist/", "<rootDir>/bench/"],
  transformIgnorePatterns: [
    `/node_modules/(?!${COMPILED.join("|")})`,
    "/environment\\.cjs$",
  ],
});

export default {
  projects: ["ios", "android"].map(project),
  testTimeout: 120_000,
};
