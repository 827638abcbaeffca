import { useScrollToTop } from "@react-navigation/native";
import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import { useT } from "../../assets/locales";
import { LARGEST_BAR_TEXT, space } from "../../assets/theme";
import { IconButton } from "../../components/Button";
import { Hero } from "../../components/Hero";
import { Figures } from "../../components/home/Figures";
import { Invitation } from "../../components/home/Invitation";
import { ShiftPanel } from "../../components/home/ShiftPanel";
import { StaleNotice } from "../../components/PagedList";
import { Screen, ScrollBody } from "../../components/Screen";
import { Loaded } from "../../components/States";
import { Text } from "../../components/Text";
import { formatDay, formatTime } from "../../helpers/format";
import { deviceIsInJapanTime, japanDate } from "../../helpers/japanTime";
import { useHome } from "../../hooks/home/useHome";
import { useMe } from "../../hooks/useConnection";
import { useMinute } from "../../hooks/useNow";
import { usePainted } from "../../hooks/usePainted";
import { partOfDay } from "../../rules/home";
import { upcomingShifts } from "../../rules/shifts";
import { OpenTasks, TodaysEvents, WaitingApprovals } from "./HomeSections";

const EVENTS_THAT_FILL_A_SCREEN = 4;
const FIGURES = {
  notifications: { icon: "notifications-outline", tone: "soft" },
  events: { icon: "calendar-outline", tone: "blue" },
  tasks: { icon: "checkbox-outline", tone: "success" },
  approvals: { icon: "document-text-outline", tone: "warning" },
};

function Greeting({ shifts = [], now, today, navigation }) {
  const t = useT();
  const me = useMe();
  const [next] = upcomingShifts(shifts, now);
  return (
    <Hero
      action={{
        title: t("tasks.new"),
        onPress: () => navigation.navigate("TaskForm"),
      }}
    >
      <Text type="label" color="onFill">
        {formatDay(today, t.language, "heading")}
        {!deviceIsInJapanTime(now) &&
          ` ${formatTime(now)} ${t("common.japanTime")}`}
      </Text>
      <Text
        type="large"
        color="onFill"
        maxFontSizeMultiplier={LARGEST_BAR_TEXT}
      >
        {t(`home.greeting.${partOfDay(now)}`, { name: me.displayName })}
      </Text>
      {next && (
        <ShiftPanel
          {...{ ...next, now, today }}
          onPress={() => navigation.navigate("WorkSchedule")}
        />
      )}
    </Hero>
  );
}

function Sections({ home: { events, tasks, approvals }, open, ...day }) {
  // The first paint does not wait for what starts below the fold.
  const painted = usePainted();
  const tasksInSight = events.items.length < EVENTS_THAT_FILL_A_SCREEN;
  const { navigation } = day;
  if (events.total + tasks.total + approvals.total === 0 && !events.unsure)
    return (
      <Invitation
        onNewTask={() => navigation.navigate("TaskForm")}
        onNewEvent={() => navigation.navigate("EventForm")}
      />
    );
  return (
    <>
      <TodaysEvents {...day} events={events} onSeeAll={open.events} />
      {(painted || tasksInSight) && (
        <OpenTasks {...day} tasks={tasks} onSeeAll={open.tasks} />
      )}
      {painted && approvals.total > 0 && (
        <WaitingApprovals
          {...day}
          approvals={approvals}
          onSeeAll={open.approvals}
        />
      )}
    </>
  );
}

export function HomeScreen({ navigation }) {
  const t = useT();
  const now = useMinute();
  const today = japanDate(now);
  const record = useHome(today, now);
  const scroller = useRef(null);
  useScrollToTop(scroller);

  const { data } = record;
  const day = { now, today, navigation };
  const open = {
    notifications: () => navigation.navigate("Notifications"),
    events: () => navigation.navigate("Schedule", { date: today }),
    tasks: () => navigation.navigate("Tasks"),
    approvals: () => navigation.navigate("Approvals", { show: "toApprove" }),
  };
  const counts = {
    notifications: data?.unreadNotifications,
    events: data?.events.unsure ? undefined : data?.events.total,
    tasks: data?.tasks.total,
    approvals: data?.approvals.total,
  };
  const figures = Object.entries(FIGURES).map(([kind, look]) => ({
    ...look,
    name: t(`home.${kind}.name`),
    title: t(`home.${kind}.short`),
    count: counts[kind],
    onPress: open[kind],
  }));

  return (
    <Screen
      tab
      title={t("home.title")}
      actions={
        <IconButton
          icon="notifications-outline"
          label={t("home.bell")}
          count={counts.notifications}
          onPress={open.notifications}
        />
      }
    >
      <ScrollBody flush ref={scroller} onRefresh={record.refresh}>
        <Greeting {...day} shifts={data?.shifts.items} />
        <View style={styles.sections}>
          <Figures figures={figures} />
          {data && (
            <StaleNotice error={record.error} onRetry={record.refresh} />
          )}
          <Loaded record={record}>
            {(home) => <Sections {...day} home={home} open={open} />}
          </Loaded>
        </View>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { padding: space.gutter, paddingBottom: 0, gap: space.medium },
});
