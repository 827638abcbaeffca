import { useT } from "../../assets/locales";
import { radius, space, themed } from "../../assets/theme";
import { COMMENT_LIMIT } from "../../rules/applications";
import { Dialog } from "../Dialog";
import { Notice } from "../Notice";
import { TextField } from "../TextField";
import { Facts } from "./Facts";
import { keyValues } from "./wording";

export function DecisionDialog({
  decision,
  application,
  applicant,
  location,
  comment,
  problem,
  onComment,
  ...dialog
}) {
  const styles = useStyles();
  const t = useT();
  const rejecting = decision === "reject";
  // Claims in a row often share their applicant and type, and differ in this.
  const values = keyValues(t, application);
  const telling =
    values.find(({ field }) => field.type === "number") ?? values[0];
  return (
    <Dialog
      {...dialog}
      cancel={dialog.busy ? t("common.close") : undefined}
      danger={rejecting}
      icon={rejecting ? "close-circle-outline" : "checkmark-circle-outline"}
      title={t(`approvals.questions.${decision}`)}
    >
      <Facts
        style={styles.facts}
        facts={[
          { label: t("approvals.applicant"), text: applicant.displayName },
          { label: t("approvals.type"), text: application.typeName },
          telling && {
            label: telling.field.label,
            text: telling.text,
            lines: 1,
          },
          { label: t("approvals.location"), text: location.name },
        ].filter(Boolean)}
      />
      <TextField
        multiline
        module="approvals"
        required={rejecting}
        label={t("approvals.comment")}
        placeholder={t(`approvals.commentHints.${decision}`)}
        limit={COMMENT_LIMIT}
        defaultValue={comment}
        error={
          problem.comment === "required" ? "reason_required" : problem.comment
        }
        onChangeText={onComment}
      />
      <Notice
        text={
          problem.failure && t.error(problem.failure, { module: "approvals" })
        }
      />
    </Dialog>
  );
}

const useStyles = themed((palette) => ({
  facts: {
    padding: space.medium,
    borderRadius: radius.field,
    backgroundColor: palette.filled,
  },
}));
