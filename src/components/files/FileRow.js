import { useT } from "../../assets/locales";
import { shortenName } from "../../helpers/fileNames";
import { IconButton } from "../Button";
import { Row } from "../Row";
import { Text } from "../Text";
import { FileTile } from "./FileTile";
import { percentOf, ProgressBar } from "./ProgressBar";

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
  const title = shortenName(name, 30);
  const isLoading = progress !== undefined;
  const subtitle = isLoading
    ? t("files.transfers.downloading", { percent: percentOf(progress) })
    : detail;
  return (
    <Row
      {...props}
      title={title}
      subtitle={subtitle}
      label={
        title === name ? undefined : [name, subtitle, place].join(" ").trim()
      }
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
