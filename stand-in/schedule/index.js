import { demo } from "./demo.js";
import { eventRoutes, todaysEvents } from "./events.js";
import { seed } from "./seed.js";
import { currentAndNextShift, shiftRoutes } from "./shifts.js";

export default {
  name: "schedule",
  migrations: [
    `CREATE TABLE events (id TEXT PRIMARY KEY, title TEXT NOT NULL, startAt TEXT NOT NULL, endAt TEXT NOT NULL,
       allDay BOOLEAN NOT NULL, attendeeIds JSON TEXT NOT NULL, place TEXT, createdBy TEXT NOT NULL);
     CREATE INDEX eventsByEnd ON events (endAt, startAt);
     CREATE TABLE shifts (id TEXT PRIMARY KEY, userId TEXT NOT NULL, date TEXT NOT NULL,
       startTime TEXT NOT NULL, endTime TEXT NOT NULL, note TEXT);
     CREATE INDEX shiftsOfUser ON shifts (userId, date, startTime);`,
  ],
  seed,
  demo,
  dashboard: (context) => ({
    events: todaysEvents(context),
    shifts: currentAndNextShift(context),
  }),
  routes: [...eventRoutes, ...shiftRoutes],
};
