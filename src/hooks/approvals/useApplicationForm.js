import {
  useEffect,
  useEffectEvent,
  useState,
  useSyncExternalStore,
} from "react";
import { useT } from "../../assets/locales";
import { openForm } from "../../libs/approvals/form";
import { chainProblem } from "../../rules/applications";
import { checkDraft, checkSubmission } from "../../rules/applicationValues";
import { useConnection } from "../useConnection";
import { useToast } from "../useFeedback";
import { useApplicationWrite } from "./useApplicationWrite";

const STALE_FORM = ["unknown_field", "unknown_type"];

export function useApplicationForm({
  type,
  isWithdrawn,
  draft,
  people,
  onEdit,
  onSent,
}) {
  const t = useT();
  const toast = useToast();
  const connection = useConnection();
  const [form] = useState(() =>
    openForm(connection, { ...draft, type, typeId: type.id }),
  );
  const values = useSyncExternalStore(connection.drafts.subscribe, form.values);
  const [restarts, setRestarts] = useState(0);
  const [problem, setProblem] = useState({});
  const write = useApplicationWrite({
    quiet: true,
    send: (request, { checked, submitting }) => form.send(checked, submitting),
  });
  const blocked = isWithdrawn
    ? { code: "unknown_type" }
    : chainProblem(type.approverChain, people.find);

  const sayIfKept = useEffectEvent(() => {
    if (form.isUnsaved() && connection.cache)
      toast(t("approvals.keptOnDevice"));
  });
  useEffect(() => () => sayIfKept(), []);

  const noteFiles = useEffectEvent(() => {
    onEdit();
    form.set({}).catch(({ code }) => setProblem({ failure: code }));
  });
  const { uploads } = connection.parts.files;
  useEffect(() => {
    let held = form.holdsFiles();
    return uploads.subscribe(() => {
      if (held === form.holdsFiles()) return;
      held = !held;
      noteFiles();
    });
  }, [form, uploads]);

  // `change` is a value, or a function of the present one.
  function set(name, change) {
    const value =
      typeof change === "function" ? change(form.values()[name]) : change;
    onEdit();
    form
      .set({ [name]: value })
      .catch(({ code }) => setProblem({ failure: code }));
    if (problem.errors?.[name]) {
      const { [name]: mended, ...errors } = problem.errors;
      setProblem(Object.keys(errors).length > 0 ? { ...problem, errors } : {});
    }
  }

  async function send(submitting) {
    if (write.busy) return undefined;
    const check = submitting ? checkSubmission : checkDraft;
    const { values: checked, errors } = check(type.fields, form.values());
    if (errors) {
      setProblem({ errors, failure: "invalid" });
      return errors;
    }
    if (submitting && blocked)
      return void setProblem({ failure: blocked.code });
    onEdit();
    setProblem({ submitting });
    const { result, error, failure } = await write.run({ checked, submitting });
    if (result) onSent(result);
    if (!error) return undefined;
    const isStale = Object.values(error.fields ?? {}).some((code) =>
      STALE_FORM.includes(code),
    );
    setProblem({
      errors: error.fields,
      failure: isStale ? "form_changed" : failure,
    });
    return error.fields;
  }

  return {
    name: form.name(),
    values,
    errors: problem.errors ?? {},
    failure: problem.failure,
    blocked,
    busy: write.busy && (problem.submitting ? "submit" : "save"),
    restored: form.restored && restarts === 0,
    restarts,
    set,
    // Resolves to the errors by field, if there are any.
    send,
    refuse: (failure) => setProblem({ failure }),
    startOver() {
      form.discard().catch(toast.failure);
      setProblem({});
      setRestarts(restarts + 1);
    },
  };
}
