import { memo, useCallback } from "react";
import { useT } from "../../assets/locales";
import { Card } from "../Card";
import { STATUS_LOOKS, STATUS_MOVES } from "./statusLooks";
import { RowSwipe } from "./RowSwipe";
import { TaskRow } from "./TaskRow";

const ignore = () => {};

export const StillCard = (props) => (
  <Card>
    <TaskRow {...props} />
  </Card>
);

export const TaskCard = memo(function TaskCard(props) {
  const { task, onStatus } = props;
  const t = useT();
  const { main, other } = STATUS_MOVES[task.status];
  const moveTo = (status) => ({
    ...STATUS_LOOKS[status],
    value: status,
    title: t(`tasks.statuses.${status}`),
  });
  const onSwipe = useCallback(
    (status) => onStatus(task, status),
    [onStatus, task],
  );
  return (
    <RowSwipe
      id={task.id}
      enabled={Boolean(onStatus)}
      right={moveTo(main)}
      left={moveTo(other)}
      onSwipe={onSwipe}
    >
      {(moving) => (
        <StillCard
          {...props}
          {...(moving && { onOpen: ignore, onStatus: ignore })}
        />
      )}
    </RowSwipe>
  );
});
