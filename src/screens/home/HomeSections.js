import { useCallback } from "react";
import { useT } from "../../assets/locales";
import { ApplicationRow } from "../../components/approvals/ApplicationRow";
import { Preview } from "../../components/home/Preview";
import { EventRow } from "../../components/schedule/EventRow";
import { TaskRow } from "../../components/tasks/TaskRow";
import { useSetTaskStatus } from "../../hooks/tasks/useTaskStatus";
import { usePeople } from "../../hooks/usePeople";
import { eventsWorthShowing, progressOf } from "../../rules/home";

const ROWS = { events: 4, tasks: 6, approvals: 3 };
const EVENT_TONES = {
  allDay: "blue",
  ahead: "blue",
  underWay: "accent",
  over: "neutral",
};

export function TodaysEvents({ events, now, today, navigation, onSeeAll }) {
  const t = useT();
  const rows = eventsWorthShowing(events.items, now, ROWS.events).map(
    (event) => {
      const progress = progressOf(event, now);
      return (
        <EventRow
          key={event.id}
          event={event}
          date={today}
          tone={EVENT_TONES[progress]}
          badge={progress === "underWay" && t("home.underWay")}
          onOpen={({ id }) => navigation.navigate("Event", { id })}
        />
      );
    },
  );
  return (
    <Preview
      title={t("home.events.name")}
      total={events.total}
      empty={{
        icon: "calendar-clear-outline",
        text: t(events.unsure ? "home.events.unsure" : "home.events.none"),
      }}
      {...{ rows, onSeeAll }}
    />
  );
}

export function OpenTasks({ tasks, today, navigation, onSeeAll }) {
  const t = useT();
  const onStatus = useSetTaskStatus();
  const onOpen = useCallback(
    ({ id }) => navigation.navigate("Task", { id }),
    [navigation],
  );
  return (
    <Preview
      title={t("home.tasks.name")}
      total={tasks.total}
      empty={{ icon: "checkmark-done", text: t("home.tasks.none") }}
      onSeeAll={onSeeAll}
      rows={tasks.items.slice(0, ROWS.tasks).map((task) => (
        <TaskRow mixed key={task.id} {...{ task, today, onOpen, onStatus }} />
      ))}
    />
  );
}

export function WaitingApprovals({ approvals, today, navigation, onSeeAll }) {
  const t = useT();
  const { find } = usePeople();
  return (
    <Preview
      title={t("home.approvals.name")}
      total={approvals.total}
      onSeeAll={onSeeAll}
      rows={approvals.items.slice(0, ROWS.approvals).map((application) => (
        <ApplicationRow
          key={application.id}
          application={application}
          applicant={find(application.applicantId)}
          today={today}
          onOpen={({ id }) => navigation.navigate("Application", { id })}
        />
      ))}
    />
  );
}
