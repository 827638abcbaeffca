import { AlertBanner } from "../components/notifications/AlertBanner";
import { useAlerts, useBanner } from "../hooks/notifications/useAlerts";
import { useWorkspace } from "../hooks/useConnection";

function NewestBanner() {
  const { banner, open, dismiss } = useBanner();
  return banner ? (
    <AlertBanner banner={banner} onOpen={open} onDismiss={dismiss} />
  ) : null;
}

// A phone's system draws its alerts; in the browser the app does.
export function Alerts() {
  useAlerts();
  return useWorkspace().device.push.banners ? <NewestBanner /> : null;
}
