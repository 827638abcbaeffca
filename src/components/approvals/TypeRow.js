import { useT } from "../../assets/locales";
import { Pill } from "../Pill";
import { Row } from "../Row";
import { Tile } from "../Tile";

export function TypeRow({ type, findPerson, unsaved, onPress }) {
  const t = useT();
  return (
    <Row
      chevron
      title={type.name}
      subtitle={type.approverChain
        .map((id) => findPerson(id).displayName)
        .join(" → ")}
      leading={
        <Tile icon={unsaved ? "create-outline" : "document-text-outline"} />
      }
      trailing={unsaved && <Pill tone="blue" text={t("approvals.unsaved")} />}
      onPress={onPress}
    />
  );
}
