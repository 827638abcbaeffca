import { View } from "react-native";
import { useT } from "../assets/locales";
import { radius, size, space, themed } from "../assets/theme";
import { isGone, isUnanswered } from "../helpers/errors";
import { Button } from "./Button";
import { Text } from "./Text";
import { Tile } from "./Tile";

export function EmptyState({ icon, title, message, tone = "soft", action }) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <Tile round size={64} icon={icon} tone={tone} />
      <Text type="section" center style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text color="secondary" center>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

export function FailedState({ error, onRetry }) {
  const t = useT();
  const action = {
    title: t("common.retry"),
    kind: "secondary",
    onPress: () => onRetry(),
  };
  if (isGone(error)) {
    return (
      <EmptyState
        icon="eye-off-outline"
        tone="neutral"
        title={t("common.gone.title")}
        message={t("common.gone.message")}
      />
    );
  }
  if (isUnanswered(error)) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title={t("common.needsConnection")}
        message={t("common.notCached")}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon="warning-outline"
      tone="danger"
      title={t("common.failed")}
      message={t.error(error.code)}
      action={action}
    />
  );
}

export function Skeleton({ rows = 5 }) {
  const styles = useStyles();
  const t = useT();
  return (
    <View role="progressbar" aria-label={t("common.loading")}>
      {Array.from({ length: rows }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.long]} />
            <View style={styles.line} />
          </View>
        </View>
      ))}
    </View>
  );
}

// Takes what useRecord returns, and calls `children` with the record once there is one.
export function Loaded({ record: { data, error, refresh }, children }) {
  if (data !== undefined) return children(data);
  return error ? <FailedState error={error} onRetry={refresh} /> : <Skeleton />;
}

const useStyles = themed((palette) => ({
  state: {
    alignItems: "center",
    gap: space.tiny,
    paddingHorizontal: space.large,
    paddingVertical: size.control,
  },
  title: { marginTop: space.medium },
  action: { marginTop: space.gutter },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.medium,
    padding: space.gutter,
  },
  tile: {
    width: size.tile,
    height: size.tile,
    borderRadius: radius.tile,
    backgroundColor: palette.track,
  },
  lines: { flex: 1, gap: space.small },
  line: {
    width: "40%",
    height: 12,
    borderRadius: radius.round,
    backgroundColor: palette.track,
  },
  long: { width: "75%" },
}));
