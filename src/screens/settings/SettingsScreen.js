import Constants from "expo-constants";
import { useT } from "../../assets/locales";
import { RowGroup, Section } from "../../components/Card";
import { ProfileRow } from "../../components/ProfileRow";
import { Row } from "../../components/Row";
import { Screen, ScrollBody } from "../../components/Screen";
import {
  AlertSettings,
  PermissionBanner,
} from "../../components/settings/AlertSettings";
import { DisplaySettings } from "../../components/settings/DisplaySettings";
import { Text } from "../../components/Text";
import { Tile } from "../../components/Tile";
import {
  useAlertSettings,
  useClearCache,
} from "../../hooks/settings/useSettings";
import { useLocation } from "../../hooks/useConnection";
import { usePreferences, useSetPreferences } from "../../hooks/usePreferences";

function Account({ location: { user, name, code } }) {
  const t = useT();
  return (
    <Section title={t("settings.account.title")}>
      <RowGroup>
        <ProfileRow user={user} />
        <Row
          title={name}
          subtitle={t("settings.account.location", { code })}
          leading={<Tile icon="business-outline" tone="blue" />}
        />
      </RowGroup>
    </Section>
  );
}

export function SettingsScreen({ navigation }) {
  const t = useT();
  const location = useLocation();
  const preferences = usePreferences();
  const setPreferences = useSetPreferences();
  const { allowed, openSystemSettings, sendTest } = useAlertSettings();
  const clearCache = useClearCache();
  const { isDemo } = location;
  return (
    <Screen title={t("settings.title")}>
      <ScrollBody>
        {allowed === false && !isDemo && (
          <PermissionBanner onOpenSystem={openSystemSettings} />
        )}
        <Account location={location} />
        <AlertSettings allowed={allowed} isDemo={isDemo} onTest={sendTest} />
        <DisplaySettings preferences={preferences} onChange={setPreferences} />
        <Section title={t("settings.about")}>
          <RowGroup>
            <Row
              title={t("settings.clear.title")}
              subtitle={t("settings.clear.hint")}
              leading={<Tile icon="trash-outline" tone="neutral" />}
              onPress={clearCache}
            />
            <Row
              chevron
              title={t("settings.licences")}
              leading={<Tile icon="document-text-outline" tone="neutral" />}
              onPress={() => navigation.navigate("Licences")}
            />
            <Row
              title={t("settings.version")}
              leading={
                <Tile icon="information-circle-outline" tone="neutral" />
              }
              value={
                <Text color="secondary">{Constants.expoConfig?.version}</Text>
              }
            />
          </RowGroup>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
