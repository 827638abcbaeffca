import { addHistory, numberedLines, talker } from "../testing/chat.js";
import { expect, test as base } from "./fixtures.js";

const DOT = Buffer.from(
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8DwHwAFBQIAX8jx0gAAAABJRU5ErkJggg==",
  "base64",
);

const test = base.extend({
  async team({ standIn }, use) {
    const [staff, approver] = await Promise.all(
      ["staff", "approver"].map((who) => talker(standIn, who)),
    );
    const room = await staff.startRoom("申し送り", approver);
    await use({ staff, approver, room });
  },
  // The two members' phones, each with the room open.
  async phones({ newPhone, team: { staff, approver } }, use) {
    await use(
      await Promise.all(
        [staff, approver].map(async ({ user }) =>
          openRoom(await newPhone(), user.role),
        ),
      ),
    );
  },
});

const bubble = (phone, text) =>
  phone.page.getByTestId("messages").getByText(text, { exact: true });

async function openChat(phone, who) {
  await phone.signIn("sakura", who);
  await phone.tab("Chat").click();
  return phone;
}

async function openRoom(phone, who) {
  await openChat(phone, who);
  await phone.press(/^申し送り/);
  return phone;
}

async function pickPhotos(phone, ...names) {
  await phone.press("Attach");
  const chooser = phone.page.waitForEvent("filechooser");
  await phone.press("Choose photos");
  await (
    await chooser
  ).setFiles(
    names.map((name) => ({
      name: `${name}.png`,
      mimeType: "image/png",
      buffer: DOT,
    })),
  );
  await expect(phone.text(new RegExp(`^${names.at(-1)}`))).toBeVisible();
}

async function send(phone, text) {
  await phone.field("Message").fill(text);
  await phone.press("Send");
}

test("acceptance 7: a message shows live, counts as unread, and its reading comes back", async ({
  phones: [a, b],
  team,
}) => {
  await b.press("Back");
  await send(a, "おはようございます");
  await expect(
    b.button(/^申し送り.* おはようございます 1 unread$/),
  ).toBeVisible();
  await expect(b.role("tab", "Chat 1")).toBeVisible();
  expect((await team.approver.get("/dashboard")).unreadMessages).toBe(1);

  await b.press(/^申し送り/);
  await expect(b.text("Unread from here")).toBeVisible();
  await a.press(/^Read 1/);
  await expect(a.role("dialog", "Message details")).toContainText("仮屋 美咲");
  await a.press("Close");

  for (const text of [
    '<img src=x onerror="throw 1"> **太字** %{name}',
    "😀".repeat(4000),
  ]) {
    await send(a, text);
    await expect(bubble(b, text)).toBeAttached();
  }
  await a.field("Message").fill("😀".repeat(4001));
  await expect(a.text("4001 / 4000")).toBeVisible();
  await expect(a.button("Send")).toBeDisabled();
  await b.press("Back");
  await expect(b.role("tab", "Chat")).toBeVisible();
});

test("acceptance 8: an offline message is pending, survives a restart with the draft, and is sent once", async ({
  phones: [a, b],
  team,
}) => {
  await expect
    .poll(() => a.page.evaluate(() => JSON.stringify(localStorage)))
    .toContain("申し送り");
  await a.goOffline();
  await send(a, "圏外から送信");
  await expect(a.text("Pending")).toBeVisible();
  await a.field("Message").fill("書きかけ");
  await a.field("Message").press("Enter");
  await a.restart();
  await a.tab("Chat").click();
  await a.press(/^申し送り.* Pending/);
  await expect(a.field("Message")).toHaveValue("書きかけ\n");

  await a.goOnline();
  await expect(bubble(b, "圏外から送信")).toHaveCount(1);
  await expect(a.text("Read 1")).toBeVisible();
  await expect(bubble(a, "圏外から送信")).toHaveCount(1);
  expect(await team.staff.bodiesIn(team.room.id)).toEqual(["圏外から送信"]);
});

test("a reader is not moved by older pages or new messages, and can jump to either end", async ({
  phone,
  standIn,
  team: { staff, room },
}) => {
  addHistory(standIn, room.id, staff.id, numberedLines(150));
  await openRoom(phone, "approver");
  await expect(bubble(phone, "line 150")).toBeInViewport();

  await phone.press("First unread");
  await expect(phone.text("Unread from here")).toBeInViewport();
  await expect(bubble(phone, "line 1")).toBeInViewport();
  await phone.press("Latest");
  await expect(bubble(phone, "line 150")).toBeInViewport();

  await phone.press("Back");
  let letThrough;
  const held = new Promise((resolve) => (letThrough = resolve));
  await phone.page.route(/before=/, (route) =>
    held.then(() => route.continue()),
  );
  await phone.press(/^申し送り/);
  const list = phone.page.getByTestId("messages");
  const oldest = bubble(phone, "line 111");
  await expect(async () => {
    await list.evaluate((element) => (element.scrollTop += 600));
    await expect(oldest).toBeInViewport({ ratio: 1, timeout: 100 });
  }).toPass({ intervals: [50] });
  const place = await oldest.boundingBox();
  letThrough();
  await expect(bubble(phone, "line 110")).toBeAttached();
  expect(await oldest.boundingBox()).toEqual(place);

  await staff.say(room.id, "割り込み");
  await expect(phone.button("1 new")).toBeVisible();
  expect((await oldest.boundingBox()).y).toBeCloseTo(place.y, -1);
  await phone.press("1 new");
  await expect(bubble(phone, "割り込み")).toBeInViewport();

  await phone.press("Search messages");
  await phone.field("Search").fill("ＬＩＮＥ　77");
  await phone.press(/^line 77/);
  await expect(phone.text("line 78")).toBeVisible();
});

test("what was missed in a dead spot gets the unread line, and a gap is never hidden", async ({
  phone,
  standIn,
  team: { staff, approver, room },
}) => {
  addHistory(standIn, room.id, approver.id, ["巡視に行きます"]);
  await openRoom(phone, "approver");
  await expect(bubble(phone, "巡視に行きます")).toBeVisible();
  await phone.goOffline();
  addHistory(standIn, room.id, staff.id, numberedLines(30));
  const path = `/rooms/${room.id}/messages`;
  await standIn.control("faults", { path, status: 503, times: 1000 });
  await phone.goOnline();
  const gap = phone.text("Some messages may not have loaded");
  await expect(gap).toBeInViewport();

  await standIn.control("clear-faults");
  await staff.say(room.id, "戻りましたか");
  await expect(bubble(phone, "line 30")).toBeInViewport();
  await expect(gap).toBeHidden();
  await phone.press("First unread");
  await expect(phone.text("Unread from here")).toBeInViewport();
  await expect(bubble(phone, "line 1")).toBeInViewport();
});

test("the jump to the first unread says when it needs a connection, and works once there is one", async ({
  phone,
  standIn,
  team: { staff, room },
}) => {
  addHistory(standIn, room.id, staff.id, numberedLines(150));
  await openRoom(phone, "approver");
  await expect(bubble(phone, "line 150")).toBeInViewport();
  await phone.goOffline();
  await phone.press("First unread");
  await expect(phone.text("Needs connection")).toBeInViewport();
  await expect(phone.button("First unread")).toBeVisible();
  await phone.goOnline();
  await expect(phone.text("Needs connection")).toHaveCount(0);
  await phone.press("First unread");
  await expect(bubble(phone, "line 1")).toBeInViewport();
});

test("a pair is reused offline, grows into a room, and the room is renamed and left", async ({
  phone,
}) => {
  await openChat(phone, "staff");
  for (const text of ["一回目", "二回目"]) {
    await phone.press("New chat");
    await phone.role("checkbox", /^仮屋/).click();
    await phone.press("Start chat");
    await send(phone, text);
    await expect(bubble(phone, "一回目")).toBeVisible();
    await phone.press("Back");
    await phone.goOffline();
  }
  await phone.goOnline();
  await expect(phone.text("Offline")).toHaveCount(0);
  await phone.press(/^仮屋 美咲/);
  await phone.press("Room details");
  await phone.press(/^Add people/);
  await phone.role("checkbox", /^見本/).click();
  await phone.press("Add (1)");
  await expect(phone.role("heading", "仮屋 美咲, 見本 和子")).toBeVisible();
  await expect(phone.text("No messages yet")).toBeVisible();

  await phone.press("Room details");
  await phone.press("Rename");
  await phone.field("Room name").fill("行事の相談");
  await phone.press("Save");
  await expect(phone.text("行事の相談")).toBeVisible();
  await phone.press("Leave room");
  await phone.press("Leave");
  await expect(phone.button(/^仮屋 美咲.* 二回目/)).toBeVisible();
  await expect(phone.button(/^行事の相談/)).toHaveCount(0);
});

test("words and photos left behind by leaving on another device stay to copy or delete", async ({
  newPhone,
  team: { staff, room },
}) => {
  const phone = await newPhone({
    permissions: ["clipboard-read", "clipboard-write"],
  });
  await openRoom(phone, "staff");
  await phone.goOffline();
  await send(phone, "間に合わず");
  await pickPhotos(phone, "記録");
  await staff.patch(`/rooms/${room.id}`, { leave: true });
  await phone.goOnline();
  await expect(phone.text(/Copy it or delete it/i)).toBeVisible();
  await phone.press("Back");
  await phone.press(/^A room you have left Not sent/);
  await phone.press(/^Not sent/);
  await phone.press("Copy text");
  await expect
    .poll(() => phone.page.evaluate(() => navigator.clipboard.readText()))
    .toBe("間に合わず");
  await phone.press(/^Not sent/);
  await phone.press("Delete");
  await phone
    .role("dialog", "Delete this message?")
    .getByRole("button", { name: "Delete" })
    .click();
  await phone.press("Back");
  await phone.press(/^A room you have left Draft Attachment/);
  await phone.press(/^Remove: 記録/);
  await expect(phone.text("No longer available")).toBeVisible();
});

test("photos picked offline wait without holding up text, then reach the other phone", async ({
  phones: [a, b],
  team,
}) => {
  await a.goOffline();
  await pickPhotos(a, "現場1", "現場2");
  await send(a, "写真を送ります");
  await expect(a.text("Needs connection")).toHaveCount(2);
  await a.goOnline();
  await expect(bubble(b, "写真を送ります")).toBeVisible();
  await a.press("Send");
  await expect(b.button(/現場\d\.jpg/)).toHaveCount(2);
  expect(await team.staff.bodiesIn(team.room.id)).toEqual([
    "写真を送ります",
    "",
    "",
  ]);
});
