import { screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { press, signIn, startApp, type } from "../../../testing/native/app";
import { until } from "../../../testing/until";

test("a photo that failed to upload is discarded only after a question", async () => {
  const { phone } = await startApp();
  await signIn("sakura", "staff");
  await press("More", "tab");
  await press(/^Files/);
  phone.files.willPick({ name: "基礎.jpg", bytes: "photo" });
  await press("Upload");
  phone.files.formOf = () => {
    throw new Error("Unreadable");
  };
  await press("Take photo");
  await press("Remove: 基礎.jpg");
  await screen.findByText("Discard this photo?");
  expect(phone.files.copies.size).toBe(1);
  await press("Discard");
  await until(() => phone.files.copies.size === 0);
});

test("a file is uploaded into a new folder and opened, and Back goes up", async () => {
  const backListeners = jest.spyOn(BackHandler, "addEventListener");
  const { phone } = await startApp();
  await signIn("sakura", "staff");
  await press("More", "tab");
  await press(/^Files/);
  await press("New folder");
  await type("Folder name", "資料");
  await press("Create");
  await press("資料, Folder");

  phone.files.willPick({ name: "見積.pdf", bytes: "%PDF" });
  await press("Upload");
  await press("Choose file");
  await press("見積.pdf");
  await until(() => phone.files.opened.length > 0);
  expect(String(phone.files.opened[0].bytes)).toBe("%PDF");

  const [, goBack] = backListeners.mock.calls.at(-1);
  expect(goBack()).toBe(true);
  expect(
    await screen.findByRole("button", { name: "資料, Folder" }),
  ).toBeOnTheScreen();
});
