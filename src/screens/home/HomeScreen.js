import { StyleSheet, View } from "react-native";
import { useT } from "../../assets/locales";
import { space } from "../../assets/theme";
import { RowGroup, Section } from "../../components/Card";
import { Hero } from "../../components/Hero";
import { Row } from "../../components/Row";
import { Screen, ScrollBody } from "../../components/Screen";
import { Loaded } from "../../components/States";
import { TaskRow } from "../../components/tasks/TaskRow";
import { Text } from "../../components/Text";
import { formatDay } from "../../helpers/format";
import { inJapan } from "../../helpers/japanTime";
import { useDashboard } from "../../hooks/home/useDashboard";
import { useHomeTasks } from "../../hooks/home/useHomeTasks";
import { useSetTaskStatus } from "../../hooks/tasks/useTaskStatus";
import { useMe } from "../../hooks/useConnection";
import { useMinute, useToday } from "../../hooks/useNow";

function partOfDay(now) {
  const hour = inJapan(now).hour();
  if (hour < 4 || hour >= 17) return "evening";
  return hour < 11 ? "morning" : "day";
}

function OpenTasks({ preview, today, navigation }) {
  const t = useT();
  const { items } = useHomeTasks(preview, today);
  const setStatus = useSetTaskStatus();
  return (
    <Section
      title={t("home.openTasks")}
      action={{
        title: t("common.seeAll"),
        onPress: () => navigation.navigate("Tasks"),
      }}
    >
      <RowGroup inset={false}>
        {items.length === 0 && (
          <Row color="secondary" title={t("home.noTasks")} />
        )}
        {items.map((task) => (
          <TaskRow
            mixed
            key={task.id}
            task={task}
            today={today}
            onStatus={setStatus}
            onOpen={({ id }) => navigation.navigate("Task", { id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function HomeScreen({ navigation }) {
  const t = useT();
  const me = useMe();
  const now = useMinute();
  const today = useToday();
  const dashboard = useDashboard();
  return (
    <Screen tab title={t("home.title")}>
      <ScrollBody flush onRefresh={dashboard.refresh}>
        <Hero
          action={{
            title: t("tasks.new"),
            onPress: () => navigation.navigate("TaskForm"),
          }}
        >
          <Text type="label" color="onFill">
            {formatDay(today, t.language, "heading")}
          </Text>
          <Text type="large" color="onFill">
            {t(`home.greeting.${partOfDay(now)}`, { name: me.displayName })}
          </Text>
        </Hero>
        <View style={styles.sections}>
          <Loaded record={dashboard}>
            {({ tasks }) => (
              <OpenTasks
                preview={tasks}
                today={today}
                navigation={navigation}
              />
            )}
          </Loaded>
        </View>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { padding: space.gutter, gap: space.section },
});
