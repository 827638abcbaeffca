import * as v from "valibot";
import { addDays, startOfWeek } from "../helpers/japanTime.js";
import { compare } from "../helpers/order.js";
import { searchMatcher } from "../helpers/search.js";
import {
  date,
  id,
  instant,
  optionalText,
  requiredText,
  TITLE_LIMIT,
} from "./fields.js";
import { isAdmin } from "./people.js";

export const TASK_STATUSES = ["todo", "doing", "done"];
export const TASK_PRIORITIES = ["low", "normal", "high"];
export const TASK_SCOPES = ["mine", "created", "all"];
export const DESCRIPTION_LIMIT = 4000;
export const NO_DUE_DATE = "9999-12-31";
const HOME_DAYS_AHEAD = 7;

export const taskChanges = v.partial(
  v.object({
    title: requiredText(TITLE_LIMIT),
    description: optionalText(DESCRIPTION_LIMIT),
    assigneeId: id,
    dueDate: v.nullable(date),
    priority: v.picklist(TASK_PRIORITIES),
    status: v.picklist(TASK_STATUSES),
  }),
);

export const newTask = v.object({
  ...taskChanges.entries,
  title: requiredText(TITLE_LIMIT),
});

export const taskRecord = v.looseObject({
  id,
  title: v.string(),
  description: v.nullish(v.string()),
  assigneeId: id,
  dueDate: v.nullish(date),
  priority: v.picklist(TASK_PRIORITIES),
  status: v.picklist(TASK_STATUSES),
  createdBy: id,
  updatedAt: instant,
});

export const mayDeleteTask = (user, task) =>
  isAdmin(user) || task.createdBy === user.id;
export const mayChangeTask = (user, task) =>
  mayDeleteTask(user, task) || task.assigneeId === user.id;

export const lastDueDateOnHome = (today) => addDays(today, HOME_DAYS_AHEAD);

export const showsOnHome = (task, user, today) =>
  task.status !== "done" &&
  task.assigneeId === user.id &&
  (task.dueDate ?? NO_DUE_DATE) <= lastDueDateOnHome(today);

export function matchesTaskFilter(
  task,
  user,
  { status, scope = "all", q = "" },
) {
  const made = task.createdBy === user.id;
  const inScope = {
    all: true,
    created: made,
    mine: made || task.assigneeId === user.id,
  }[scope];
  return (
    inScope &&
    (!status || task.status === status) &&
    searchMatcher(q)(task.title, task.description)
  );
}

const urgency = (task) => TASK_PRIORITIES.indexOf(task.priority);

// The server's order too, so a task that is put back lands where the next fetch will have it.
export const byDueDate = (a, b) =>
  compare(a.dueDate ?? NO_DUE_DATE, b.dueDate ?? NO_DUE_DATE) ||
  urgency(b) - urgency(a) ||
  compare(a.title, b.title) ||
  compare(a.id, b.id);

export const isOverdue = ({ dueDate, status }, today) =>
  status !== "done" && (dueDate ?? NO_DUE_DATE) < today;

// Puts a {heading} before each run of open tasks, which must be in order of due date.
export function withDueHeadings(tasks, today, firstWeekday) {
  const nextWeek = addDays(startOfWeek(today, firstWeekday), 7);
  function headingOf({ dueDate }) {
    if (!dueDate) return "undated";
    if (dueDate < today) return "overdue";
    if (dueDate === today) return "today";
    return dueDate < nextWeek ? "thisWeek" : "later";
  }
  const rows = [];
  let current;
  for (const task of tasks) {
    const heading = headingOf(task);
    if (heading !== current) rows.push({ id: heading, heading });
    current = heading;
    rows.push(task);
  }
  return rows;
}
