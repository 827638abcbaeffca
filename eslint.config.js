import expo from "eslint-config-expo/flat.js";
import globals from "globals";

const LAYERS = [
  "navigators",
  "screens",
  "hooks",
  "redux",
  "libs",
  "api",
  "rules",
  "helpers",
];
const above = (layer) => LAYERS.slice(0, LAYERS.indexOf(layer));
const zone = (target, sources) =>
  sources.map((source) => ({ target: `./${target}`, from: `./src/${source}` }));

const importZones = [
  ...LAYERS.flatMap((layer) => zone(`src/${layer}`, above(layer))),
  ...zone("src/screens", ["redux", "libs", "api"]),
  ...zone("src/hooks", ["components"]),
  ...["libs", "api", "rules", "helpers"].flatMap((layer) =>
    zone(`src/${layer}`, ["components", "platform", "assets"]),
  ),
  ...["components", "assets"].flatMap((folder) =>
    zone(`src/${folder}`, above("rules")),
  ),
  ...zone("src/platform", [...above("api"), "components"]),
  ...zone("stand-in", [...above("rules"), "components", "platform", "assets"]),
  { target: "./src", from: "./stand-in" },
  { target: "./src", from: "./testing" },
];

const ADAPTED_MODULES = [
  "@react-native-async-storage/*",
  "@react-native-community/*",
  "@react-native-firebase/*",
  ...[
    "clipboard",
    "document-picker",
    "image-manipulator",
    "image-picker",
    "linking",
    "localization",
    "secure-store",
    "splash-screen",
  ].map((name) => `expo-${name}`),
  ...["blob-util", "keyboard-controller", "notify-kit", "webview"].map(
    (name) => `react-native-${name}`,
  ),
];

const colourLiterals = {
  selector:
    "Literal[value=/^(#[0-9a-fA-F]{3,8}|(rgb|hsl)a?\\(.*|white|black|red|gr[ae]y)$/]",
  message: "Take colours from the theme.",
};

const WORDS = "/[A-Za-z\\u3040-\\u9fff]/";
const SPOKEN =
  "/^(title|subtitle|label|text|message|hint|placeholder|aria-label|accessibility(Label|Hint))$/";
const untranslatedText = [
  `JSXText[value=${WORDS}]`,
  `JSXElement > JSXExpressionContainer > Literal[value=${WORDS}]`,
  `JSXAttribute[name.name=${SPOKEN}] > Literal[value=${WORDS}]`,
].map((selector) => ({ selector, message: "Put text in assets/locales." }));

const missingInHermes = [
  { property: "toSorted" },
  ...["Object", "Map"].map((object) => ({ object, property: "groupBy" })),
  ...[
    "Segmenter",
    "RelativeTimeFormat",
    "PluralRules",
    "ListFormat",
    "Locale",
  ].map((property) => ({ object: "Intl", property })),
].map((banned) => ({ ...banned, message: "Hermes lacks this." }));

const TESTS = ["**/*.test.js"];

export default [
  {
    ignores: [
      "**/dist/",
      "android/",
      "ios/",
      "**/.expo/",
      "test-results/",
      "bench/out/",
    ],
  },
  ...expo,
  {
    languageOptions: { ecmaVersion: "latest" },
    rules: {
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      // These parse whole libraries, which takes most of a run.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["src/**/*.js", "stand-in/**/*.js"],
    ignores: TESTS,
    rules: { "import/no-restricted-paths": ["error", { zones: importZones }] },
  },
  {
    files: ["src/**/*.js", "App.js"],
    ignores: TESTS,
    rules: {
      "no-console": "error",
      "no-restricted-properties": ["error", ...missingInHermes],
      "no-restricted-globals": [
        "error",
        { name: "crypto", message: "Hermes lacks this." },
      ],
    },
  },
  {
    files: ["src/**/*.js", "App.js"],
    ignores: [...TESTS, "src/assets/theme/**"],
    rules: {
      "no-restricted-syntax": ["error", colourLiterals, ...untranslatedText],
    },
  },
  {
    files: ["src/**/*.js", "App.js"],
    ignores: [...TESTS, "src/platform/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              group: ADAPTED_MODULES,
              message: "Use its adapter in platform/.",
            },
          ],
        },
      ],
    },
  },
  {
    files: [
      "{stand-in,scripts,testing,e2e,bench,soak}/**",
      "*.{js,cjs}",
      ...TESTS,
    ],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["testing/native/**", ...TESTS],
    languageOptions: { globals: globals.jest },
  },
  // Playwright's fixtures take a function named `use`, which is not React's.
  { files: ["e2e/**"], rules: { "react-hooks/rules-of-hooks": "off" } },
];
