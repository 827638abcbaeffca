import { screen } from "@testing-library/react-native";
import { emailOf, PASSWORD } from "../../testing/api";
import { press, signIn, startApp, type } from "../../testing/native/app";
import { alertsReady, submitExpense } from "../../testing/alerts";
import { until } from "../../testing/until";

test("acceptance 12 from a cold start: the tap leads through Sign-in to the approval", async () => {
  const { standIn, phone, restart } = await startApp();
  await signIn("sakura", "approver");
  await alertsReady(standIn, "sakura");
  await submitExpense(standIn, "sakura", "研修の交通費");
  const shown = await until(() => phone.push.system.shown()[0]);
  expect(shown.body).toBe("An application needs your approval");

  phone.switchOff();
  await standIn.control("expire", { tokens: "refresh" });
  const launching = restart();
  phone.push.system.tap(shown);
  await launching;
  await type("Email", emailOf("sakura", "approver"));
  await type("Password", PASSWORD);
  await press("Sign in");
  expect(
    await screen.findByRole("button", { name: "Approve" }),
  ).toBeOnTheScreen();
  expect(screen.getAllByText(/研修の交通費/)).not.toHaveLength(0);
});

test("with permission denied, Settings says so and the list still fills", async () => {
  const { standIn, phone } = await startApp();
  const { system } = phone.push;
  system.allowed = false;
  await signIn("sakura", "approver");
  await alertsReady(standIn, "sakura");
  await submitExpense(standIn, "sakura", "研修の交通費");
  await press(/^Notifications/);
  expect(await screen.findByText("1 unread")).toBeOnTheScreen();
  expect(system.shown()).toEqual([]);
  await press("Back");

  await press("More", "tab");
  await press("Settings");
  await press("Open system settings");
  expect(system.settingsOpened).toBe(1);
  phone.setForeground(false);
  system.allowed = true;
  phone.setForeground(true);
  await press("Send a test notification");
  expect(screen.queryByText(/^Notifications are turned off/)).toBeNull();
  expect(system.shown()).toMatchObject([
    { body: "This is a test notification" },
  ]);
});

test("an alert for a location that is not signed in is not shown", async () => {
  const { phone } = await startApp();
  await signIn("sakura", "staff");
  for (const locationCode of ["yamato", "sakura"])
    phone.push.deliver({ kind: "system", title: "保守", locationCode });
  expect(phone.push.system.shown()).toMatchObject([
    { alert: { locationCode: "sakura" }, body: "保守" },
  ]);
});
