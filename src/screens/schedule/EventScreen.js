import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useT } from "../../assets/locales";
import { space } from "../../assets/theme";
import { Button, IconButton } from "../../components/Button";
import { Card, RowGroup, Section } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { LinkedText } from "../../components/LinkedText";
import { StaleNotice } from "../../components/PagedList";
import { Row, Wrap } from "../../components/Row";
import { Screen, ScrollBody } from "../../components/Screen";
import { Loaded } from "../../components/States";
import { Text } from "../../components/Text";
import { Avatar, Tile } from "../../components/Tile";
import { nameAmong, withZone } from "../../components/wording";
import { useDeleteEvent, useEvent } from "../../hooks/schedule/useEvents";
import { useMe } from "../../hooks/useConnection";
import { useToday } from "../../hooks/useNow";
import { useOpenLink } from "../../hooks/useOpenLink";
import { usePeople } from "../../hooks/usePeople";
import { mayChangeEvent } from "../../rules/events";
import { formatEventTime } from "../../rules/scheduleWording";

const ATTENDEES_SHOWN = 8;

const Fact = ({ icon, ...props }) => (
  <View style={styles.fact}>
    <Icon name={icon} size={20} color="accent" />
    <LinkedText
      selectable
      type="row"
      {...props}
      onLink={useOpenLink()}
      style={styles.factText}
    />
  </View>
);

function Attendees({ ids, people }) {
  const t = useT();
  const [showsAll, setShowsAll] = useState(false);
  const count = ids.length;
  const shown = showsAll ? ids : ids.slice(0, ATTENDEES_SHOWN);
  return (
    <Section
      title={t(
        count > 0 ? "schedule.attendeeCount" : "schedule.fields.attendees",
        { count },
      )}
    >
      <RowGroup>
        {count === 0 && (
          <Row
            title={t("schedule.everyone")}
            leading={<Tile round tone="blue" icon="people-outline" />}
          />
        )}
        {shown.map(people.find).map((person) => (
          <Row
            key={person.id}
            title={nameAmong(t, people, person)}
            subtitle={person.departmentName}
            leading={<Avatar person={person} />}
          />
        ))}
        {shown.length < count && (
          <Button
            kind="link"
            title={t("schedule.showAllAttendees", { count })}
            onPress={() => setShowsAll(true)}
          />
        )}
      </RowGroup>
    </Section>
  );
}

export function EventScreen({ navigation, route }) {
  const t = useT();
  const me = useMe();
  const today = useToday();
  const people = usePeople();
  const { id } = route.params;
  const record = useEvent(id);
  const deletion = useDeleteEvent();
  const mayChange = record.data && mayChangeEvent(me, record.data);

  const whenOf = (event) =>
    withZone(t, formatEventTime(event, t.language, { today }), event.startAt);

  function remove({ title, attendeeIds }) {
    const othersAttend = attendeeIds.some((each) => each !== me.id);
    const warning = othersAttend ? "notifies" : "message";
    deletion.remove(id, t(`schedule.remove.${warning}`, { title }));
  }

  return (
    <Screen
      title={t("schedule.event")}
      actions={
        mayChange && (
          <IconButton
            icon="create-outline"
            label={t("common.edit")}
            onPress={() => navigation.navigate("EventForm", { id })}
          />
        )
      }
    >
      <Loaded record={record}>
        {(event) => (
          <ScrollBody onRefresh={record.refresh}>
            <StaleNotice error={record.error} onRetry={record.refresh} />
            <Card padded style={styles.facts}>
              <Text selectable type="large" role="heading" aria-level={2}>
                {event.title}
              </Text>
              <Fact bold icon="time-outline" text={whenOf(event)} />
              {event.place ? (
                <Fact icon="location-outline" text={event.place} />
              ) : null}
              <Fact
                icon="person-outline"
                color="secondary"
                text={`${t("schedule.fields.creator")} ${people.find(event.createdBy).displayName}`}
              />
            </Card>
            <Attendees ids={event.attendeeIds} people={people} />
            <Wrap>
              <Button
                kind="secondary"
                icon="copy-outline"
                title={t("schedule.duplicate")}
                onPress={() => navigation.navigate("EventForm", { copyOf: id })}
                style={styles.action}
              />
              {mayChange && (
                <Button
                  kind="dangerOutline"
                  icon="trash-outline"
                  title={t("common.delete")}
                  busy={deletion.busy}
                  onPress={() => remove(event)}
                  style={styles.action}
                />
              )}
            </Wrap>
            {!mayChange && (
              <Text type="meta" color="secondary" center>
                {t("schedule.readOnly")}
              </Text>
            )}
          </ScrollBody>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  facts: { gap: space.medium },
  fact: { flexDirection: "row", gap: space.small, alignItems: "center" },
  factText: { flex: 1 },
  action: { flexGrow: 1, minWidth: "45%", maxWidth: "100%" },
});
