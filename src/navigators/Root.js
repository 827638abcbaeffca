import { useEffect } from "react";
import { useSelector } from "react-redux";
import { Question } from "../components/Question";
import { useIncomingUrls, useUnsavedLink } from "../hooks/locations/useLinks";
import { useNotices } from "../hooks/locations/useNotices";
import { useWorkspace } from "../hooks/useConnection";
import { reportScreen } from "../platform/crashReports";
import { CodeScreen } from "../screens/locations/CodeScreen";
import { SignInScreen } from "../screens/locations/SignInScreen";
import { Alerts } from "./Alerts";
import { Questions } from "./Questions";
import { SignedIn } from "./SignedIn";

function SignedOut({ location }) {
  const asksPassword = Boolean(location) && !location.isDemo;
  useEffect(
    () => reportScreen(asksPassword ? "SignIn" : "Code"),
    [asksPassword],
  );
  return asksPassword ? <SignInScreen location={location} /> : <CodeScreen />;
}

function Place() {
  const workspace = useWorkspace();
  useSelector(
    ({ workspace: { visit, activeCode } }) => `${visit} ${activeCode}`,
  );
  const { visit, activeCode, saved, connection, cache } = workspace.state();
  const location = saved.find(({ code }) => code === activeCode);
  return (
    <Questions key={`${visit} ${activeCode}`}>
      {connection ? (
        <SignedIn {...{ connection, cache, location }} />
      ) : (
        <SignedOut location={location} />
      )}
    </Questions>
  );
}

function UnsavedLink() {
  const question = useUnsavedLink();
  return question && <Question key={question.title} {...question} />;
}

export function Root() {
  const workspace = useWorkspace();
  useNotices();
  useIncomingUrls();
  useEffect(() => workspace.firstScreenDrawn(), [workspace]);
  return (
    <>
      <Place />
      <UnsavedLink />
      <Alerts />
    </>
  );
}
