import { DepartmentsScreen } from "../../screens/administration/DepartmentsScreen";
import { OperationLogScreen } from "../../screens/administration/OperationLogScreen";
import { UsersScreen } from "../../screens/administration/UsersScreen";

export default {
  Users: () => UsersScreen,
  Departments: () => DepartmentsScreen,
  OperationLog: () => OperationLogScreen,
};
