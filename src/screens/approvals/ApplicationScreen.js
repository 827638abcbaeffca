import { useT } from "../../assets/locales";
import { ApplicationHeading } from "../../components/approvals/ApplicationCard";
import { Age } from "../../components/approvals/ApplicationRow";
import { ButtonPair } from "../../components/approvals/ButtonPair";
import { DecisionDialog } from "../../components/approvals/DecisionDialog";
import { QueueBar } from "../../components/approvals/QueueBar";
import { Timeline } from "../../components/approvals/Timeline";
import { Values } from "../../components/approvals/Values";
import { Button } from "../../components/Button";
import { Card, Divider, Section } from "../../components/Card";
import { Notice } from "../../components/Notice";
import { StaleNotice } from "../../components/PagedList";
import { Screen, ScrollBody } from "../../components/Screen";
import { Loaded } from "../../components/States";
import { Text } from "../../components/Text";
import { useApplication } from "../../hooks/approvals/useApplications";
import { useDecision } from "../../hooks/approvals/useDecision";
import {
  useReapplication,
  useWithdrawal,
} from "../../hooks/approvals/useOwnActions";
import { useQueue } from "../../hooks/approvals/useQueue";
import { useLocation, useMe } from "../../hooks/useConnection";
import { useToast } from "../../hooks/useFeedback";
import { useToday } from "../../hooks/useNow";
import { usePeople } from "../../hooks/usePeople";
import { chainProblem, may } from "../../rules/applications";
import { Attachment } from "../files/Attachment";

const renderFile = (fileId) => <Attachment key={fileId} fileId={fileId} />;

function useButtons(application, decision, navigation) {
  const t = useT();
  const me = useMe();
  const withdrawal = useWithdrawal(application);
  const reapplication = useReapplication(application);
  const { id, typeId } = application;
  return [
    [
      "edit",
      "common.edit",
      { onPress: () => navigation.navigate("ApplicationForm", { id, typeId }) },
    ],
    [
      "withdraw",
      "approvals.withdraw",
      { kind: "secondary", busy: withdrawal.busy, onPress: withdrawal.start },
    ],
    [
      "reapply",
      "approvals.reapply",
      {
        icon: "copy-outline",
        busy: reapplication.busy,
        onPress: reapplication.start,
      },
    ],
    [
      "decide",
      "approvals.reject",
      {
        kind: "dangerOutline",
        onPress: () => decision.ask("reject"),
      },
    ],
    ["decide", "approvals.approve", { onPress: () => decision.ask("approve") }],
  ]
    .filter(([action]) => may(action, me, application))
    .map(([, title, props]) => (
      <Button inBar key={title} title={t(title)} {...props} />
    ));
}

function Notices({
  application,
  decision: { overtaken, comment, dialog },
  people,
}) {
  const t = useT();
  const { status, approverChain, currentStep } = application;
  const stalled =
    status === "pending" &&
    chainProblem(approverChain.slice(currentStep), people.find);
  return (
    <>
      <Notice
        tone="warning"
        text={overtaken && t("approvals.errors.already_handled")}
      />
      <Notice
        tone="warning"
        text={
          stalled &&
          t("approvals.stalled", {
            name: people.find(stalled.approverId).displayName,
          })
        }
      />
      <Notice
        tone="neutral"
        icon="chatbubble-outline"
        text={comment.text && !dialog && t("approvals.keptComment")}
      >
        <Text selectable>{comment.text}</Text>
        <Button
          kind="secondary"
          title={t("common.discard")}
          onPress={comment.discard}
        />
      </Notice>
    </>
  );
}

function Detail({ record, navigation }) {
  const application = record.data;
  const t = useT();
  const toast = useToast();
  const today = useToday();
  const people = usePeople();
  const location = useLocation();
  const applicant = people.find(application.applicantId);
  const queue = useQueue(application);
  function openNext() {
    const next = queue.next();
    if (next) navigation.setParams({ id: next.id });
  }
  const decision = useDecision(
    application,
    (made, isMineAgain) => {
      const words = { type: application.typeName, name: applicant.displayName };
      toast(t(`approvals.done.${isMineAgain ? "yoursAgain" : made}`, words));
    },
    openNext,
  );
  const buttons = useButtons(application, decision, navigation);

  return (
    <Screen
      title={t("approvals.application")}
      footer={buttons.length > 0 && <ButtonPair>{buttons}</ButtonPair>}
    >
      <ScrollBody onRefresh={record.refresh}>
        {queue.others > 0 && (
          <QueueBar others={queue.others} onSkip={openNext} />
        )}
        <StaleNotice error={record.error} onRetry={record.refresh} />
        <Notices {...{ application, decision, people }} />
        <Card padded>
          <ApplicationHeading {...{ application, applicant }}>
            <Age {...{ application, today }} />
          </ApplicationHeading>
          <Divider inset={false} />
          <Values {...{ application, renderFile }} />
        </Card>
        <Section
          title={t(
            application.status === "draft"
              ? "approvals.chain"
              : "approvals.history",
          )}
        >
          <Card padded>
            <Timeline {...{ application, people, today }} />
          </Card>
        </Section>
      </ScrollBody>
      {decision.dialog && (
        <DecisionDialog
          {...decision.dialog}
          {...{ application, applicant, location }}
        />
      )}
    </Screen>
  );
}

export function ApplicationScreen({ navigation, route }) {
  const t = useT();
  const record = useApplication(route.params.id);
  if (record.data)
    return <Detail key={record.data.id} {...{ record, navigation }} />;
  return (
    <Screen title={t("approvals.application")}>
      <Loaded record={record} />
    </Screen>
  );
}
