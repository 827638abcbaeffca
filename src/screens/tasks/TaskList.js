import { Fragment, useCallback, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useT } from "../../assets/locales";
import { space } from "../../assets/theme";
import { PagedList } from "../../components/PagedList";
import { StillCard, TaskCard } from "../../components/tasks/TaskCard";
import { Text } from "../../components/Text";
import { useSetTaskStatus } from "../../hooks/tasks/useTaskStatus";
import { useMe } from "../../hooks/useConnection";
import { useToday } from "../../hooks/useNow";
import { usePainted } from "../../hooks/usePainted";
import { usePeople } from "../../hooks/usePeople";
import { usePreferences } from "../../hooks/usePreferences";
import { mayChangeTask, withDueHeadings } from "../../rules/tasks";

const HEADING_COLOURS = { overdue: "danger", today: "accentText" };
const FIRST_ROWS = 8;
const kindOf = ({ heading }) => (heading ? "heading" : "task");

export function TaskList({ list, status, searching, listKey, navigation }) {
  const t = useT();
  const me = useMe();
  const today = useToday();
  const { find } = usePeople();
  const { firstWeekday } = usePreferences();
  const painted = usePainted();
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

  const Task = painted ? TaskCard : StillCard;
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
      <Task
        task={item}
        today={today}
        assigneeName={
          item.assigneeId !== me.id && find(item.assigneeId).displayName
        }
        onOpen={open}
        onStatus={mayChangeTask(me, item) && setStatus}
      />
    );

  // Gestures and list recycling are slow to start, so the first frame shows the top rows without them.
  if (!painted && rows.length > 0)
    return (
      <View style={styles.firstRows}>
        {rows.slice(0, FIRST_ROWS).map((item) => (
          <Fragment key={item.id}>{renderItem({ item })}</Fragment>
        ))}
      </View>
    );
  return (
    <GestureHandlerRootView testID="task-list">
      <PagedList
        key={listKey}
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
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.tiny, paddingLeft: space.tiny },
  firstRows: {
    flex: 1,
    gap: space.small,
    paddingHorizontal: space.gutter,
    paddingTop: space.tiny,
    overflow: "hidden",
  },
});
