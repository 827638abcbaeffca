import { isInBox } from "../../rules/applications.js";
import { HOME } from "../home/queries.js";
import { editPages, itemsOf, listedUnder, newestCopy } from "../pages.js";
import { applicationKey, LISTS, TO_APPROVE } from "./queries.js";

const homeItems = (client) => client.getQueryData(HOME)?.approvals.items ?? [];

// Rows are whole records, so whatever a list has shown can be opened without a connection.
export const listedCopy = (client, id) =>
  newestCopy([...listedUnder(client, LISTS), ...homeItems(client)], id);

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
  editPages(client, LISTS, (items, filter, page) =>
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
  editPages(client, LISTS, (items) => without(items, id));
