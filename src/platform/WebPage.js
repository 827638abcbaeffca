import { useEffect, useImperativeHandle, useRef, useState } from "react";
import { Platform } from "react-native";
import { WebView } from "react-native-webview";
import { originOf, placeOfLink } from "../rules/packages";
import { webSessions } from "./webSessions";

// The library's own list matches by prefix and opens what it refuses, so the check is made here instead.
const EVERY_ORIGIN = ["*"];

const CLEANING_PAGE = `<script>
  const erase = (name) => new Promise((done) => {
    const request = indexedDB.deleteDatabase(name);
    request.onsuccess = request.onerror = done;
  });
  localStorage.clear();
  indexedDB.databases()
    .then((all) => Promise.all(all.map(({ name }) => erase(name))))
    .finally(() => ReactNativeWebView.postMessage("clean"));
</script>`;

// Shows `url` and the rest of its origin in a private session. `ref` has goBack().
export function WebPage({
  ref,
  url,
  title,
  onLoad,
  onFail,
  onHistory,
  onOutsideLink,
}) {
  const view = useRef(null);
  // Android's incognito leaves an origin's storage in place, where the next location would find it.
  const [clean, setClean] = useState(Platform.OS !== "android");
  useImperativeHandle(ref, () => ({ goBack: () => view.current?.goBack() }));
  useEffect(() => webSessions.begin(), []);

  function admit({ url: link, isTopFrame = true }) {
    const place = placeOfLink(link, url);
    if (place === "outside" && isTopFrame) onOutsideLink(link);
    return place === "inside" || (!isTopFrame && link.startsWith("about:"));
  }

  function openWindow({ nativeEvent: { targetUrl } }) {
    if (admit({ url: targetUrl }))
      view.current.injectJavaScript(
        `location.assign(${JSON.stringify(targetUrl)}); true;`,
      );
  }

  // Android goes ahead with a link that is not judged within 250 ms, and never asks about a form's POST.
  function follow({ url: shown, canGoBack }) {
    if (placeOfLink(shown, url) === "outside") onFail();
    else onHistory(canGoBack);
  }

  const common = {
    incognito: true,
    originWhitelist: EVERY_ORIGIN,
    onError: () => onFail(),
    onRenderProcessGone: () => onFail(),
    onContentProcessDidTerminate: () => onFail(),
  };

  return clean ? (
    <WebView
      {...common}
      key="page"
      ref={view}
      aria-label={title}
      source={{ uri: url }}
      allowsLinkPreview={false}
      onShouldStartLoadWithRequest={admit}
      onOpenWindow={openWindow}
      onNavigationStateChange={follow}
      onLoad={() => onLoad()}
      onHttpError={({ nativeEvent }) => onFail(nativeEvent.statusCode)}
    />
  ) : (
    <WebView
      {...common}
      key="cleaning"
      source={{ html: CLEANING_PAGE, baseUrl: `${originOf(url)}/` }}
      onMessage={() => setClean(true)}
    />
  );
}
