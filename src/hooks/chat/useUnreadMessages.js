import { useDashboard } from "../home/useDashboard";

export const useUnreadMessages = () => useDashboard().data?.unreadMessages;
