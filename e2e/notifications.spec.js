import { alertsReady, submitExpense } from "../testing/alerts.js";
import { expect, SAKURA, test, YAMATO } from "./fixtures.js";

const PURPOSE = "研修の交通費";

const banner = (phone) => phone.page.getByRole("alert");
const unreadRows = (phone) => phone.button(/, Unread$/);
const openList = (phone) =>
  phone
    .button(/^Notifications/)
    .first()
    .click();

async function expectApprovalAfterSignIn(phone) {
  await expect(phone.role("heading", SAKURA)).toBeVisible();
  await phone.enterPassword("sakura", "approver");
  await expect(phone.button("Approve")).toBeVisible();
  await expect(phone.text(PURPOSE).first()).toBeVisible();
}

test.describe("acceptance 12: after expiry, an alert leads through Sign-in to the approval", () => {
  const expire = (standIn) =>
    standIn.control("expire", { locationCode: "sakura", tokens: "refresh" });

  test.beforeEach(async ({ phone, standIn }) => {
    await phone.signIn("sakura", "approver");
    await alertsReady(standIn, "sakura");
  });

  test("in the open location", async ({ phone, standIn }) => {
    await submitExpense(standIn, "sakura", PURPOSE);
    await expect(banner(phone)).toContainText("needs your approval");
    await expect(banner(phone)).not.toContainText(/経費|交通費/);
    await expire(standIn);
    await expect(phone.button("Sign in")).toBeVisible();
    await phone.press("Open");
    await expectApprovalAfterSignIn(phone);

    const approver = await standIn.signIn("sakura", "approver");
    await expect
      .poll(async () => (await approver.get("/notifications")).unread)
      .toBe(0);
  });

  test("with another location open", async ({ phone, standIn }) => {
    await phone.addLocation("yamato", "both");
    await submitExpense(standIn, "sakura", PURPOSE);
    await expect(banner(phone)).toContainText(SAKURA);
    await expire(standIn);
    await expect(phone.text(YAMATO).first()).toBeVisible();
    await phone.press("Open");
    await expect(phone.text(`Switched to ${SAKURA}`)).toBeVisible();
    await expectApprovalAfterSignIn(phone);
  });

  // A closed browser has no alert to tap, so this opens the alert's link. Alerts.test.js taps one.
  test("from a cold start", async ({ phone, standIn }) => {
    await phone.page.goto("about:blank");
    await submitExpense(standIn, "sakura", PURPOSE);
    await expire(standIn);
    const [{ locationCode, targetType, targetId }] = await standIn.pushes();
    await phone.page.goto(`/open/${locationCode}/${targetType}/${targetId}`);
    await expectApprovalAfterSignIn(phone);
  });
});

test("a row of each kind opens its record and is then read", async ({
  phone,
  standIn,
}) => {
  const { items, unread } = await (
    await standIn.signIn("demo")
  ).get("/notifications");
  await phone.signIn("demo");
  await openList(phone);
  const MARK_OF_RECORD = {
    chat: () => phone.field("Message"),
    approval: () => phone.button(/^(Approve|Withdraw|Copy and reapply)$/),
    task: ({ title }) => phone.role("heading", title),
    schedule: ({ title }) => phone.role("heading", title),
    system: () => phone.text("visitor@demo.example"),
  };
  for (const [kind, mark] of Object.entries(MARK_OF_RECORD)) {
    const item = items.find((each) => each.kind === kind && !each.readAt);
    await unreadRows(phone).filter({ hasText: item.title }).first().click();
    await expect(mark(item).first()).toBeVisible();
    await phone.press("Back");
  }
  await expect(phone.text(`${unread - 5} unread`)).toBeVisible();
});

test("mark all read works offline and reaches the server later", async ({
  phone,
  standIn,
}) => {
  await phone.signIn("demo");
  await openList(phone);
  await expect(unreadRows(phone).first()).toBeVisible();
  await phone.goOffline();
  await phone.press("Mark all read");
  await expect(phone.text("No unread notifications")).toBeVisible();
  await expect(unreadRows(phone)).toHaveCount(0);

  await phone.goOnline();
  const visitor = await standIn.signIn("demo");
  await expect
    .poll(async () => (await visitor.get("/notifications")).unread)
    .toBe(0);
});

test("the room on screen raises no alert, and another room does", async ({
  phone,
  standIn,
}) => {
  const sender = await standIn.signIn("sakura", "admin");
  const { user } = await standIn.signIn("sakura", "staff");
  const socket = await standIn.socket(sender);
  const roomNamed = (name) =>
    sender.post("/rooms", { name, memberIds: [user.id] });
  const say = ({ id }, body) =>
    socket.send({ type: "message", roomId: id, body, clientId: body });
  const [first, second] = [await roomNamed("1階"), await roomNamed("2階")];
  await phone.signIn("sakura", "staff");
  await alertsReady(standIn, "sakura");

  say(first, "一通目");
  await expect(banner(phone)).toContainText("You have a new message");
  await phone.press("Open");
  await expect(phone.field("Message")).toBeVisible();
  // The third message follows the second one's alert on the socket.
  say(first, "二通目");
  say(first, "三通目");
  await expect(phone.text("三通目").first()).toBeVisible();
  await expect(banner(phone)).toHaveCount(0);

  say(second, "別の部屋");
  await expect(banner(phone)).toBeVisible();
});

// The browser's banners need no permission, so the test changes the device's answer in the served script.
test("with permission denied, Settings explains the effect and the list still fills", async ({
  phone,
  standIn,
}) => {
  await phone.page.route("**/*.js", async (route) => {
    const script = await (await route.fetch()).text();
    await route.fulfill({
      contentType: "text/javascript; charset=utf-8",
      body: script.replace("isAllowed:async()=>!0", "isAllowed:async()=>!1"),
    });
  });
  await phone.restart();
  await phone.signIn("sakura", "approver");
  await phone.openFromMore("Settings");
  await expect(phone.text(/^Notifications are turned off/)).toBeVisible();
  await expect(phone.button("Open system settings")).toBeVisible();
  await expect(phone.button("Send a test notification")).toHaveCount(0);

  await submitExpense(standIn, "sakura", PURPOSE);
  await phone.press("Back");
  await phone.tab("Home").click();
  await openList(phone);
  await expect(unreadRows(phone)).toContainText("経費精算 · 試野 健");
});
