import { useT } from "../../assets/locales";
import { Button } from "../Button";
import { RowGroup, Section } from "../Card";
import { Notice } from "../Notice";
import { Pill } from "../Pill";
import { Row } from "../Row";
import { Tile } from "../Tile";

export function PermissionBanner({ onOpenSystem }) {
  const t = useT();
  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      text={t("settings.alerts.denied")}
    >
      <Button title={t("settings.alerts.openSystem")} onPress={onOpenSystem} />
    </Notice>
  );
}

// `allowed` is undefined until the system has answered.
export function AlertSettings({ allowed, isDemo, onTest }) {
  const t = useT();
  const on = allowed && !isDemo;
  return (
    <Section title={t("settings.alerts.title")}>
      <RowGroup>
        <Row
          title={t("settings.alerts.state")}
          subtitle={t(`settings.alerts.${isDemo ? "inDemo" : "whileRunning"}`)}
          lines={0}
          leading={<Tile icon="notifications-outline" />}
          value={
            on !== undefined && (
              <Pill
                tone={on ? "success" : "neutral"}
                text={t(`settings.alerts.${on ? "on" : "off"}`)}
              />
            )
          }
        />
        {on && (
          <Row
            color="accentText"
            title={t("settings.alerts.test")}
            leading={<Tile icon="paper-plane-outline" />}
            onPress={onTest}
          />
        )}
      </RowGroup>
    </Section>
  );
}
