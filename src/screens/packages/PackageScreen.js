import { ScrollView, StyleSheet, View } from "react-native";
import { useT } from "../../assets/locales";
import { themed } from "../../assets/theme";
import { IconButton } from "../../components/Button";
import { packageName } from "../../components/packages/PackageTile";
import { Screen, useBottomInset } from "../../components/Screen";
import { EmptyState, Skeleton } from "../../components/States";
import { usePackagePage } from "../../hooks/packages/usePackagePage";
import { WebPage } from "../../platform/WebPage";

function Obstacle({ page: { online, error, retry } }) {
  const t = useT();
  const action = {
    title: t("common.retry"),
    kind: "secondary",
    onPress: retry,
  };
  if (!online)
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title={t("common.needsConnection")}
        message={t("packages.offline")}
        action={action}
      />
    );
  if (!error) return <Skeleton />;
  return (
    <EmptyState
      icon="warning-outline"
      tone="danger"
      title={t("common.failed")}
      message={t.error(error, { module: "packages" })}
      action={action}
    />
  );
}

// The page stays loaded under whatever covers it, so a half-filled form outlasts a dead spot.
function CoveredPage({ page, title }) {
  const styles = useStyles();
  const covered = !page.online || !page.loaded;
  return (
    <View style={[styles.fill, { marginBottom: useBottomInset() }]}>
      <View aria-hidden={covered} style={styles.fill}>
        {page.view && <WebPage {...page.view} title={title} />}
      </View>
      {covered && (
        <ScrollView style={[StyleSheet.absoluteFill, styles.cover]}>
          <Obstacle page={page} />
        </ScrollView>
      )}
    </View>
  );
}

function OpenPackage({ id, onClose }) {
  const t = useT();
  const page = usePackagePage(id);
  const title = packageName(id, t);
  return (
    <Screen
      plain
      title={title}
      onBack={page.goBack}
      actions={
        <IconButton icon="close" label={t("common.close")} onPress={onClose} />
      }
    >
      <CoveredPage page={page} title={title} />
    </Screen>
  );
}

export const PackageScreen = ({ route: { params }, navigation }) => (
  <OpenPackage
    key={params.id}
    id={params.id}
    onClose={() => navigation.goBack()}
  />
);

const useStyles = themed((palette) => ({
  fill: { flex: 1 },
  cover: { backgroundColor: palette.card },
}));
