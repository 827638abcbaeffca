import { useT } from "../../assets/locales";
import { Pill } from "../Pill";
import { Row, Wrap } from "../Row";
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
      onPress={onPress}
    >
      {unsaved && (
        <Wrap>
          <Pill tone="blue" text={t("approvals.unsaved")} />
        </Wrap>
      )}
    </Row>
  );
}
