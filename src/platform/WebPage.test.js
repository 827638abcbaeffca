import { act, render, screen, waitFor } from "@testing-library/react-native";
import { Networking, Platform } from "react-native";
import { commands } from "react-native-webview";
import { disk } from "./disk";
import { WebPage } from "./WebPage";
import { webSessions } from "./webSessions";
import { WebStorageCleaner } from "./WebStorageCleaner";

const ORIGIN = "https://cloud.example";
const LAUNCH = `${ORIGIN}/enter?ticket=1`;
const view = () => screen.getByTestId("web-view").props;
let clearCookies;

beforeEach(() => {
  clearCookies = jest
    .spyOn(Networking, "clearCookies")
    .mockClear()
    .mockImplementation((done) => done(true));
});

function mount() {
  const heard = {
    onLoad: jest.fn(),
    onFail: jest.fn(),
    onHistory: jest.fn(),
    onOutsideLink: jest.fn(),
  };
  render(<WebPage url={LAUNCH} title="Construction" {...heard} />);
  return heard;
}

function open() {
  const heard = mount();
  if (Platform.OS === "android") act(() => view().onMessage());
  return heard;
}

test("the session is private, and on Android starts from emptied storage", () => {
  mount();
  if (Platform.OS === "android") {
    expect(view().source).toEqual({
      baseUrl: `${ORIGIN}/`,
      html: expect.stringContaining("localStorage.clear()"),
    });
    act(() => view().onMessage());
  }
  expect(view().source).toEqual({ uri: LAUNCH });
  expect(view().incognito).toBe(true);
  expect(view().onMessage).toBeUndefined();
});

test("only the exact origin loads inside, and other links open outside", () => {
  const { onOutsideLink } = open();
  const admits = (url, more) =>
    view().onShouldStartLoadWithRequest({ url, ...more });
  const outside = [`${ORIGIN}.other.test/`, `${ORIGIN}:8443/`, "tel:0000"];
  expect(admits(`${ORIGIN}/second`)).toBe(true);
  for (const url of [...outside, "file:///notes.txt"])
    expect(admits(url)).toBe(false);
  expect(admits("https://other.test/", { isTopFrame: false })).toBe(false);
  expect(onOutsideLink.mock.calls.flat()).toEqual(outside);
});

test("a link to a new window follows the same rule", () => {
  const { onOutsideLink } = open();
  for (const targetUrl of ["https://other.test/", `${ORIGIN}/print`])
    view().onOpenWindow({ nativeEvent: { targetUrl } });
  expect(onOutsideLink.mock.calls).toEqual([["https://other.test/"]]);
  expect(commands.injectJavaScript.mock.calls).toEqual([
    [`location.assign("${ORIGIN}/print"); true;`],
  ]);
});

test("an error page, a dead renderer and a page that slipped in all fail", () => {
  const { onFail, onHistory } = open();
  view().onHttpError({ nativeEvent: { statusCode: 401 } });
  view().onRenderProcessGone({});
  view().onNavigationStateChange({ url: "https://other.test/" });
  expect(onFail.mock.calls).toEqual([[401], [], []]);
  expect(onHistory).not.toHaveBeenCalled();
});

test("cookies go when the page closes, and not from under an open one", async () => {
  open();
  await webSessions.clear();
  expect(clearCookies).not.toHaveBeenCalled();
  screen.unmount();
  expect(clearCookies).toHaveBeenCalledTimes(1);
});

describe("what a page stored", () => {
  const cleaner = () =>
    screen.queryByTestId("web-view", { includeHiddenElements: true });
  const settle = () => act(() => webSessions.clear());

  async function expectCleaning() {
    if (Platform.OS === "android") {
      await waitFor(() =>
        expect(cleaner().props.source.html).toContain("localStorage.clear()"),
      );
      act(() => cleaner().props.onMessage());
    }
    await settle();
    expect(cleaner()).toBeNull();
  }

  beforeEach(async () => {
    await webSessions.clear();
    webSessions.cleaned();
    render(<WebStorageCleaner />);
  });

  test("is emptied as it closes, and not from under an open one", async () => {
    const close = webSessions.begin();
    await settle();
    expect(cleaner()).toBeNull();
    close();
    await expectCleaning();
  });

  test("is emptied at sign-out, if the app was killed with the page open", async () => {
    await settle();
    expect(cleaner()).toBeNull();
    await disk.setItem("webStorageUsed", "1");
    await settle();
    await expectCleaning();
  });
});
