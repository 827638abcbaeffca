import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useT } from "../../assets/locales";
import { space } from "../../assets/theme";
import { currentApprover } from "../../rules/applications";
import { attachedFiles } from "../../rules/applicationValues";
import { Card } from "../Card";
import { Pill } from "../Pill";
import { Wrap } from "../Row";
import { Tappable } from "../Tappable";
import { Text } from "../Text";
import { Avatar, Tile } from "../Tile";
import { Age } from "./ApplicationRow";
import { Facts } from "./Facts";
import { StatusPill } from "./StatusPill";
import { keyValues, stepText } from "./wording";

const FIELD_ICONS = {
  number: "calculator-outline",
  date: "calendar-outline",
  time: "time-outline",
  select: "pricetag-outline",
  checkbox: "checkbox-outline",
};

export function ApplicationHeading({
  application,
  applicant,
  badge,
  children,
}) {
  return (
    <View style={styles.heading}>
      {applicant ? (
        <Avatar person={applicant} />
      ) : (
        <Tile icon="document-text-outline" />
      )}
      <View style={styles.words}>
        <Wrap style={styles.title}>
          <Text type="section" style={styles.name}>
            {application.typeName}
          </Text>
          {badge ?? <StatusPill status={application.status} />}
        </Wrap>
        <Wrap>
          {applicant && (
            <Text type="meta" color="secondary">
              {applicant.displayName}
            </Text>
          )}
          {children}
        </Wrap>
      </View>
    </View>
  );
}

function factsOf(t, application, waitingOn) {
  const files = attachedFiles(application).length;
  return [
    ...keyValues(t, application).map(({ field, text }) => ({
      icon: FIELD_ICONS[field.type] ?? "reader-outline",
      label: field.label,
      text,
    })),
    files > 0 && {
      icon: "attach",
      label: t("approvals.attachments"),
      text: t("approvals.fileCount", { count: files }),
    },
    waitingOn && {
      icon: "hourglass-outline",
      label: stepText(t, application),
      text: t("approvals.waitingOn", { name: waitingOn.displayName }),
    },
  ].filter(Boolean);
}

export const ApplicationCard = memo(function ApplicationCard({
  application,
  box,
  findPerson,
  today,
  onOpen,
}) {
  const t = useT();
  const inQueue = box === "to-approve";
  const waitingOn = !inQueue && currentApprover(application);
  const facts = factsOf(t, application, waitingOn && findPerson(waitingOn));
  return (
    <Card>
      <Tappable onPress={() => onOpen(application)} style={styles.card}>
        <ApplicationHeading
          application={application}
          applicant={
            box === "mine" ? null : findPerson(application.applicantId)
          }
          badge={
            inQueue ? (
              <Pill tone="warning" text={stepText(t, application)} />
            ) : null
          }
        >
          <Age application={application} today={today} />
        </ApplicationHeading>
        {facts.length > 0 && <Facts facts={facts} lines={1} />}
      </Tappable>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: space.gutter, gap: space.medium },
  heading: { flexDirection: "row", alignItems: "center", gap: space.medium },
  words: { flex: 1 },
  title: { justifyContent: "space-between" },
  name: { flexShrink: 1 },
});
