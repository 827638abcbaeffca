import { useCallback, useMemo, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useT } from "../../assets/locales";
import { space } from "../../assets/theme";
import { Chip } from "../../components/Chip";
import { Notice } from "../../components/Notice";
import { ListControls, PagedList } from "../../components/PagedList";
import { Screen } from "../../components/Screen";
import { Segments } from "../../components/Segments";
import { TaskCard } from "../../components/tasks/TaskCard";
import { Text } from "../../components/Text";
import { SearchField } from "../../components/TextField";
import { useTaskLists } from "../../hooks/tasks/useTaskLists";
import { useSetTaskStatus } from "../../hooks/tasks/useTaskStatus";
import { useMe } from "../../hooks/useConnection";
import { useToday } from "../../hooks/useNow";
import { usePeople } from "../../hooks/usePeople";
import { usePreferences } from "../../hooks/usePreferences";
import {
  mayChangeTask,
  TASK_SCOPES,
  TASK_STATUSES,
  withDueHeadings,
} from "../../rules/tasks";

const HEADING_COLOURS = { overdue: "danger", today: "accentText" };
const kindOf = ({ heading }) => (heading ? "heading" : "task");

function TaskList({ list, status, searching, navigation }) {
  const t = useT();
  const me = useMe();
  const today = useToday();
  const { find } = usePeople();
  const { firstWeekday } = usePreferences();
  const setStatus = useSetTaskStatus();
  const open = useCallback(
    ({ id }) => navigation.navigate("Task", { id }),
    [navigation],
  );
  const rows = useMemo(
    () =>
      status === "done"
        ? list.items
        : withDueHeadings(list.items, today, firstWeekday),
    [list.items, status, today, firstWeekday],
  );

  const renderItem = ({ item }) =>
    item.heading ? (
      <Text
        type="label"
        role="heading"
        aria-level={2}
        color={HEADING_COLOURS[item.heading] ?? "secondary"}
        style={styles.heading}
      >
        {t(`tasks.groups.${item.heading}`)}
      </Text>
    ) : (
      <TaskCard
        task={item}
        today={today}
        assigneeName={
          item.assigneeId !== me.id && find(item.assigneeId).displayName
        }
        onOpen={open}
        onStatus={mayChangeTask(me, item) && setStatus}
      />
    );

  return (
    <PagedList
      cards
      floatingButton
      list={list}
      items={rows}
      searching={searching}
      getItemType={kindOf}
      renderItem={renderItem}
      empty={{
        icon: "checkbox-outline",
        title: t(`tasks.empty.${status}.title`),
        message: t(`tasks.empty.${status}.message`),
      }}
    />
  );
}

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
      <GestureHandlerRootView>
        <TaskList
          key={`${status} ${scope} ${q}`}
          searching={Boolean(q)}
          {...{ list, status, navigation }}
        />
      </GestureHandlerRootView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scopes: { marginVertical: -space.tiny, marginHorizontal: -space.gutter },
  chips: { gap: space.small, paddingHorizontal: space.gutter },
  heading: { paddingTop: space.tiny, paddingLeft: space.tiny },
});
