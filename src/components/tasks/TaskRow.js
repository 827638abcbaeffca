import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useT } from "../../assets/locales";
import { size, space } from "../../assets/theme";
import { formatDay, formatNearbyDay } from "../../helpers/format";
import { inSameYear } from "../../helpers/japanTime";
import { isOverdue } from "../../rules/tasks";
import { IconButton } from "../Button";
import { Icon } from "../Icon";
import { Pill } from "../Pill";
import { Row, Wrap } from "../Row";
import { Text } from "../Text";
import { STATUS_LOOKS, STATUS_MOVES } from "./statusLooks";

function DueDate({ task, today }) {
  const t = useT();
  const style = inSameYear(task.dueDate, today) ? "compact" : "numeric";
  if (isOverdue(task, today))
    return (
      <Text type="tag" color="danger">
        {t("tasks.overdue", {
          date: formatDay(task.dueDate, t.language, style),
        })}
      </Text>
    );
  const urgent = task.dueDate === today && task.status !== "done";
  return (
    <Text type="meta" bold={urgent} color={urgent ? "accentText" : "secondary"}>
      {formatNearbyDay(task.dueDate, t.language, today)}
    </Text>
  );
}

// Without `onStatus` the task is someone else's. A `mixed` list has tasks of several statuses, and only the tick.
export const TaskRow = memo(function TaskRow({
  task,
  today,
  assigneeName,
  mixed,
  onOpen,
  onStatus,
}) {
  const t = useT();
  const done = task.status === "done";
  const { main, other } = STATUS_MOVES[task.status];
  const moveTo = (status) => ({
    label: t(`tasks.moveTo.${status}`, { title: task.title }),
    firstTapOnly: true,
    onPress: () => onStatus(task, status),
  });
  const tick = onStatus ? (
    <IconButton
      icon={done ? "checkmark-circle" : "ellipse-outline"}
      color={done ? "accent" : "strongBorder"}
      style={styles.tick}
      {...moveTo(main)}
    />
  ) : (
    <View style={[styles.tick, styles.locked]}>
      <Icon name="lock-closed-outline" size={18} color="strongBorder" />
    </View>
  );
  const details = [
    task.dueDate && <DueDate key="due" task={task} today={today} />,
    assigneeName && (
      <Text key="assignee" type="meta" color="secondary">
        {assigneeName}
      </Text>
    ),
    mixed && task.status === "doing" && (
      <Pill key="doing" tone="blue" text={t("tasks.statuses.doing")} />
    ),
    task.priority === "high" && !done && (
      <Pill key="high" tone="danger" text={t("tasks.highPriority")} />
    ),
  ].filter(Boolean);
  return (
    <Row
      title={task.title}
      color={done ? "secondary" : undefined}
      onPress={() => onOpen(task)}
      before={tick}
      after={
        onStatus &&
        !mixed && (
          <IconButton
            icon={STATUS_LOOKS[other].icon}
            color="strongBorder"
            style={styles.second}
            {...moveTo(other)}
          />
        )
      }
    >
      {details.length > 0 && <Wrap>{details}</Wrap>}
    </Row>
  );
});

const styles = StyleSheet.create({
  tick: { marginLeft: space.small },
  locked: { width: size.target, alignItems: "center" },
  second: { marginRight: space.tiny },
});
