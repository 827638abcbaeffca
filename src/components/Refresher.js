import { useState } from "react";
import { useT } from "../assets/locales";
import { usePalette } from "../assets/theme";
import { PullToRefresh } from "../platform/PullToRefresh";

// Spins only for the user's own pull, never for a refresh in the background.
export function Refresher({ onRefresh, ...props }) {
  const palette = usePalette();
  const t = useT();
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    await onRefresh();
    setRefreshing(false);
  }

  return (
    <PullToRefresh
      {...props}
      label={t("common.loading")}
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={palette.accent}
      colors={[palette.accent]}
    />
  );
}
