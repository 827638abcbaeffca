import { useEffect, useState } from "react";
import { useT } from "../../assets/locales";
import {
  useConnection,
  useLocation,
  useOnline,
  useWorkspace,
} from "../useConnection";
import { useAsk, useToast } from "../useFeedback";

export function useAlertSettings() {
  const t = useT();
  const toast = useToast();
  const { code, device } = useConnection();
  const { push, foreground, report } = device;
  const [allowed, setAllowed] = useState();

  // The user changes this in the system's settings, and then comes back.
  useEffect(() => {
    const check = () =>
      push
        .isAllowed()
        .then(setAllowed, (error) => report("permission_unknown", error));
    check();
    return foreground.subscribe((inFront) => inFront && check());
  }, [push, foreground, report]);

  return {
    allowed,
    openSystemSettings: () => push.openSettings().catch(toast.failure),
    sendTest: () =>
      push.deliver({
        kind: "system",
        title: t("settings.alerts.testText"),
        locationCode: code,
      }),
  };
}

export function useClearCache() {
  const t = useT();
  const ask = useAsk();
  const toast = useToast();
  const workspace = useWorkspace();
  const online = useOnline();
  const { code, name } = useLocation();

  return async function clearCache() {
    const confirmed = await ask({
      icon: "trash-outline",
      title: t("settings.clear.question", { name }),
      message: t(online ? "settings.clear.message" : "settings.clear.offline"),
      action: t("settings.clear.action"),
    });
    if (!confirmed) return;
    await workspace
      .clearCache(code)
      .then(() => toast(t("settings.clear.done")), toast.failure);
  };
}
