import { useT } from "../assets/locales";
import { Button } from "./Button";
import { Notice } from "./Notice";

// Takes what useRecordForm returns.
export function FormFooter({ form, module }) {
  const t = useT();
  const problem =
    form.failure ?? (Object.keys(form.errors).length > 0 && "invalid");
  return (
    <>
      <Notice inBar text={problem && t.error(problem, { module })} />
      <Notice
        inBar
        tone="blue"
        text={form.overtaken && t("common.overtaken")}
      />
      <Button
        inBar
        title={t("common.save")}
        busy={form.saving}
        onPress={form.submit}
      />
    </>
  );
}
