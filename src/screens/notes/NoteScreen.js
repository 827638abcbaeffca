import { useT } from "../../assets/locales";
import { IconButton } from "../../components/Button";
import { NoteFields } from "../../components/notes/NoteFields";
import { NoteNotices } from "../../components/notes/NoteNotices";
import { Screen } from "../../components/Screen";
import { Loaded } from "../../components/States";
import { useNoteEditor, useNoteToEdit } from "../../hooks/notes/useNoteEditor";

function Editor({ copy, isNew, navigation }) {
  const t = useT();
  const editor = useNoteEditor(copy);
  return (
    <Screen
      plain
      title={t("notes.one")}
      actions={
        editor.exists && (
          <IconButton
            icon="trash-outline"
            label={t("common.delete")}
            onPress={editor.remove}
          />
        )
      }
    >
      <NoteNotices
        editor={editor}
        onOpenOther={(id) => navigation.push("Note", { id })}
      />
      <NoteFields
        key={editor.edition}
        note={editor}
        status={editor.status}
        errors={editor.errors}
        autoFocus={isNew && editor.edition === 0}
        onType={editor.type}
      />
    </Screen>
  );
}

function OpenNote({ id, navigation }) {
  const t = useT();
  const record = useNoteToEdit(id);
  return record.data ? (
    <Editor copy={record.data} isNew={!id} navigation={navigation} />
  ) : (
    <Screen plain title={t("notes.one")}>
      <Loaded record={record} />
    </Screen>
  );
}

export const NoteScreen = ({ route: { params }, navigation }) => (
  <OpenNote key={params?.id} id={params?.id} navigation={navigation} />
);
