import { useEffect, useEffectEvent, useRef, useSyncExternalStore } from "react";
import { useT } from "../../assets/locales";
import {
  alertSentence,
  kindName,
} from "../../assets/locales/notificationWords";
import { linkTo } from "../../rules/notifications";
import { useFollowLink } from "../locations/useLinks";
import { useWorkspace } from "../useConnection";
import { useShownRoute } from "../useShownRoute";

// A room's details and search carry its id, but show no new message.
const isOnScreen = (alert, shown) =>
  alert.locationCode === shown.code &&
  alert.targetId === shown.id &&
  (alert.targetType !== "room" || shown.name === "Room");

// Shows the alerts that the gateway receives, and leads a tap on one to its record.
export function useAlerts() {
  const t = useT();
  const workspace = useWorkspace();
  const followLink = useFollowLink();
  const shown = useShownRoute();
  const tapped = useRef(null);
  const { push, foreground, report } = workspace.device;

  const receive = useEffectEvent((alert) => {
    const location = workspace
      .state()
      .saved.find(({ code }) => code === alert.locationCode);
    const isBeingRead =
      alert.targetType === "room" &&
      isOnScreen(alert, shown) &&
      foreground.isInFront();
    if (!location?.hasSession || isBeingRead) return;
    const category = kindName(t, alert.kind);
    push
      .show(alert, {
        category,
        title: `${category} · ${location.name}`,
        body: alertSentence(t, alert),
      })
      .catch((error) => report("alert_not_shown", error));
  });

  // After an expiry this waits for the sign-in.
  const markTappedRead = useEffectEvent(() => {
    const { locationCode, notificationId } = tapped.current ?? {};
    const connection = workspace.connections.get(locationCode);
    if (!connection || !notificationId) return;
    tapped.current = null;
    connection.parts.notifications
      .markRead({ id: notificationId })
      .catch((error) => report("read_mark_lost", error));
  });

  const open = useEffectEvent((alert) => {
    tapped.current = alert;
    markTappedRead();
    followLink(linkTo(alert.locationCode, alert));
  });

  const settle = useEffectEvent(() => {
    markTappedRead();
    if (shown.id)
      push
        .dismiss((alert) => isOnScreen(alert, shown))
        .catch((error) => report("alert_not_dismissed", error));
  });

  useEffect(() => push.onReceive((alert) => receive(alert)), [push]);
  useEffect(() => push.onOpen((alert) => open(alert)), [push]);
  useEffect(() => void settle(), [shown.code, shown.name, shown.id]);
  useEffect(
    () => foreground.subscribe((inFront) => inFront && settle()),
    [foreground],
  );
}

export function useBanner() {
  const { banners, dismiss } = useWorkspace().device.push;
  const banner = useSyncExternalStore(banners.subscribe, banners.shown).at(-1);
  return {
    banner,
    open: () => banners.tap(banner),
    dismiss: () => dismiss(() => true),
  };
}
