import { useEffect, useEffectEvent } from "react";
import { useT } from "../../assets/locales";
import { useWorkspace } from "../useConnection";
import { useToast } from "../useFeedback";

// A module raises its own with connection.notice({text: "<translation key>"}). None carries a record's content.
export function useNotices() {
  const t = useT();
  const toast = useToast();
  const workspace = useWorkspace();

  const announce = useEffectEvent(({ type, text, code, error }) => {
    const { saved, activeCode } = workspace.state();
    const name = saved.find((each) => each.code === code)?.name;
    if (type === "switched") return toast(t("locations.switched", { name }));
    const message = text
      ? t(text)
      : t("common.refused", { reason: t.error(error) });
    return toast(code === activeCode ? message : `${name}: ${message}`);
  });

  useEffect(
    () => workspace.onNotice((notice) => announce(notice)),
    [workspace],
  );
}
