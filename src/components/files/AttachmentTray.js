import { ScrollView, useWindowDimensions, View } from "react-native";
import { useT } from "../../assets/locales";
import {
  LARGEST_BAR_TEXT,
  radius,
  size,
  space,
  themed,
} from "../../assets/theme";
import { formatSize } from "../../helpers/fileNames";
import { isImage } from "../../rules/files";
import { Button, IconButton } from "../Button";
import { Card } from "../Card";
import { Text } from "../Text";
import { FileTile } from "./FileTile";
import { LocalImage } from "./LocalImage";
import { percentOf, ProgressBar } from "./ProgressBar";

// Two rows and a half, so that more are seen to follow.
const TALLEST = 184;
// A small phone must keep room for the keyboard and what is being answered.
const SHARE_OF_SCREEN = 0.22;
const IN_BAR = { maxFontSizeMultiplier: LARGEST_BAR_TEXT };

function statusOf({ state, progress, error, size: bytes, uri }, online, t) {
  if (!online && state !== "refused" && state !== "sending")
    return t("common.needsConnection");
  if (online && error === "network") return t("files.transfers.cutOff");
  if (error) return t.error(error, { module: "files" });
  if (!uri) return t("files.transfers.preparing");
  if (state === "sending")
    return t("files.transfers.sending", { percent: percentOf(progress) });
  if (state === "waiting") return t("files.transfers.waiting");
  return formatSize(bytes);
}

function UploadRow({ item, online, onRetry, onCancel }) {
  const t = useT();
  const styles = useStyles();
  const { key, name, state } = item;
  const isMoving = ["waiting", "sending"].includes(state);
  return (
    <View style={styles.row}>
      {isImage(item) && item.uri ? (
        <LocalImage uri={item.uri} style={styles.thumbnail} />
      ) : (
        <FileTile name={name} />
      )}
      <View style={styles.words}>
        <Text {...IN_BAR} numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Text>
        <Text
          {...IN_BAR}
          type="meta"
          color={item.error ? "danger" : "secondary"}
          aria-live={item.error ? "polite" : undefined}
        >
          {statusOf(item, online, t)}
        </Text>
        {state === "sending" && (
          <ProgressBar progress={item.progress} label={name} />
        )}
      </View>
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
        label={t(`files.transfers.${isMoving ? "cancel" : "remove"}`, { name })}
        onPress={() => onCancel(key)}
      />
    </View>
  );
}

// Takes what useAttachments returns, and draws nothing while the tray is empty.
export function AttachmentTray({
  attachments: { items, online, retry, cancel },
  style,
}) {
  const t = useT();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  if (items.length === 0) return null;
  // What went wrong comes first, so that it is never out of sight.
  const rows = [
    ...items.filter(({ error }) => error),
    ...items.filter(({ error }) => !error),
  ];
  const failed = items.filter(({ state }) => state === "failed");
  return (
    <Card style={[styles.tray, style]}>
      <View style={styles.heading}>
        <Text {...IN_BAR} type="tag" tone="soft" style={styles.count}>
          {t("files.transfers.unsent", { count: items.length })}
        </Text>
        {failed.length > 1 && (
          <Button
            inBar
            kind="link"
            title={t("files.transfers.retryAll")}
            onPress={() => failed.forEach(({ key }) => retry(key))}
          />
        )}
      </View>
      <ScrollView
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        style={[
          styles.rows,
          { maxHeight: Math.min(TALLEST, height * SHARE_OF_SCREEN) },
        ]}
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
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.medium,
    paddingRight: space.small,
    backgroundColor: palette.tones.soft.fill,
  },
  count: { flex: 1, paddingVertical: space.tiny },
  rows: { paddingRight: space.tiny },
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.medium,
    paddingVertical: 10,
  },
  words: { flex: 1, marginLeft: space.small },
  thumbnail: {
    width: size.target,
    height: size.target,
    borderRadius: radius.tile,
  },
}));
