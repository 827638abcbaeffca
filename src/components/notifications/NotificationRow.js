import { memo } from "react";
import { View } from "react-native";
import { useT } from "../../assets/locales";
import { notificationSentence } from "../../assets/locales/notificationWords";
import { radius, themed } from "../../assets/theme";
import { formatMoment } from "../../helpers/format";
import { Row } from "../Row";
import { Text } from "../Text";
import { spoken } from "../wording";
import { KindTile } from "./KindTile";

export const NotificationRow = memo(function NotificationRow({
  notification,
  today,
  onOpen,
}) {
  const styles = useStyles();
  const t = useT();
  const unread = !notification.readAt;
  const sentence = notificationSentence(t, notification);
  const title = notification.title || notification.actorName;
  const moment = formatMoment(notification.createdAt, t.language, today);
  return (
    <Row
      title={title}
      subtitle={sentence}
      label={spoken(
        t,
        title,
        sentence,
        moment,
        unread && t("notifications.unread"),
      )}
      bold={unread}
      selected={unread}
      leading={<KindTile kind={notification.kind} />}
      trailing={unread && <View style={styles.dot} />}
      onPress={() => onOpen(notification)}
    >
      <Text type="meta" color={unread ? "accentText" : "secondary"}>
        {moment}
      </Text>
    </Row>
  );
});

const useStyles = themed((palette) => ({
  dot: {
    width: 10,
    height: 10,
    borderRadius: radius.round,
    backgroundColor: palette.accent,
  },
}));
