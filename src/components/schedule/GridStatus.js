import { View } from "react-native";
import { useT } from "../../assets/locales";
import { radius, space, themed } from "../../assets/theme";
import { needsTelling } from "../../helpers/errors";
import { Notice } from "../Notice";
import { StaleNotice } from "../PagedList";
import { Pill } from "../Pill";
import { Text } from "../Text";

function Message({ week: { loaded, error, refresh }, empty }) {
  const styles = useStyles();
  const t = useT();
  if (needsTelling(error))
    return <StaleNotice error={error} onRetry={refresh} />;
  if (error && !loaded)
    return (
      <Notice
        tone="neutral"
        icon="cloud-offline-outline"
        text={t("schedule.notLoaded")}
      />
    );
  if (loaded && !empty) return null;
  return (
    <View style={styles.hint}>
      <Text type="meta" color="secondary" center>
        {t(loaded ? "schedule.nothingPlanned" : "common.loading")}
      </Text>
    </View>
  );
}

// Floats over the grid, so that an empty day never looks the same as one that has not loaded.
export function GridStatus({ zone, ...message }) {
  const styles = useStyles();
  return (
    <>
      {zone && (
        <View style={styles.zone}>
          <Pill text={zone} />
        </View>
      )}
      <View style={styles.message}>
        <Message {...message} />
      </View>
    </>
  );
}

const useStyles = themed((palette) => ({
  zone: {
    position: "absolute",
    bottom: space.tiny,
    left: space.tiny,
    pointerEvents: "none",
  },
  message: {
    position: "absolute",
    left: space.gutter,
    right: space.gutter,
    bottom: space.large,
    pointerEvents: "box-none",
  },
  hint: {
    alignSelf: "center",
    paddingHorizontal: space.medium,
    paddingVertical: 6,
    borderRadius: radius.card,
    backgroundColor: palette.track,
    pointerEvents: "none",
  },
}));
