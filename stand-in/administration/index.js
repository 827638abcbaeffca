import { demo } from "./demo.js";
import { departmentRoutes } from "./departments.js";
import { logRoutes } from "./log.js";
import { userRoutes } from "./users.js";

export default {
  name: "administration",
  migrations: [
    `CREATE INDEX usersOfDepartment ON users (departmentId, active);
     CREATE INDEX departmentsOfParent ON departments (parentId);`,
  ],
  demo,
  routes: [...userRoutes, ...departmentRoutes, ...logRoutes].map((route) => ({
    ...route,
    access: "admin",
  })),
};
