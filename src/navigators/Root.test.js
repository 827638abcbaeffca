import { screen } from "@testing-library/react-native";
import { press, signIn, startApp, type } from "../../testing/native/app";
import { until } from "../../testing/until";

test("a valid code leads to Sign-in under the location's name", async () => {
  await startApp();
  await type("Location code", "ＳＡＫＵＲＡ");
  await press("Continue");
  expect(await screen.findByText("サンプル介護 さくら苑")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});

test("an unknown code stays on the code screen", async () => {
  await startApp();
  await type("Location code", "zzz999");
  await press("Continue");
  expect(await screen.findByText("Location not found")).toBeOnTheScreen();
  expect(screen.getByLabelText("Location code")).toBeOnTheScreen();
});

test("the demo opens Home with its banner and registers no device", async () => {
  const { standIn } = await startApp();
  await type("Location code", "demo");
  await press("Continue");
  expect(await screen.findByText("家族会の案内状を確認")).toBeOnTheScreen();
  expect(screen.getByText(/Shared demo/)).toBeOnTheScreen();
  expect(await standIn.requests("/devices")).toEqual([]);
});

test("a first task shows on Home, also after an offline restart", async () => {
  const { phone, restart } = await startApp();
  await signIn("hajime", "staff");
  await press("New task");
  await type("Title", "備品を発注する");
  await press("Tomorrow");
  await press("Save");
  expect(await screen.findByText("備品を発注する")).toBeOnTheScreen();

  phone.setForeground(false);
  await until(
    () =>
      phone.stored().includes('"queryKey":["dashboard"]') &&
      /"total":1/.test(phone.stored()),
  );
  phone.setNetwork(false);
  await restart();
  expect(await screen.findByText("備品を発注する")).toBeOnTheScreen();
  expect(screen.getByText("Offline")).toBeOnTheScreen();
});

test("signing out asks first and returns to Sign-in", async () => {
  const { phone } = await startApp();
  await signIn("sakura", "staff");
  await press("More", "tab");
  await press("Sign out");
  await screen.findByText(/^Sign out of/);
  await press("Sign out");
  expect(
    await screen.findByRole("button", { name: "Sign in" }),
  ).toBeOnTheScreen();
  expect(phone.secrets.has("session.sakura")).toBe(false);
});
