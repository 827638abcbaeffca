import { act, screen, waitFor } from "@testing-library/react-native";
import { Networking } from "react-native";
import { commands } from "react-native-webview";
import { press, signIn, startApp } from "../../../testing/native/app";

// Android first shows pages that empty its storage, and each must say that it has.
const findPage = () =>
  waitFor(() => {
    const views = screen
      .getAllByTestId("web-view", { includeHiddenElements: true })
      .map(({ props }) => props);
    views.forEach(({ onMessage }) => onMessage?.());
    const page = views.find(({ source }) => source.uri);
    expect(page).toBeDefined();
    return page;
  });

test("a package retries with a new launch URL and goes back through its pages", async () => {
  jest.spyOn(Networking, "clearCookies").mockImplementation((done) => done());
  await startApp();
  await signIn("yamato", "staff");
  await press("More", "tab");
  await press("Packages");
  await press("Construction");
  const failed = await findPage();
  act(() => {
    failed.onHttpError({ nativeEvent: { statusCode: 500 } });
    failed.onLoad();
  });
  await press("Retry");

  const page = await findPage();
  expect(page.source.uri).not.toBe(failed.source.uri);
  act(() => {
    page.onLoad();
    page.onNavigationStateChange({ url: page.source.uri, canGoBack: true });
  });
  await press("Back");
  expect(commands.goBack).toHaveBeenCalledTimes(1);
  await press("Close");
  await waitFor(() => expect(screen.queryByTestId("web-view")).toBeNull());
});
