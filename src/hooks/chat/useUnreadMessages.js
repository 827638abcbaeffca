import { useQuery } from "@tanstack/react-query";
import { roomsQuery } from "../../libs/chat/queries";
import { useDashboard } from "../home/useDashboard";
import { useConnection } from "../useConnection";

const totalUnread = (rooms) =>
  rooms.reduce((sum, { unreadCount }) => sum + unreadCount, 0);

// The room list knows of reading done offline, so its sum wins once there is one.
export function useUnreadMessages() {
  const onServer = useDashboard().data?.unreadMessages;
  const { data } = useQuery({
    ...roomsQuery(useConnection()),
    select: totalUnread,
  });
  return data ?? onServer;
}
