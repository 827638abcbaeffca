import * as v from "valibot";
import { id, instant, optionalText } from "./fields.js";

export const APPLICATION_STATUSES = [
  "draft",
  "pending",
  "approved",
  "rejected",
  "withdrawn",
];
export const APPLICATION_BOXES = ["to-approve", "decided", "mine"];
export const COMMENT_LIMIT = 500;
const DECISIONS = ["approve", "reject"];

const formField = v.looseObject({
  name: v.string(),
  label: v.string(),
  type: v.string(),
  required: v.nullish(v.boolean(), false),
  options: v.nullish(v.array(v.string())),
  unit: v.nullish(v.string()),
});

const form = { fields: v.array(formField), approverChain: v.array(id) };

export const applicationValues = v.pipe(
  v.unknown(),
  v.check((values) => !Array.isArray(values), "invalid"),
  v.record(v.string(), v.unknown()),
);

export const applicationTypeRecord = v.looseObject({
  id,
  name: v.string(),
  ...form,
});

const actionRecord = v.looseObject({
  id,
  step: v.number(),
  approverId: id,
  decision: v.picklist(DECISIONS),
  comment: v.nullish(v.string(), null),
  at: instant,
});

export const applicationRecord = v.looseObject({
  id,
  typeId: id,
  typeName: v.string(),
  ...form,
  applicantId: id,
  values: v.record(v.string(), v.unknown()),
  status: v.picklist(APPLICATION_STATUSES),
  currentStep: v.number(),
  submittedAt: v.nullish(instant),
  updatedAt: instant,
  actions: v.array(actionRecord),
});

export const newDecision = v.pipe(
  v.object({
    step: v.pipe(v.number(), v.integer(), v.minValue(0)),
    decision: v.picklist(DECISIONS),
    comment: v.optional(optionalText(COMMENT_LIMIT), null),
  }),
  v.forward(
    v.check(
      ({ decision, comment }) => decision === "approve" || comment !== null,
      "required",
    ),
    ["comment"],
  ),
);

const isApplicant = (user, { applicantId }) => applicantId === user.id;

export const maySee = (user, application) =>
  isApplicant(user, application) ||
  (application.status !== "draft" &&
    application.approverChain.includes(user.id));

export const currentApprover = ({ status, approverChain, currentStep }) =>
  status === "pending" ? approverChain[currentStep] : null;

const byApplicant = (isPossible, conflict) => (user, application) => {
  if (!isApplicant(user, application)) return "forbidden";
  return isPossible(application) ? null : conflict;
};

const whileDraft = byApplicant(
  ({ status }) => status === "draft",
  "already_submitted",
);

function whyNotDecide(user, application, step = application.currentStep) {
  if (!application.approverChain.includes(user.id)) return "forbidden";
  if (application.status !== "pending" || step < application.currentStep)
    return "already_handled";
  if (currentApprover(application) !== user.id) return "forbidden";
  return step === application.currentStep ? null : "wrong_step";
}

const GUARDS = {
  edit: whileDraft,
  delete: whileDraft,
  submit: whileDraft,
  withdraw: byApplicant(
    ({ status, currentStep }) => status === "pending" && currentStep === 0,
    "already_handled",
  ),
  reapply: byApplicant(
    ({ status }) => ["rejected", "withdrawn"].includes(status),
    "not_final",
  ),
  decide: whyNotDecide,
};

// The state machine's guards: null, "forbidden", or the code of a conflict with the application's state.
export const whyNot = (action, user, application, step) =>
  GUARDS[action](user, application, step);

export const may = (...details) => whyNot(...details) === null;

// A finished application keeps the step at which it ended.
export function stateAfter(event, { currentStep, approverChain }) {
  if (event === "approve" && currentStep + 1 < approverChain.length)
    return { status: "pending", currentStep: currentStep + 1 };
  const status = {
    submit: "pending",
    withdraw: "withdrawn",
    approve: "approved",
    reject: "rejected",
  }[event];
  return { status, currentStep };
}

export function chainProblem(approverChain, findPerson) {
  if (approverChain.length === 0) return { code: "no_approvers" };
  const approverId = approverChain.find(
    (each) => findPerson(each).active === false,
  );
  return approverId ? { code: "inactive_approver", approverId } : null;
}

export const isRecorded = (user, { actions }, { step, decision, comment }) =>
  actions.some(
    (action) =>
      action.step === step &&
      action.approverId === user.id &&
      action.decision === (decision ?? action.decision) &&
      action.comment === (comment?.trim() || null),
  );

export const isInBox = (user, application, { box, status }) =>
  (!status || application.status === status) &&
  {
    "to-approve": may("decide", user, application),
    decided: application.actions.some((each) => each.approverId === user.id),
    mine: isApplicant(user, application),
  }[box];
