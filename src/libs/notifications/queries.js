import { listNotifications } from "../../api/notifications.js";
import { pagedQuery } from "../pages.js";
import { NOTIFICATION_LIST, withMarks } from "./readMarks.js";

export const notificationListQuery = ({ request, parts }) =>
  pagedQuery(NOTIFICATION_LIST, async (cursor) => {
    const page = await listNotifications(request, { cursor });
    return withMarks([page], parts.notifications.unsentMarks())[0];
  });
