import {
  createApplication,
  decideApplication,
  deleteApplication,
  listApplicationTypes,
  readApplication,
  submitApplication,
  withdrawApplication,
} from "../../api/applications.js";
import { isUnanswered } from "../../helpers/errors.js";
import { isRecorded } from "../../rules/applications.js";
import { checkDraft } from "../../rules/applicationValues.js";

// A write that seems to have failed may have been applied. The record says which, and nothing is sent again.
async function confirmed(request, id, write, hasHappened) {
  try {
    return await write;
  } catch (error) {
    const isInDoubt =
      isUnanswered(error) || error.status === 409 || error.status >= 500;
    const application =
      isInDoubt && (await readApplication(request, id).catch(() => null));
    if (application && hasHappened(application)) return application;
    throw error;
  }
}

export const decide = (request, user, id, decision) =>
  confirmed(
    request,
    id,
    decideApplication(request, id, decision),
    (application) => isRecorded(user, application, decision),
  );

export const withdraw = (request, id) =>
  confirmed(
    request,
    id,
    withdrawApplication(request, id),
    ({ status }) => status === "withdrawn",
  );

export const submit = (request, id) =>
  confirmed(
    request,
    id,
    submitApplication(request, id),
    ({ status }) => status !== "draft",
  );

export const deleteDraft = (request, id) =>
  deleteApplication(request, id).catch((error) => {
    if (error.status !== 404) throw error;
  });

// The type may have changed since, so only what still fits its form is carried over.
export async function reapply(request, { typeId, values }) {
  const types = await listApplicationTypes(request);
  const fields = types.find(({ id }) => id === typeId)?.fields ?? [];
  const fitting = fields.filter((field) => !checkDraft([field], values).errors);
  return createApplication(request, typeId, checkDraft(fitting, values).values);
}
