import { EventFormScreen } from "../../screens/schedule/EventFormScreen";
import { EventScreen } from "../../screens/schedule/EventScreen";
import { WorkScheduleScreen } from "../../screens/schedule/WorkScheduleScreen";

export default {
  Event: () => EventScreen,
  EventForm: () => EventFormScreen,
  WorkSchedule: () => WorkScheduleScreen,
};
