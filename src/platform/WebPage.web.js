import { useImperativeHandle, useRef } from "react";
import { originOf, placeOfLink } from "../rules/packages";

const FILL = { flex: 1, width: "100%", border: 0 };

// The browser shows the app what happens in a frame only when both share an origin, as they do outside development.
export function WebPage({
  ref,
  url,
  title,
  onLoad,
  onFail,
  onHistory,
  onOutsideLink,
}) {
  const frame = useRef(null);
  useImperativeHandle(ref, () => ({
    goBack: () => frame.current.contentWindow.history.back(),
  }));

  function judgeLink(event) {
    const link = event.target.closest("a[href]");
    if (!link) return;
    const place = placeOfLink(link.href, url);
    if (place === "inside") return link.removeAttribute("target");
    event.preventDefault();
    if (place === "outside") onOutsideLink(link.href);
  }

  function inspect() {
    if (originOf(url) !== window.location.origin) return onLoad();
    const { contentDocument, contentWindow } = frame.current;
    if (!contentDocument) return onFail();
    const [{ responseStatus }] =
      contentWindow.performance.getEntriesByType("navigation");
    if (responseStatus >= 400) return onFail(responseStatus);
    contentDocument.addEventListener("click", judgeLink);
    onHistory(Boolean(contentWindow.navigation?.canGoBack));
    return onLoad();
  }

  return (
    <iframe
      ref={frame}
      src={url}
      title={title}
      referrerPolicy="no-referrer"
      onLoad={inspect}
      style={FILL}
    />
  );
}
