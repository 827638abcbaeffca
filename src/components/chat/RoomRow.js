import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useT } from "../../assets/locales";
import { hasLargeText, identityTone, space } from "../../assets/theme";
import { formatRecency } from "../../helpers/format";
import { steadyNumber } from "../../helpers/names";
import { Card } from "../Card";
import { CountBadge } from "../CountBadge";
import { Tappable } from "../Tappable";
import { Text } from "../Text";
import { Avatar, Tile } from "../Tile";

export const RoomAvatar = ({ id, partner, size }) =>
  partner ? (
    <Avatar person={partner} size={size} />
  ) : (
    <Tile
      round
      icon="people"
      size={size}
      tone={identityTone(steadyNumber(id))}
    />
  );

export const RoomRow = memo(function RoomRow({
  id,
  title,
  partner,
  memberCount,
  unreadCount,
  at,
  state,
  preview,
  today,
  onOpen,
}) {
  const t = useT();
  const time = at && formatRecency(at, t.language, today);
  const flag =
    state && t(state === "draft" ? "chat.draft" : `chat.states.${state}`);
  const unread = unreadCount > 0;
  const large = hasLargeText();
  const lines = large ? 2 : 1;
  return (
    <Card>
      <Tappable onPress={() => onOpen(id)} style={styles.row}>
        <RoomAvatar {...{ id, partner }} size={46} />
        <View style={styles.words}>
          <View style={[styles.line, large && styles.wrapped]}>
            <Text
              type="section"
              numberOfLines={lines}
              style={large ? styles.wholeLine : styles.title}
            >
              {title}
            </Text>
            {memberCount > 2 && (
              <Text type="meta" color="secondary">{`(${memberCount})`}</Text>
            )}
            <Text type="meta" color="secondary" style={styles.time}>
              {time}
            </Text>
          </View>
          <View style={styles.line}>
            <Text
              color={unread ? "text" : "secondary"}
              numberOfLines={lines}
              style={styles.preview}
            >
              {flag && (
                <Text
                  bold
                  color={state === "refused" ? "danger" : "accentText"}
                >
                  {`${flag}  `}
                </Text>
              )}
              {preview}
            </Text>
            {unread && (
              <View
                role="img"
                aria-label={t("chat.unreadCount", { count: unreadCount })}
              >
                <CountBadge count={unreadCount} />
              </View>
            )}
          </View>
        </View>
      </Tappable>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.medium,
    padding: 14,
  },
  words: { flex: 1, gap: 2 },
  line: { flexDirection: "row", alignItems: "center", gap: space.tiny },
  title: { flexShrink: 1 },
  wrapped: { flexWrap: "wrap" },
  wholeLine: { width: "100%" },
  time: { flexShrink: 0, marginLeft: "auto", paddingLeft: space.tiny },
  preview: { flex: 1 },
});
