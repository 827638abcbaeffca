import { Linking, Platform } from "react-native";
import notifications, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
} from "react-native-notify-kit";
import { light } from "../assets/theme/palettes";
import { validate } from "../rules/fields";
import { alertRecord } from "../rules/notifications";

const SMALL_ICON = "alert_glyph";

const alertOf = (notification) =>
  validate(alertRecord, JSON.parse(notification?.data?.alert ?? "null")).value;

// The system's notifications.
export const tray = {
  onTap(listener) {
    let lastTapped;
    // A tap that launches the app is reported both as an event and as the launch's cause.
    function tapped(notification) {
      const alert = alertOf(notification);
      if (!alert || notification.data.shownAt === lastTapped) return;
      lastTapped = notification.data.shownAt;
      listener(alert);
    }
    const onEvent = async ({ type, detail }) =>
      void (type === EventType.PRESS && tapped(detail.notification));
    notifications.onForegroundEvent(onEvent);
    notifications.onBackgroundEvent(onEvent);
    return notifications
      .getInitialNotification()
      .then((launch) => tapped(launch?.notification));
  },

  askPermission: () => notifications.requestPermission(),

  async isAllowed() {
    const settings = await notifications.getNotificationSettings();
    return settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  },

  openSettings: () =>
    Platform.OS === "android"
      ? notifications.openNotificationSettings()
      : Linking.openSettings(),

  async show({ id, alert, title, body, category }) {
    // A channel per kind lets Android users silence chat and still hear approvals.
    await notifications.createChannel({
      id: alert.kind,
      name: category,
      importance: AndroidImportance.HIGH,
      sound: "default",
    });
    await notifications.displayNotification({
      id,
      title,
      body,
      data: { alert: JSON.stringify(alert), shownAt: `${id} ${Date.now()}` },
      android: {
        channelId: alert.kind,
        smallIcon: SMALL_ICON,
        color: light.accent,
        pressAction: { id: "default" },
      },
      ios: { sound: "default", threadId: alert.locationCode },
    });
  },

  async dismiss(matches) {
    for (const shown of await notifications.getDisplayedNotifications()) {
      const alert = alertOf(shown.notification);
      if (alert && matches(alert))
        await notifications.cancelDisplayedNotification(shown.id);
    }
  },
};
