import {
  useFocusEffect,
  useNavigation,
  usePreventRemove,
} from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";
import { useT } from "../assets/locales";
import { changesBetween, createSaving, isEmpty } from "../libs/recordSaving";
import { validate } from "../rules/fields";
import { useConnection } from "./useConnection";
import { useDraftKeeper } from "./useDraft";
import { useAsk } from "./useFeedback";
import { useWrite } from "./useWrite";

// A form that creates a record, or with `id` edits one. What is typed is a draft until it is saved or discarded.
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
  const { keep, isOwn } = useDraftKeeper(draftName);
  const [start] = useState(() => ({
    initial,
    draft: connection.drafts.get(draftName),
  }));
  const [values, setValues] = useState({ ...initial, ...start.draft?.changes });
  const [errors, setErrors] = useState({});
  const [failure, setFailure] = useState();
  const [overtaken, setOvertaken] = useState(false);
  const [saves] = useState(() =>
    createSaving(connection, {
      attempt: start.draft?.attempt,
      together,
      create,
      update,
    }),
  );
  const latest = useRef({ values, finished: false });

  const differences = (next, base) => changesBetween(next, base, together);

  function keepDraft() {
    const attempt = saves.attempt();
    const changes = differences(latest.current.values, start.initial);
    return keep(
      isEmpty(changes) && !attempt ? undefined : { changes, attempt },
    );
  }

  const dropDraft = () => isOwn() && keep(undefined);

  // While another screen covered it, the form may have been saved, or opened again and finished up there.
  useFocusEffect(
    useCallback(() => {
      latest.current.finished ||= !isOwn();
      if (latest.current.finished) navigation.goBack();
    }, [navigation, isOwn]),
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

  // What an earlier form sent may be stored by now, and only the user knows whether this corrects it.
  async function settleEarlierAttempt(record) {
    if (!saves.wouldReplaceEarlier(record)) return true;
    const choice = await ask({
      title: t("common.earlier.title"),
      options: [
        { value: "separate", icon: "add", title: t("common.earlier.separate") },
        {
          value: "correct",
          icon: "pencil-outline",
          title: t("common.earlier.correct"),
          subtitle: saves.attempt().record.title,
        },
      ],
    });
    if (choice === "separate") saves.startAfresh();
    if (choice === "correct") saves.allowReplacing();
    return Boolean(choice);
  }

  const write = useWrite({
    quiet: true,
    roots,
    store,
    send: (request, record) =>
      id
        ? saves.updateFrom(toRecord(start.initial), request, id, record)
        : saves.createOnce(request, record, keepDraft),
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
