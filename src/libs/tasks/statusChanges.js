import { byLatestChange } from "../../helpers/order.js";
import {
  byDueDate,
  matchesTaskFilter,
  showsOnHome,
} from "../../rules/tasks.js";

export const STATUS_CHANGE = "taskStatus";

// By id, oldest change first: the `task` as it should now look, and as it was `before` any change still unsent.
export function changedTasks(entries) {
  const changes = new Map();
  for (const { kind, payload, result } of entries) {
    if (kind !== STATUS_CHANGE) continue;
    const { id } = payload.task;
    const before = changes.get(id)?.before ?? payload.task;
    changes.delete(id);
    changes.set(
      id,
      result
        ? { task: result, confirmed: true }
        : { task: { ...payload.task, status: payload.status }, before },
    );
  }
  return changes;
}

export function withChange(task, changes) {
  const change = changes.get(task.id);
  if (!change) return task;
  if (!change.confirmed) return { ...task, status: change.task.status };
  return task.updatedAt < change.task.updatedAt ? change.task : task;
}

// `items` are the first of `total` tasks in the given order.
function overlay({ items, total }, changes, belongs, order) {
  const loaded = new Set(items.map(({ id }) => id));
  const unloaded = [...changes.values()]
    .filter(({ task }) => !loaded.has(task.id))
    .reverse();
  const shown = [
    ...unloaded.map(({ task }) => task),
    ...items.map((task) => withChange(task, changes)),
  ].filter((task) => !changes.has(task.id) || belongs(task));

  const last = items.at(-1);
  const countedFurtherDown = unloaded.filter(
    ({ task, before = task }) =>
      belongs(before) && (!last || order(before, last) > 0),
  );
  const furtherDown = total - items.length - countedFurtherDown.length;
  return {
    // A change still unsent has no time from the server yet, and is already in front.
    items: order === byLatestChange ? shown : shown.sort(order),
    total: shown.length + Math.max(furtherDown, 0),
  };
}

export const overlayList = (list, changes, user, filter) =>
  overlay(
    list,
    changes,
    (task) => matchesTaskFilter(task, user, filter),
    filter.status === "done" ? byLatestChange : byDueDate,
  );

export const overlayHome = (preview, changes, user, today) =>
  overlay(
    preview,
    changes,
    (task) => showsOnHome(task, user, today),
    byDueDate,
  );
