import { useIsFocused } from "@react-navigation/native";
import { act, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { Calm } from "./Calm";

jest.mock("@react-navigation/native", () => ({ useIsFocused: jest.fn() }));
jest.useFakeTimers();

function list(text, { covered }) {
  useIsFocused.mockReturnValue(!covered);
  return (
    <Calm>
      <Text>{text}</Text>
    </Calm>
  );
}

test("a covered list catches up after each quiet moment", () => {
  render(list("first", { covered: false }));
  for (const text of ["second", "third"]) {
    screen.rerender(list(text, { covered: true }));
    expect(screen.queryByText(text)).toBeNull();
    act(() => jest.runOnlyPendingTimers());
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test("an uncovered list is current at once, and stays so", () => {
  render(list("first", { covered: true }));
  screen.rerender(list("second", { covered: true }));
  for (const text of ["second", "third"]) {
    screen.rerender(list(text, { covered: false }));
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});
