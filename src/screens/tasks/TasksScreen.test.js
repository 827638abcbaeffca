import { screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import { press, signIn, startApp, type } from "../../../testing/native/app";
import { until } from "../../../testing/until";
import { openOutside } from "../../platform/links";

jest.mock("../../platform/links", () => ({
  ...jest.requireActual("../../platform/links"),
  openOutside: jest.fn(async () => {}),
}));

const swipe = ({ id }, translationX, state = State.END) =>
  fireGestureHandler(getByGestureTestId(`swipe-${id}`), [
    { state: State.BEGAN, translationX: 0 },
    { state: State.ACTIVE, translationX },
    { state, translationX },
  ]);

test("a task is swiped offline, sent later, then edited and deleted", async () => {
  const { phone, standIn } = await startApp();
  const staff = await standIn.signIn("hajime", "staff");
  const task = await staff.post("/tasks", {
    title: "点検",
    description: "手順はhttps://example.com/aを参照",
  });
  const onServer = () => staff.call("GET", `/tasks/${task.id}`);
  await signIn("hajime", "staff");
  await press(/^Open tasks/);
  await screen.findByText("点検");
  await until(() => phone.stored().includes('"status":"doing"'));

  phone.setNetwork(false);
  swipe(task, 40);
  swipe(task, 150, State.CANCELLED);
  swipe(task, -150);
  await press(/^Doing\s+1/, "tab");
  expect((await onServer()).body.status).toBe("todo");
  phone.setNetwork(true);
  await until(async () => (await onServer()).body.status === "doing");
  const patches = (await standIn.requests("/tasks/")).filter(
    ({ method }) => method === "PATCH",
  );
  expect(patches).toHaveLength(1);

  await press(/^点検/);
  await press("https://example.com/a", "link");
  expect(openOutside).toHaveBeenCalledWith("https://example.com/a");
  await press("Edit");
  await type("Title", "設備点検");
  await press("Save");
  await screen.findByRole("heading", { name: "設備点検" });
  await press("Delete");
  await screen.findByText("Delete this task?");
  await press("Delete");
  expect(await screen.findByText("Nothing under way")).toBeOnTheScreen();
  expect((await onServer()).status).toBe(404);
});
