import { StyleSheet, View } from "react-native";
import { useT } from "../../assets/locales";
import { space } from "../../assets/theme";
import { PackageTile } from "../../components/packages/PackageTile";
import { Screen, ScrollBody } from "../../components/Screen";
import { EmptyState } from "../../components/States";
import { useConnection, useLocation } from "../../hooks/useConnection";

export function PackagesScreen({ navigation }) {
  const t = useT();
  const { refreshProfile } = useConnection();
  const ids = [...new Set(useLocation().enabledPackages)];
  return (
    <Screen title={t("packages.title")}>
      <ScrollBody onRefresh={() => refreshProfile().catch(() => {})}>
        {ids.length === 0 ? (
          <EmptyState
            icon="apps-outline"
            title={t("packages.empty.title")}
            message={t("packages.empty.message")}
          />
        ) : (
          <View style={styles.grid}>
            {ids.map((id) => (
              <PackageTile
                key={id}
                id={id}
                onPress={() => navigation.navigate("Package", { id })}
              />
            ))}
          </View>
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    rowGap: space.medium,
  },
});
