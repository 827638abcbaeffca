import { useEffect, useState } from "react";
import { useSelector } from "react-redux";
import { useT } from "../../assets/locales";
import { useWorkspace } from "../useConnection";
import { useAsk, useToast } from "../useFeedback";

export function useSavedLocations() {
  const workspace = useWorkspace();
  const { saved, statuses } = useSelector((state) => state.workspace);
  const [heldBack, setHeldBack] = useState({});

  useEffect(
    () =>
      workspace.connections.forEach(
        ({ cache, refreshCounts }) => cache || refreshCounts(),
      ),
    [workspace],
  );

  useEffect(() => {
    const expired = saved.filter(({ hasSession }) => !hasSession);
    Promise.all(
      expired.map(async ({ code }) => [
        code,
        await workspace.unsentWorkAt(code),
      ]),
    ).then(
      (counts) => setHeldBack(Object.fromEntries(counts)),
      () => {},
    );
  }, [workspace, saved]);

  return saved
    .map((location) => {
      const status = statuses[location.code];
      return {
        ...location,
        counts: status?.counts,
        unsent: status?.unsent ?? heldBack[location.code] ?? 0,
      };
    })
    .sort((a, b) => Date.parse(b.lastUsedAt) - Date.parse(a.lastUsedAt));
}

export function useLocationActions() {
  const t = useT();
  const ask = useAsk();
  const toast = useToast();
  const workspace = useWorkspace();
  const sayWhy = (error) => toast.failure(error, "locations");

  async function endAfterAsking({ code, name }, words, action, end) {
    const count = await workspace.unsentWorkAt(code);
    const message =
      count > 0
        ? t("locations.unsentWork", { count })
        : t(`locations.${words}.message`);
    if (
      await ask({
        danger: true,
        icon: "log-out-outline",
        title: t(`locations.${words}.title`, { name }),
        message,
        action,
      })
    )
      await end(code);
  }

  return {
    open: ({ code }) => workspace.open(code).catch(sayWhy),
    remove: (location) =>
      endAfterAsking(
        location,
        "remove",
        t("locations.remove.action"),
        workspace.forget,
      ).catch(sayWhy),
    signOut: (location) =>
      endAfterAsking(
        location,
        "signOutOf",
        t("locations.signOut"),
        workspace.signOut,
      ).catch(sayWhy),
    leaveDemo: ({ code }) => workspace.forget(code).catch(sayWhy),
  };
}
