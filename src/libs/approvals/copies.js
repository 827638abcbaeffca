import { isInBox } from "../../rules/applications.js";
import { applicationKey, LISTS, TO_APPROVE } from "./queries.js";

const HOME = ["dashboard"];

const itemsOf = (list) => list?.pages.flatMap((page) => page.items) ?? [];
const homeItems = (client) => client.getQueryData(HOME)?.approvals.items ?? [];

export const newerOf = (one, other) =>
  !one || other?.updatedAt > one.updatedAt ? other : one;

// Rows are whole records, so whatever a list has shown can be opened without a connection.
export const listedCopy = (client, id) =>
  [
    ...client
      .getQueriesData({ queryKey: LISTS })
      .flatMap(([, list]) => itemsOf(list)),
    ...homeItems(client),
  ]
    .filter((each) => each.id === id)
    .reduce(newerOf, undefined);

const queueIn = (client) => [
  ...itemsOf(client.getQueryData([...LISTS, TO_APPROVE])),
  ...homeItems(client),
];

// The one after it in the queue, so that those passed over on purpose come last.
export function nextToApprove(client, { id, submittedAt }) {
  const queue = queueIn(client);
  const place = queue.findIndex((each) => each.id === id);
  const later = queue.filter((each, index) =>
    place < 0 ? each.submittedAt >= submittedAt : index > place,
  );
  return [...later, ...queue].find((each) => each.id !== id);
}

function editLists(client, edit) {
  for (const [queryKey, list] of client.getQueriesData({ queryKey: LISTS })) {
    if (!list) continue;
    const pages = list.pages.map((page, index) => ({
      ...page,
      items: edit(page.items, queryKey[2], index),
    }));
    client.setQueryData(queryKey, { ...list, pages });
  }
}

const without = (items, id) => items.filter((each) => each.id !== id);

function placed(items, user, application, filter, page) {
  const others = without(items, application.id);
  if (!isInBox(user, application, filter)) return others;
  if (filter.q || filter.box === TO_APPROVE.box)
    return items.map((each) =>
      each.id === application.id ? application : each,
    );
  return page === 0 ? [application, ...others] : others;
}

// One write reaches the detail, the lists, Home and the badge together, even if the signal goes right after it.
export function storeApplication(client, user, application) {
  const { id } = application;
  const home = client.getQueryData(HOME);
  const mayBeCounted =
    homeItems(client).some((each) => each.id === id) ||
    // Home lists only the oldest few, and counts the rest.
    (home?.approvals.total > homeItems(client).length &&
      queueIn(client).some((each) => each.id === id));
  const hasLeft = mayBeCounted && !isInBox(user, application, TO_APPROVE);

  client.setQueryData(applicationKey(id), application);
  editLists(client, (items, filter, page) =>
    placed(items, user, application, filter, page),
  );
  if (home)
    client.setQueryData(HOME, {
      ...home,
      approvals: {
        items: placed(home.approvals.items, user, application, TO_APPROVE),
        total: home.approvals.total - Number(hasLeft),
      },
    });
}

export const forgetApplication = (client, id) =>
  editLists(client, (items) => without(items, id));
