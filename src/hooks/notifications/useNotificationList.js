import { useCallback } from "react";
import { notificationListQuery } from "../../libs/notifications/queries";
import { linkTo } from "../../rules/notifications";
import { useFollowLink } from "../locations/useLinks";
import { useConnection } from "../useConnection";
import { useToast } from "../useFeedback";
import { usePagedList } from "../useServerData";

export function useNotificationList() {
  const connection = useConnection();
  const toast = useToast();
  const followLink = useFollowLink();
  const list = usePagedList(notificationListQuery(connection));
  const { code, device, parts } = connection;

  const markRead = useCallback(
    (mark, isItsAlert) =>
      Promise.all([
        parts.notifications.markRead(mark),
        device.push.dismiss(
          (alert) => alert.locationCode === code && isItsAlert(alert),
        ),
      ]).catch(toast.failure),
    [code, device, parts, toast],
  );

  const open = useCallback(
    (notification) => {
      const { id, readAt } = notification;
      if (!readAt) markRead({ id }, (alert) => alert.notificationId === id);
      followLink(linkTo(code, notification));
    },
    [code, markRead, followLink],
  );

  return {
    list,
    unread: list.firstPage?.unread ?? 0,
    open,
    markAllRead: () => markRead({ upTo: list.items[0].createdAt }, () => true),
  };
}
