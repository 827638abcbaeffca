import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";
import { isRefusal } from "../api/failure";
import { useT } from "../assets/locales";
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
  const latest = useRef({
    values,
    attempt: start.draft?.attempt,
    saved: false,
  });

  const differences = (next, base) => changesBetween(next, base, together);

  function keepDraft() {
    const { values: now, attempt } = latest.current;
    const changes = differences(now, start.initial);
    return keep(
      isEmpty(changes) && !attempt ? undefined : { changes, attempt },
    );
  }

  function set(changes) {
    latest.current.values = { ...latest.current.values, ...changes };
    setValues(latest.current.values);
    setErrors((shown) =>
      Object.fromEntries(
        Object.entries(shown).filter(([name]) => !(name in changes)),
      ),
    );
    keepDraft();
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
      if (isRefusal(error)) latest.current.attempt = undefined;
      throw error;
    });
    const changes = differences(record, attempt.record);
    return isEmpty(changes) ? created : update(request, created.id, changes);
  }

  const write = useWrite({
    quiet: true,
    roots,
    store,
    send: (request, record) =>
      id
        ? update(request, id, differences(record, toRecord(start.initial)))
        : createOnce(request, record),
  });

  async function submit() {
    const { value, fields } = validate(schema, toRecord(latest.current.values));
    setErrors(fields ?? {});
    setFailure(undefined);
    if (fields) return;
    const { succeeded, result, error } = await write.run(value);
    if (error?.fields) setErrors(error.fields);
    else setFailure(error?.code);
    if (!succeeded) return;
    latest.current.saved = true;
    await keep(undefined);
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
      if (!latest.current.saved && !(await ask(question))) return;
      keep(undefined);
      navigation.dispatch(data.action);
    },
  );

  return {
    values,
    errors,
    failure,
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
