import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useT } from "../../assets/locales";
import { space } from "../../assets/theme";
import { formatMoment } from "../../helpers/format";
import { isReadBy } from "../../rules/chat";
import { Notice } from "../Notice";
import { Row } from "../Row";
import { Segments } from "../Segments";
import { Sheet } from "../Sheet";
import { Text } from "../Text";
import { Avatar, Tile } from "../Tile";

function Readers({ message, reads, people }) {
  const t = useT();
  const [showsRead, setShowsRead] = useState(true);
  const group = (read) =>
    reads.filter(
      (each) =>
        each.userId !== message.senderId && isReadBy(each, message) === read,
    );
  const shown = group(showsRead).map(({ userId }) => people.find(userId));
  return (
    <>
      <Segments
        value={showsRead}
        onChange={setShowsRead}
        options={[true, false].map((value) => ({
          value,
          title: t(value ? "chat.haveRead" : "chat.haveNotRead"),
          count: group(value).length,
        }))}
        style={styles.segments}
      />
      {shown.map((person) => (
        <Row
          key={person.id}
          title={person.displayName}
          subtitle={person.departmentName}
          leading={<Avatar person={person} />}
        />
      ))}
      {shown.length === 0 && (
        <Text center color="secondary" style={styles.nobody}>
          {t("chat.nobody")}
        </Text>
      )}
    </>
  );
}

// `actions` is what useMessageActions returns. One runs after the sheet has gone, since it may open a dialog.
export function MessageSheet({
  message,
  reads,
  people,
  today,
  actions,
  canResend,
  onGone,
}) {
  const t = useT();
  const [visible, setVisible] = useState(true);
  const chosen = useRef(undefined);
  const refused = message.state === "refused";
  const choices = [
    message.body && [t("chat.copy"), "copy-outline", actions.copy],
    refused && canResend && [t("chat.sendAgain"), "refresh", actions.sendAgain],
    refused && [t("common.delete"), "trash-outline", actions.remove, "danger"],
  ].filter(Boolean);

  return (
    <Sheet
      visible={visible}
      title={t("chat.details")}
      onClose={() => setVisible(false)}
      onGone={() => {
        onGone();
        chosen.current?.(message);
      }}
    >
      <View style={styles.summary}>
        <Text type="meta" color="secondary">
          {`${people.find(message.senderId).displayName}  ${formatMoment(message.createdAt, t.language, today)}`}
        </Text>
        {message.body ? <Text numberOfLines={3}>{message.body}</Text> : null}
        <Notice text={refused && t.error(message.error, { module: "chat" })} />
      </View>
      {choices.map(([title, icon, act, tone]) => (
        <Row
          key={icon}
          title={title}
          color={tone}
          leading={<Tile icon={icon} tone={tone} />}
          onPress={() => {
            chosen.current = act;
            setVisible(false);
          }}
        />
      ))}
      {reads && !message.state && message.senderId === people.myId && (
        <Readers {...{ message, reads, people }} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: {
    paddingHorizontal: space.gutter,
    paddingBottom: space.small,
    gap: space.tiny,
  },
  segments: { marginHorizontal: space.gutter, marginVertical: space.small },
  nobody: { padding: space.gutter },
});
