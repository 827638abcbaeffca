import { addDays, japanDate, startOfWeek } from "../../helpers/japanTime.js";
import { shiftsQuery, weekQuery } from "./queries.js";

const FIRST_WEEKDAYS = [0, 1];

export default {
  name: "schedule",
  prefetch(connection, client) {
    const today = japanDate(connection.device.clock.now());
    const weeks = [today, addDays(today, 7)].flatMap((date) =>
      FIRST_WEEKDAYS.map((first) => startOfWeek(date, first)),
    );
    return Promise.all(
      [
        ...weeks.map((week) => weekQuery(connection, week)),
        ...[today, addDays(today, 7)].map((date) =>
          shiftsQuery(connection, date),
        ),
      ].map((query) => client.prefetchQuery(query)),
    );
  },
};
