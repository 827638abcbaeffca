import { expo, sourcesUnder, whenStale } from "./setUp.js";

const TOP_LEVEL = [
  "index.js",
  "App.js",
  "app.config.js",
  "babel.config.cjs",
  "metro.config.cjs",
  "package-lock.json",
];

// This build is the one that the stand-in serves, so it always uses its own origin's API.
export function buildWeb() {
  whenStale(
    {
      stamp: "dist/web/.built",
      files: [...TOP_LEVEL, ...sourcesUnder("src"), ...sourcesUnder("public")],
    },
    () =>
      expo(["export", "--platform", "web", "--output-dir", "dist/web"], {
        env: { EXPO_PUBLIC_API_URL: "", EXPO_NO_DOTENV: "1" },
      }),
  );
}
