import {
  createContext,
  useCallback,
  useContext,
  useMemo,
  useRef,
  useState,
} from "react";
import Toast from "react-native-toast-message";
import { useT } from "../assets/locales";
import { VisitContext } from "./useConnection";

export const AskContext = createContext(null);

// ask({title, message, action, danger}) resolves to true or undefined; with `options`, to the chosen value.
export const useAsk = () => useContext(AskContext);

export function useQuestions() {
  const [questions, setQuestions] = useState([]);
  const asked = useRef(0);
  const ask = useCallback(
    (question) =>
      new Promise((resolve) => {
        const key = (asked.current += 1);
        const onAnswer = (answer) => {
          setQuestions((waiting) => waiting.filter((each) => each.key !== key));
          resolve(answer);
        };
        // A double tap asks the same thing twice; the second is dismissed.
        setQuestions((waiting) => {
          if (!waiting.some(({ props }) => props.title === question.title))
            return [...waiting, { key, props: { ...question, onAnswer } }];
          resolve(undefined);
          return waiting;
        });
      }),
    [],
  );
  return { ask, question: questions[0] };
}

let belongsToVisit = false;

function showToast(inVisit, text, action) {
  belongsToVisit = inVisit;
  Toast.show({
    type: "message",
    text1: text,
    props: { action },
    visibilityTime: action ? 6000 : 4000,
  });
}

const SILENT_FAILURES = ["signed_out", "cancelled"];

// toast(text, action?), and toast.failure(error, module?) to word an error.
export function useToast() {
  const t = useT();
  const visit = useContext(VisitContext);
  return useMemo(() => {
    // A reply can come after its location was left. Only a failure is then worth telling, with the location's name.
    const hasLeft = () => visit && visit.connection.cache !== visit.cache;
    function toast(text, action) {
      if (!hasLeft()) showToast(Boolean(visit), text, action);
    }
    function failure({ code }, module) {
      if (SILENT_FAILURES.includes(code)) return;
      const text = t.error(code, { module });
      if (hasLeft()) showToast(false, `${visit.location.name}: ${text}`);
      else toast(text);
    }
    return Object.assign(toast, { failure });
  }, [t, visit]);
}

// A toast's words and action belong to the location that raised it, so it leaves with that location.
export const hideVisitToast = () => belongsToVisit && Toast.hide();
