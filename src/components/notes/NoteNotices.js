import { ScrollView, StyleSheet } from "react-native";
import { useT } from "../../assets/locales";
import { space } from "../../assets/theme";
import { Button } from "../Button";
import { Notice } from "../Notice";
import { Wrap } from "../Row";

function noticeOf(editor, t, onOpenOther) {
  const { unsent, diskError, refusal, showLatest, conflictOf } = editor;
  const problem = unsent && (diskError ?? refusal);
  if (problem)
    return { tone: "danger", text: t.error(problem, { module: "notes" }) };
  if (editor.deletedElsewhere) return { text: t("notes.deletedElsewhere") };
  if (showLatest)
    return {
      text: t("notes.changedElsewhere"),
      actions: { showLatest },
    };
  if (conflictOf)
    return {
      text: t("notes.isCopy"),
      actions: {
        openOther: () => onOpenOther(conflictOf),
        keepBoth: editor.keepBoth,
      },
    };
  return null;
}

// It scrolls within a share of the screen, so that large text and the keyboard still leave room to write.
export function NoteNotices({ editor, onOpenOther }) {
  const t = useT();
  const notice = noticeOf(editor, t, onOpenOther);
  if (!notice) return null;
  const { tone = "warning", text, actions } = notice;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.frame}
      contentContainerStyle={styles.content}
    >
      <Notice tone={tone} text={text}>
        {actions && (
          <Wrap>
            {Object.entries(actions).map(([name, onPress]) => (
              <Button
                key={name}
                kind="link"
                title={t(`notes.${name}`)}
                onPress={onPress}
                style={styles.action}
              />
            ))}
          </Wrap>
        )}
      </Notice>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0, maxHeight: "40%" },
  content: { paddingHorizontal: space.gutter, paddingTop: space.medium },
  action: { paddingLeft: 0, paddingRight: space.medium, maxWidth: "100%" },
});
