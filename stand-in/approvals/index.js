import * as v from "valibot";
import {
  APPLICATION_BOXES,
  APPLICATION_STATUSES,
  applicationRecord,
  applicationTypeRecord,
  applicationValues,
  maySee,
  newDecision,
} from "../../src/rules/applications.js";
import { id } from "../../src/rules/fields.js";
import { previewOf } from "../core/paging.js";
import { boxListing } from "./boxes.js";
import { demo } from "./demo.js";
import { applicationsWithFile, migrations } from "./records.js";
import { seed } from "./seed.js";
import * as workflow from "./workflow.js";

const APPLICATIONS_ON_HOME = 5;

// The log names no type: which leave someone asked for is not every administrator's business.
const logged = (action) => ({ action, targetType: "application" });

const onOne = (act) => (context) =>
  act(context, context.params.id, context.body);

export default {
  name: "approvals",
  migrations,
  seed,
  demo,
  dashboard: (context) => ({
    approvals: previewOf(
      context.db,
      boxListing(context, { box: "to-approve" }),
      APPLICATIONS_ON_HOME,
    ),
  }),
  mayReadFile: ({ db, user }, file) =>
    applicationsWithFile(db, file.id).some((each) => maySee(user, each)),
  locksFile: ({ db }, file) =>
    applicationsWithFile(db, file.id).some(({ status }) => status !== "draft"),
  routes: [
    {
      method: "GET",
      path: "/application-types",
      summary: "What can be applied for, each with its fields and approvers",
      reply: applicationTypeRecord,
      list: () => ({
        from: "applicationTypes",
        search: "search_key(name)",
        orderBy: ["rowid"],
      }),
    },
    {
      method: "GET",
      path: "/applications",
      summary:
        "Applications waiting on the caller (oldest first), or decided or made by the caller (newest first)",
      query: {
        box: v.optional(v.picklist(APPLICATION_BOXES), "mine"),
        status: v.optional(v.picklist(APPLICATION_STATUSES)),
      },
      reply: applicationRecord,
      list: (context) => boxListing(context, context.query),
    },
    {
      method: "POST",
      path: "/applications",
      summary: "Create a draft, which may be incomplete",
      body: v.object({ typeId: id, values: v.optional(applicationValues, {}) }),
      reply: applicationRecord,
      status: 201,
      log: logged("create"),
      handle: (context) => workflow.createDraft(context, context.body),
    },
    {
      method: "GET",
      path: "/applications/:id",
      summary: "One application, with its decisions",
      reply: applicationRecord,
      handle: onOne(workflow.visibleApplication),
    },
    {
      method: "PATCH",
      path: "/applications/:id",
      summary: "Replace a draft's values",
      body: v.object({ values: applicationValues }),
      reply: applicationRecord,
      log: logged("update"),
      handle: onOne(workflow.editDraft),
    },
    {
      method: "DELETE",
      path: "/applications/:id",
      summary: "Delete a draft",
      status: 204,
      log: logged("delete"),
      handle: onOne(workflow.deleteDraft),
    },
    {
      method: "POST",
      path: "/applications/:id/submit",
      summary: "Submit a draft, fixing its fields and approvers",
      reply: applicationRecord,
      log: logged("submit"),
      handle: onOne(workflow.submit),
    },
    {
      method: "POST",
      path: "/applications/:id/withdraw",
      summary: "Withdraw an application before its first decision",
      reply: applicationRecord,
      log: logged("withdraw"),
      handle: onOne(workflow.withdraw),
    },
    {
      method: "POST",
      path: "/applications/:id/decisions",
      summary: "Approve or reject the named step; a stale step gets 409",
      body: newDecision,
      reply: applicationRecord,
      log: (application, { body }) => logged(body.decision),
      handle: onOne(workflow.decide),
    },
  ],
};
