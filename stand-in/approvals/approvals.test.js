import assert from "node:assert/strict";
import test from "node:test";
import {
  applyAs,
  decideAs,
  draftAs,
  TAXI,
  withOneApproverTwice,
} from "../../testing/applications.js";
import { standInFor } from "../../testing/standIn.js";
import { upload } from "../../testing/uploads.js";
import { applySeed } from "../seed/apply.js";
import { readSampleSeed } from "../seed/sample.js";
import { countWaitingOn } from "./waiting.js";

async function sakura(t, seed = readSampleSeed()) {
  const standIn = await standInFor(t, { seed });
  const [staff, approver, admin, outsider] = await Promise.all(
    ["staff", "approver", "admin", "both"].map((who) =>
      standIn.signIn("sakura", who),
    ),
  );
  const { db } = standIn.service.directory.find("sakura");
  function reseed(edit) {
    const changed = readSampleSeed();
    edit(changed.locations[0].applicationTypes[0], changed.locations[0]);
    applySeed(standIn.service, changed);
  }
  return { standIn, db, reseed, staff, approver, admin, outsider };
}

const act = (account, { id }, action) =>
  account.call("POST", `/applications/${id}/${action}`);
const listed = async (account, query) =>
  (await account.get(`/applications?${query}`)).items.map(({ id }) => id);
const unread = (db) =>
  db.all(
    "SELECT userId, reason, title FROM notifications WHERE readAt IS NULL",
  );

test("each step notifies the next person, settles the last, and is logged", async (t) => {
  const { db, staff, approver, admin } = await sakura(t);
  const only = ({ user }, reason) => [
    {
      userId: user.id,
      reason,
      title: reason === "requested" ? "経費精算 · 試野 健" : "経費精算",
    },
  ];
  const waiting = () =>
    [approver, admin].map(({ user }) => countWaitingOn(db, user.id));
  const application = await applyAs(staff);
  assert.deepEqual(unread(db), only(approver, "requested"));
  assert.deepEqual(waiting(), [1, 1]);
  assert.equal((await decideAs(admin, application, 1)).status, 403);

  await decideAs(approver, application, 0);
  assert.deepEqual(unread(db), only(admin, "requested"));
  assert.deepEqual(waiting(), [0, 1]);

  assert.equal((await decideAs(admin, application, 1)).body.status, "approved");
  assert.deepEqual(unread(db), only(staff, "approved"));
  assert.deepEqual(waiting(), [0, 0]);
  assert.deepEqual(
    db
      .all(
        "SELECT action FROM operationLogs WHERE targetId = :id ORDER BY rowid",
        application,
      )
      .map(({ action }) => action),
    ["create", "submit", "approve", "approve"],
  );
});

test("a withdrawal leaves no unread request", async (t) => {
  const { db, staff } = await sakura(t);
  await act(staff, await applyAs(staff), "withdraw");
  assert.deepEqual(unread(db), []);
});

test("a double tap approves one step when one person holds two", async (t) => {
  const { staff, approver } = await sakura(
    t,
    withOneApproverTwice(readSampleSeed()),
  );
  const application = await applyAs(staff);
  const replies = await Promise.all(
    [0, 0].map((step) => decideAs(approver, application, step)),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
  const { status, currentStep } = await staff.get(
    `/applications/${application.id}`,
  );
  assert.deepEqual([status, currentStep], ["pending", 1]);
  assert.equal(
    (await decideAs(approver, application, 1)).body.status,
    "approved",
  );
  assert.deepEqual(await listed(approver, "box=decided"), [application.id]);
});

test("of an approval and a withdrawal that race, exactly one wins", async (t) => {
  const { standIn, staff, approver } = await sakura(t);
  for (const slower of ["withdraw", "decisions"]) {
    const application = await applyAs(staff);
    await standIn.control("faults", {
      path: `/applications/${application.id}/${slower}`,
      delay: 100,
    });
    const [withdrawal, approval] = await Promise.all([
      act(staff, application, "withdraw"),
      decideAs(approver, application, 0),
    ]);
    assert.deepEqual([withdrawal.status, approval.status].sort(), [200, 409]);
    const { status, actions } = await staff.get(
      `/applications/${application.id}`,
    );
    assert.deepEqual(
      [status, actions.length],
      withdrawal.status === 200 ? ["withdrawn", 0] : ["pending", 1],
    );
  }
});

test("only the applicant and the chain get an application and its attachment", async (t) => {
  const { standIn, staff, approver, admin, outsider } = await sakura(t);
  const { body: file } = await upload(staff, "領収書.pdf", "receipt", {
    purpose: "application",
  });
  const draft = await draftAs(staff, { ...TAXI, receipt: [file.id] });
  const access = (account) =>
    Promise.all(
      [
        `/applications/${draft.id}`,
        `/files/${file.id}`,
        `/files/${file.id}/info`,
      ].map(async (path) => (await account.call("GET", path)).status),
    );
  assert.deepEqual(await access(approver), [404, 404, 404]);
  await act(staff, draft, "submit");
  for (const account of [staff, approver, admin])
    assert.deepEqual(await access(account), [200, 200, 200]);
  for (const account of [outsider, await standIn.signIn("yamato", "admin")])
    assert.deepEqual(await access(account), [404, 404, 404]);

  await assert.rejects(staff.delete(`/files/${file.id}`), /answered 40[39]/);
  await assert.rejects(
    draftAs(outsider, { _attachments: [file.id] }),
    /422.*unknown_file/,
  );
});

test("a rejection needs a comment of 1 to 500 characters", async (t) => {
  const { staff, approver } = await sakura(t);
  const application = await applyAs(staff);
  const reject = async (comment) =>
    (await decideAs(approver, application, 0, "reject", comment)).body;
  for (const comment of [undefined, null, "", " 　\n"])
    assert.deepEqual((await reject(comment)).fields, { comment: "required" });
  assert.deepEqual((await reject("あ".repeat(501))).fields, {
    comment: "too_long",
  });
  assert.equal((await reject("𠮷".repeat(500))).status, "rejected");
});

test("values are required on submit only, and amounts are stored as numbers", async (t) => {
  const { staff } = await sakura(t);
  const { status, body } = await act(
    staff,
    await draftAs(staff, { amount: "1万" }),
    "submit",
  );
  assert.deepEqual(
    [status, body.fields],
    [422, { purpose: "required", amount: "invalid_number" }],
  );
  for (const [amount, stored] of [
    [0, 0],
    ["0", 0],
    ["￥１２，８００", 12800],
  ])
    assert.equal(
      (await applyAs(staff, { ...TAXI, amount })).values.amount,
      stored,
    );
  await assert.rejects(draftAs(staff, { amonut: 1 }), /422.*unknown_field/);
});

test("fields and chain are fixed at submit, while a draft follows its type", async (t) => {
  const { reseed, staff, admin } = await sakura(t);
  const [sent, draft] = [await applyAs(staff), await draftAs(staff)];
  reseed((type) =>
    Object.assign(type, {
      approverChain: [admin.user.id],
      fields: type.fields.slice(0, 2),
    }),
  );
  assert.deepEqual(await staff.get(`/applications/${sent.id}`), sent);
  const { body } = await act(staff, draft, "submit");
  assert.deepEqual(
    [body.approverChain, body.fields.length],
    [[admin.user.id], 2],
  );
});

test("an empty chain or an inactive approver blocks submit and is named", async (t) => {
  const { reseed, staff, admin } = await sakura(t);
  const draft = await draftAs(staff);
  reseed((type) => (type.approverChain = []));
  assert.equal((await act(staff, draft, "submit")).body.error, "no_approvers");
  reseed((type, { users }) => (users[0].active = false));
  const { body } = await act(staff, draft, "submit");
  assert.deepEqual(
    [body.error, body.approverId],
    ["inactive_approver", admin.user.id],
  );
});

test("a bad type in a seed is refused by name", async (t) => {
  const { reseed } = await sakura(t);
  const mistakes = [
    [
      (type) => (type.approverChain[1] = type.id),
      /approverChain.1: no such user/,
    ],
    [
      (type) => (type.fields[1].name = "purpose"),
      /fields.1.name: listed twice/,
    ],
    [
      (type) => (type.fields[0].name = "_attachments"),
      /fields.0.name: reserved/,
    ],
    [(type) => (type.fields[0].type = "select"), /fields.0.options: required/],
  ];
  for (const [edit, message] of mistakes)
    assert.throws(() => reseed(edit), message);
});

test("the queue is oldest first, pages, and is searched by name, type and value", async (t) => {
  const { staff, outsider, approver } = await sakura(t);
  const first = await applyAs(staff);
  const second = await applyAs(outsider, {
    purpose: "コピー用紙",
    amount: 980,
  });
  const page = await approver.get("/applications?box=to-approve&limit=1");
  assert.equal(page.items[0].id, first.id);
  assert.deepEqual(
    await listed(approver, `box=to-approve&cursor=${page.nextCursor}`),
    [second.id],
  );
  for (const [q, ids] of [
    ["ﾀｸｼｰ", [first.id]],
    ["１２，８００", [first.id]],
    ["例田花子 こぴー", [second.id]],
    ["経費", [first.id, second.id]],
    ["%", []],
  ])
    assert.deepEqual(
      await listed(approver, `box=to-approve&q=${encodeURIComponent(q)}`),
      ids,
      q,
    );
  assert.deepEqual(await listed(staff, "box=mine&status=draft"), []);
  assert.deepEqual(await listed(staff, "box=mine&status=pending"), [first.id]);
});
