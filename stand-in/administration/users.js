import * as v from "valibot";
import {
  managedUserRecord,
  mayDeactivate,
  userChanges,
  userDetailRecord,
} from "../../src/rules/administration.js";
import { id } from "../../src/rules/fields.js";
import { countWaitingOn } from "../approvals/waiting.js";
import { found, Refusal } from "../core/refusal.js";
import { endSessions } from "../sessions/tokens.js";
import { branchOf } from "./departments.js";

const COLUMNS =
  "users.id, email, displayName, role, departmentId, departments.name AS departmentName, active";
const USERS = "users LEFT JOIN departments ON departments.id = departmentId";

const detailOf = ({ db, tenant, params }) => ({
  ...found(
    db.get(`SELECT ${COLUMNS} FROM ${USERS} WHERE users.id = :id`, params),
  ),
  locationCode: tenant.code,
  waitingApplications: countWaitingOn(db, params.id),
});

function setActive(context) {
  const { db, service, tenant, user: me, params, body } = context;
  const user = found(db.find("users", params.id));
  if (!body.active && !mayDeactivate(me, user))
    throw new Refusal(403, "own_account");
  db.update("users", user.id, body);
  if (!body.active)
    endSessions(service, tenant, "account_inactive", { userId: user.id });
  context.changed("user", user.id);
  return detailOf(context);
}

export const userRoutes = [
  {
    method: "GET",
    path: "/users",
    summary: "Users by department, searched by name, email and department",
    query: { departmentId: v.optional(id) },
    reply: managedUserRecord,
    list: ({ tenant, query: { departmentId } }) => ({
      select: COLUMNS,
      from: USERS,
      where: [departmentId && `departmentId IN (${branchOf(":departmentId")})`],
      values: { departmentId },
      search:
        "concat_ws(' ', users.searchKey, lower(email), departments.searchKey)",
      orderBy: ["coalesce(departments.rowid, 1e15)", "users.rowid"],
      present: (user) => ({ ...user, locationCode: tenant.code }),
    }),
  },
  {
    method: "GET",
    path: "/users/:id",
    summary: "One user, with the number of applications that wait on them",
    reply: userDetailRecord,
    handle: detailOf,
  },
  {
    method: "PATCH",
    path: "/users/:id",
    summary: "Deactivate a user, which ends their sessions, or reactivate one",
    body: userChanges,
    reply: userDetailRecord,
    log: ({ active }) => ({
      action: active ? "reactivate" : "deactivate",
      targetType: "user",
      named: "displayName",
    }),
    handle: setActive,
  },
];
