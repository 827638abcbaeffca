import { useT } from "../../assets/locales";
import { IconButton } from "../Button";
import { Row } from "../Row";
import { Text } from "../Text";
import { FileTile } from "./FileTile";
import { percentOf, ProgressBar } from "./ProgressBar";

// A name shows whole, since versions differ at its end.
// While `download` is under way, its progress and Cancel take the place of `detail` and `after`.
export function FileRow({
  file: { name },
  detail,
  place,
  download,
  after,
  ...props
}) {
  const t = useT();
  const { progress, cancel } = download;
  const isLoading = progress !== undefined;
  const subtitle = isLoading
    ? t("files.transfers.downloading", { percent: percentOf(progress) })
    : detail;
  return (
    <Row
      {...props}
      lines={0}
      title={name}
      subtitle={subtitle}
      leading={<FileTile name={name} />}
      after={
        isLoading ? (
          <IconButton
            icon="close"
            color="secondary"
            label={t("files.transfers.cancel", { name })}
            onPress={cancel}
          />
        ) : (
          after
        )
      }
    >
      {place && (
        <Text type="meta" color="accentText" numberOfLines={1}>
          {place}
        </Text>
      )}
      {isLoading && <ProgressBar progress={progress} label={name} />}
    </Row>
  );
}
