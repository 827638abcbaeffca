import { StyleSheet } from "react-native";
import { useT } from "../../assets/locales";
import { space } from "../../assets/theme";
import { formatDay, formatNearbyDay } from "../../helpers/format";
import { IconButton } from "../Button";
import { Pill } from "../Pill";
import { Row, Wrap } from "../Row";
import { Text } from "../Text";

export function DueDate({ task: { dueDate, status }, today }) {
  const t = useT();
  if (!dueDate)
    return (
      <Text type="meta" color="secondary">
        {t("tasks.noDueDate")}
      </Text>
    );
  if (dueDate < today && status !== "done")
    return (
      <Text type="tag" color="danger">
        {t("tasks.overdue", { date: formatDay(dueDate, t.language) })}
      </Text>
    );
  return (
    <Text
      type="meta"
      bold={dueDate === today}
      color={dueDate === today ? "accentText" : "secondary"}
    >
      {formatNearbyDay(dueDate, t.language, today)}
    </Text>
  );
}

export function TaskRow({ task, today, assignee, onOpen, onStatus }) {
  const t = useT();
  const done = task.status === "done";
  return (
    <Row
      title={task.title}
      color={done ? "secondary" : undefined}
      onPress={() => onOpen(task)}
      before={
        <IconButton
          icon={done ? "checkmark-circle" : "ellipse-outline"}
          color={done ? "accent" : "strongBorder"}
          label={t(done ? "tasks.reopen" : "tasks.markDone", {
            title: task.title,
          })}
          onPress={() => onStatus(task, done ? "todo" : "done")}
          style={styles.check}
        />
      }
    >
      <Wrap>
        <DueDate task={task} today={today} />
        {assignee && (
          <Text type="meta" color="secondary">
            {assignee.displayName}
          </Text>
        )}
        {task.priority === "high" && !done && (
          <Pill tone="danger" text={t("tasks.highPriority")} />
        )}
      </Wrap>
    </Row>
  );
}

const styles = StyleSheet.create({ check: { marginLeft: space.small } });
