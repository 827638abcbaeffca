import { readDashboard } from "../api/dashboard.js";

const RECOUNT_DELAY = 1000;

// What waits at a location that is not open. Null means unknown, which is not zero.
export function createWaitingCounts({ clock, request, isWanted, onChange }) {
  let counts = null;
  let asked = 0;
  let timer;

  async function refresh() {
    const own = (asked += 1);
    const dashboard = await readDashboard(request).catch(() => null);
    if (own !== asked) return;
    counts = dashboard && {
      approvals: dashboard.approvals.total,
      messages: dashboard.unreadMessages,
    };
    onChange();
  }

  return {
    value: () => counts,
    refresh,
    refreshSoon() {
      if (!isWanted()) return;
      timer ??= clock.setTimeout(() => {
        timer = undefined;
        if (isWanted()) refresh();
      }, RECOUNT_DELAY);
    },
    forget() {
      asked += 1;
      counts = null;
    },
  };
}
