import { Question } from "../components/Question";
import { AskContext, useQuestions } from "../hooks/useFeedback";

export function Questions({ children }) {
  const { ask, question } = useQuestions();
  return (
    <AskContext value={ask}>
      {children}
      {question && <Question key={question.key} {...question.props} />}
    </AskContext>
  );
}
