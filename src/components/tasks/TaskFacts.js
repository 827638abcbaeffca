import { useT } from "../../assets/locales";
import { formatDay, formatMoment } from "../../helpers/format";
import { daysBetween, inSameYear } from "../../helpers/japanTime";
import { isOverdue } from "../../rules/tasks";
import { RowGroup } from "../Card";
import { Pill } from "../Pill";
import { Row } from "../Row";
import { Avatar, Tile } from "../Tile";
import { withZone } from "../wording";

const PRIORITY_TONES = { low: "neutral", normal: "blue", high: "danger" };

function TimeLeft({ task, today }) {
  const t = useT();
  if (!task.dueDate || task.status === "done") return null;
  const count = daysBetween(today, task.dueDate);
  if (count === 0) return <Pill tone="accent" text={t("common.today")} />;
  return count < 0 ? (
    <Pill tone="danger" text={t("tasks.daysLate", { count: -count })} />
  ) : (
    <Pill text={t("tasks.daysLeft", { count })} />
  );
}

export function TaskFacts({ task, today, assignee, creator }) {
  const t = useT();
  return (
    <RowGroup>
      <Row
        leading={
          <Tile
            icon="calendar-outline"
            tone={isOverdue(task, today) ? "danger" : "soft"}
          />
        }
        title={
          task.dueDate
            ? formatDay(
                task.dueDate,
                t.language,
                inSameYear(task.dueDate, today) ? "heading" : "full",
              )
            : t("tasks.noDueDate")
        }
        subtitle={t("tasks.fields.dueDate")}
        value={<TimeLeft task={task} today={today} />}
      />
      <Row
        leading={<Avatar person={assignee} />}
        title={assignee.displayName}
        subtitle={t("tasks.fields.assignee")}
      />
      <Row
        leading={
          <Tile icon="flag-outline" tone={PRIORITY_TONES[task.priority]} />
        }
        title={t(`tasks.priorities.${task.priority}`)}
        subtitle={t("tasks.fields.priority")}
      />
      <Row
        leading={<Avatar person={creator} />}
        title={creator.displayName}
        subtitle={t("tasks.fields.creator")}
      />
      <Row
        leading={<Tile icon="time-outline" tone="neutral" />}
        title={withZone(
          t,
          formatMoment(task.updatedAt, t.language, today),
          task.updatedAt,
        )}
        subtitle={t("tasks.fields.updatedAt")}
      />
    </RowGroup>
  );
}
