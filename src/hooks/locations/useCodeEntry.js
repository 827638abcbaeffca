import { useEffect, useRef, useState } from "react";
import { validate } from "../../rules/fields";
import { DEMO_CODE, locationCode } from "../../rules/locations";
import { useWorkspace } from "../useConnection";

export function useCodeEntry(onOpened) {
  const workspace = useWorkspace();
  const typed = useRef("");
  const [{ busy, error }, setState] = useState({});
  const lookUp = useRef(null);
  // On a weak signal the answer can come long after the user has gone back to work elsewhere.
  useEffect(() => () => lookUp.current?.abort(), []);

  async function open(text, source) {
    const { value: code, fields } = validate(locationCode, text);
    if (busy) return;
    if (fields) return setState({ error: "code_format" });
    setState({ busy: source });
    lookUp.current = new AbortController();
    try {
      await workspace.open(code, lookUp.current.signal);
      setState({});
      onOpened?.(code);
    } catch (failure) {
      setState({ error: failure.status === 404 ? "not_found" : failure.code });
    }
  }

  return {
    busy,
    error,
    type(text) {
      typed.current = text;
      if (error) setState({});
    },
    submit: () => open(typed.current, "typed"),
    tryDemo: () => open(DEMO_CODE, "demo"),
  };
}
