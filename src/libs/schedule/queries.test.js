import assert from "node:assert/strict";
import { test } from "node:test";
import {
  addDays,
  instantAt,
  japanDate,
  startOfWeek,
} from "../../helpers/japanTime.js";
import { phoneFor } from "../../../testing/device.js";
import { standInFor } from "../../../testing/standIn.js";
import { until } from "../../../testing/until.js";
import { dashboardQuery } from "../home/queries.js";
import schedule from "./feature.js";
import {
  eventQuery,
  forgetEvent,
  newestCopyOf,
  shiftsQuery,
  storeEvent,
  weekQuery,
} from "./queries.js";

const on = (date, title = date) => ({
  title,
  startAt: instantAt(date, "10:00"),
  endAt: instantAt(date, "11:00"),
});

async function signedIn(t) {
  const standIn = await standInFor(t);
  const phone = await phoneFor(t, standIn);
  const connection = await phone.signIn("sakura", "staff");
  const { client } = await until(() => connection.cache);
  const staff = await standIn.signIn("sakura", "staff");
  const cached = (query) => client.getQueryData(query.queryKey);
  return { connection, client, staff, cached };
}

test("this week and the next are prefetched for either first weekday", async (t) => {
  const { connection, client, staff, cached } = await signedIn(t);
  const today = japanDate(Date.now());
  const weeks = [0, 1].flatMap((first) =>
    [0, 7].map((ahead) => startOfWeek(addDays(today, ahead), first)),
  );
  const edges = (week) => [week, addDays(week, 6)];
  for (const date of weeks.flatMap(edges))
    await staff.post("/events", on(date));
  await schedule.prefetch(connection, client);
  for (const week of weeks)
    for (const date of edges(week))
      assert.ok(
        cached(weekQuery(connection, week)).some(({ title }) => title === date),
      );
  assert.ok(cached(shiftsQuery(connection, today)).length > 0);
});

test("a week is read whole, past the largest page", async (t) => {
  const { connection, client, staff } = await signedIn(t);
  for (let count = 0; count < 201; count += 1)
    await staff.post("/events", on("2027-01-06"));
  const events = await client.fetchQuery(weekQuery(connection, "2027-01-04"));
  assert.equal(new Set(events.map(({ id }) => id)).size, 201);
});

test("a saved event moves between cached weeks, and a deleted one leaves them", async (t) => {
  const { connection, client, staff, cached } = await signedIn(t);
  const event = await staff.post("/events", on("2027-01-06"));
  const weeks = ["2027-01-04", "2027-01-11"].map((week) =>
    weekQuery(connection, week),
  );
  await Promise.all(weeks.map((week) => client.fetchQuery(week)));
  const counts = () => weeks.map((week) => cached(week).length);
  storeEvent(connection, client, { ...event, ...on("2027-01-13") });
  assert.deepEqual(counts(), [0, 1]);
  forgetEvent(client, event.id);
  assert.deepEqual(counts(), [0, 0]);
});

test("Home shows a save and a deletion without another fetch", async (t) => {
  const { connection, client, staff, cached } = await signedIn(t);
  const home = dashboardQuery(connection);
  const { date } = await client.fetchQuery(home);
  const event = await staff.post("/events", on(date, "new"));
  const shown = () => cached(home).events;
  const none = { items: [], total: 0 };

  storeEvent(connection, client, event);
  assert.deepEqual(shown(), { items: [event], total: 1 });
  for (const change of [
    on(addDays(date, 1)),
    { createdBy: "other", attendeeIds: ["other"] },
  ]) {
    storeEvent(connection, client, { ...event, ...change });
    assert.deepEqual(shown(), none);
    storeEvent(connection, client, event);
  }
  forgetEvent(client, event.id);
  assert.deepEqual(shown(), none);
  assert.equal(newestCopyOf(client, event.id), undefined);
});

test("an event opens as last read, even if it was opened by itself earlier", async (t) => {
  const { connection, client, staff } = await signedIn(t);
  const { id } = await staff.post("/events", on("2027-01-06", "old"));
  await client.fetchQuery(eventQuery(connection, id));
  await staff.patch(`/events/${id}`, { title: "new" });
  await client.fetchQuery(weekQuery(connection, "2027-01-04"));
  assert.equal(newestCopyOf(client, id).title, "new");
});
