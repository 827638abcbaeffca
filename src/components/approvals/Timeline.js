import { View } from "react-native";
import { useT } from "../../assets/locales";
import { radius, space, themed } from "../../assets/theme";
import { formatMoment } from "../../helpers/format";
import { Pill } from "../Pill";
import { Wrap } from "../Row";
import { Text } from "../Text";
import { Tile } from "../Tile";

const MARKER = 32;

const STAGES = {
  submitted: { tone: "blue", icon: "paper-plane" },
  approve: { tone: "success", icon: "checkmark" },
  reject: { tone: "danger", icon: "close" },
  withdrawn: { tone: "neutral", icon: "arrow-undo" },
  current: { tone: "warning", icon: "hourglass-outline" },
  yours: { tone: "accent", icon: "hourglass-outline" },
  inactive: { tone: "danger", icon: "alert" },
  later: { tone: "neutral" },
  unreached: { tone: "neutral" },
};

function undecidedStage({ status, currentStep }, step, person, myId) {
  if (!["draft", "pending"].includes(status)) return "unreached";
  if (person.active === false) return "inactive";
  if (status === "draft") return null;
  if (step > currentStep) return "later";
  return person.id === myId ? "yours" : "current";
}

function entriesOf(application, people) {
  const {
    applicantId,
    approverChain,
    actions = [],
    status,
    submittedAt,
    updatedAt,
  } = application;
  const applicant = people.find(applicantId);
  return [
    submittedAt && { person: applicant, stage: "submitted", at: submittedAt },
    status === "withdrawn" && {
      person: applicant,
      stage: "withdrawn",
      at: updatedAt,
    },
    ...approverChain.map((approverId, step) => {
      const person = people.find(approverId);
      const action = actions.find((each) => each.step === step);
      const stage =
        action?.decision ??
        undecidedStage(application, step, person, people.myId);
      return { ...action, person, step, stage };
    }),
  ].filter(Boolean);
}

function Entry({ person, step, stage, at, comment, isLast, today }) {
  const styles = useStyles();
  const t = useT();
  const { tone, icon } = STAGES[stage] ?? { tone: "soft" };
  const note = at ? formatMoment(at, t.language, today) : person.departmentName;
  return (
    <View role="listitem" style={styles.entry}>
      <View style={styles.rail}>
        <Tile round size={MARKER} tone={tone} icon={icon} text={step + 1} />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.words, !isLast && styles.spaced]}>
        <Wrap style={styles.who}>
          <Text type="row" style={styles.name}>
            {person.displayName}
          </Text>
          {stage && <Pill tone={tone} text={t(`approvals.stages.${stage}`)} />}
        </Wrap>
        {note ? (
          <Text type="meta" color="secondary">
            {note}
          </Text>
        ) : null}
        {comment ? (
          <Text selectable style={styles.comment}>
            {comment}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

// The chain with each decision. For a draft, `application` needs only its status and approverChain.
export function Timeline({ application, people, today }) {
  const entries = entriesOf(application, people);
  return (
    <View role="list">
      {entries.map((entry, index) => (
        <Entry
          key={index}
          {...entry}
          today={today}
          isLast={index === entries.length - 1}
        />
      ))}
    </View>
  );
}

const useStyles = themed((palette) => ({
  entry: { flexDirection: "row", gap: space.medium },
  rail: { alignItems: "center" },
  line: {
    flex: 1,
    width: 2,
    marginVertical: 2,
    backgroundColor: palette.border,
  },
  words: { flex: 1, minHeight: MARKER, justifyContent: "center" },
  spaced: { paddingBottom: space.gutter },
  who: { justifyContent: "space-between" },
  name: { flexShrink: 1 },
  comment: {
    marginTop: space.small,
    paddingHorizontal: space.medium,
    paddingVertical: space.small,
    borderRadius: radius.field,
    backgroundColor: palette.filled,
    overflow: "hidden",
  },
}));
