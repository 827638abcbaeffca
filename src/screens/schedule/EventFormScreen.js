import { useState } from "react";
import { useT } from "../../assets/locales";
import { Card } from "../../components/Card";
import { ChoiceField } from "../../components/Field";
import { FormFooter } from "../../components/FormFooter";
import { PeopleSheet } from "../../components/PeopleSheet";
import { Clashes } from "../../components/schedule/Clashes";
import { EventTimes } from "../../components/schedule/EventTimes";
import { nameList } from "../../components/schedule/wording";
import { FormBody, Screen } from "../../components/Screen";
import { Loaded } from "../../components/States";
import { TextField } from "../../components/TextField";
import { deviceIsInJapanTime } from "../../helpers/japanTime";
import {
  useClashes,
  useEvent,
  useEventForm,
} from "../../hooks/schedule/useEvents";
import { useToast } from "../../hooks/useFeedback";
import { useToday } from "../../hooks/useNow";
import { usePeople } from "../../hooks/usePeople";
import {
  ATTENDEE_LIMIT,
  firstDayOf,
  PLACE_LIMIT,
  withWholeDays,
} from "../../rules/events";
import { TITLE_LIMIT } from "../../rules/fields";

function EventForm({ title, navigation, event, original, slot }) {
  const t = useT();
  const toast = useToast();
  const today = useToday();
  const people = usePeople();
  const [choosing, setChoosing] = useState(false);
  const form = useEventForm({
    event,
    original,
    slot,
    onSaved({ id }) {
      if (navigation.isFocused()) {
        if (original) navigation.popTo("Event", { id });
        else navigation.goBack();
      }
      // A new event may lie outside the day on screen.
      toast(
        t("schedule.saved"),
        !event &&
          !original && {
            title: t("schedule.view"),
            onPress: () => navigation.navigate("Event", { id }),
          },
      );
    },
  });
  const { values, errors } = form;
  const availability = useClashes({ ...withWholeDays(values), id: event?.id });

  return (
    <Screen title={title} footer={<FormFooter form={form} module="schedule" />}>
      <FormBody>
        <Card padded>
          <TextField
            required
            autoFocus={!event && !original}
            label={t("schedule.fields.title")}
            limit={TITLE_LIMIT}
            {...form.text("title")}
          />
          <EventTimes
            {...{ values, errors, today }}
            hint={
              !deviceIsInJapanTime(values.startAt) && t("schedule.inJapanTime")
            }
            onChange={form.set}
          />
          <ChoiceField
            module="schedule"
            label={t("schedule.fields.attendees")}
            text={
              nameList(t, values.attendeeIds.map(people.find)) ||
              t("schedule.everyone")
            }
            hint={t("schedule.attendeesHint")}
            limit={ATTENDEE_LIMIT}
            error={errors.attendeeIds}
            onPress={() => setChoosing(true)}
          />
          <Clashes
            {...availability}
            date={firstDayOf(values)}
            people={people}
          />
          <TextField
            label={t("schedule.fields.place")}
            limit={PLACE_LIMIT}
            {...form.text("place")}
          />
        </Card>
      </FormBody>
      <PeopleSheet
        multiple
        visible={choosing}
        title={t("schedule.fields.attendees")}
        people={people}
        chosenIds={values.attendeeIds}
        onClose={() => setChoosing(false)}
        onChoose={(attendeeIds) => {
          form.set({ attendeeIds });
          setChoosing(false);
        }}
      />
    </Screen>
  );
}

// Holds on to the event as first loaded, so that what was typed stays on screen if someone deletes it meanwhile.
function FormFromEvent({ id, copying, navigation }) {
  const t = useT();
  const record = useEvent(id);
  const [source, setSource] = useState(record.data);
  if (!source && record.data) setSource(record.data);
  const title = t(copying ? "schedule.duplicating" : "schedule.edit");
  if (!source)
    return (
      <Screen title={title}>
        <Loaded record={record}>{() => null}</Loaded>
      </Screen>
    );
  return (
    <EventForm
      {...{ title, navigation }}
      {...(copying ? { original: source } : { event: source })}
    />
  );
}

// Params: `id` edits, `copyOf` duplicates, and `slot` {date, time?} or nothing creates.
export function EventFormScreen({ navigation, route }) {
  const t = useT();
  const { id, copyOf, slot } = route.params ?? {};
  return id || copyOf ? (
    <FormFromEvent
      id={id ?? copyOf}
      copying={Boolean(copyOf)}
      navigation={navigation}
    />
  ) : (
    <EventForm title={t("schedule.new")} {...{ navigation, slot }} />
  );
}
