import assert from "node:assert/strict";
import test from "node:test";
import { QueryClient } from "@tanstack/react-query";
import {
  applyAs,
  decideAs,
  draftAs,
  EXPENSES,
  TAXI,
} from "../../../testing/applications.js";
import { phoneFor } from "../../../testing/device.js";
import { standInFor } from "../../../testing/standIn.js";
import { until } from "../../../testing/until.js";
import { dashboardQuery } from "../home/queries.js";
import { decide, reapply } from "./actions.js";
import { listedCopy, nextToApprove, storeApplication } from "./copies.js";
import { openForm } from "./form.js";
import { applicationListQuery, LISTS, TO_APPROVE } from "./queries.js";

const NEW = { typeId: EXPENSES };

async function signedIn(t, who) {
  const standIn = await standInFor(t);
  const phone = await phoneFor(t, standIn);
  const connection = await phone.signIn("sakura", who);
  const staff = await standIn.signIn("sakura", "staff");
  const lose = (method, path) =>
    standIn.control("faults", { method, path, dropReply: true });
  const mine = async () =>
    (await staff.get("/applications?box=mine")).items.map(
      ({ status, values }) => [status, values],
    );
  return { standIn, phone, connection, staff, lose, mine };
}

test("a create whose reply was lost makes one application, with later edits, across a restart", async (t) => {
  const { phone, connection, lose, mine } = await signedIn(t, "staff");
  const form = openForm(connection, NEW);
  await form.set(TAXI);
  await lose("POST", "/applications");
  await assert.rejects(form.send(TAXI, true), { code: "network" });

  await phone.restart();
  const again = openForm(phone.connection(), NEW);
  assert.deepEqual(again.values(), TAXI);
  await again.set({ amount: 500 });
  await again.send(again.values(), true);
  assert.deepEqual(await mine(), [["pending", { ...TAXI, amount: 500 }]]);
  assert.deepEqual(phone.connection().drafts.list(), []);
});

test("a submit that went through unseen is not made twice", async (t) => {
  const { connection, staff, lose, mine } = await signedIn(t, "staff");
  const draft = await draftAs(staff);
  const form = openForm(connection, draft);
  await lose("POST", `/applications/${draft.id}/submit`);
  await lose("GET", `/applications/${draft.id}`);
  await assert.rejects(form.send(TAXI, true), { code: "network" });
  assert.equal((await form.send(TAXI, true)).status, "pending");
  assert.deepEqual(await mine(), [["pending", TAXI]]);
});

test("words typed into a draft that was deleted elsewhere become a new application", async (t) => {
  const { connection, staff, mine } = await signedIn(t, "staff");
  const draft = await draftAs(staff);
  const form = openForm(connection, draft);
  await form.set({ amount: 1 });
  await staff.delete(`/applications/${draft.id}`);
  await assert.rejects(form.send(form.values(), true), { code: "draft_gone" });
  await form.send(form.values(), true);
  assert.deepEqual(await mine(), [["pending", { ...TAXI, amount: 1 }]]);
});

test("what is typed survives an expired session", async (t) => {
  const { standIn, phone, connection } = await signedIn(t, "staff");
  await openForm(connection, NEW).set(TAXI);
  await standIn.control("expire", { tokens: "refresh" });
  await until(() => !phone.connection("sakura"));
  assert.deepEqual(
    openForm(await phone.signIn("sakura", "staff"), NEW).values(),
    TAXI,
  );
});

test("a copy is a new draft with the same values", async (t) => {
  const { standIn, connection, staff, mine } = await signedIn(t, "staff");
  const application = await applyAs(staff);
  await decideAs(
    await standIn.signIn("sakura", "approver"),
    application,
    0,
    "reject",
    "領収書がありません",
  );
  await reapply(connection.request, application);
  assert.deepEqual((await mine()).sort(), [
    ["draft", TAXI],
    ["rejected", TAXI],
  ]);
});

test("a decision whose reply was lost is read back, and one that lost a race is refused", async (t) => {
  const {
    connection: { request, user },
    staff,
    lose,
  } = await signedIn(t, "approver");
  const approval = { step: 0, decision: "approve", comment: "確認しました" };
  const [kept, withdrawn] = [await applyAs(staff), await applyAs(staff)];
  await lose("POST", `/applications/${kept.id}/decisions`);
  assert.equal(
    (await decide(request, user, kept.id, approval)).actions.length,
    1,
  );
  await assert.rejects(
    decide(request, user, kept.id, { ...approval, decision: "reject" }),
    { code: "already_handled" },
  );
  await staff.post(`/applications/${withdrawn.id}/withdraw`);
  await assert.rejects(decide(request, user, withdrawn.id, approval), {
    code: "already_handled",
  });
});

test("a decision reaches the lists, Home and the badge at once, and only once", async (t) => {
  const { phone, connection, staff } = await signedIn(t, "approver");
  const {
    request,
    user,
    cache: { client },
  } = connection;
  const queue = [];
  for (let count = 0; count < 7; count += 1) queue.push(await applyAs(staff));
  const queries = [TO_APPROVE, { box: "decided" }].map((filter) =>
    applicationListQuery(connection, filter),
  );
  const shown = () => [
    ...queries.map(
      ({ queryKey }) => client.getQueryData(queryKey).pages[0].items.length,
    ),
    client.getQueryData(["dashboard"]).approvals.total,
  ];
  // Without the socket nothing refreshes the cache, as in a dead spot right after the reply.
  phone.connection().socket.stop();
  await client.cancelQueries();
  await client.fetchQuery({ ...dashboardQuery(connection), staleTime: 0 });
  for (const query of queries)
    await client.fetchInfiniteQuery({ ...query, staleTime: 0 });
  assert.deepEqual(shown(), [7, 0, 7]);

  for (const [index, expected] of [
    [5, [6, 1, 6]],
    [0, [5, 2, 5]],
  ]) {
    const decided = await decide(request, user, queue[index].id, {
      step: 0,
      decision: "approve",
    });
    storeApplication(client, user, decided);
    storeApplication(client, user, decided);
    assert.deepEqual(shown(), expected);
    assert.equal(listedCopy(client, decided.id).currentStep, 1);
    assert.equal(nextToApprove(client, decided).id, queue[index + 1].id);
  }
});

test("the queue is kept for a dead spot without having been opened", async (t) => {
  const { phone, connection, staff } = await signedIn(t, "approver");
  const isKept = ({ id }) =>
    until(() => listedCopy(connection.cache.client, id));
  await until(connection.socket.isReady);
  assert.equal((await isKept(await applyAs(staff))).typeName, "経費精算");

  phone.setNetwork(false);
  const missed = await applyAs(staff);
  phone.setNetwork(true);
  assert.deepEqual((await isKept(missed)).values, TAXI);
});

test("skipping goes round applications that were submitted in the same instant", () => {
  const client = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity } },
  });
  const submittedAt = "2027-01-06T00:00:00.000Z";
  const items = ["a", "b", "c"].map((id) => ({ id, submittedAt }));
  client.setQueryData([...LISTS, TO_APPROVE], { pages: [{ items }] });
  assert.deepEqual(
    items.map((each) => nextToApprove(client, each).id),
    ["b", "c", "a"],
  );
});
