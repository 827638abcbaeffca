import { isRefusal } from "../api/failure.js";
import { isGone } from "../helpers/errors.js";

// Fields that belong `together` change together, so half of them never meets someone else's other half.
export function changesBetween(next, base, together) {
  const changed = Object.keys(next).filter(
    (name) => JSON.stringify(next[name]) !== JSON.stringify(base[name]),
  );
  if (changed.some((name) => together.includes(name)))
    changed.push(...together);
  return Object.fromEntries(
    Object.entries(next).filter(([name]) => changed.includes(name)),
  );
}

export const isEmpty = (object) => Object.keys(object).length === 0;

// One form's saves, any of which may have been applied unheard. `attempt` is its create, as {key, record}.
export function createSaving(
  connection,
  { attempt, together, create, update },
) {
  let isInherited = Boolean(attempt);
  let sent = {};

  // The fields of an earlier update go again, even if they have been changed back.
  const changesFrom = (base, record) => ({
    ...changesBetween(record, base, together),
    ...Object.fromEntries(
      Object.keys(sent).map((name) => [name, record[name]]),
    ),
  });

  // Only what was changed is sent, so it never undoes someone else's change to another field.
  function updateFrom(base, request, id, record) {
    const before = sent;
    sent = changesFrom(base, record);
    return update(request, id, sent).catch((error) => {
      if (isRefusal(error)) sent = before;
      throw error;
    });
  }

  function startAfresh() {
    attempt = undefined;
    isInherited = false;
    sent = {};
  }

  // A create is repeated unchanged, and later edits follow as an update: never a second record.
  async function createOnce(request, record, keepAttempt) {
    attempt ??= { key: connection.device.newId(), record };
    await keepAttempt();
    const created = await create(
      connection.requestOnce(attempt.key),
      attempt.record,
    ).catch((error) => {
      if (isRefusal(error)) startAfresh();
      throw error;
    });
    if (isEmpty(changesFrom(attempt.record, record))) return created;
    return updateFrom(attempt.record, request, created.id, record).catch(
      (error) => {
        if (!isGone(error)) throw error;
        startAfresh();
        return createOnce(request, record, keepAttempt);
      },
    );
  }

  return {
    attempt: () => attempt,
    wouldReplaceEarlier: (record) =>
      isInherited && !isEmpty(changesFrom(attempt.record, record)),
    allowReplacing: () => void (isInherited = false),
    startAfresh,
    createOnce,
    updateFrom,
  };
}
