import { useImperativeHandle } from "react";
import { useT } from "../../assets/locales";
import { Button } from "../../components/Button";
import { Field } from "../../components/Field";
import { AttachmentTray } from "../../components/files/AttachmentTray";
import { useAttachments } from "../../hooks/files/useAttachments";
import { fileIdsIn, FILES_PER_FIELD } from "../../rules/applicationValues";
import { Attachment } from "../files/Attachment";

// `ref` receives the field's tray of uploads.
export function FileField({ ref, formName, field, value, error, onChange }) {
  const t = useT();
  const { name, label, required } = field;
  const attachments = useAttachments(`${formName}:${name}`, {
    purpose: "application",
    startAtOnce: true,
    onUploaded: ({ id }) =>
      onChange((present) => [...new Set([...fileIdsIn(present), id])]),
  });
  useImperativeHandle(ref, () => attachments, [attachments]);
  const remove = (fileId) =>
    onChange((present) => fileIdsIn(present).filter((each) => each !== fileId));

  return (
    <Field
      {...{ label, required }}
      module="approvals"
      limit={FILES_PER_FIELD}
      error={error === "required" ? "choice_required" : error}
    >
      {fileIdsIn(value).map((fileId) => (
        <Attachment key={fileId} fileId={fileId} onRemove={remove} />
      ))}
      <AttachmentTray attachments={attachments} />
      <Button
        kind="secondary"
        icon="attach"
        title={t("approvals.attach")}
        label={t("approvals.attachTo", { label })}
        onPress={attachments.choose}
      />
    </Field>
  );
}
