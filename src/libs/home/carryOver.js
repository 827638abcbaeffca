import { startOfWeek } from "../../helpers/japanTime.js";
import { byStart, isMyEvent, spanOfDays, touches } from "../../rules/events.js";
import { lastDueDateOnHome, showsOnHome } from "../../rules/tasks.js";
import { shiftsQuery, weekQuery } from "../schedule/queries.js";
import { myOpenTasks } from "../tasks/cachedTasks.js";

const preview = (items) => ({ items, total: items.length });

// Today's Home from an earlier day's, filled in from what the other modules keep for a dead spot.
export function carryOver(connection, client, home, today) {
  const { user } = connection;
  const cached = ({ queryKey }) => client.getQueryData(queryKey);
  const week = cached(weekQuery(connection, startOfWeek(today)));
  const shifts = cached(shiftsQuery(connection, today));
  const day = spanOfDays(today);
  const events = (week ?? home.events.items)
    .filter((event) => isMyEvent(user, event) && touches(event, day))
    .sort(byStart);
  const newlyDue = myOpenTasks(client).filter(
    (task) =>
      showsOnHome(task, user, today) &&
      task.dueDate > lastDueDateOnHome(home.date) &&
      !home.tasks.items.some(({ id }) => id === task.id),
  );
  return {
    ...home,
    events: { ...preview(events), unsure: !week },
    shifts: shifts ? preview(shifts) : home.shifts,
    tasks: {
      items: [...home.tasks.items, ...newlyDue],
      total: home.tasks.total + newlyDue.length,
    },
  };
}
