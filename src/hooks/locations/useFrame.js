import { useSelector } from "react-redux";
import { useT } from "../../assets/locales";
import { formatRecency } from "../../helpers/format";
import { isStuck, isUnsent } from "../../libs/outbox";
import {
  useCache,
  useConnection,
  useLocation,
  useOnline,
} from "../useConnection";
import { useAsk, useToast } from "../useFeedback";
import { useToday } from "../useNow";
import { useLocationActions } from "./useLocations";

// An expired location gets no alerts and sends nothing, so it too waits for the user.
const hasWaiting = ({ endedBecause }, { counts, entries } = {}) =>
  endedBecause === "session_expired" ||
  counts?.approvals > 0 ||
  counts?.messages > 0 ||
  Boolean(entries?.some(isStuck));

export function useFrame() {
  const t = useT();
  const ask = useAsk();
  const toast = useToast();
  const today = useToday();
  const cache = useCache();
  const online = useOnline();
  const location = useLocation();
  const { code, outbox } = useConnection();
  const { leaveDemo } = useLocationActions();
  const othersWaiting = useSelector(({ workspace }) =>
    workspace.saved.some(
      (each) =>
        each.code !== code && hasWaiting(each, workspace.statuses[each.code]),
    ),
  );
  const stuckId = useSelector(
    ({ workspace }) =>
      workspace.statuses[code]?.entries.find(isStuck)?.clientId,
  );
  const unsent = useSelector(({ workspace }) =>
    online ? 0 : workspace.statuses[code]?.entries.filter(isUnsent).length,
  );
  const updatedAt = online ? 0 : cache.lastUpdatedAt();

  async function discardStuck() {
    const question = {
      danger: true,
      title: t("common.stuckDiscard.title"),
      message: t("common.stuckDiscard.message"),
      action: t("common.discard"),
    };
    if (await ask(question)) await outbox.discard(stuckId).catch(toast.failure);
  }

  return {
    location,
    othersWaiting,
    offline: !online && {
      unsent,
      lastUpdated: updatedAt
        ? formatRecency(updatedAt, t.language, today)
        : null,
    },
    onLeaveDemo: () => leaveDemo(location),
    onDiscardStuck: stuckId && discardStuck,
  };
}
