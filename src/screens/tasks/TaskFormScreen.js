import { useState } from "react";
import { View } from "react-native";
import { useT } from "../../assets/locales";
import { Card } from "../../components/Card";
import { Chip } from "../../components/Chip";
import { ChoiceField, Field } from "../../components/Field";
import { FormFooter } from "../../components/FormFooter";
import { PeopleSheet } from "../../components/PeopleSheet";
import { Wrap } from "../../components/Row";
import { FormBody, Screen } from "../../components/Screen";
import { Segments } from "../../components/Segments";
import { Loaded } from "../../components/States";
import { TextField } from "../../components/TextField";
import { Avatar } from "../../components/Tile";
import { TimeField } from "../../components/TimeField";
import { addDays } from "../../helpers/japanTime";
import { useTask, useTaskForm } from "../../hooks/tasks/useTask";
import { useToast } from "../../hooks/useFeedback";
import { useToday } from "../../hooks/useNow";
import { usePeople } from "../../hooks/usePeople";
import { TITLE_LIMIT } from "../../rules/fields";
import { DESCRIPTION_LIMIT, TASK_PRIORITIES } from "../../rules/tasks";

function TaskForm({ task, navigation }) {
  const t = useT();
  const toast = useToast();
  const today = useToday();
  const people = usePeople();
  const [choosing, setChoosing] = useState(false);
  const form = useTaskForm(task, ({ id }) => {
    if (navigation.isFocused()) navigation.goBack();
    if (task) return toast(t("tasks.saved"));
    // A new task may belong to none of the lists on screen.
    toast(t("tasks.created"), {
      title: t("tasks.view"),
      onPress: () => navigation.navigate("Task", { id }),
    });
  });
  const assignee = people.find(form.values.assigneeId);
  const quickDates = [
    [t("common.today"), today],
    [t("common.tomorrow"), addDays(today, 1)],
    [t("tasks.inAWeek"), addDays(today, 7)],
    [t("tasks.noDueDate"), null],
  ];

  return (
    <Screen
      title={t(task ? "tasks.edit" : "tasks.new")}
      footer={<FormFooter form={form} />}
    >
      <FormBody>
        <Card padded>
          <TextField
            required
            autoFocus={!task}
            label={t("tasks.fields.title")}
            limit={TITLE_LIMIT}
            {...form.text("title")}
          />
          <View>
            <TimeField
              mode="date"
              label={t("tasks.fields.dueDate")}
              {...form.choice("dueDate")}
            />
            <Wrap>
              {quickDates.map(([title, dueDate]) => (
                <Chip
                  key={title}
                  title={title}
                  chosen={form.values.dueDate === dueDate}
                  onPress={() => form.set({ dueDate })}
                />
              ))}
            </Wrap>
          </View>
          <ChoiceField
            label={t("tasks.fields.assignee")}
            text={assignee.displayName}
            leading={<Avatar person={assignee} size={32} />}
            error={form.errors.assigneeId}
            onPress={() => setChoosing(true)}
          />
          <Field label={t("tasks.fields.priority")}>
            <Segments
              role="radio"
              label={t("tasks.fields.priority")}
              {...form.choice("priority")}
              options={TASK_PRIORITIES.map((value) => ({
                value,
                title: t(`tasks.priorities.${value}`),
              }))}
            />
          </Field>
          <TextField
            multiline
            label={t("tasks.fields.description")}
            limit={DESCRIPTION_LIMIT}
            {...form.text("description")}
          />
        </Card>
      </FormBody>
      <PeopleSheet
        visible={choosing}
        title={t("tasks.fields.assignee")}
        people={people}
        chosenIds={[assignee.id]}
        onClose={() => setChoosing(false)}
        onChoose={([assigneeId]) => {
          form.set({ assigneeId });
          setChoosing(false);
        }}
      />
    </Screen>
  );
}

function EditForm({ id, navigation }) {
  const t = useT();
  const record = useTask(id);
  // Kept once it is there: if the task is deleted meanwhile, what was typed stays on screen.
  const [task, setTask] = useState(record.data);
  if (!task && record.data) setTask(record.data);
  if (task) return <TaskForm task={task} navigation={navigation} />;
  return (
    <Screen title={t("tasks.edit")}>
      <Loaded record={record}>{() => null}</Loaded>
    </Screen>
  );
}

export const TaskFormScreen = ({ navigation, route: { params } }) =>
  params?.id ? (
    <EditForm id={params.id} navigation={navigation} />
  ) : (
    <TaskForm navigation={navigation} />
  );
