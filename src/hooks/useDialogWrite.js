import { useRef, useState } from "react";
import { useToast } from "./useFeedback";
import { useWrite } from "./useWrite";

const problemOf = (error) =>
  Object.values(error?.fields ?? {})[0] ?? error?.code;

// A write from a dialog or sheet. save(input) resolves to the record, or to nothing with `problem` set to a code.
// After clear() another dialog may be up, so a reply still to come resolves to nothing, and fails as a toast.
export function useDialogWrite({ module, ...options }) {
  const toast = useToast();
  const write = useWrite({ ...options, quiet: true, queued: true });
  const [state, setState] = useState({});
  const clearings = useRef(0);

  async function save(input) {
    const before = clearings.current;
    setState({ busy: true });
    const { result, error } = await write.run(input);
    const problem = problemOf(error);
    if (before !== clearings.current)
      return void (problem && toast.failure({ code: problem }, module));
    setState({ problem });
    return result;
  }

  return {
    ...state,
    save,
    refuse: (fields) => setState({ problem: problemOf({ fields }) }),
    clear() {
      clearings.current += 1;
      setState({});
    },
  };
}
