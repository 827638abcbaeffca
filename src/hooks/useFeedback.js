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
  const inVisit = Boolean(useContext(VisitContext));
  return useMemo(() => {
    const failure = (error, module) =>
      !SILENT_FAILURES.includes(error.code) &&
      showToast(inVisit, t.error(error.code, { module }));
    return Object.assign((text, action) => showToast(inVisit, text, action), {
      failure,
    });
  }, [t, inVisit]);
}

// A toast's words and action belong to the location that raised it, so it leaves with that location.
export const hideUndo = () => belongsToVisit && Toast.hide();
