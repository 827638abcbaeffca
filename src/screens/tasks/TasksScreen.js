import { useState } from "react";
import { useT } from "../../assets/locales";
import { Card } from "../../components/Card";
import { ListControls, PagedList } from "../../components/PagedList";
import { Screen } from "../../components/Screen";
import { Segments } from "../../components/Segments";
import { TaskRow } from "../../components/tasks/TaskRow";
import { useSetTaskStatus, useTaskList } from "../../hooks/tasks/useTasks";
import { useToday } from "../../hooks/useNow";
import { TASK_STATUSES } from "../../rules/tasks";

export function TasksScreen({ navigation }) {
  const t = useT();
  const today = useToday();
  const [status, setStatus] = useState("todo");
  const list = useTaskList({ status, scope: "mine" });
  const onStatus = useSetTaskStatus();
  return (
    <Screen
      title={t("tasks.title")}
      floatingButton={{
        title: t("tasks.new"),
        onPress: () => navigation.navigate("TaskForm"),
      }}
    >
      <ListControls>
        <Segments
          value={status}
          onChange={setStatus}
          options={TASK_STATUSES.map((value) => ({
            value,
            title: t(`tasks.statuses.${value}`),
          }))}
        />
      </ListControls>
      <PagedList
        cards
        floatingButton
        list={list}
        empty={{
          icon: "checkbox-outline",
          title: t("tasks.empty.title"),
          message: t("tasks.empty.message"),
        }}
        renderItem={({ item }) => (
          <Card>
            <TaskRow
              task={item}
              today={today}
              onStatus={onStatus}
              onOpen={({ id }) => navigation.navigate("Task", { id })}
            />
          </Card>
        )}
      />
    </Screen>
  );
}
