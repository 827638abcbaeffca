import { useT } from "../../assets/locales";
import { Screen } from "../../components/Screen";
import { EmptyState } from "../../components/States";

export function RoomsScreen() {
  const t = useT();
  return (
    <Screen tab title={t("chat.title")}>
      <EmptyState icon="chatbubbles-outline" title={t("chat.title")} />
    </Screen>
  );
}
