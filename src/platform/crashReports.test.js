import { render, screen } from "@testing-library/react-native";
import { until } from "../../testing/until";

const SECRETS = ["山田", "sakura", "0b1c2d3e", "https", "INSTALLATION"];
const CONTENT =
  "山田さんの服薬 https://api.example/sakura/tasks/0b1c2d3e\n    at sakura (address at index.android.bundle:1:666)";

const mockConfig = {};
const mockNative = { sent: [] };

jest.mock("expo-constants", () => ({ expoConfig: mockConfig }));
jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  registerRootComponent: (Root) => (mockNative.Root = Root),
}));
jest.mock("../../App", () => () => {
  throw mockNative.renderError;
});
jest.mock("./shell", () => ({ fonts: {}, revealApp: jest.fn() }));
jest.mock("./disk", () => ({}));

// Crashlytics' own JavaScript runs; only the native module beneath it is replaced.
jest.mock("@react-native-firebase/app", () => ({}));
jest.mock("@react-native-firebase/app/dist/module/internal", () => {
  const settings = require("../../firebase.json")["react-native"];
  const upload =
    (method) =>
    async (...details) =>
      void mockNative.sent.push([method, ...details]);
  return {
    getOrCreateModularInstance: (Module) => new Module(),
    FirebaseModule: class {
      native = {
        isCrashlyticsCollectionEnabled:
          settings.crashlytics_auto_collection_enabled,
        isErrorGenerationOnJSCrashEnabled:
          settings.crashlytics_is_error_generation_on_js_crash_enabled,
        isCrashlyticsJavascriptExceptionHandlerChainingEnabled:
          settings.crashlytics_javascript_exception_handler_chaining_enabled,
        logPromise: upload("log"),
        setAttribute: upload("attribute"),
        recordErrorPromise: upload("record"),
        crashWithStackPromise: upload("crash"),
      };
    },
  };
});

function errorFullOfContent() {
  const error = new Error(CONTENT, { cause: CONTENT });
  return Object.assign(error, {
    code: "sakura",
    body: { title: CONTENT },
    stack: `Error: ${CONTENT}
    at save (address at /var/INSTALLATION/App.app/main.jsbundle:1:4242)
    at load (https://api.example/sakura/0b1c2d3e:3:4)`,
  });
}

const THROWN = [errorFullOfContent(), CONTENT, { stack: CONTENT }, null];

const reports = () =>
  mockNative.sent.filter(([method]) => method !== "attribute");

async function expectOnly(method, code, count = THROWN.length) {
  await until(() => reports().length >= count);
  expect(reports().map(([used, { message }]) => [used, message])).toEqual(
    Array(count).fill([method, code]),
  );
  const frames = reports().flatMap(([, report]) => report.frames);
  expect(frames.filter(({ line }) => line > 0)).toMatchObject([
    { fn: "save", file: "main.jsbundle:1:4242" },
  ]);
  for (const secret of SECRETS)
    expect(JSON.stringify(mockNative.sent)).not.toContain(secret);
}

const {
  reportError,
  reportScreen,
  startCrashReports,
} = require("./crashReports");

function inRelease(work) {
  globalThis.__DEV__ = false;
  try {
    work();
  } finally {
    globalThis.__DEV__ = true;
  }
}

beforeEach(() => void (mockNative.sent = []));

test("without Firebase's config files nothing is hooked or sent", () => {
  const handler = global.ErrorUtils.getGlobalHandler();
  mockConfig.extra = { crashReports: false };
  inRelease(startCrashReports);
  reportScreen("Home");
  reportError("bad_reply");
  expect(global.ErrorUtils.getGlobalHandler()).toBe(handler);
  expect(mockNative.sent).toEqual([]);
});

describe("with them", () => {
  let tracker;

  beforeAll(() => {
    mockConfig.extra = { crashReports: true };
    global.HermesInternal = {
      enablePromiseRejectionTracker: (options) => (tracker = options),
    };
    require("../../index");
    inRelease(startCrashReports);
  });

  test("a crash carries a code and positions only", async () => {
    for (const thrown of THROWN)
      global.ErrorUtils.getGlobalHandler()(thrown, true);
    await expectOnly("crash", "crash");
  });

  test("so does an uncaught error that is not fatal, and the app goes on", async () => {
    for (const thrown of THROWN)
      global.ErrorUtils.getGlobalHandler()(thrown, false);
    await expectOnly("record", "uncaught_error");
  });

  test("so does an unhandled rejection", async () => {
    for (const thrown of THROWN) tracker.onUnhandled(1, thrown);
    await expectOnly("record", "unhandled_rejection");
  });

  test("so does a render error at the very top", async () => {
    const { Root } = mockNative;
    mockNative.renderError = errorFullOfContent();
    const logged = jest.spyOn(console, "error").mockImplementation(() => {});
    render(<Root />);
    logged.mockRestore();
    expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
    await expectOnly("record", "render_error", 1);
  });

  test("content passed as a code or a screen name is replaced", async () => {
    reportScreen("Room");
    reportScreen(CONTENT);
    reportError(CONTENT, errorFullOfContent());
    await expectOnly("record", "unknown", 1);
    expect(mockNative.sent.slice(0, 2)).toEqual([
      ["attribute", "screen", "Room"],
      ["attribute", "screen", "Unknown"],
    ]);
  });
});
