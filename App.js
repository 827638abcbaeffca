import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";
import { Provider } from "react-redux";
import {
  Crashed,
  ErrorBoundary,
  OpenElsewhere,
} from "./src/components/Recovery";
import { Toasts } from "./src/components/Toasts";
import { WorkspaceContext } from "./src/hooks/useConnection";
import { useLaunch } from "./src/hooks/useLaunch";
import { usePreferences } from "./src/hooks/usePreferences";
import { Appearance } from "./src/navigators/Appearance";
import { Root } from "./src/navigators/Root";
import { device } from "./src/platform/device";
import { KeyboardProvider } from "./src/platform/keyboard";
import { WebStorageCleaner } from "./src/platform/WebStorageCleaner";
import { DEFAULT_PREFERENCES } from "./src/redux/slice/preferences";

function Launched() {
  return (
    <Appearance preferences={usePreferences()}>
      <ErrorBoundary onError={(error) => device.report("render_error", error)}>
        <Root />
        <Toasts />
        <WebStorageCleaner />
      </ErrorBoundary>
    </Appearance>
  );
}

export default function App() {
  const { workspace, store, error, waitingForTab, retry } = useLaunch(device);
  if (error || waitingForTab) {
    return (
      <Appearance preferences={DEFAULT_PREFERENCES}>
        {error ? <Crashed error={error} onRetry={retry} /> : <OpenElsewhere />}
      </Appearance>
    );
  }
  if (!workspace) return null;
  return (
    <WorkspaceContext value={workspace}>
      <Provider store={store}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <Launched />
          </KeyboardProvider>
        </SafeAreaProvider>
      </Provider>
    </WorkspaceContext>
  );
}
