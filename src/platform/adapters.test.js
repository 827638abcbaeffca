import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import NetInfo from "@react-native-community/netinfo";
import { fireEvent, render, screen } from "@testing-library/react-native";
import * as SecureStore from "expo-secure-store";
import { Platform } from "react-native";
import { TimeField } from "../components/TimeField";
import { sessionKey } from "../libs/session";
import { keyStore } from "./keyStore";
import { network } from "./network";

jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "this device",
  setItemAsync: jest.fn(),
}));

test("tokens stay on this device, under a key that the key store accepts", async () => {
  await keyStore.set(sessionKey("sakura-01"), "pair");
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^[\w.-]+$/),
    "pair",
    { keychainAccessible: "this device" },
  );
});

test("no reachability host is polled, and only a definite loss counts as offline", () => {
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(
    false,
  );
  const heard = [];
  network.subscribe((connected) => heard.push(connected));
  const [tell] = NetInfo.addEventListener.mock.calls[0];
  tell({ type: "wifi", isConnected: null, isInternetReachable: false });
  expect([heard, network.isConnected()]).toEqual([[], true]);
  tell({ type: "cellular", isConnected: true });
  tell({ type: "none", isConnected: false });
  expect([heard, network.isConnected()]).toEqual([[true, false], false]);
});

test.each([
  ["date", "2027-01-06", "2027-01-08"],
  ["time", "09:00", "08:30"],
])("the system's %s picker works in Japan time", (mode, value, expected) => {
  const onChange = jest.fn();
  render(<TimeField label="When" {...{ mode, value, onChange }} />);
  fireEvent.press(screen.getByRole("button", { name: "When" }));
  const picker =
    Platform.OS === "android"
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.UNSAFE_getByType("DateTimePicker").props;
  expect([picker.timeZoneName, picker.onChange, onChange.mock.calls]).toEqual([
    "Asia/Tokyo",
    undefined,
    [],
  ]);
  picker.onValueChange({}, new Date("2027-01-07T23:30:00Z"));
  expect(onChange).toHaveBeenCalledWith(expected);
});
