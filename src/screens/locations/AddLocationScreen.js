import { useT } from "../../assets/locales";
import { CodeForm } from "../../components/locations/CodeForm";
import { Screen, ScrollBody } from "../../components/Screen";
import { useCodeEntry } from "../../hooks/locations/useCodeEntry";
import { useConnection } from "../../hooks/useConnection";

export function AddLocationScreen({ navigation }) {
  const t = useT();
  const connection = useConnection();
  const entry = useCodeEntry(
    (code) => code === connection.code && navigation.popToTop(),
  );
  return (
    <Screen plain title={t("locations.add")}>
      <ScrollBody>
        <CodeForm autoFocus entry={entry} />
      </ScrollBody>
    </Screen>
  );
}
