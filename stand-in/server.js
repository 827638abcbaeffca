import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { basename, join } from "node:path";
import { fileURLToPath } from "node:url";
import cors from "@fastify/cors";
import serveFiles from "@fastify/static";
import websocket from "@fastify/websocket";
import Fastify from "fastify";
import { MINUTE } from "../src/helpers/japanTime.js";
import { addControls } from "./core/controls.js";
import { openDirectory } from "./core/directory.js";
import { Refusal } from "./core/refusal.js";
import { addRoute } from "./core/routes.js";
import { createSockets } from "./core/sockets.js";
import { resetDemoIfDue } from "./demo/sandbox.js";
import { frames, modules, routes } from "./modules.js";
import { applySeed } from "./seed/apply.js";

const WEB_BUILD = fileURLToPath(new URL("../dist/web", import.meta.url));
const JSON_LIMIT = 1024 * 1024;

function answerError(error, request, reply) {
  if (error instanceof Refusal)
    return reply.code(error.status).headers(error.headers).send(error.body);
  if (error.statusCode < 500)
    return reply
      .code(error.statusCode)
      .send({ error: error.statusCode === 413 ? "too_large" : "bad_request" });
  // A request cut off by a shutdown or by its caller has not failed on its own.
  if (!request.raw.socket.destroyed) console.error(error);
  return reply.code(500).send({ error: "server_error" });
}

function createService(dataFolder) {
  const folder = dataFolder ?? mkdtempSync(join(tmpdir(), "stand-in-"));
  let offset = 0;
  const service = {
    modules,
    directory: openDirectory({ folder, inMemory: !dataFolder, modules }),
    clock: {
      now: () => Date.now() + offset,
      moveTo(time) {
        offset = time - Date.now();
        resetDemoIfDue(service);
      },
    },
    close() {
      clearInterval(nightly);
      service.directory.close();
      if (!dataFolder) rmSync(folder, { recursive: true, force: true });
    },
  };
  service.sockets = createSockets(service, frames);
  const nightly = setInterval(() => resetDemoIfDue(service), MINUTE).unref();
  return service;
}

// The development server is another port of this machine. The sample passwords are public, so other sites stay out.
const isNearbyPage = ({ headers, hostname }) =>
  [hostname, "localhost", "127.0.0.1"].includes(
    URL.parse(headers.origin)?.hostname,
  );

async function addApi(api, { service, controls }) {
  await api.register(cors, {
    delegator: async (request) => ({
      origin: isNearbyPage(request),
      methods: ["GET", "POST", "PATCH", "DELETE"],
      exposedHeaders: ["retry-after"],
    }),
  });
  api.addHook(
    "onRequest",
    async (request, reply) =>
      void reply.headers({
        "cache-control": "no-store",
        "x-content-type-options": "nosniff",
      }),
  );
  // Some clients label every request as JSON, also one with no body.
  const parseJson = api.getDefaultJsonParser("error", "error");
  api.addContentTypeParser(
    "application/json",
    { parseAs: "string" },
    (request, text, done) => parseJson(request, text || "{}", done),
  );
  if (controls) addControls(api, service);
  for (const { setUp } of modules) await setUp?.(api, service);
  for (const route of routes) addRoute(api, service, route);
  api.get("/socket", { websocket: true }, service.sockets.accept);
}

export async function startStandIn({
  port = 0,
  host = "127.0.0.1",
  dataFolder,
  seed,
  controls = false,
}) {
  const service = createService(dataFolder);
  const app = Fastify({
    bodyLimit: JSON_LIMIT,
    forceCloseConnections: true,
    frameworkErrors: answerError,
  });
  app.addHook("preClose", async () =>
    app.websocketServer?.clients.forEach((socket) => socket.terminate()),
  );
  app.addHook("onClose", async () => service.close());
  app.setErrorHandler(answerError);
  app.setNotFoundHandler((request, reply) =>
    reply.code(404).send({ error: "not_found" }),
  );
  app.register(websocket, { options: { maxPayload: JSON_LIMIT } });
  app.register(addApi, { prefix: "/api", service, controls });
  app.register(serveFiles, {
    root: WEB_BUILD,
    suppressWarning: true,
    cacheControl: false,
    setHeaders: (reply, path) =>
      reply.header(
        "cache-control",
        /[0-9a-f]{32}/.test(basename(path))
          ? "max-age=31536000, immutable"
          : "no-cache",
      ),
  });
  app.get("/open/*", (request, reply) => reply.sendFile("index.html"));
  try {
    if (seed) applySeed(service, seed);
    resetDemoIfDue(service);
    await app.listen({ port, host });
  } catch (error) {
    await app.close();
    throw error;
  }
  // A browser cannot open the address that means "every interface".
  const name = ["0.0.0.0", "::"].includes(host) ? "localhost" : host;
  const url = `http://${name.includes(":") ? `[${name}]` : name}:${app.server.address().port}`;
  return { url, apiUrl: `${url}/api`, service, close: () => app.close() };
}
