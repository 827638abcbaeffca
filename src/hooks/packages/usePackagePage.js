import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { Failure } from "../../api/failure";
import { launchPackage } from "../../api/packages";
import { placeOfLink } from "../../rules/packages";
import { useBackButton } from "../useBackButton";
import { useConnection, useOnline } from "../useConnection";
import { useOpenLink } from "../useOpenLink";

const LOAD_TIMEOUT = 30_000;
const FRESH = { url: null, loaded: false, canGoBack: false, error: null };
const PAGE_ERRORS = { 401: "web_session_ended", 403: "forbidden" };

async function launch({ request, device }, id) {
  const { url } = await launchPackage(request, id);
  if (placeOfLink(url, device.apiUrl) !== "inside")
    throw new Failure("bad_reply");
  return url;
}

// A launch URL works once, so each attempt asks for a new one.
export function usePackagePage(id) {
  const openLink = useOpenLink();
  const connection = useConnection();
  const navigation = useNavigation();
  const online = useOnline();
  const view = useRef(null);
  const [page, setPage] = useState(FRESH);
  const { url, loaded, canGoBack, error } = page;
  const update = (changes) => setPage((now) => ({ ...now, ...changes }));
  const wantsLaunch = online && !url && !error;

  // What failed for lack of a signal starts again when the signal returns.
  if (!online && error) setPage(FRESH);

  useEffect(() => {
    if (!wantsLaunch) return undefined;
    let wanted = true;
    launch(connection, id).then(
      (launched) => wanted && update({ url: launched }),
      ({ code }) => {
        if (wanted) update({ error: code ?? "unknown" });
        // Takes the tile away.
        if (code === "package_disabled")
          connection.refreshProfile().catch(() => {});
      },
    );
    return () => void (wanted = false);
  }, [connection, id, wantsLaunch]);

  useEffect(() => {
    if (!url || loaded) return undefined;
    const { clock } = connection.device;
    const timer = clock.setTimeout(
      () => setPage({ ...FRESH, error: "page_failed" }),
      LOAD_TIMEOUT,
    );
    return () => clock.clearTimeout(timer);
  }, [connection, url, loaded]);

  const hasHistory = Boolean(url) && canGoBack && online;
  const goBack = () =>
    hasHistory ? view.current.goBack() : navigation.goBack();
  useBackButton(goBack, useIsFocused() && hasHistory);

  return {
    online,
    loaded,
    error,
    goBack,
    retry() {
      connection.checkOnline();
      if (error) setPage(FRESH);
    },
    view: url && {
      ref: view,
      url,
      onLoad: () =>
        setPage((now) => (now.url ? { ...now, loaded: true } : now)),
      onHistory: (possible) => update({ canGoBack: possible }),
      onFail(status) {
        setPage({ ...FRESH, error: PAGE_ERRORS[status] ?? "page_failed" });
        connection.checkOnline();
      },
      onOutsideLink: openLink,
    },
  };
}
