import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useT } from "../../assets/locales";
import { size, space } from "../../assets/theme";
import { Card, RowGroup } from "../../components/Card";
import { StaleNotice } from "../../components/PagedList";
import { RosterDay } from "../../components/schedule/RosterDay";
import { Stepper } from "../../components/schedule/Stepper";
import { Screen, ScrollBody } from "../../components/Screen";
import { EmptyState, Loaded } from "../../components/States";
import { Text } from "../../components/Text";
import {
  addMonths,
  deviceIsInJapanTime,
  japanDate,
  startOfMonth,
} from "../../helpers/japanTime";
import { useRoster } from "../../hooks/schedule/useCalendar";
import { useMinute } from "../../hooks/useNow";
import { rosterFigures } from "../../rules/calendar";

const ROOM_ABOVE_TODAY = size.control * 5;

function Roster({ days, today, note, roster: { error, refresh } }) {
  const t = useT();
  const scroller = useRef(null);
  const revealed = useRef(false);

  function revealToday({ nativeEvent: { layout } }) {
    if (!revealed.current)
      scroller.current.scrollTo({
        y: Math.max(0, layout.y - ROOM_ABOVE_TODAY),
        animated: false,
      });
    revealed.current = true;
  }

  return (
    <ScrollBody ref={scroller} tabIndex={0} onRefresh={refresh}>
      <StaleNotice error={error} onRetry={refresh} />
      {days.some(({ shifts }) => shifts.length > 0) ? (
        <>
          <Card style={styles.figures}>
            {Object.entries(rosterFigures(days)).map(([name, count]) => (
              <View accessible key={name} style={styles.figure}>
                <Text type="large">{count}</Text>
                <Text type="meta" color="secondary" center>
                  {t(`schedule.roster.${name}`)}
                </Text>
              </View>
            ))}
          </Card>
          {note && (
            <Text type="meta" color="secondary" center>
              {note}
            </Text>
          )}
          <RowGroup inset={false}>
            {days.map((day) => (
              <RosterDay
                key={day.date}
                {...{ day, today }}
                onLayout={day.date === today ? revealToday : undefined}
              />
            ))}
          </RowGroup>
        </>
      ) : (
        <EmptyState
          icon="time-outline"
          title={t("schedule.roster.empty.title")}
          message={t("schedule.roster.empty.message")}
        />
      )}
    </ScrollBody>
  );
}

export function WorkScheduleScreen() {
  const t = useT();
  const now = useMinute();
  const today = japanDate(now);
  const [month, setMonth] = useState(startOfMonth(today));
  const roster = useRoster(month);
  return (
    <Screen title={t("schedule.roster.title")}>
      <Stepper
        date={month}
        unit="month"
        home={t("schedule.roster.thisMonth")}
        onHome={() => setMonth(startOfMonth(today))}
        onStep={(step) => setMonth(addMonths(month, step))}
      />
      <Loaded record={roster}>
        {(days) => (
          <Roster
            key={month}
            {...{ days, today, roster }}
            note={!deviceIsInJapanTime(now) && t("schedule.inJapanTime")}
          />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: space.small,
    padding: space.medium,
  },
  figure: { flexGrow: 1, minWidth: "28%", alignItems: "center" },
});
