import { nextToApprove } from "../../libs/approvals/copies";
import { may } from "../../rules/applications";
import { useDashboard } from "../home/useDashboard";
import { useCache, useMe } from "../useConnection";

// How many others wait on the user while this one does, and the next of them.
export function useQueue(application) {
  const me = useMe();
  const { client } = useCache();
  const total = useDashboard().data?.approvals.total ?? 0;
  return {
    others: may("decide", me, application) ? Math.max(0, total - 1) : 0,
    next: () => nextToApprove(client, application),
  };
}
