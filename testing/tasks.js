import { STATUS_CHANGE } from "../src/libs/tasks/statusChanges.js";

export const queueStatus = (connection, task, status) =>
  connection.outbox.add(STATUS_CHANGE, { task, status });

export const isDrained = (connection) =>
  connection.outbox.entries().every(({ state }) => state !== "waiting");

export const loggedUpdates = (standIn, code) =>
  standIn.service.directory
    .find(code)
    .db.all(
      "SELECT targetId FROM operationLogs WHERE action = 'update' ORDER BY rowid",
    )
    .map(({ targetId }) => targetId);
