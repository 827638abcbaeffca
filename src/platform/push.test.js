import { Linking, Platform } from "react-native";
import notifications, {
  AuthorizationStatus,
  EventType,
} from "react-native-notify-kit";
import validateNotification from "react-native-notify-kit/dist/validators/validateNotification";
import { createLocalGateway } from "./pushGateway";
import { tray } from "./pushTray";

const ALERT = {
  kind: "approval",
  reason: "requested",
  title: "申請・承認の通知があります",
  locationCode: "sakura",
  targetType: "application",
  targetId: "a1",
  notificationId: "n1",
};
const WORDS = { category: "Approvals", title: "Title", body: "Body" };

let stored;
let made = 0;

const launch = () =>
  createLocalGateway({
    platform: Platform.OS,
    tray,
    newId: () => (made += 1),
    disk: {
      getItem: async (key) => stored[key],
      setItem: async (key, text) => void (stored[key] = text),
    },
  });

async function displayed(alert) {
  await launch().show(alert, WORDS);
  return notifications.displayNotification.mock.lastCall[0];
}

beforeEach(() => {
  stored = {};
  jest.clearAllMocks();
  notifications.getInitialNotification.mockResolvedValue(null);
});

test("the token outlives a restart and does not wait for the permission prompt", async () => {
  notifications.requestPermission.mockReturnValue(new Promise(() => {}));
  const push = launch();
  const [token, again] = await Promise.all([push.register(), push.register()]);
  expect(again).toBe(token);
  expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
  expect(await launch().register()).toBe(token);
});

test("an alert is a notification that the library accepts, on its kind's channel", async () => {
  const notification = await displayed(ALERT);
  expect(validateNotification(notification)).toMatchObject({
    id: "sakura:a1",
    title: "Title",
    body: "Body",
  });
  expect(notifications.createChannel).toHaveBeenCalledWith(
    expect.objectContaining({
      id: notification.android.channelId,
      name: "Approvals",
    }),
  );
});

test("the tap that launched the app waits for a handler and opens once", async () => {
  const notification = await displayed(ALERT);
  notifications.getInitialNotification.mockResolvedValue({ notification });
  const push = launch();
  await push.start();
  const opened = jest.fn();
  push.onOpen(opened);
  const [inBackground] = notifications.onBackgroundEvent.mock.lastCall;
  await inBackground({ type: EventType.PRESS, detail: { notification } });
  expect(opened.mock.calls).toEqual([[ALERT]]);
});

test.each(["onForegroundEvent", "onBackgroundEvent"])(
  "%s opens a pressed alert, and no dismissed or foreign one",
  async (event) => {
    const notification = await displayed(ALERT);
    const push = launch();
    await push.start();
    const opened = jest.fn();
    push.onOpen(opened);
    const [emit] = notifications[event].mock.lastCall;
    await emit({ type: EventType.DISMISSED, detail: { notification } });
    await emit({ type: EventType.PRESS, detail: { notification: {} } });
    expect(opened).not.toHaveBeenCalled();
    await emit({ type: EventType.PRESS, detail: { notification } });
    expect(opened.mock.calls).toEqual([[ALERT]]);
  },
);

test("dismissing one location's alerts leaves another's", async () => {
  const shown = [
    await displayed(ALERT),
    await displayed({ ...ALERT, locationCode: "yamato" }),
  ];
  notifications.getDisplayedNotifications.mockResolvedValue(
    shown.map((notification) => ({ id: notification.id, notification })),
  );
  await launch().dismiss(({ locationCode }) => locationCode === "yamato");
  expect(notifications.cancelDisplayedNotification.mock.calls).toEqual([
    ["yamato:a1"],
  ]);
});

test.each([
  ["NOT_DETERMINED", false],
  ["DENIED", false],
  ["AUTHORIZED", true],
  ["PROVISIONAL", true],
])("with permission %s, isAllowed is %s", async (status, allowed) => {
  notifications.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[status],
  });
  expect(await launch().isAllowed()).toBe(allowed);
});

test("the system's settings open by the way that each platform has", async () => {
  await launch().openSettings();
  expect(
    Platform.OS === "ios"
      ? Linking.openSettings
      : notifications.openNotificationSettings,
  ).toHaveBeenCalledTimes(1);
});
