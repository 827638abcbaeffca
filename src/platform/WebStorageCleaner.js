import { useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";
import { WebView } from "react-native-webview";
import { originOf } from "../rules/packages";
import { apiUrl } from "./backend";
import { webSessions } from "./webSessions";

const CLEANING_PAGE = `<script>
  const eraseDatabase = ({ name }) => new Promise((done) => {
    const request = indexedDB.deleteDatabase(name);
    request.onsuccess = request.onerror = done;
  });
  const eraseAll = async (list, erase) => Promise.all((await list()).map(erase));
  localStorage.clear();
  Promise.allSettled([
    eraseAll(() => indexedDB.databases(), eraseDatabase),
    eraseAll(() => caches.keys(), (name) => caches.delete(name)),
    eraseAll(() => navigator.serviceWorker.getRegistrations(), (worker) => worker.unregister()),
  ]).then(() => ReactNativeWebView.postMessage("clean"));
</script>`;

// Android has no call that empties an origin's storage, so a page of that origin does it.
export const CleaningView = ({ url, onClean, ...view }) => (
  <WebView
    {...view}
    originWhitelist={["*"]}
    source={{ html: CLEANING_PAGE, baseUrl: `${originOf(url)}/` }}
    onMessage={() => onClean()}
  />
);

// Belongs at the app's root, since it works after a package's screen has gone.
export function WebStorageCleaner() {
  const { subscribe, wantsCleaning, cleaned } = webSessions;
  return (
    useSyncExternalStore(subscribe, wantsCleaning) && (
      <View aria-hidden style={styles.unseen}>
        <CleaningView url={apiUrl} onClean={cleaned} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  unseen: { position: "absolute", width: 1, height: 1, opacity: 0 },
});
