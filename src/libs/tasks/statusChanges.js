import {
  byDueDate,
  matchesTaskFilter,
  showsOnHome,
} from "../../rules/tasks.js";

export const STATUS_CHANGE = "taskStatus";

// The latest change to each task, as the task should now look.
export function changedTasks(entries) {
  const changes = new Map();
  for (const { kind, payload, result } of entries) {
    if (kind === STATUS_CHANGE)
      changes.set(payload.task.id, {
        task: result ?? { ...payload.task, status: payload.status },
        confirmed: Boolean(result),
      });
  }
  return changes;
}

export function withChange(task, changes) {
  const change = changes.get(task.id);
  if (!change) return task;
  if (!change.confirmed) return { ...task, status: change.task.status };
  return task.updatedAt < change.task.updatedAt ? change.task : task;
}

function overlay(tasks, changes, belongs) {
  const arrivals = [...changes.values()]
    .map(({ task }) => task)
    .filter((task) => !tasks.some(({ id }) => id === task.id));
  const laidOver = [
    ...arrivals,
    ...tasks.map((task) => withChange(task, changes)),
  ];
  return laidOver.filter((task) => !changes.has(task.id) || belongs(task));
}

export function overlayList(tasks, changes, user, filter) {
  if (changes.size === 0) return tasks;
  const laidOver = overlay(tasks, changes, (task) =>
    matchesTaskFilter(task, user, filter),
  );
  return filter.status === "done" ? laidOver : laidOver.sort(byDueDate);
}

export function overlayHome({ items, total }, changes, user, today) {
  const laidOver = overlay(items, changes, (task) =>
    showsOnHome(task, user, today),
  ).sort(byDueDate);
  return { items: laidOver, total: total + laidOver.length - items.length };
}
