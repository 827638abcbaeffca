import { View } from "react-native";
import { useT } from "../../assets/locales";
import { radius, space, themed } from "../../assets/theme";
import { Icon } from "../Icon";
import { Tappable } from "../Tappable";
import { Text } from "../Text";
import { LocalImage } from "./LocalImage";
import { ProgressBar } from "./ProgressBar";

// One shape for every image, so that nothing moves when it arrives.
export function InlineImage({ name, download, ...press }) {
  const styles = useStyles();
  const t = useT();
  const { uri, progress, error, onError } = download;
  const reason = error && t.error(error.code, { module: "files" });
  return (
    <Tappable
      {...press}
      label={reason ? `${name} ${reason}` : name}
      style={styles.frame}
    >
      {uri ? (
        <LocalImage uri={uri} onError={onError} style={styles.image} />
      ) : (
        <View style={styles.pending}>
          <Icon name={error ? "cloud-offline-outline" : "image-outline"} />
          {error && (
            <Text type="meta" color="secondary" center>
              {reason}
            </Text>
          )}
          {progress !== undefined && (
            <ProgressBar progress={progress} label={name} style={styles.bar} />
          )}
        </View>
      )}
    </Tappable>
  );
}

const useStyles = themed((palette) => ({
  frame: {
    width: "100%",
    maxWidth: 280,
    aspectRatio: 4 / 3,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.filled,
    overflow: "hidden",
  },
  image: { flex: 1 },
  pending: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.tiny,
    padding: space.medium,
  },
  bar: { width: "50%" },
}));
