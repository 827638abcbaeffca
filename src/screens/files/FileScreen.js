import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useT } from "../../assets/locales";
import { LARGEST_BAR_TEXT, space } from "../../assets/theme";
import { Button, IconButton } from "../../components/Button";
import { FileTile } from "../../components/files/FileTile";
import { percentOf, ProgressBar } from "../../components/files/ProgressBar";
import { ZoomableImage } from "../../components/files/ZoomableImage";
import { Screen, ScrollBody } from "../../components/Screen";
import { FailedState, Loaded } from "../../components/States";
import { Text } from "../../components/Text";
import { useDownload, useFile, useImage } from "../../hooks/files/useDownload";
import { useFileDetail } from "../../hooks/files/useFileDetail";
import { isImage } from "../../rules/files";

function Summary({ file, progress }) {
  const t = useT();
  const detailOf = useFileDetail();
  return (
    <ScrollBody>
      <View style={styles.summary}>
        <FileTile name={file.name} size={88} />
        <Text type="header" center selectable>
          {file.name}
        </Text>
        <Text color="secondary" center>
          {progress === undefined
            ? detailOf(file)
            : t("files.transfers.downloading", {
                percent: percentOf(progress),
              })}
        </Text>
        {progress !== undefined && (
          <ProgressBar
            progress={progress}
            label={file.name}
            style={styles.bar}
          />
        )}
      </View>
    </ScrollBody>
  );
}

function Picture({ file, onBroken }) {
  const t = useT();
  const detailOf = useFileDetail();
  const { uri, progress, error, load, open, onError } = useImage(
    file,
    onBroken,
  );
  return (
    <Screen
      title={t("files.image")}
      actions={
        <IconButton
          icon="share-outline"
          label={t("files.openElsewhere")}
          onPress={open}
        />
      }
      footer={
        uri && (
          <View>
            <Text
              maxFontSizeMultiplier={LARGEST_BAR_TEXT}
              center
              selectable
              numberOfLines={2}
            >
              {file.name}
            </Text>
            <Text
              maxFontSizeMultiplier={LARGEST_BAR_TEXT}
              type="meta"
              color="secondary"
              center
            >
              {detailOf(file)}
            </Text>
          </View>
        )
      }
    >
      {uri ? (
        <ZoomableImage {...{ uri, onError }} name={file.name} />
      ) : error ? (
        <FailedState error={error} onRetry={load} />
      ) : (
        <Summary {...{ file, progress }} />
      )}
    </Screen>
  );
}

function Document({ file }) {
  const t = useT();
  const { progress, open, cancel } = useDownload(file);
  return (
    <Screen
      title={t("files.file")}
      footer={
        progress === undefined ? (
          <Button icon="open-outline" title={t("files.open")} onPress={open} />
        ) : (
          <Button
            kind="secondary"
            title={t("common.cancel")}
            onPress={cancel}
          />
        )
      }
    >
      <Summary {...{ file, progress }} />
    </Screen>
  );
}

export function FileScreen({ route }) {
  const t = useT();
  const record = useFile(route.params.id);
  const [isBroken, setBroken] = useState(false);
  const file = record.data;
  if (!file)
    return (
      <Screen title={t("files.file")}>
        <Loaded record={record} />
      </Screen>
    );
  return isImage(file) && !isBroken ? (
    <Picture file={file} onBroken={() => setBroken(true)} />
  ) : (
    <Document file={file} />
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: "center",
    gap: space.medium,
    paddingTop: space.large * 2,
  },
  bar: { width: "60%" },
});
