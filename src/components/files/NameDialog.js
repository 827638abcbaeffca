import { useRef } from "react";
import { useT } from "../../assets/locales";
import { space } from "../../assets/theme";
import { splitName } from "../../helpers/fileNames";
import { Dialog } from "../Dialog";
import { Text } from "../Text";
import { TextField } from "../TextField";

const CLEAR_OF_EDGE = { paddingRight: space.small };

// A file's extension stands beside the field, where it cannot be typed over.
export function NameDialog({
  entry,
  error,
  busy,
  onChange,
  onSubmit,
  onClose,
}) {
  const t = useT();
  const { stem, extension } = entry.isFolder
    ? { stem: entry.name ?? "" }
    : splitName(entry.name);
  const typed = useRef(stem);
  return (
    <Dialog
      visible
      {...{ busy, onClose }}
      icon={entry.id ? "pencil-outline" : "folder-outline"}
      title={t(entry.id ? "files.rename" : "files.newFolder")}
      action={t(entry.id ? "common.save" : "files.create")}
      onConfirm={() => onSubmit(typed.current)}
    >
      <TextField
        autoFocus
        module="files"
        label={t(entry.isFolder ? "files.folderName" : "files.fileName")}
        defaultValue={stem}
        error={error}
        autoCapitalize="none"
        trailing={
          extension ? (
            <Text color="secondary" style={CLEAR_OF_EDGE}>
              {extension}
            </Text>
          ) : null
        }
        onChangeText={(text) => {
          typed.current = text;
          onChange();
        }}
      />
    </Dialog>
  );
}
