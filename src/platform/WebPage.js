import { useEffect, useImperativeHandle, useRef, useState } from "react";
import { WebView } from "react-native-webview";
import { placeOfLink } from "../rules/packages";
import { sharesStorage, webSessions } from "./webSessions";
import { CleaningView } from "./WebStorageCleaner";

// The library's own list matches by prefix and opens what it refuses, so the check is made here instead.
const EVERY_ORIGIN = ["*"];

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
  const [clean, setClean] = useState(!sharesStorage);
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
    onError: () => onFail(),
    onRenderProcessGone: () => onFail(),
    onContentProcessDidTerminate: () => onFail(),
  };

  return clean ? (
    <WebView
      {...common}
      originWhitelist={EVERY_ORIGIN}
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
    <CleaningView {...common} url={url} onClean={() => setClean(true)} />
  );
}
