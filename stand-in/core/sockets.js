import { authenticate } from "../sessions/tokens.js";
import { applyWrite, createContext, requireLogPolicy } from "./operations.js";
import { checked, Refusal } from "./refusal.js";

const UNAUTHORISED = 4401;
const HANDSHAKE_TIME = 10_000;

export function createSockets(service, frames) {
  const peers = new Set();
  const operations = new Map(frames.map((frame) => [frame.type, frame]));
  for (const frame of frames)
    requireLogPolicy(frame, `The ${frame.type} frame`);

  function deliver(peer, frame) {
    if (!peer.losesOutgoing) peer.socket.send(JSON.stringify(frame));
  }

  function admit(peer, frame) {
    try {
      if (frame.type !== "auth") throw new Refusal(401, "unauthorised");
      const { tenant, user, session } = authenticate(
        service,
        frame.locationCode,
        frame.token,
      );
      Object.assign(peer, {
        code: tenant.code,
        userId: user.id,
        sessionId: session.id,
      });
      deliver(peer, { type: "ready" });
    } catch {
      peer.socket.close(UNAUTHORISED);
    }
  }

  function perform(peer, frame) {
    const tenant = service.directory.find(peer.code);
    const session = tenant.db.find("sessions", peer.sessionId);
    if (!session || session.endedBecause)
      return peer.socket.close(UNAUTHORISED);
    const operation = operations.get(frame.type);
    if (!operation) throw new Refusal(400, "unknown_frame");
    const context = createContext(service, {
      tenant,
      session,
      user: tenant.db.find("users", peer.userId),
    });
    context.body = checked(operation.body, frame);
    const { clientId } = context.body;
    const result = applyWrite(context, operation, {
      key: clientId && `frame:${clientId}`,
      request: context.body,
    });
    if (context.repeated) deliver(peer, operation.echo(result));
  }

  function receive(peer, data) {
    if (peer.losesIncoming) return;
    let frame;
    try {
      frame = Object(JSON.parse(data));
    } catch {
      return peer.socket.close(1007);
    }
    if (!peer.sessionId) return admit(peer, frame);
    if (frame.type === "ping") return deliver(peer, { type: "pong" });
    try {
      perform(peer, frame);
    } catch (error) {
      if (!(error instanceof Refusal)) console.error(error);
      deliver(peer, {
        type: "error",
        clientId: frame.clientId,
        status: error.status ?? 500,
        error: "server_error",
        ...error.body,
      });
    }
  }

  const at = (code) =>
    [...peers].filter(
      (peer) => peer.sessionId && (!code || peer.code === code),
    );

  return {
    at,
    accept(socket) {
      const peer = { socket };
      peers.add(peer);
      const deadline = setTimeout(
        () => peer.sessionId || socket.close(1008),
        HANDSHAKE_TIME,
      ).unref();
      socket.on("message", (data) => receive(peer, data));
      socket.on("close", () => {
        clearTimeout(deadline);
        peers.delete(peer);
      });
    },
    send(code, userIds, frame, accepts = () => true) {
      for (const peer of at(code))
        if (
          (userIds === "everyone" || userIds.includes(peer.userId)) &&
          accepts(peer)
        )
          deliver(peer, frame);
    },
    dismiss(code, sessionIds) {
      for (const peer of at(code))
        if (!sessionIds || sessionIds.includes(peer.sessionId))
          peer.socket.close(UNAUTHORISED);
    },
  };
}
