import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { byLatestChange } from "../../helpers/order.js";
import {
  byDueDate,
  showsOnHome,
  TASK_PRIORITIES,
  TASK_STATUSES,
} from "../../rules/tasks.js";
import {
  changedTasks,
  overlayHome,
  overlayList,
  STATUS_CHANGE,
} from "./statusChanges.js";

const RUNS = { seed: 6, numRuns: 1000 };
const TODAY = "2027-01-06";
const me = { id: "me" };
const second = (count) => new Date(count * 1000).toISOString();
const anyStatus = fc.constantFrom(...TASK_STATUSES);

const anyTasks = fc
  .array(
    fc.record({
      title: fc.constantFrom("点検", "発注"),
      status: anyStatus,
      priority: fc.constantFrom(...TASK_PRIORITIES),
      dueDate: fc.constantFrom(null, "2027-01-05", "2027-01-13", "2027-01-14"),
      assigneeId: fc.constantFrom("me", "me", "other"),
    }),
    { minLength: 1, maxLength: 10 },
  )
  .map((tasks) =>
    tasks.map((task, n) => ({ ...task, id: `t${n}`, updatedAt: second(n) })),
  );

const anyMoves = fc.array(fc.tuple(fc.nat(), anyStatus), { maxLength: 8 });

// The server's tasks after each move in turn, and the outbox with the first `confirmed` of them answered.
function play(tasks, moves, confirmed) {
  const states = [tasks];
  const entries = moves.map(([pick, status], n) => {
    const task = states[n][pick % tasks.length];
    const result = { ...task, status, updatedAt: second(100 + n) };
    states.push(states[n].map((each) => (each === task ? result : each)));
    return {
      kind: STATUS_CHANGE,
      payload: { task, status },
      result: n < confirmed ? result : undefined,
    };
  });
  return { states, changes: changedTasks(entries) };
}

const VIEWS = [
  ...TASK_STATUSES.map((status) => ({
    belongs: (task) => task.status === status && task.assigneeId === me.id,
    order: status === "done" ? byLatestChange : byDueDate,
    show: (page, changes) =>
      overlayList(page, changes, me, { status, scope: "mine" }),
  })),
  {
    belongs: (task) => showsOnHome(task, me, TODAY),
    order: byDueDate,
    show: (page, changes) => overlayHome(page, changes, me, TODAY),
  },
];

function fetched({ belongs, order }, tasks, limit) {
  const all = tasks.filter(belongs).sort(order);
  return { items: all.slice(0, limit), total: all.length };
}

function summary({ order }, { items, total }) {
  const rows = items.map(({ id, status }) => `${id} ${status}`);
  return { rows: order === byDueDate ? rows : rows.sort(), total };
}

test("however far the server has got, each list shows the user's last word", () => {
  fc.assert(
    fc.property(
      anyTasks,
      anyMoves,
      fc.nat(),
      fc.nat(),
      (tasks, moves, answered, read) => {
        const confirmed = answered % (moves.length + 1);
        const { states, changes } = play(tasks, moves, confirmed);
        // A fetch may be older than every move, or include the one whose reply was lost.
        const seen = states[read % Math.min(confirmed + 2, states.length)];
        for (const view of VIEWS)
          assert.deepEqual(
            summary(view, view.show(fetched(view, seen), changes)),
            summary(view, fetched(view, states.at(-1))),
          );
      },
    ),
    RUNS,
  );
});

test("offline, counts are exact even when only the start of a list is loaded", () => {
  fc.assert(
    fc.property(
      anyTasks,
      anyMoves,
      fc.integer({ min: 1, max: 3 }),
      (tasks, moves, limit) => {
        const { states, changes } = play(tasks, moves, 0);
        for (const view of VIEWS)
          assert.equal(
            view.show(fetched(view, tasks, limit), changes).total,
            fetched(view, states.at(-1)).total,
          );
      },
    ),
    RUNS,
  );
});

test("a confirmed change gives way to a colleague's later one", () => {
  const task = { id: "t", title: "点検", status: "todo", assigneeId: me.id };
  const { changes } = play([task], [[0, "done"]], 1);
  const reopened = { items: [{ ...task, updatedAt: second(200) }], total: 1 };
  assert.deepEqual(
    overlayList(reopened, changes, me, { status: "todo" }),
    reopened,
  );
});
