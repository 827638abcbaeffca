import {
  useFocusEffect,
  useNavigation,
  usePreventRemove,
} from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";
import { isRefusal } from "../api/failure";
import { useT } from "../assets/locales";
import { isGone } from "../helpers/errors";
import { validate } from "../rules/fields";
import { useConnection } from "./useConnection";
import { useDraftKeeper } from "./useDraft";
import { useAsk } from "./useFeedback";
import { useWrite } from "./useWrite";

// Fields that belong `together` change together, so half of them never meets someone else's other half.
function changesBetween(next, base, together) {
  const changed = Object.keys(next).filter(
    (name) => JSON.stringify(next[name]) !== JSON.stringify(base[name]),
  );
  if (changed.some((name) => together.includes(name)))
    changed.push(...together);
  return Object.fromEntries(
    Object.entries(next).filter(([name]) => changed.includes(name)),
  );
}

const isEmpty = (object) => Object.keys(object).length === 0;

// A form that creates a record, or with `id` edits one. What is typed is a draft until it is saved or discarded.
// An edit sends only what was changed, so it never undoes someone else's change to another field.
export function useRecordForm({
  id,
  initial,
  draftName,
  schema,
  together = [],
  toRecord = (values) => values,
  create,
  update,
  roots,
  store,
  onSaved,
}) {
  const t = useT();
  const ask = useAsk();
  const navigation = useNavigation();
  const connection = useConnection();
  const keep = useDraftKeeper(draftName);
  const [start] = useState(() => ({
    initial,
    draft: connection.drafts.get(draftName),
  }));
  const [values, setValues] = useState({ ...initial, ...start.draft?.changes });
  const [errors, setErrors] = useState({});
  const [failure, setFailure] = useState();
  const [overtaken, setOvertaken] = useState(false);
  const latest = useRef({
    values,
    attempt: start.draft?.attempt,
    kept: start.draft,
    sent: {},
    finished: false,
  });

  const differences = (next, base) => changesBetween(next, base, together);

  function keepDraft() {
    const { values: now, attempt } = latest.current;
    const changes = differences(now, start.initial);
    latest.current.kept =
      isEmpty(changes) && !attempt ? undefined : { changes, attempt };
    return keep(latest.current.kept);
  }

  const ownsDraft = useCallback(
    () => connection.drafts.get(draftName) === latest.current.kept,
    [connection, draftName],
  );
  const dropDraft = () => ownsDraft() && keep(undefined);

  // While another screen covered it, the form may have been saved, or opened again and finished up there.
  useFocusEffect(
    useCallback(() => {
      latest.current.finished ||= !ownsDraft();
      if (latest.current.finished) navigation.goBack();
    }, [navigation, ownsDraft]),
  );

  function set(changes) {
    latest.current.values = { ...latest.current.values, ...changes };
    latest.current.finished = false;
    setValues(latest.current.values);
    setErrors((shown) =>
      Object.fromEntries(
        Object.entries(shown).filter(([name]) => !(name in changes)),
      ),
    );
    keepDraft();
  }

  // An earlier update may have been applied, so its fields go again even if they have been changed back.
  function sendChanges(request, recordId, record, base) {
    const { sent } = latest.current;
    const changes = differences(record, base);
    for (const name of Object.keys(sent)) changes[name] = record[name];
    latest.current.sent = changes;
    return update(request, recordId, changes).catch((error) => {
      if (isRefusal(error)) latest.current.sent = sent;
      throw error;
    });
  }

  // A create whose reply was lost is repeated unchanged, and later edits follow as an update: never a second record.
  async function createOnce(request, record) {
    const attempt = (latest.current.attempt ??= {
      key: connection.device.newId(),
      record,
    });
    await keepDraft();
    const created = await create(
      connection.requestOnce(attempt.key),
      attempt.record,
    ).catch((error) => {
      if (isRefusal(error)) forgetAttempt();
      throw error;
    });
    if (
      isEmpty({
        ...latest.current.sent,
        ...differences(record, attempt.record),
      })
    )
      return created;
    return sendChanges(request, created.id, record, attempt.record).catch(
      (error) => {
        if (!isGone(error)) throw error;
        forgetAttempt();
        return createOnce(request, record);
      },
    );
  }

  const forgetAttempt = () =>
    Object.assign(latest.current, { attempt: undefined, sent: {} });

  // What an earlier form sent may be stored by now, and only the user knows whether this corrects it.
  async function settleEarlierAttempt(record) {
    const { attempt } = latest.current;
    if (
      !attempt ||
      attempt !== start.draft?.attempt ||
      isEmpty(differences(record, attempt.record))
    )
      return true;
    const choice = await ask({
      title: t("common.earlier.title"),
      options: [
        { value: "separate", icon: "add", title: t("common.earlier.separate") },
        {
          value: "correct",
          icon: "pencil-outline",
          title: t("common.earlier.correct"),
          subtitle: attempt.record.title,
        },
      ],
    });
    if (choice === "separate") forgetAttempt();
    if (choice === "correct") latest.current.attempt = { ...attempt };
    return Boolean(choice);
  }

  const write = useWrite({
    quiet: true,
    roots,
    store,
    send: (request, record) =>
      id
        ? sendChanges(request, id, record, toRecord(start.initial))
        : createOnce(request, record),
  });

  async function submit() {
    const submitted = latest.current.values;
    const { value, fields } = validate(schema, toRecord(submitted));
    setErrors(fields ?? {});
    setFailure(undefined);
    setOvertaken(false);
    if (fields || !(await settleEarlierAttempt(value))) return;
    const { succeeded, result, error } = await write.run(value);
    if (error?.fields) setErrors(error.fields);
    else setFailure(error?.code);
    if (!succeeded) return;
    if (!isEmpty(differences(latest.current.values, submitted)))
      return setOvertaken(true);
    latest.current.finished = true;
    await dropDraft();
    onSaved(result);
  }

  usePreventRemove(
    !isEmpty(differences(values, start.initial)),
    async ({ data }) => {
      const question = {
        danger: true,
        title: t("common.leave.title"),
        message: t("common.leave.message"),
        action: t("common.discard"),
        cancel: t("common.leave.stay"),
      };
      if (!latest.current.finished && !(await ask(question))) return;
      dropDraft();
      navigation.dispatch(data.action);
    },
  );

  return {
    values,
    errors,
    failure,
    overtaken,
    saving: write.busy,
    set,
    submit,
    text: (name) => ({
      defaultValue: values[name] ?? "",
      error: errors[name],
      onChangeText: (text) => set({ [name]: text }),
    }),
    choice: (name) => ({
      value: values[name],
      error: errors[name],
      onChange: (value) => set({ [name]: value }),
    }),
  };
}
