import { useT } from "../../assets/locales";
import { Button } from "../Button";
import { Notice } from "../Notice";
import { PeopleSheet } from "../PeopleSheet";

// Chooses people and saves them through `write`, which is what useRoomCreation or useRoomChange returns.
export function MemberSheet({
  write,
  actionFor,
  renderExtra,
  onSave,
  onClose,
  ...sheet
}) {
  const t = useT();
  return (
    <PeopleSheet
      multiple
      {...sheet}
      onClose={() => {
        write.clear();
        onClose();
      }}
      renderFooter={(ids) => (
        <>
          {renderExtra?.(ids)}
          <Notice
            inBar
            text={write.problem && t.error(write.problem, { module: "chat" })}
          />
          <Button
            inBar
            title={actionFor(ids.length)}
            disabled={ids.length === 0}
            busy={write.busy}
            onPress={() => onSave(ids)}
          />
        </>
      )}
    />
  );
}
