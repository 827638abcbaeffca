import { memo } from "react";
import { useT } from "../../assets/locales";
import { inJapan } from "../../helpers/japanTime";
import { Row } from "../Row";
import { Avatar } from "../Tile";
import { withZone } from "../wording";

const LOG = "administration.log";
const SHORT_ID = 8;

// An action or a kind of record that this version does not know is shown by its code.
export function sentenceOf(entry, t) {
  const { actorName, action, targetType, targetId, targetName } = entry;
  const kind = t.has(`${LOG}.kinds.${targetType}`)
    ? t(`${LOG}.kinds.${targetType}`)
    : targetType;
  const target = targetName
    ? t(`${LOG}.named`, { kind, name: targetName })
    : t(`${LOG}.unnamed`, { kind, id: targetId.slice(0, SHORT_ID) });
  const wording = [
    `${LOG}.special.${targetType}.${action}`,
    `${LOG}.actions.${action}`,
    `${LOG}.otherAction`,
  ].find(t.has);
  const actor = actorName ?? t("common.people.unknown");
  return t(wording, { actor, target, action });
}

export const OperationRow = memo(function OperationRow({ entry }) {
  const t = useT();
  const time = inJapan(entry.at).format("YYYY/MM/DD HH:mm:ss");
  return (
    <Row
      lines={0}
      title={sentenceOf(entry, t)}
      subtitle={withZone(t, time, entry.at)}
      leading={
        <Avatar
          person={{ id: entry.actorId, displayName: entry.actorName ?? "?" }}
        />
      }
    />
  );
});
