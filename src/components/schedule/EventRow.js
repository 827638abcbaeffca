import { StyleSheet } from "react-native";
import { useT } from "../../assets/locales";
import { formatEventTime } from "../../rules/scheduleWording";
import { Pill } from "../Pill";
import { Row, Wrap } from "../Row";
import { Text } from "../Text";
import { Tile } from "../Tile";

// `date` is the day that the list is about: an event within it shows only its hours.
export function EventRow({ event, date, tone, badge, onOpen }) {
  const t = useT();
  return (
    <Row
      title={event.title}
      leading={
        <Tile
          tone={tone}
          icon={event.allDay ? "sunny-outline" : "time-outline"}
        />
      }
      onPress={() => onOpen(event)}
    >
      <Wrap style={styles.details}>
        {badge && <Pill tone={tone} text={badge} />}
        <Text type="meta" color="secondary" style={styles.detail}>
          {formatEventTime(event, t.language, { shownDay: date })}
        </Text>
        {event.place ? (
          <Text
            type="meta"
            color="secondary"
            numberOfLines={2}
            style={styles.detail}
          >
            {event.place}
          </Text>
        ) : null}
      </Wrap>
    </Row>
  );
}

const styles = StyleSheet.create({
  details: { rowGap: 0 },
  detail: { flexShrink: 1 },
});
