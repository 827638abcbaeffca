import { ScrollView } from "react-native";
import { useT } from "../../assets/locales";
import { radius, size, space, themed } from "../../assets/theme";
import { formatSize, shortenName } from "../../helpers/fileNames";
import { isImage } from "../../rules/files";
import { IconButton } from "../Button";
import { Card } from "../Card";
import { Row } from "../Row";
import { Text } from "../Text";
import { FileTile } from "./FileTile";
import { LocalImage } from "./LocalImage";
import { percentOf, ProgressBar } from "./ProgressBar";

// Two rows and a half, so that more are seen to follow.
const TALLEST = 184;

function statusOf({ state, progress, error, size: bytes }, online, t) {
  if (!online && state === "picked") return t("common.needsConnection");
  if (online && error === "network") return t("files.transfers.cutOff");
  if (error) return t.error(error, { module: "files" });
  if (state === "sending")
    return t("files.transfers.sending", { percent: percentOf(progress) });
  if (state === "waiting") return t("files.transfers.waiting");
  return bytes === undefined
    ? t("files.transfers.preparing")
    : formatSize(bytes);
}

function UploadRow({ item, online, onRetry, onCancel }) {
  const t = useT();
  const styles = useStyles();
  const { key, name, state } = item;
  const isMoving = ["waiting", "sending"].includes(state);
  return (
    <Row
      lines={1}
      title={shortenName(name, 22)}
      leading={
        isImage(item) && item.size !== undefined && state !== "refused" ? (
          <LocalImage uri={item.uri} style={styles.thumbnail} />
        ) : (
          <FileTile name={name} />
        )
      }
      after={
        <>
          {state === "failed" && (
            <IconButton
              icon="refresh"
              color="accentText"
              label={t("files.transfers.retry", { name })}
              onPress={() => onRetry(key)}
            />
          )}
          <IconButton
            icon="close"
            color="secondary"
            label={t(`files.transfers.${isMoving ? "cancel" : "remove"}`, {
              name,
            })}
            onPress={() => onCancel(key)}
          />
        </>
      }
    >
      <Text
        type="meta"
        color={item.error ? "danger" : "secondary"}
        aria-live={item.error ? "polite" : undefined}
      >
        {statusOf(item, online, t)}
      </Text>
      {state === "sending" && (
        <ProgressBar progress={item.progress} label={name} />
      )}
    </Row>
  );
}

// Takes what useAttachments returns, and draws nothing while the tray is empty.
export function AttachmentTray({
  attachments: { items, online, retry, cancel },
  style,
}) {
  const t = useT();
  const styles = useStyles();
  if (items.length === 0) return null;
  // What went wrong comes first, so that it is never out of sight.
  const rows = [
    ...items.filter(({ error }) => error),
    ...items.filter(({ error }) => !error),
  ];
  return (
    <Card style={[styles.tray, style]}>
      <Text type="tag" tone="soft" style={styles.heading}>
        {t("files.transfers.unsent", { count: items.length })}
      </Text>
      <ScrollView
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        style={styles.rows}
      >
        {rows.map((item) => (
          <UploadRow
            key={item.key}
            item={item}
            online={online}
            onRetry={retry}
            onCancel={cancel}
          />
        ))}
      </ScrollView>
    </Card>
  );
}

const useStyles = themed((palette) => ({
  tray: { borderColor: palette.tones.accent.fill },
  heading: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.tiny,
    backgroundColor: palette.tones.soft.fill,
  },
  rows: { maxHeight: TALLEST, paddingRight: space.tiny },
  thumbnail: {
    width: size.target,
    height: size.target,
    borderRadius: radius.tile,
  },
}));
