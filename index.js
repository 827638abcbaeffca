import { registerRootComponent } from "expo";
import App from "./App";
import { ErrorBoundary } from "./src/components/Recovery";
import { reportError, startCrashReports } from "./src/platform/crashReports";
import { push } from "./src/platform/push";
import { revealApp } from "./src/platform/shell";

function recover(error) {
  reportError("render_error", error);
  revealApp();
}

// A render error that nothing catches becomes a native crash, whose report would hold the error's own message.
const GuardedApp = () => (
  <ErrorBoundary onError={recover}>
    <App />
  </ErrorBoundary>
);

startCrashReports();
// The system can start the app for a tap on an alert without drawing anything.
push.start().catch((error) => reportError("push_not_started", error));
registerRootComponent(GuardedApp);
