import { memo } from "react";
import { Pressable, View } from "react-native";
import { useT } from "../../assets/locales";
import { radius, size, space, themed, usePalette } from "../../assets/theme";
import { formatNearbyDay, formatTime } from "../../helpers/format";
import { LinkedText } from "../LinkedText";
import { Tappable } from "../Tappable";
import { Text } from "../Text";
import { Avatar } from "../Tile";
import { spoken } from "../wording";

const AVATAR_SIZE = 34;
const LARGEST_STAMP = 1.5;

// The time beside a bubble is also the button for what a long press opens.
function Stamp({ message: { state, createdAt }, mine, receipt, onPress }) {
  const styles = useStyles();
  const t = useT();
  const time = !state && formatTime(createdAt);
  const status = state ? t(`chat.states.${state}`) : receipt;
  const statusColor = { waiting: "secondary", refused: "danger" }[state];
  return (
    <Tappable
      label={spoken(t, status, time, t("chat.options"))}
      onPress={onPress}
      style={[styles.stamp, mine && styles.ownStamp]}
    >
      {status ? (
        <Text
          type="tiny"
          bold={state === "refused"}
          color={statusColor ?? "accentText"}
          maxFontSizeMultiplier={LARGEST_STAMP}
        >
          {status}
        </Text>
      ) : null}
      {time && (
        <Text
          type="tiny"
          color="secondary"
          maxFontSizeMultiplier={LARGEST_STAMP}
        >
          {time}
        </Text>
      )}
    </Tappable>
  );
}

function Divider({ text, color, style }) {
  const styles = useStyles();
  const rule = [styles.rule, { backgroundColor: usePalette()[color] }];
  return (
    <View style={[styles.divider, style]}>
      <View style={rule} />
      <Text center type="tag" color={color} style={styles.dividerText}>
        {text}
      </Text>
      <View style={rule} />
    </View>
  );
}

function lookOf({ state }, mine) {
  if (state === "refused") return ["refused", { tone: "danger" }];
  if (state) return ["waiting", { tone: "accent" }];
  return mine ? ["sent", { color: "onFill" }] : ["received", {}];
}

// Every prop is a plain value or keeps its identity, so a new message leaves the other rows alone.
export const MessageRow = memo(function MessageRow({
  message,
  day,
  startsUnread,
  precedesGap,
  startsRun,
  endsRun,
  mine,
  senderName,
  readCount,
  inPair,
  highlighted,
  today,
  Attachment,
  onOptions,
  onLink,
}) {
  const styles = useStyles();
  const t = useT();
  const [look, ink] = lookOf(message, mine);
  const receipt =
    readCount > 0 &&
    t(inPair ? "chat.read" : "chat.readBy", { count: readCount });
  const showOptions = () => onOptions(message);
  const stamp = <Stamp {...{ message, mine, receipt }} onPress={showOptions} />;
  return (
    <View style={[styles.row, startsRun && styles.run]}>
      {day && (
        <Text type="tag" color="secondary" style={styles.day}>
          {formatNearbyDay(day, t.language, today)}
        </Text>
      )}
      {startsUnread && (
        <Divider
          text={t("chat.unreadLine")}
          color="accentText"
          style={styles.unread}
        />
      )}
      {startsRun && !mine && (
        <Text
          type="meta"
          color="secondary"
          numberOfLines={1}
          style={styles.name}
        >
          {senderName}
        </Text>
      )}
      <View
        style={[
          styles.line,
          mine ? styles.ownLine : !endsRun && styles.indented,
          highlighted && styles.highlighted,
        ]}
      >
        {mine && stamp}
        {!mine && endsRun && (
          <Avatar
            person={{ id: message.senderId, displayName: senderName }}
            size={AVATAR_SIZE}
          />
        )}
        <View style={[styles.content, mine && styles.ownContent]}>
          {message.attachmentFileId ? (
            <Attachment
              fileId={message.attachmentFileId}
              onLongPress={showOptions}
              style={styles.attachment}
            />
          ) : null}
          {message.body ? (
            <Pressable
              accessible={false}
              tabIndex={-1}
              onLongPress={showOptions}
              style={[styles.bubble, styles[look]]}
            >
              <LinkedText
                type="row"
                text={message.body}
                {...ink}
                onLink={onLink}
                onLinkLongPress={showOptions}
              />
            </Pressable>
          ) : null}
        </View>
        {!mine && stamp}
      </View>
      {precedesGap && (
        <Divider text={t("chat.gap")} color="secondary" style={styles.gap} />
      )}
    </View>
  );
});

const GAP = 6;
const own = (backgroundColor) => ({
  backgroundColor,
  borderColor: backgroundColor,
  borderBottomRightRadius: space.tiny,
});

const useStyles = themed((palette) => ({
  row: { paddingHorizontal: space.medium, paddingTop: 3 },
  run: { paddingTop: space.medium },
  day: {
    alignSelf: "center",
    marginBottom: space.medium,
    paddingHorizontal: space.medium,
    paddingVertical: space.tiny,
    borderRadius: radius.round,
    overflow: "hidden",
    backgroundColor: palette.track,
  },
  divider: { flexDirection: "row", alignItems: "center", gap: space.small },
  dividerText: { flexShrink: 1 },
  rule: { flex: 1, height: 1, opacity: 0.6 },
  unread: { marginBottom: space.medium },
  gap: { marginTop: space.gutter, marginBottom: space.small },
  name: { marginLeft: AVATAR_SIZE + 2 * GAP, marginBottom: 2 },
  line: { flexDirection: "row", alignItems: "flex-end", gap: GAP },
  ownLine: { justifyContent: "flex-end" },
  indented: { paddingLeft: AVATAR_SIZE + GAP },
  highlighted: {
    backgroundColor: palette.tones.warning.fill,
    boxShadow: `0 0 0 3px ${palette.tones.warning.fill}`,
    borderRadius: radius.field,
  },
  content: { flexShrink: 1, maxWidth: "82%", alignItems: "flex-start", gap: 3 },
  ownContent: { alignItems: "flex-end" },
  bubble: {
    maxWidth: "100%",
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.bubble,
    borderWidth: 1,
  },
  received: {
    backgroundColor: palette.card,
    borderColor: palette.border,
    borderBottomLeftRadius: space.tiny,
  },
  sent: own(palette.accentFill),
  waiting: own(palette.tones.accent.fill),
  refused: own(palette.tones.danger.fill),
  attachment: { minWidth: 200 },
  stamp: {
    minWidth: size.target,
    minHeight: size.target,
    justifyContent: "flex-end",
  },
  ownStamp: { alignItems: "flex-end" },
}));
