import { useT } from "../../assets/locales";
import { Row, Wrap } from "../Row";
import { Text } from "../Text";
import { Avatar } from "../Tile";
import { ageOf, summaryOf } from "./wording";

export function Age({ application, today }) {
  const { text, old } = ageOf(useT(), application, today);
  return (
    <Text type="meta" bold={old} color={old ? "accentText" : "secondary"}>
      {text}
    </Text>
  );
}

// The compact form, for a RowGroup.
export function ApplicationRow({ application, applicant, today, onOpen }) {
  const t = useT();
  return (
    <Row
      chevron
      lines={1}
      title={application.typeName}
      subtitle={summaryOf(t, application)}
      leading={<Avatar person={applicant} />}
      onPress={() => onOpen(application)}
    >
      <Wrap>
        <Text type="meta" color="secondary">
          {applicant.displayName}
        </Text>
        <Age application={application} today={today} />
      </Wrap>
    </Row>
  );
}
