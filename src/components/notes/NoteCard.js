import { memo } from "react";
import { useT } from "../../assets/locales";
import { formatRecency } from "../../helpers/format";
import { previewOfNote } from "../../rules/notes";
import { Card } from "../Card";
import { Pill } from "../Pill";
import { Row, Wrap } from "../Row";
import { Text } from "../Text";

export const NoteCard = memo(function NoteCard({ note, today, onOpen }) {
  const t = useT();
  const { heading, rest } = previewOfNote(note);
  return (
    <Card>
      <Row
        bold
        lines={1}
        title={heading || t("notes.untitled")}
        onPress={() => onOpen(note.id)}
      >
        {rest ? (
          <Text color="secondary" numberOfLines={2}>
            {rest}
          </Text>
        ) : null}
        <Wrap>
          <Text type="meta" color="secondary">
            {formatRecency(note.updatedAt, t.language, today)}
          </Text>
          {note.conflictOf && (
            <Pill tone="warning" icon="copy-outline" text={t("notes.copy")} />
          )}
          {note.unsent && (
            <Pill icon="phone-portrait-outline" text={t("notes.notSynced")} />
          )}
        </Wrap>
      </Row>
    </Card>
  );
});
