import { randomBytes } from "node:crypto";
import cookies from "@fastify/cookie";
import { digest } from "../core/operations.js";
import { packagePage, refusalPage } from "./pages.js";

const COOKIE = "webSession";

// A location's cookie is scoped to this path, so a browser never sends it to another's pages.
export const siteOf = (code) => `/api/web/${code}`;

const homeOf = (code, packageId) =>
  `${siteOf(code)}/packages/${encodeURIComponent(packageId)}`;

const languageOf = ({ headers }) =>
  /^en\b/i.test(headers["accept-language"] ?? "") ? "en" : "ja";

const send = (reply, status, html) =>
  reply
    .code(status)
    .type("text/html; charset=utf-8")
    .headers({
      "content-security-policy":
        "default-src 'none'; style-src 'unsafe-inline'",
      "referrer-policy": "no-referrer",
    })
    .send(html);

const refuse = (request, reply, status) =>
  send(reply, status, refusalPage(languageOf(request), status));

// The web pages that take the place of the service's package screens.
export async function addPages(site, { service }) {
  await site.register(cookies);

  function userOf(tenant, sessionId) {
    const session = tenant?.db.find("sessions", sessionId);
    const lasts =
      session &&
      !session.endedBecause &&
      session.expiresAt > service.clock.now();
    return lasts ? tenant.db.find("users", session.userId) : undefined;
  }

  site.get("/web/:code/enter", (request, reply) => {
    const tenant = service.directory.find(request.params.code);
    const ticket = tenant?.db.remove(
      "launchTickets",
      digest(String(request.query.ticket)),
    );
    if (
      !(ticket?.expiresAt > service.clock.now()) ||
      !userOf(tenant, ticket.sessionId)
    )
      return refuse(request, reply, 401);
    const secret = randomBytes(32).toString("base64url");
    tenant.db.insert("webSessions", {
      id: digest(secret),
      sessionId: ticket.sessionId,
    });
    return reply
      .setCookie(COOKIE, secret, {
        path: siteOf(tenant.code),
        httpOnly: true,
        sameSite: "lax",
      })
      .redirect(homeOf(tenant.code, ticket.packageId), 303);
  });

  const showPage = (isSecond) => (request, reply) => {
    const { code, packageId } = request.params;
    const tenant = service.directory.find(code);
    const webSession = tenant?.db.find(
      "webSessions",
      digest(String(request.cookies[COOKIE])),
    );
    const user = userOf(tenant, webSession?.sessionId);
    if (!user) return refuse(request, reply, 401);
    const location = tenant.location();
    if (!location.enabledPackages.includes(packageId))
      return refuse(request, reply, 403);
    const home = homeOf(code, packageId);
    return send(
      reply,
      200,
      packagePage(languageOf(request), {
        packageId,
        location,
        user,
        isSecond,
        link: isSecond ? home : `${home}/second`,
      }),
    );
  };

  site.get("/web/:code/packages/:packageId", showPage(false));
  site.get("/web/:code/packages/:packageId/second", showPage(true));
}
