import { randomBytes } from "node:crypto";
import { MINUTE } from "../../src/helpers/japanTime.js";
import { launchRecord } from "../../src/rules/packages.js";
import { digest } from "../core/operations.js";
import { Refusal } from "../core/refusal.js";
import { addPages, siteOf } from "./site.js";

const TICKET_LIFETIME = MINUTE;

export default {
  name: "packages",
  migrations: [
    `CREATE TABLE launchTickets (id TEXT PRIMARY KEY, sessionId TEXT NOT NULL, packageId TEXT NOT NULL, expiresAt INTEGER NOT NULL);
     CREATE TABLE webSessions (id TEXT PRIMARY KEY, sessionId TEXT NOT NULL);`,
  ],
  setUp: (api, service) => api.register(addPages, { service }),
  routes: [
    {
      method: "POST",
      path: "/packages/:id/launch",
      summary:
        "A URL that signs a web view in to a package, once and within a minute",
      reply: launchRecord,
      unlogged: "changes no record",
      handle({ service, tenant, db, session, params, request }) {
        if (!tenant.location().enabledPackages.includes(params.id))
          throw new Refusal(403, "package_disabled");
        const now = service.clock.now();
        const ticket = randomBytes(32).toString("base64url");
        db.run("DELETE FROM launchTickets WHERE expiresAt <= :now", { now });
        db.insert("launchTickets", {
          id: digest(ticket),
          sessionId: session.id,
          packageId: params.id,
          expiresAt: now + TICKET_LIFETIME,
        });
        return {
          url: `${request.protocol}://${request.host}${siteOf(tenant.code)}/enter?ticket=${ticket}`,
        };
      },
    },
  ],
};
