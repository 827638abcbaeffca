import { randomUUID } from "node:crypto";
import {
  chainProblem,
  currentApprover,
  maySee,
  stateAfter,
  whyNot,
} from "../../src/rules/applications.js";
import {
  attachedFiles,
  ATTACHMENTS,
  checkDraft,
  checkSubmission,
} from "../../src/rules/applicationValues.js";
import { laterThan } from "../core/operations.js";
import { allowed, found, invalid, Refusal } from "../core/refusal.js";
import { requireOwnUpload } from "../files/attachments.js";
import { markTargetRead, notify } from "../notifications/notify.js";
import { detachFiles, formOf, present, saveApplication } from "./records.js";

export function visibleApplication({ db, user }, id) {
  const row = found(db.find("applications", id));
  found(maySee(user, row));
  return present(db, row);
}

function applicationFor(action, context, id, step) {
  const application = visibleApplication(context, id);
  const reason = whyNot(action, context.user, application, step);
  allowed(reason !== "forbidden");
  if (reason) throw new Refusal(409, reason);
  return application;
}

function checkedValues(context, check, fields, typed) {
  const { values, errors } = check(fields, typed);
  if (errors) throw invalid(errors);
  for (const { name, fileId } of attachedFiles({ fields, values }))
    requireOwnUpload(context, fileId, "application", name);
  return values;
}

function draftValues(context, fields, typed) {
  const stray = Object.keys(typed).find(
    (key) => ![...fields, ATTACHMENTS].some(({ name }) => name === key),
  );
  if (stray !== undefined) throw invalid({ [stray]: "unknown_field" });
  return checkedValues(context, checkDraft, fields, typed);
}

function change(context, before, changes) {
  const application = saveApplication(context.db, {
    ...before,
    ...changes,
    updatedAt: laterThan(before.updatedAt, context.now),
  });
  const { id, applicantId, approverChain, status } = application;
  context.changed("application", id, [
    ...new Set([applicantId, ...(status === "draft" ? [] : approverChain)]),
  ]);
  return application;
}

// The request that was waiting is settled first, so nobody keeps an unread one for a step that has passed.
function advance(context, before, event, changes) {
  const application = change(context, before, {
    ...changes,
    ...stateAfter(event, before),
  });
  const asked = currentApprover(before);
  if (asked) markTargetRead({ ...context, user: { id: asked } }, before.id);
  const next = currentApprover(application);
  // An approver's list would otherwise be thirty rows of one title.
  const applicant = context.db.find("users", application.applicantId);
  if (event !== "withdraw")
    notify(context, {
      userIds: [next ?? application.applicantId],
      kind: "approval",
      reason: next ? "requested" : application.status,
      title: next
        ? `${application.typeName} · ${applicant.displayName}`
        : application.typeName,
      targetType: "application",
      targetId: application.id,
    });
  return application;
}

export function createDraft(context, { typeId, values }) {
  const type = context.db.find("applicationTypes", typeId);
  if (!type) throw invalid({ typeId: "unknown_type" });
  return change(
    context,
    { id: randomUUID(), applicantId: context.user.id, ...formOf(type) },
    {
      status: "draft",
      currentStep: 0,
      values: draftValues(context, type.fields, values),
    },
  );
}

export function editDraft(context, id, { values }) {
  const draft = applicationFor("edit", context, id);
  return change(context, draft, {
    values: draftValues(context, draft.fields, values),
  });
}

export function deleteDraft(context, id) {
  applicationFor("delete", context, id);
  detachFiles(context.db, id);
  context.changed("application", id, [context.user.id]);
  return context.db.remove("applications", id);
}

export function submit(context, id) {
  const draft = applicationFor("submit", context, id);
  const problem = chainProblem(draft.approverChain, (userId) =>
    context.db.find("users", userId),
  );
  if (problem)
    throw new Refusal(422, problem.code, {
      fields: { approverChain: problem.code },
      approverId: problem.approverId,
    });
  return advance(context, draft, "submit", {
    values: checkedValues(context, checkSubmission, draft.fields, draft.values),
    submittedAt: context.now,
  });
}

export const withdraw = (context, id) =>
  advance(context, applicationFor("withdraw", context, id), "withdraw");

export function decide(context, id, { step, decision, comment }) {
  const application = applicationFor("decide", context, id, step);
  context.db.insert("approvalActions", {
    id: randomUUID(),
    applicationId: id,
    step,
    approverId: context.user.id,
    decision,
    comment,
    at: context.now,
  });
  return advance(context, application, decision);
}
