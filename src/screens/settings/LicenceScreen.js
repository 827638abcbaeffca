import licences from "../../assets/licences.json";
import { useT } from "../../assets/locales";
import { Screen, ScrollBody } from "../../components/Screen";
import { Text } from "../../components/Text";

export function LicenceScreen({ route }) {
  const t = useT();
  const { name, licence, text } = licences.packages.find(
    (each) => each.name === route.params.name,
  );
  const paragraphs = text
    ? text.split(" ").map((number) => licences.paragraphs[number])
    : [t("settings.noLicenceText")];
  return (
    <Screen plain title={t("settings.licences")}>
      <ScrollBody tabIndex={0}>
        <Text type="section" role="heading" aria-level={2}>
          {`${name} (${licence})`}
        </Text>
        <Text selectable color="secondary">
          {paragraphs.join("\n\n")}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
