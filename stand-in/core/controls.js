import { setTimeout as sleep } from "node:timers/promises";
import { resetDemo } from "../demo/sandbox.js";
import { endSessions } from "../sessions/tokens.js";
import { checked, Refusal } from "./refusal.js";
import * as v from "valibot";

const SOCKET_FAULTS = {
  drop: (peer) => peer.socket.terminate(),
  silence: (peer) =>
    Object.assign(peer, { losesIncoming: true, losesOutgoing: true }),
  "lose-replies": (peer) => Object.assign(peer, { losesOutgoing: true }),
};

const place = { locationCode: v.optional(v.string()) };

const fault = v.strictObject({
  ...place,
  method: v.optional(v.string()),
  path: v.optional(v.string(), ""),
  times: v.optional(v.number(), 1),
  delay: v.optional(v.number(), 0),
  delayReply: v.optional(v.number(), 0),
  status: v.optional(v.number()),
  error: v.optional(v.string(), "injected_fault"),
  dropReply: v.optional(v.boolean()),
});

export function addControls(api, service) {
  let faults = [];
  const requests = [];
  service.pushes = [];

  api.decorateRequest("fault", null);
  api.addHook("onRequest", async (request) => {
    const path = request.url.slice(api.prefix.length);
    if (path.startsWith("/control/")) return;
    const seen = {
      method: request.method,
      path,
      locationCode: request.headers["x-location-code"],
    };
    requests.push(seen);
    request.fault = faults.find(
      (each) =>
        each.times > 0 &&
        path.startsWith(each.path) &&
        ["method", "locationCode"].every(
          (name) => !each[name] || each[name] === seen[name],
        ),
    );
    if (!request.fault) return;
    request.fault.times -= 1;
    await sleep(request.fault.delay, null, { ref: false });
    if (request.fault.status)
      throw new Refusal(request.fault.status, request.fault.error);
  });
  api.addHook("onSend", async (request) => {
    if (request.fault?.delayReply)
      await sleep(request.fault.delayReply, null, { ref: false });
    if (request.fault?.dropReply) request.raw.socket.destroy();
  });

  function control(name, schema, act) {
    api.post(`/control/${name}`, async (request) => {
      act(checked(schema, request.body ?? {}));
      return {};
    });
  }

  control("faults", fault, (added) => faults.push(added));
  control("clear-faults", v.any(), () => (faults = []));
  control(
    "expire",
    v.object({ ...place, tokens: v.picklist(["access", "refresh"]) }),
    ({ tokens, locationCode }) => {
      for (const tenant of service.directory
        .all()
        .filter(({ code }) => !locationCode || code === locationCode)) {
        if (tokens === "refresh")
          endSessions(service, tenant, "session_expired");
        else tenant.db.run("DELETE FROM accessTokens");
      }
    },
  );
  control(
    "sockets",
    v.object({ ...place, action: v.picklist(Object.keys(SOCKET_FAULTS)) }),
    ({ action, locationCode }) =>
      service.sockets.at(locationCode).forEach(SOCKET_FAULTS[action]),
  );
  control(
    "clock",
    v.object({ now: v.pipe(v.string(), v.isoTimestamp()) }),
    ({ now }) => service.clock.moveTo(Date.parse(now)),
  );
  control("reset-demo", v.any(), () => resetDemo(service));
  api.get("/control/pushes", async () => ({ items: service.pushes }));
  api.get("/control/requests", async () => ({ items: requests }));
}
