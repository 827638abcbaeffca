import {
  changeApplication,
  createApplication,
  readApplication,
} from "../../api/applications.js";
import { Failure, isRefusal } from "../../api/failure.js";
import { isBlank } from "../../rules/applicationValues.js";
import { submit } from "./actions.js";

export const FORM_DRAFTS = "application-form:";

export const formDraftName = ({ id, typeId }) =>
  FORM_DRAFTS + (id ?? `new:${typeId}`);

export function discardForm({ drafts, parts }, form) {
  parts.files.uploads.cancelAll(formDraftName(form));
  return drafts.remove(formDraftName(form));
}

const comparable = (value) => JSON.stringify(isBlank(value) ? null : value);

const sameValues = (one, other) =>
  Object.keys({ ...one, ...other }).every(
    (name) => comparable(one[name]) === comparable(other[name]),
  );

// What is typed stays on the device until the server holds it. `id` and `values` are those of a saved draft.
// Its `type` is kept with it, so that it can still be read if the type is withdrawn.
export function openForm(
  connection,
  { id: firstId, typeId, type, values = {} },
) {
  const { drafts, device } = connection;
  const { uploads } = connection.parts.files;
  let id = firstId;
  const name = () => formDraftName({ id, typeId });
  let saved = values;

  // Read from the store each time, since an upload can finish after its screen has closed and another has opened.
  const kept = () => drafts.get(name());
  const typed = () => kept()?.values ?? saved;

  // Trays do not describe their form, so without this record they would be out of reach once its draft or type is gone.
  const holdsFiles = () =>
    uploads.groups().some((group) => group.startsWith(`${name()}:`));

  const keep = (next, attempt) =>
    drafts.set(
      name(),
      attempt || holdsFiles() || !sameValues(next, saved)
        ? { id, typeId, type, values: next, attempt }
        : undefined,
    );

  async function become(nextId, nextSaved, attempt) {
    const [previous, words] = [name(), typed()];
    [id, saved] = [nextId, nextSaved];
    // A full disk has been reported while typing, and must not stop the words from reaching the server.
    await Promise.allSettled([
      keep(words, attempt),
      previous !== name() && drafts.remove(previous),
    ]);
  }

  // A create whose reply was lost is repeated unchanged, so it never makes a second draft.
  async function create(sent) {
    const attempt = kept()?.attempt ?? { key: device.newId(), values: sent };
    await become(undefined, saved, attempt);
    try {
      const draft = await createApplication(
        connection.requestOnce(attempt.key),
        typeId,
        attempt.values,
      );
      await become(draft.id, draft.values);
      return draft;
    } catch (error) {
      if (isRefusal(error)) await become(undefined, saved);
      throw error;
    }
  }

  // Either an earlier submit of these very values went through unseen, or the draft was dealt with elsewhere.
  async function change(sent) {
    try {
      return await changeApplication(connection.request, id, sent);
    } catch (error) {
      if (![404, 409].includes(error.status)) throw error;
      const current =
        error.status === 409 && (await readApplication(connection.request, id));
      if (current && sameValues(current.values, sent)) return current;
      await become(undefined, {});
      throw new Failure("draft_gone", { status: 409 });
    }
  }

  async function send(sent, submitting) {
    // Only refused files can be left in the trays, and they would turn up in the type's next form.
    uploads.cancelAll(name());
    const asSent = typed();
    const isNew = !id && !kept()?.attempt;
    let application;
    if (!id) application = await create(sent);
    if (!isNew) application = await change(sent);
    await become(id, asSent);
    if (!submitting || application.status !== "draft") return application;
    const submitted = await submit(connection.request, id);
    await become(id, typed());
    return submitted;
  }

  return {
    name,
    restored: Boolean(kept()),
    values: typed,
    holdsFiles,
    isUnsaved: () => Boolean(kept()),
    set: (changes) => keep({ ...typed(), ...changes }, kept()?.attempt),
    discard: () => discardForm(connection, { id, typeId }),
    send,
  };
}
