import assert from "node:assert/strict";
import test from "node:test";
import fc from "fast-check";
import { decideAs, draftAs, TAXI } from "../../testing/applications.js";
import { standInFor } from "../../testing/standIn.js";
import { derivedId } from "../seed/ids.js";
import { readSampleSeed } from "../seed/sample.js";

const PEOPLE = ["admin", "approver", "staff", "both"];
const APPLICANT = 2;
const CHAINS = [[1], [1, 0], [1, 1], [3, 1, 0], [APPLICANT, 0]];

// The specification, written again without the rules under test. Gives the next state, or null for a refusal.
function expectedAfter(state, chain, { who, action, step, comment }) {
  const { status, decided } = state;
  const own = who === APPLICANT;
  if (action === "edit") return own && status === "draft" ? state : null;
  if (action === "delete")
    return own && status === "draft" ? { status: "deleted", decided } : null;
  if (action === "submit")
    return own && status === "draft" ? { status: "pending", decided } : null;
  if (action === "withdraw")
    return own && status === "pending" && decided.length === 0
      ? { status: "withdrawn", decided }
      : null;
  if (status !== "pending" || step !== decided.length || chain[step] !== who)
    return null;
  const next = [...decided, action];
  if (action === "reject")
    return comment?.trim() ? { status: "rejected", decided: next } : null;
  return {
    status: next.length === chain.length ? "approved" : "pending",
    decided: next,
  };
}

function perform(account, { id }, { action, step, comment }) {
  const path = `/applications/${id}`;
  if (action === "edit") return account.call("PATCH", path, { values: TAXI });
  if (action === "delete") return account.call("DELETE", path);
  if (["submit", "withdraw"].includes(action))
    return account.call("POST", `${path}/${action}`);
  return decideAs(account, { id }, step, action, comment);
}

// Left open, the person and the step are the right ones, so that runs also get far along a chain.
const move = fc.record({
  action: fc.constantFrom(
    "edit",
    "delete",
    "submit",
    "submit",
    "withdraw",
    "approve",
    "approve",
    "approve",
    "reject",
  ),
  who: fc.option(fc.nat(PEOPLE.length - 1), { freq: 2 }),
  step: fc.oneof({ weight: 3, arbitrary: fc.constant(null) }, fc.nat(3)),
  comment: fc.constantFrom(undefined, "　", "理由", "理由"),
});

test("random actions by random people never reach a forbidden state", async (t) => {
  const seed = readSampleSeed();
  const { users, applicationTypes } = seed.locations[0];
  const types = CHAINS.map((chain) => ({
    ...applicationTypes[0],
    id: derivedId(chain),
    approverChain: chain.map((who) => users[who].id),
  }));
  applicationTypes.push(...types);
  const standIn = await standInFor(t, { seed });
  const accounts = await Promise.all(
    PEOPLE.map((who) => standIn.signIn("sakura", who)),
  );
  const reached = new Set();

  async function checkView(who, { id }, chain, { status, decided }) {
    const seen = await accounts[who].call("GET", `/applications/${id}`);
    const visible =
      status !== "deleted" &&
      (who === APPLICANT || (status !== "draft" && chain.includes(who)));
    assert.equal(seen.status, visible ? 200 : 404);
    if (visible)
      assert.deepEqual(
        [
          seen.body.status,
          seen.body.actions.map((each) => [
            each.step,
            each.approverId,
            each.decision,
          ]),
        ],
        [
          status,
          decided.map((decision, step) => [
            step,
            users[chain[step]].id,
            decision,
          ]),
        ],
      );
  }

  async function checkQueue(who, { id }, chain, { status, decided }) {
    const { items } = await accounts[who].get(
      "/applications?box=to-approve&limit=200",
    );
    assert.equal(
      items.some((each) => each.id === id),
      status === "pending" && chain[decided.length] === who,
    );
    assert.equal(
      (await accounts[who].get("/dashboard")).approvals.total,
      items.length,
    );
  }

  async function run(kind, moves) {
    const chain = CHAINS[kind];
    const application = await draftAs(
      accounts[APPLICANT],
      TAXI,
      types[kind].id,
    );
    let state = { status: "draft", decided: [] };
    for (const each of moves) {
      const turn = state.decided.length;
      const rightPerson = ["approve", "reject"].includes(each.action)
        ? (chain[turn] ?? chain[0])
        : APPLICANT;
      const made = {
        ...each,
        who: each.who ?? rightPerson,
        step: each.step ?? turn,
      };
      const next = expectedAfter(state, chain, made);
      const { status } = await perform(accounts[made.who], application, made);
      assert.ok(
        (next ? [200, 204] : [403, 404, 409, 422]).includes(status),
        `${status}`,
      );
      state = next ?? state;
      reached.add(state.status);
      await checkView(made.who, application, chain, state);
    }
    for (const who of PEOPLE.keys()) {
      await checkView(who, application, chain, state);
      await checkQueue(who, application, chain, state);
    }
  }

  await fc.assert(
    fc.asyncProperty(
      fc.nat(CHAINS.length - 1),
      fc.array(move, { minLength: 12, maxLength: 16 }),
      run,
    ),
    { seed: 5, numRuns: 50 },
  );
  assert.equal(reached.size, 6);
});
