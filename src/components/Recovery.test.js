import { fireEvent, render, screen } from "@testing-library/react-native";
import { ErrorBoundary } from "./Recovery";
import { Text } from "./Text";

test("a render error is reported and offers Retry", () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const fault = { present: true };
  function Fragile() {
    if (fault.present) throw new Error("broken");
    return <Text>recovered</Text>;
  }
  const onError = jest.fn();
  render(
    <ErrorBoundary onError={onError}>
      <Fragile />
    </ErrorBoundary>,
  );
  expect(onError).toHaveBeenCalledTimes(1);
  fault.present = false;
  fireEvent.press(screen.getByRole("button", { name: "Retry" }));
  expect(screen.getByText("recovered")).toBeOnTheScreen();
});
