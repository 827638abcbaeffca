import { TaskFormScreen } from "../../screens/tasks/TaskFormScreen";
import { TaskScreen } from "../../screens/tasks/TaskScreen";
import { TasksScreen } from "../../screens/tasks/TasksScreen";

export default {
  Tasks: () => TasksScreen,
  Task: () => TaskScreen,
  TaskForm: () => TaskFormScreen,
};
