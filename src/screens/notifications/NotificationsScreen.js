import { StyleSheet } from "react-native";
import { useT } from "../../assets/locales";
import { space } from "../../assets/theme";
import { IconButton } from "../../components/Button";
import { Divider } from "../../components/Card";
import { NotificationRow } from "../../components/notifications/NotificationRow";
import { PagedList } from "../../components/PagedList";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { useNotificationList } from "../../hooks/notifications/useNotificationList";
import { useToday } from "../../hooks/useNow";

const FullDivider = () => <Divider inset={false} />;

export function NotificationsScreen() {
  const t = useT();
  const today = useToday();
  const { list, unread, open, markAllRead } = useNotificationList();
  const hasRows = list.items.length > 0;
  return (
    <Screen
      plain
      title={t("notifications.title")}
      actions={
        hasRows && (
          <IconButton
            icon="checkmark-done"
            color={unread > 0 ? "accentText" : "secondary"}
            label={t("notifications.markAllRead")}
            disabled={unread === 0}
            onPress={markAllRead}
          />
        )
      }
    >
      {hasRows && (
        <Text type="label" color="secondary" style={styles.count}>
          {unread > 0
            ? t("notifications.unreadCount", { count: unread })
            : t("notifications.allRead")}
        </Text>
      )}
      <PagedList
        list={list}
        ItemSeparatorComponent={FullDivider}
        empty={{
          icon: "notifications-outline",
          title: t("notifications.empty.title"),
          message: t("notifications.empty.message"),
        }}
        renderItem={({ item }) => (
          <NotificationRow notification={item} today={today} onOpen={open} />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: space.gutter, paddingVertical: space.medium },
});
