import { screen } from "@testing-library/react-native";
import { press, signIn, startApp } from "../../../testing/native/app";

test("an administrator reactivates a user, and the log says so", async () => {
  const { standIn } = await startApp();
  await signIn("sakura", "admin");
  await press("More", "tab");
  await press("Users");
  await press(/架空 次郎/);
  await press("Reactivate");
  await screen.findByText("Reactivate 架空 次郎?");
  await press("Reactivate");
  await screen.findByRole("button", { name: "Deactivate" });
  expect((await standIn.signIn("sakura", "inactive")).user.active).toBe(true);

  await press("Back");
  await press("Back");
  await press("Operation log");
  await screen.findByText("見本 和子 reactivated user “架空 次郎”");
});
