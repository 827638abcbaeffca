import { useT } from "../../assets/locales";
import { Button, IconButton } from "../../components/Button";
import { Card } from "../../components/Card";
import { LinkedText } from "../../components/LinkedText";
import { Notice } from "../../components/Notice";
import { StaleNotice } from "../../components/PagedList";
import { Pill } from "../../components/Pill";
import { Wrap } from "../../components/Row";
import { Screen, ScrollBody } from "../../components/Screen";
import { Segments } from "../../components/Segments";
import { Loaded } from "../../components/States";
import { STATUS_LOOKS } from "../../components/tasks/statusLooks";
import { TaskFacts } from "../../components/tasks/TaskFacts";
import { Text } from "../../components/Text";
import { useDeleteTask, useTask } from "../../hooks/tasks/useTask";
import { useSetTaskStatus } from "../../hooks/tasks/useTaskStatus";
import { useMe, useOnline } from "../../hooks/useConnection";
import { useToday } from "../../hooks/useNow";
import { useOpenLink } from "../../hooks/useOpenLink";
import { usePeople } from "../../hooks/usePeople";
import { mayChangeTask, mayDeleteTask, TASK_STATUSES } from "../../rules/tasks";

function Status({ task, changeable, unsent }) {
  const t = useT();
  const online = useOnline();
  const setStatus = useSetTaskStatus();
  if (!changeable)
    return (
      <Wrap>
        <Pill
          tone={STATUS_LOOKS[task.status].tone}
          text={t(`tasks.statuses.${task.status}`)}
        />
        <Text type="meta" color="secondary">
          {t("tasks.readOnly")}
        </Text>
      </Wrap>
    );
  return (
    <>
      <Segments
        role="radio"
        label={t("tasks.fields.status")}
        value={task.status}
        onChange={(status) => setStatus(task, status)}
        options={TASK_STATUSES.map((value) => ({
          value,
          title: t(`tasks.statuses.${value}`),
        }))}
      />
      {unsent && !online && (
        <Notice tone="neutral" icon="time-outline" text={t("tasks.queued")} />
      )}
    </>
  );
}

export function TaskScreen({ navigation, route: { params } }) {
  const t = useT();
  const me = useMe();
  const today = useToday();
  const { find } = usePeople();
  const record = useTask(params.id);
  const openLink = useOpenLink();
  const deletion = useDeleteTask();
  const changeable = record.data && mayChangeTask(me, record.data);
  return (
    <Screen
      title={t("tasks.detail")}
      actions={
        changeable && (
          <IconButton
            icon="create-outline"
            label={t("common.edit")}
            onPress={() => navigation.navigate("TaskForm", { id: params.id })}
          />
        )
      }
    >
      <ScrollBody onRefresh={record.refresh}>
        <Loaded record={record}>
          {(task) => (
            <>
              <StaleNotice error={record.error} onRetry={record.refresh} />
              <Card padded>
                <Text selectable type="large" role="heading" aria-level={2}>
                  {task.title}
                </Text>
                {task.description ? (
                  <LinkedText
                    selectable
                    type="row"
                    text={task.description}
                    onLink={openLink}
                  />
                ) : null}
                <Status {...{ task, changeable }} unsent={record.unsent} />
              </Card>
              <TaskFacts
                task={task}
                today={today}
                assignee={find(task.assigneeId)}
                creator={find(task.createdBy)}
              />
              {mayDeleteTask(me, task) && (
                <Button
                  kind="dangerOutline"
                  icon="trash-outline"
                  title={t("common.delete")}
                  busy={deletion.busy}
                  onPress={() =>
                    deletion.remove(
                      task.id,
                      t("tasks.remove.message", { title: task.title }),
                    )
                  }
                />
              )}
            </>
          )}
        </Loaded>
      </ScrollBody>
    </Screen>
  );
}
