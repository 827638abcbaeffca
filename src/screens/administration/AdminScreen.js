import { useT } from "../../assets/locales";
import { Screen } from "../../components/Screen";
import { EmptyState } from "../../components/States";
import { useMe } from "../../hooks/useConnection";
import { isAdmin } from "../../rules/people";

// A link can lead anyone here, and a former administrator still has these lists in the cache.
export function AdminScreen({ children, ...screen }) {
  const t = useT();
  return (
    <Screen {...screen}>
      {isAdmin(useMe()) ? (
        children
      ) : (
        <EmptyState
          icon="lock-closed-outline"
          tone="neutral"
          title={t("administration.only.title")}
          message={t("administration.only.message")}
        />
      )}
    </Screen>
  );
}
