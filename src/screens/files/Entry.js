import { memo } from "react";
import { useT } from "../../assets/locales";
import { size } from "../../assets/theme";
import { IconButton } from "../../components/Button";
import { Card } from "../../components/Card";
import { FileRow } from "../../components/files/FileRow";
import { Row } from "../../components/Row";
import { Tile } from "../../components/Tile";
import { spoken } from "../../components/wording";
import { useDownload } from "../../hooks/files/useDownload";
import { isImage } from "../../rules/files";

function ActionsButton({ name, onPress }) {
  const t = useT();
  return (
    <IconButton
      icon="ellipsis-vertical"
      color="secondary"
      label={t("files.actionsFor", { name })}
      onPress={onPress}
    />
  );
}

export const FolderEntry = memo(function FolderEntry({
  folder,
  place,
  onOpen,
  onActions,
}) {
  const t = useT();
  const offer = onActions && (() => onActions(folder));
  return (
    <Card>
      <Row
        bold
        chevron={!offer}
        title={folder.name}
        subtitle={place}
        label={spoken(
          t,
          `${folder.name} ${place ?? ""}`.trim(),
          t("files.folder"),
        )}
        leading={<Tile size={size.target} tone="warning" icon="folder" />}
        after={offer && <ActionsButton name={folder.name} onPress={offer} />}
        onPress={() => onOpen(folder.id)}
        onLongPress={offer}
      />
    </Card>
  );
});

export const FileEntry = memo(function FileEntry({
  file,
  detail,
  place,
  onActions,
}) {
  const download = useDownload(file);
  const offer = () => onActions(file, { details: download.view });
  return (
    <Card>
      <FileRow
        {...{ file, detail, place, download }}
        after={<ActionsButton name={file.name} onPress={offer} />}
        onPress={isImage(file) ? download.view : download.open}
        onLongPress={offer}
      />
    </Card>
  );
});
