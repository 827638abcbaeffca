import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { press, signIn, startApp, type } from "../../../testing/native/app";
import { addDays, instantAt, japanDate } from "../../helpers/japanTime";

async function pick(name, instant) {
  await press(name);
  if (Platform.OS === "android") {
    const [picker] = DateTimePickerAndroid.open.mock.lastCall;
    act(() => picker.onValueChange({}, new Date(instant)));
    return;
  }
  fireEvent(
    screen.UNSAFE_getByType("DateTimePicker"),
    "valueChange",
    {},
    new Date(instant),
  );
  return press("Done");
}

test("an event made in a free slot and moved with the system's picker shows on its day", async () => {
  const { standIn } = await startApp();
  const tomorrow = addDays(japanDate(Date.now()), 1);
  await signIn("hajime", "staff");
  await press("Schedule", "tab");
  await press("Next day");
  const slots = await screen.findByTestId(`free-slots-${tomorrow}`);
  const touch = { nativeEvent: { locationY: 900, pageX: 100, pageY: 400 } };
  fireEvent(slots, "responderGrant", touch);
  fireEvent(slots, "responderRelease", touch);
  await type("Title", "現場の下見");
  expect(screen.getByText("10:00")).toBeOnTheScreen();
  await pick("Start time", instantAt(tomorrow, "23:00"));
  await press("Save");

  expect(
    await screen.findByRole("button", { name: "現場の下見, 23:00 – 24:00" }),
  ).toBeOnTheScreen();
  const staff = await standIn.signIn("hajime", "staff");
  expect((await staff.get("/events")).items).toMatchObject([
    {
      startAt: instantAt(tomorrow, "23:00"),
      endAt: instantAt(tomorrow, "24:00"),
    },
  ]);
});
