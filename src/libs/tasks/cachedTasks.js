import { japanDate } from "../../helpers/japanTime.js";
import { matchesTaskFilter } from "../../rules/tasks.js";
import { HOME } from "../home/queries.js";
import { cachedLists, itemsOf, listedUnder, newestCopy } from "../pages.js";
import { overlayHome, overlayList, withChange } from "./statusChanges.js";

const LISTS = ["task", "list"];

export const taskListKey = (filter) => [...LISTS, filter];
export const taskKey = (id) => ["task", "one", id];

function editLists(client, edit) {
  for (const [queryKey, data] of cachedLists(client, LISTS)) {
    const { items, total } = edit(
      { items: itemsOf(data), total: data.pages[0].total },
      queryKey.at(-1),
    );
    const pages = data.pages.map((page) => ({
      ...page,
      total,
      items: items.splice(
        0,
        page === data.pages.at(-1) ? items.length : page.items.length,
      ),
    }));
    client.setQueryData(queryKey, { ...data, pages });
  }
}

const editHome = (client, edit) =>
  client.setQueryData(
    HOME,
    (home) => home && { ...home, tasks: edit(home.tasks) },
  );

// Puts the server's reply to a write wherever that task belongs, and takes it out of everywhere else.
export function storeTask({ user, device }, client, task) {
  const changes = new Map([[task.id, { task, confirmed: true }]]);
  const today = japanDate(device.clock.now());
  editLists(client, (list, filter) => overlayList(list, changes, user, filter));
  editHome(client, (preview) => overlayHome(preview, changes, user, today));
  client.setQueryData(
    taskKey(task.id),
    (cached) => cached && withChange(cached, changes),
  );
}

export function forgetTask(client, id) {
  function without({ items, total }) {
    const left = items.filter((task) => task.id !== id);
    return { items: left, total: total - items.length + left.length };
  }
  editLists(client, without);
  editHome(client, without);
  client.removeQueries({ queryKey: taskKey(id) });
}

export const findListedTask = (client, id) =>
  newestCopy(
    [
      ...listedUnder(client, LISTS),
      ...(client.getQueryData(HOME)?.tasks.items ?? []),
    ],
    id,
  );

export function myOpenTasks(client) {
  const tasks = ["todo", "doing"]
    .map((status) =>
      client.getQueryData(taskListKey({ status, scope: "mine" })),
    )
    .flatMap(itemsOf);
  return [...new Map(tasks.map((task) => [task.id, task])).values()];
}

const WIDER_SCOPES = {
  created: ["created", "mine", "all"],
  mine: ["mine", "all"],
  all: ["all"],
};

// A first answer to a search or a narrower scope, from a list already on the device.
export function narrowCachedList(client, user, filter) {
  const wider = WIDER_SCOPES[filter.scope]
    .map((scope) =>
      client.getQueryData(taskListKey({ status: filter.status, scope })),
    )
    .find(Boolean);
  if (!wider) return undefined;
  const items = itemsOf(wider).filter((task) =>
    matchesTaskFilter(task, user, filter),
  );
  const last = wider.pages.at(-1);
  const partial = Boolean(last.nextCursor || last.partial);
  if (partial && items.length === 0) return undefined;
  return {
    pages: [{ items, total: items.length, nextCursor: null, partial }],
    pageParams: [null],
  };
}
