import { useT } from "../../assets/locales";
import { identityTone } from "../../assets/theme";
import { IconButton } from "../Button";
import { Pill } from "../Pill";
import { Row, Wrap } from "../Row";
import { Text } from "../Text";
import { Tile } from "../Tile";

function Waiting({ counts, unsent, hasSession }) {
  const t = useT();
  const quiet = counts
    ? counts.approvals + counts.messages + unsent === 0 && "nothingWaiting"
    : hasSession && "countsUnknown";
  if (!quiet && !counts && !unsent) return null;
  return (
    <Wrap>
      {counts?.approvals > 0 && (
        <Pill
          tone="warning"
          text={t("locations.approvalsCount", { count: counts.approvals })}
        />
      )}
      {counts?.messages > 0 && (
        <Pill
          tone="danger"
          text={t("locations.messagesCount", { count: counts.messages })}
        />
      )}
      {unsent > 0 && (
        <Pill
          icon="time-outline"
          text={t("locations.unsentCount", { count: unsent })}
        />
      )}
      {quiet && (
        <Text type="meta" color="secondary">
          {t(`locations.${quiet}`)}
        </Text>
      )}
    </Wrap>
  );
}

function stateOf({ hasSession, endedBecause }) {
  if (hasSession) return "signedIn";
  return endedBecause === "session_expired" ? "expired" : "signedOut";
}

export function LocationRow({ location, active, onOpen, onRemove }) {
  const t = useT();
  return (
    <Row
      bold
      selected={active}
      aria-current={active}
      title={location.name}
      subtitle={[
        location.code,
        t(`locations.${stateOf(location)}`),
        active && t("locations.current"),
      ]
        .filter(Boolean)
        .join(" · ")}
      leading={
        <Tile
          icon={active ? "checkmark" : "business"}
          tone={identityTone(location.colour)}
        />
      }
      after={
        <IconButton
          icon="trash-outline"
          color="secondary"
          label={t("locations.removeNamed", { name: location.name })}
          onPress={onRemove}
        />
      }
      onPress={onOpen}
    >
      <Waiting {...location} />
    </Row>
  );
}
