import { act, fireEvent, render, screen } from "@testing-library/react-native";
import App from "../../App";
import { emailOf, PASSWORD } from "../api";

const mockDevice = {};
jest.mock("../../src/platform/device", () => ({
  get device() {
    return mockDevice.current;
  },
}));

let running;

// Replies arrive from a real server at times of their own, so updates cannot all be wrapped in act().
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

afterEach(async () => {
  running?.phone.switchOff();
  await running?.standIn.close();
  running = undefined;
});

export async function press(name, role = "button") {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function signIn(code, who) {
  await type("Location code", code);
  await press("Continue");
  await type("Email", emailOf(code, who));
  await type("Password", PASSWORD);
  await press("Sign in");
  await screen.findByRole("tab", { name: "Home" });
}

async function launch(phone) {
  mockDevice.current = phone.switchOn();
  render(<App />);
  await act(async () => {});
}

// The whole app on a fake phone, against a real stand-in.
export async function startApp(options) {
  const standIn = await globalThis.host.startTestStandIn(options);
  const phone = globalThis.host.createPhone(standIn.apiUrl);
  running = { standIn, phone };
  await launch(phone);
  async function restart() {
    phone.switchOff();
    screen.unmount();
    await launch(phone);
  }
  return { standIn, phone, restart };
}
