import { FlashList } from "@shopify/flash-list";
import licences from "../../assets/licences.json";
import { useT } from "../../assets/locales";
import { Divider } from "../../components/Card";
import { Row } from "../../components/Row";
import { Screen, useBottomInset } from "../../components/Screen";

const FullDivider = () => <Divider inset={false} />;

function Packages({ onOpen }) {
  return (
    <FlashList
      data={licences.packages}
      keyExtractor={({ name }) => name}
      ItemSeparatorComponent={FullDivider}
      contentContainerStyle={{ paddingBottom: useBottomInset() }}
      renderItem={({ item: { name, licence } }) => (
        <Row
          chevron
          title={name}
          subtitle={licence}
          onPress={() => onOpen(name)}
        />
      )}
    />
  );
}

export function LicencesScreen({ navigation }) {
  const t = useT();
  return (
    <Screen plain title={t("settings.licences")}>
      <Packages onOpen={(name) => navigation.navigate("Licence", { name })} />
    </Screen>
  );
}
