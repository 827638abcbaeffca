import { useCallback, useMemo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useT } from "../../assets/locales";
import { size } from "../../assets/theme";
import { IconButton } from "../../components/Button";
import { CalendarHead } from "../../components/schedule/CalendarHead";
import { gridMetrics } from "../../components/schedule/gridMetrics";
import { GridStatus } from "../../components/schedule/GridStatus";
import { Stepper } from "../../components/schedule/Stepper";
import { TimeGrid } from "../../components/schedule/TimeGrid";
import { Screen } from "../../components/Screen";
import {
  deviceIsInJapanTime,
  japanDate,
  startOfWeek,
} from "../../helpers/japanTime";
import {
  usePrefetchedNeighbours,
  useScheduleChoices,
  useWeek,
} from "../../hooks/schedule/useCalendar";
import { useChosenDate } from "../../hooks/schedule/useChosenDate";
import { useMe } from "../../hooks/useConnection";
import { useMinute } from "../../hooks/useNow";
import { EventsSheet } from "./EventsSheet";
import { MonthSheet } from "./MonthSheet";
import { Pages } from "./Pages";
import { ViewChoices } from "./ViewChoices";

export function ScheduleScreen({ navigation }) {
  const t = useT();
  const me = useMe();
  const now = useMinute();
  const today = japanDate(now);
  const { view, scope, firstWeekday, setView } = useScheduleChoices();
  const { date, returns, goTo, goToToday, move } = useChosenDate(today);
  const week = useWeek(startOfWeek(date, firstWeekday), date, scope);
  usePrefetchedNeighbours(date, firstWeekday);
  const [choosingDate, setChoosingDate] = useState(false);
  const [bundle, setBundle] = useState(null);

  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const width = measuredWidth || Math.min(windowWidth, size.column);
  const metrics = useMemo(
    () => gridMetrics(view, width, fontScale),
    [view, width, fontScale],
  );
  const { compact } = metrics;
  const days = week.days.filter((day) => compact || day.date === date);
  const step = (direction) => move(direction * (compact ? 7 : 1));

  const openEvents = useCallback(
    (events, day) =>
      events.length === 1
        ? navigation.navigate("Event", { id: events[0].id })
        : setBundle({ events, date: day }),
    [navigation],
  );
  const create = useCallback(
    (slot) => navigation.navigate("EventForm", { slot }),
    [navigation],
  );

  return (
    <Screen
      tab
      plain
      title={t("schedule.title")}
      actions={
        <IconButton
          icon="add-circle"
          color="accentText"
          label={t("schedule.new")}
          onPress={() => create({ date })}
        />
      }
    >
      <GestureHandlerRootView
        style={styles.body}
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 && setMeasuredWidth(layout.width)
        }
      >
        <Stepper
          date={date}
          unit={view}
          home={t("common.today")}
          onHome={goToToday}
          onStep={step}
          onChoose={() => setChoosingDate(true)}
        />
        <ViewChoices />
        <CalendarHead
          {...{ days, date, today, me, compact }}
          week={week.days}
          onStepWeek={(direction) => move(direction * 7)}
          onOpen={openEvents}
          onDay={(day) => {
            goTo(day);
            if (compact) setView("day");
          }}
        />
        <View style={styles.body}>
          <TimeGrid
            {...{ days, now, metrics }}
            anchor={[returns, compact || [date, week.loaded]].join()}
            onStep={step}
            onRefresh={week.refresh}
          >
            <Pages
              key={view}
              {...{ date, firstWeekday, scope, me, metrics }}
              onOpen={openEvents}
              onSlot={create}
            />
          </TimeGrid>
          <GridStatus
            week={week}
            empty={days.every(({ events }) => events.length === 0)}
            zone={!deviceIsInJapanTime(now) && t("common.japanTime")}
          />
        </View>
      </GestureHandlerRootView>
      <MonthSheet
        {...{ date, today }}
        visible={choosingDate}
        onClose={() => setChoosingDate(false)}
        onChoose={(day) => {
          goTo(day);
          setChoosingDate(false);
        }}
      />
      {bundle && (
        <EventsSheet
          {...bundle}
          me={me}
          onAnswer={(event) => {
            setBundle(null);
            if (event) openEvents([event]);
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
