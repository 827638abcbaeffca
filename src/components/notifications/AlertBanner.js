import { useWindowDimensions, View } from "react-native";
import { useT } from "../../assets/locales";
import { radius, space, themed } from "../../assets/theme";
import { Button, IconButton } from "../Button";
import { Text } from "../Text";
import { KindTile } from "./KindTile";

const ROOM_FOR_TILE = 360;

export function AlertBanner({ banner, onOpen, onDismiss }) {
  const styles = useStyles();
  const t = useT();
  const { width } = useWindowDimensions();
  return (
    <View style={styles.ground}>
      <View role="alert" style={styles.banner}>
        {width >= ROOM_FOR_TILE && <KindTile kind={banner.alert.kind} />}
        <View style={styles.words}>
          <Text type="meta" color="secondary" numberOfLines={2}>
            {banner.title}
          </Text>
          <Text type="label">{banner.body}</Text>
        </View>
        <Button kind="link" title={t("notifications.open")} onPress={onOpen} />
        <IconButton
          icon="close"
          color="secondary"
          label={t("notifications.dismiss")}
          onPress={onDismiss}
        />
      </View>
    </View>
  );
}

const useStyles = themed((palette) => ({
  // It stays until it is answered, so it takes room above the screen and covers none of its controls.
  ground: { order: -1, padding: space.small, backgroundColor: palette.card },
  banner: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: space.small,
    paddingLeft: space.medium,
    columnGap: space.tiny,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.filled,
  },
  words: { flex: 1, paddingLeft: space.tiny },
}));
