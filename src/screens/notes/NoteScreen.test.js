import { screen } from "@testing-library/react-native";
import { press, signIn, startApp, type } from "../../../testing/native/app";
import { until } from "../../../testing/until";

test("a note written offline survives a restart, syncs and can be deleted", async () => {
  const { standIn, phone, restart } = await startApp();
  const web = await standIn.signIn("sakura", "staff");
  const notes = async () => (await web.get("/notes")).items;
  await signIn("sakura", "staff");
  await press("More", "tab");
  await press("Notes");
  phone.setNetwork(false);
  await press("New note");
  await type("Note text", "しんせいしょ");
  await screen.findByText("Saved on this device");
  const { value, maxLength } = screen.getByLabelText("Note text").props;
  expect([value, maxLength]).toEqual([undefined, undefined]);

  await restart();
  phone.setNetwork(true);
  await until(async () => (await notes())[0]?.body === "しんせいしょ");
  await press("More", "tab");
  await press("Notes");
  await press(/しんせいしょ/);
  await screen.findByText("Saved");
  await press("Delete");
  await screen.findByText("Delete this note?");
  await press("Delete");
  await screen.findByText("No notes yet");
  await until(async () => (await notes()).length === 0);
});
