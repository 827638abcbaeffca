import { listTasks } from "../src/api/tasks.js";
import { taskListQuery } from "../src/libs/tasks/queries.js";
import { TASK_STATUSES } from "../src/rules/tasks.js";
import { emailOf, PASSWORD } from "../testing/api.js";
import { createPhone } from "../testing/device.js";
import { scratchFolder, startTestStandIn } from "../testing/standIn.js";
import { queueStatus } from "../testing/tasks.js";
import { until } from "../testing/until.js";

export const CODES = ["north", "south", "west"];
const TASKS_EACH = 3;

// Every text names its location, so a leak can be found by looking for the name.
export const markOf = (code) => `<<${code}>>`;

const codesOf = (number) => [CODES[number % 3], CODES[(number + 1) % 3]];

function seedFor(numbers) {
  const usersAt = (code) =>
    numbers
      .filter((number) => codesOf(number).includes(code))
      .map((number) => ({
        email: emailOf(code, `user${number}`),
        password: PASSWORD,
        displayName: `見本 ${number}`,
      }));
  return {
    locations: CODES.map((code) => ({
      code,
      name: code,
      users: usersAt(code),
    })),
  };
}

async function furnish(standIn, person, code) {
  const account = await standIn.signIn(code, person.name);
  const others = (await account.get("/people")).items
    .map(({ id }) => id)
    .filter((id) => id !== account.user.id);
  const room = await account.post("/rooms", {
    name: `${markOf(code)} ${person.name}`,
    memberIds: others.slice(0, 3),
  });
  const tasks = [];
  for (let count = 0; count < TASKS_EACH; count += 1)
    tasks.push(await account.post("/tasks", { title: `${markOf(code)} task` }));
  await person.phone.signIn(code, person.name);
  return {
    code,
    userId: account.user.id,
    room,
    tasks,
    written: [],
    expired: false,
  };
}

// People, each with a phone signed in at two of three locations, and a record of what each wrote.
export async function createWorld({ users, speed, withoutDeduplication }) {
  const numbers = Array.from({ length: users }, (_, number) => number);
  const dataFolder = scratchFolder();
  const world = {
    standIn: await startTestStandIn({ dataFolder, seed: seedFor(numbers) }),
    people: [],
    needlessSignOuts: 0,
    sequence: 0,
  };
  const port = Number(new URL(world.standIn.url).port);

  if (withoutDeduplication) {
    for (const { db } of world.standIn.service.directory.all())
      db.run(
        "CREATE TRIGGER forget AFTER INSERT ON replies BEGIN DELETE FROM replies; END",
      );
  }
  for (const number of numbers) {
    const person = {
      name: `user${number}`,
      phone: await createPhone(world.standIn.apiUrl, { speed }).launch(),
      jobs: [],
    };
    for (const code of codesOf(number))
      person.jobs.push(await furnish(world.standIn, person, code));
    world.people.push(person);
  }

  async function connectionOf({ phone, name }, job) {
    if (phone.connection(job.code)) return phone.connection(job.code);
    if (!job.expired) world.needlessSignOuts += 1;
    phone.setNetwork(true);
    await until(() => phone.signIn(job.code, name).catch(() => null));
    job.expired = false;
    return phone.connection(job.code);
  }

  // A write counts once the outbox has accepted it, which is when a screen would show it.
  async function write(person, job, choice) {
    const connection = await connectionOf(person, job);
    const task = job.tasks[choice % (2 * TASKS_EACH)];
    const body = `${markOf(job.code)} ${(world.sequence += 1)}`;
    const status = TASK_STATUSES[world.sequence % 3];
    try {
      await (task
        ? queueStatus(connection, task, status)
        : connection.outbox.add("message", { roomId: job.room.id, body }));
    } catch (error) {
      if (error.code === "signed_out") return write(person, job, choice);
      throw error;
    }
    return job.written.push(task ? { key: task.id, status } : { key: body });
  }

  async function visit({ phone }, job) {
    await phone.workspace.open(job.code);
    const connection = phone.connection();
    connection?.cache?.client.prefetchInfiniteQuery(
      taskListQuery(connection, { status: "todo", scope: "mine" }),
    );
    connection?.prefetch();
  }

  async function settle() {
    await world.standIn.control("clear-faults");
    await world.standIn.control("sockets", { action: "drop" });
    for (const person of world.people) person.phone.setNetwork(true);
    for (const person of world.people) {
      for (const job of person.jobs) {
        await until(async () => {
          const connection = await connectionOf(person, job);
          const answered = await listTasks(connection.request, {
            limit: 1,
          }).catch(() => null);
          return (
            answered &&
            connection.outbox
              .entries()
              .every(({ state }) => state !== "waiting")
          );
        }, 120_000);
      }
    }
  }

  return Object.assign(world, {
    write,
    visit,
    settle,
    async restartStandIn() {
      await world.standIn.close();
      world.standIn = await startTestStandIn({
        dataFolder,
        port,
        seed: undefined,
      });
      // The first calls may go down kept-alive connections to the stand-in that has just closed.
      await until(() =>
        world.standIn.control("clear-faults").catch(() => null),
      );
    },
    async close() {
      for (const { phone } of world.people) phone.kill();
      await world.standIn.close();
    },
  });
}
