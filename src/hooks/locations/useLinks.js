import { useCallback, useEffect, useEffectEvent } from "react";
import { useSelector } from "react-redux";
import { useT } from "../../assets/locales";
import { onUrl, takeLaunchUrl } from "../../platform/links";
import { parseLink } from "../../rules/links";
import { useWorkspace } from "../useConnection";
import { useToast } from "../useFeedback";

// The one way in for URLs, alerts and notification rows: follow({code, targetType, targetId}).
export function useFollowLink() {
  const workspace = useWorkspace();
  const toast = useToast();
  return useCallback(
    (link) =>
      workspace
        .follow(link)
        .catch((error) => toast.failure(error, "locations")),
    [workspace, toast],
  );
}

export function useIncomingUrls() {
  const followLink = useFollowLink();
  const follow = useEffectEvent(
    (url) => parseLink(url) && followLink(parseLink(url)),
  );
  useEffect(() => {
    takeLaunchUrl().then((url) => follow(url));
    return onUrl((url) => follow(url));
  }, []);
}

export function useUnsavedLink() {
  const t = useT();
  const workspace = useWorkspace();
  const toast = useToast();
  const link = useSelector(({ workspace: { link: held, saved } }) =>
    saved.some(({ code }) => code === held?.code) ? null : held,
  );

  async function onAnswer(accepted) {
    try {
      if (accepted) await workspace.open(link.code);
      if (!accepted || !link.targetType) await workspace.forgetLink();
    } catch (error) {
      toast.failure(error, "locations");
      await workspace.forgetLink().catch(toast.failure);
    }
  }

  if (!link) return null;
  return {
    icon: "business-outline",
    title: t("locations.newLink.title", link),
    message: t("locations.newLink.message"),
    action: t("locations.newLink.action"),
    onAnswer,
  };
}

export function useLinkTarget(code, ready, openTarget) {
  const workspace = useWorkspace();
  const toast = useToast();
  const link = useSelector(({ workspace: held }) =>
    held.link?.code === code && held.link.targetType ? held.link : null,
  );
  const open = useEffectEvent(() => {
    openTarget(link);
    workspace.linkOpened(link).catch(toast.failure);
  });
  useEffect(() => {
    if (link && ready) open();
  }, [link, ready]);
}
