import { TaskFormScreen } from "../../screens/tasks/TaskFormScreen";
import { TasksScreen } from "../../screens/tasks/TasksScreen";

export default { Tasks: () => TasksScreen, TaskForm: () => TaskFormScreen };
