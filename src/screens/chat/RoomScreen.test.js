import { fireEvent, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { addHistory, numberedLines, talker } from "../../../testing/chat";
import { press, signIn, startApp, type } from "../../../testing/native/app";
import { until } from "../../../testing/until";
import { openOutside } from "../../platform/links";
import { splitLinks } from "../../helpers/links";

// Each render of a row splits its text once, which makes renders countable.
jest.mock("../../helpers/links", () => {
  const links = jest.requireActual("../../helpers/links");
  return { ...links, splitLinks: jest.fn(links.splitLinks) };
});
jest.mock("../../platform/links", () => ({
  ...jest.requireActual("../../platform/links"),
  openOutside: jest.fn(async () => {}),
}));

const renderedRows = () => [...new Set(splitLinks.mock.calls.flat())].sort();

async function openRoom() {
  const { standIn, phone } = await startApp();
  const [me, other] = await Promise.all(
    ["staff", "approver"].map((who) => talker(standIn, who)),
  );
  const room = await other.startRoom("申し送り", me);
  addHistory(standIn, room.id, other.id, numberedLines(10));
  await signIn("sakura", "staff");
  await press(/^Chat/, "tab");
  await press(/^申し送り/);
  await screen.findAllByText("仮屋 美咲");
  await until(async () => (await me.get("/dashboard")).unreadMessages === 0);
  return { phone, me, other, room };
}

test("typing renders no row, a new message renders two, and links and copy reach the phone", async () => {
  const { me, other, room } = await openRoom();
  expect(renderedRows()).toHaveLength(10);
  splitLinks.mockClear();
  for (const text of ["し", "しょうち", "承知しました"])
    await type("Message", text);
  expect(renderedRows()).toEqual([]);

  const news = "資料は https://example.com/a です。";
  await other.say(room.id, news);
  fireEvent.press(await screen.findByRole("link"));
  expect(openOutside).toHaveBeenCalledWith("https://example.com/a");
  expect(renderedRows()).toEqual(["line 10", news]);

  splitLinks.mockClear();
  await press("Send");
  await until(async () => (await me.bodiesIn(room.id)).length === 12);
  const { lastMessage } = await other.get(`/rooms/${room.id}`);
  other.socket.send({
    type: "read",
    roomId: room.id,
    messageId: lastMessage.id,
  });
  await press(/^Read 1/);
  expect(renderedRows()).toEqual(["承知しました"]);
  await press("Copy text");
  await screen.findByText("Copied");
  expect(setStringAsync).toHaveBeenCalledWith("承知しました");
});

test("what comes in the background stays unread and gets the line, and a full disk gives the text back", async () => {
  const { phone, me, other, room } = await openRoom();
  phone.setForeground(false);
  await other.say(room.id, "留守中");
  await screen.findByText("留守中");
  // The list is inverted, so the newest row comes first.
  expect(
    screen
      .getAllByText(/^(Unread from here|留守中|line 10)$/)
      .map(({ children }) => children[0]),
  ).toEqual(["Unread from here", "留守中", "line 10"]);
  await type("Message", "消えないで");
  await until(() => phone.stored().includes("消えないで"));
  phone.capacity = 0;
  await press("Send");
  await screen.findByText(/storage is full/);
  expect(await screen.findByDisplayValue("消えないで")).toBeOnTheScreen();
  expect((await me.get("/dashboard")).unreadMessages).toBe(1);
  phone.setForeground(true);
  await until(async () => (await me.get("/dashboard")).unreadMessages === 0);
});
