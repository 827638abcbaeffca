import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useT } from "../../assets/locales";
import { space } from "../../assets/theme";
import { IconButton } from "../../components/Button";
import { Card } from "../../components/Card";
import { FileRow } from "../../components/files/FileRow";
import { InlineImage } from "../../components/files/InlineImage";
import { Row } from "../../components/Row";
import { Tile } from "../../components/Tile";
import { isGone } from "../../helpers/errors";
import { formatSize } from "../../helpers/fileNames";
import { useDownload, useFile, useImage } from "../../hooks/files/useDownload";
import { isImage } from "../../rules/files";

// A larger image waits for a tap, to spare the data plan.
const LARGEST_INLINE = 8 * 1024 * 1024;

function AttachedImage({ file, onLongPress, onBroken }) {
  const download = useImage(file, onBroken);
  return (
    <InlineImage
      onLongPress={onLongPress}
      name={file.name}
      download={download}
      onPress={download.view}
    />
  );
}

function AttachedFile({ file, ...props }) {
  const download = useDownload(file);
  return (
    <FileRow
      {...{ ...props, file, download }}
      detail={formatSize(file.sizeBytes)}
      onPress={isImage(file) ? download.view : download.open}
    />
  );
}

function Unavailable({ error, onRetry, ...props }) {
  const t = useT();
  const gone = isGone(error);
  const reason = error && t.error(error.code, { module: "files" });
  return (
    <Row
      {...props}
      title={t(gone ? "common.gone.title" : "files.transfers.attachment")}
      subtitle={gone ? undefined : (reason ?? t("common.loading"))}
      color="secondary"
      leading={
        <Tile
          size={44}
          tone="neutral"
          icon={gone ? "eye-off-outline" : "attach"}
        />
      }
      onPress={() => onRetry()}
    />
  );
}

// A file by its id: an image that opens the viewer, or a row that opens the file. `compact` always gives the row.
export const Attachment = memo(function Attachment({
  fileId,
  compact,
  onLongPress,
  onRemove,
  style,
}) {
  const t = useT();
  const { data: file, error, refresh } = useFile(fileId);
  const [brokenId, setBrokenId] = useState();
  const isInline =
    file &&
    isImage(file) &&
    file.sizeBytes <= LARGEST_INLINE &&
    brokenId !== fileId;
  if (isInline && !compact && !onRemove)
    return (
      <View style={[styles.box, style]}>
        <AttachedImage
          {...{ file, onLongPress }}
          onBroken={() => setBrokenId(fileId)}
        />
      </View>
    );
  const after = onRemove && (
    <IconButton
      icon="close"
      color="secondary"
      label={t("files.transfers.remove", {
        name: file?.name ?? t("files.transfers.attachment"),
      })}
      onPress={() => onRemove(fileId)}
      style={styles.remove}
    />
  );
  return (
    <Card style={[styles.box, style]}>
      {file ? (
        <AttachedFile {...{ file, after, onLongPress }} />
      ) : (
        <Unavailable {...{ error, after, onLongPress }} onRetry={refresh} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  box: { minWidth: 208, maxWidth: "100%" },
  remove: { marginRight: space.tiny },
});
