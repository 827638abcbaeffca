import * as v from "valibot";
import { isAdmin } from "../../src/rules/people.js";
import { authenticate } from "../sessions/tokens.js";
import { applyWrite, createContext, requireLogPolicy } from "./operations.js";
import { pageOf, pageQuery } from "./paging.js";
import { allowed, checked } from "./refusal.js";

export const isWrite = (route) =>
  route.method !== "GET" && route.access !== "public";

export const querySchema = (route) =>
  v.object({ ...(route.list && pageQuery), ...route.query });

function identify(service, route, request) {
  if (route.access === "public") return {};
  const token = request.headers.authorization?.replace(/^Bearer /i, "");
  const caller = authenticate(
    service,
    request.headers["x-location-code"],
    token,
  );
  if (route.access === "admin") allowed(isAdmin(caller.user));
  return caller;
}

function answer(context, route, request) {
  if (route.list) {
    const listing = route.list(context);
    return { ...pageOf(context.db, listing, context.query), ...listing.extras };
  }
  if (!isWrite(route)) return route.handle(context);
  return applyWrite(context, route, {
    key: request.headers["idempotency-key"],
    request: [request.method, request.url, context.body],
  });
}

export function addRoute(api, service, route) {
  if (isWrite(route)) requireLogPolicy(route, `${route.method} ${route.path}`);
  const query = querySchema(route);
  api.route({
    method: route.method,
    url: route.path,
    onRequest: async (request) => void identify(service, route, request),
    async handler(request, reply) {
      const newContext = () => ({
        ...createContext(service, identify(service, route, request)),
        request,
        reply,
        params: request.params,
      });
      // A slow body, such as an upload, is read first; the caller is then identified afresh.
      const received = route.receive
        ? await route.receive(newContext())
        : request.body;
      const context = newContext();
      context.query = checked(query, request.query);
      context.body = route.body
        ? checked(route.body, received ?? {})
        : received;
      reply.code(route.status ?? 200);
      const result = await answer(context, route, request);
      return route.status === 204 ? reply.send() : result;
    },
  });
}
