import { ignoreRefusal } from "../../api/failure.js";
import { sendReadMark } from "../../api/notifications.js";
import { isCoveredBy } from "../../rules/notifications.js";
import { createErrand } from "../errand.js";
import { HOME } from "../home/queries.js";
import { itemsOf } from "../pages.js";

export const NOTIFICATION_LIST = ["notification", "list"];

const STORED_AS = "notificationMarks";

const unreadIn = (pages) =>
  itemsOf({ pages }).filter(({ readAt }) => !readAt).length;

// Pages as they will be once the server has the marks. Laying a mark over them twice changes nothing.
export function withMarks(pages, marks) {
  if (marks.length === 0) return pages;
  const marked = pages.map((page) => ({
    ...page,
    items: page.items.map((item) => ({
      ...item,
      readAt:
        item.readAt ??
        marks.find((mark) => isCoveredBy(item, mark))?.at ??
        null,
    })),
  }));
  const oldest = pages.at(-1).items.at(-1);
  const coversUnloaded =
    oldest && marks.some((mark) => mark.upTo && isCoveredBy(oldest, mark));
  const unread = coversUnloaded
    ? unreadIn(marked)
    : pages[0].unread - unreadIn(pages) + unreadIn(marked);
  return marked.map((page) => ({ ...page, unread }));
}

function showInCache(client, marks) {
  const list = client.getQueryData(NOTIFICATION_LIST);
  if (!list) return;
  const pages = withMarks(list.pages, marks);
  const newlyRead = list.pages[0].unread - pages[0].unread;
  if (newlyRead === 0) return;
  // A local edit is not news from the server: the query keeps its age, and stays due for a refresh.
  function edit(queryKey, change) {
    const { data, dataUpdatedAt } = client.getQueryState(queryKey) ?? {};
    if (!data) return;
    client.setQueryData(queryKey, change(data), { updatedAt: dataUpdatedAt });
    client.invalidateQueries({ queryKey, refetchType: "none" });
  }
  edit(NOTIFICATION_LIST, () => ({ ...list, pages }));
  edit(HOME, (home) => ({
    ...home,
    unreadNotifications: Math.max(0, home.unreadNotifications - newlyRead),
  }));
}

// Marks show at once, wait on disk, and are sent in order when the server can be reached.
export async function openReadMarks(connection) {
  const { store, request, device } = connection;
  let marks = (await store.read(STORED_AS)) ?? [];

  const show = () =>
    connection.cache && showInCache(connection.cache.client, marks);

  const sending = createErrand(connection, async () => {
    while (marks.length > 0) {
      const [mark] = marks;
      await sendReadMark(request, mark).catch(ignoreRefusal);
      marks = marks.filter((each) => each !== mark);
      await connection.cache?.apply(["notification", "dashboard"]);
      await store.write(STORED_AS, marks);
    }
  });

  return {
    unsent: () => marks,
    show,
    send: sending.run,
    stop: sending.stop,
    async add(mark) {
      marks = [
        ...marks,
        { ...mark, at: new Date(device.clock.now()).toISOString() },
      ];
      show();
      try {
        await store.write(STORED_AS, marks);
      } finally {
        sending.run();
      }
    },
  };
}
