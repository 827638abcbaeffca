import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useT } from "../../assets/locales";
import { space } from "../../assets/theme";
import { Chip } from "../../components/Chip";
import { Notice } from "../../components/Notice";
import { ListControls } from "../../components/PagedList";
import { Screen } from "../../components/Screen";
import { Segments } from "../../components/Segments";
import { SearchField } from "../../components/TextField";
import { useTaskLists } from "../../hooks/tasks/useTaskLists";
import { TASK_SCOPES, TASK_STATUSES } from "../../rules/tasks";
import { TaskList } from "./TaskList";

export function TasksScreen({ navigation }) {
  const t = useT();
  const [status, setStatus] = useState("todo");
  const [scope, setScope] = useState("mine");
  const [q, setQ] = useState("");
  const lists = useTaskLists(scope, q);
  const list = lists[status];
  return (
    <Screen
      title={t("tasks.title")}
      floatingButton={{
        title: t("tasks.new"),
        onPress: () => navigation.navigate("TaskForm"),
      }}
    >
      <ListControls>
        <SearchField onSearch={setQ} />
        <Segments
          label={t("tasks.fields.status")}
          value={status}
          onChange={setStatus}
          options={TASK_STATUSES.map((value) => ({
            value,
            title: t(`tasks.statuses.${value}`),
            count: lists[value].total,
          }))}
        />
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scopes}
          contentContainerStyle={styles.chips}
        >
          {TASK_SCOPES.map((value) => (
            <Chip
              key={value}
              title={t(`tasks.scopes.${value}`)}
              chosen={value === scope}
              onPress={() => setScope(value)}
            />
          ))}
        </ScrollView>
        {list.partial && list.error && (
          <Notice tone="warning" text={t("tasks.onlySaved")} />
        )}
      </ListControls>
      <TaskList
        listKey={`${status} ${scope} ${q}`}
        searching={Boolean(q)}
        {...{ list, status, navigation }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  scopes: { marginVertical: -space.tiny, marginHorizontal: -space.gutter },
  chips: { gap: space.small, paddingHorizontal: space.gutter },
});
