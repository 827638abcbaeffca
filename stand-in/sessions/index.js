import * as v from "valibot";
import { requiredText, validate } from "../../src/rules/fields.js";
import {
  DEMO_CODE,
  locationCode,
  locationRecord,
} from "../../src/rules/locations.js";
import {
  grantRecord,
  profileRecord,
  refreshRequest,
  signInRequest,
  tokenPair,
} from "../../src/rules/sessions.js";
import { found } from "../core/refusal.js";
import { CAST } from "../demo/cast.js";
import { signIn } from "./signIn.js";
import {
  endSessions,
  renewSession,
  sessionOf,
  startSession,
} from "./tokens.js";

export default {
  name: "sessions",
  migrations: [
    `CREATE TABLE sessions (id TEXT PRIMARY KEY, userId TEXT NOT NULL, secret TEXT NOT NULL, currentDigest TEXT NOT NULL,
       previousDigest TEXT, expiresAt INTEGER NOT NULL, endedBecause TEXT, deviceToken TEXT, devicePlatform TEXT);
     CREATE INDEX sessionsOfUser ON sessions (userId);
     CREATE TABLE accessTokens (id TEXT PRIMARY KEY, sessionId TEXT NOT NULL, expiresAt INTEGER NOT NULL);
     CREATE TABLE signInAttempts (email TEXT NOT NULL COLLATE NOCASE, at INTEGER NOT NULL);`,
  ],
  routes: [
    {
      method: "GET",
      path: "/locations/:code",
      summary: "Look a location up in the directory",
      specified: true,
      access: "public",
      reply: locationRecord,
      handle: ({ service, params }) =>
        found(
          service.directory.find(validate(locationCode, params.code).value),
        ).location(),
    },
    {
      method: "POST",
      path: "/auth/login",
      summary: "Sign in",
      specified: true,
      access: "public",
      body: signInRequest,
      reply: grantRecord,
      handle: signIn,
    },
    {
      method: "POST",
      path: "/auth/refresh",
      summary: "Renew a token pair",
      specified: true,
      access: "public",
      body: refreshRequest,
      reply: tokenPair,
      handle: ({ service, body }) => renewSession(service, body.refreshToken),
    },
    {
      method: "POST",
      path: "/auth/demo",
      summary: "Start a session in the demo sandbox",
      access: "public",
      reply: grantRecord,
      handle({ service }) {
        const tenant = service.directory.find(DEMO_CODE);
        return startSession(
          service,
          tenant,
          tenant.db.find("users", CAST.visitor.id),
        );
      },
    },
    {
      method: "POST",
      path: "/auth/logout",
      summary: "End a session and forget its device",
      access: "public",
      body: refreshRequest,
      status: 204,
      handle({ service, body }) {
        const { tenant, session } = sessionOf(service, body.refreshToken);
        if (session)
          endSessions(service, tenant, "session_expired", {
            sessionId: session.id,
          });
      },
    },
    {
      method: "GET",
      path: "/me",
      summary: "The signed-in user and their location",
      reply: profileRecord,
      handle: ({ user, tenant }) => ({
        user: { ...user, locationCode: tenant.code },
        location: tenant.location(),
      }),
    },
    {
      method: "POST",
      path: "/devices",
      summary: "Register this session's device for push",
      specified: true,
      body: v.object({
        token: requiredText(4096),
        platform: v.picklist(["ios", "android", "web"]),
      }),
      status: 201,
      unlogged: "part of signing in",
      handle({ db, session, user, tenant, now, body }) {
        db.run(
          "UPDATE sessions SET deviceToken = NULL WHERE deviceToken = :token",
          body,
        );
        db.update("sessions", session.id, {
          deviceToken: body.token,
          devicePlatform: body.platform,
        });
        return {
          ...body,
          userId: user.id,
          locationCode: tenant.code,
          updatedAt: now,
        };
      },
    },
  ],
};
