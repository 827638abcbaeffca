import { noAnswer } from "../api/failure.js";
import {
  authFrame,
  failureOfFrame,
  pingFrame,
  readFrame,
  socketUrl,
  TOKEN_REFUSED,
} from "../api/socket.js";
import { createSignal } from "../helpers/signal.js";
import { createRetry } from "./retry.js";

const QUIET_TIME = 25_000;
const ANSWER_TIME = 10_000;
const PROBE_TIME = 3000;

// A phone's dead socket stays OPEN, so only an answer in time shows that it is alive.
export function createSocket({ code, session, device }) {
  const { clock } = device;
  const frames = createSignal();
  const drops = createSignal();
  const retry = createRetry(device, connect);
  let wanted = false;
  let line;
  let refusals = 0;

  function hangUp(ending) {
    if (!ending || line !== ending) return false;
    line = undefined;
    clock.clearTimeout(ending.timer);
    ending.socket?.close();
    drops.emit();
    return true;
  }

  function drop(ending) {
    if (hangUp(ending) && wanted) retry.later();
  }

  function after(own, time, act) {
    clock.clearTimeout(own.timer);
    own.timer = clock.setTimeout(act, time);
  }

  function ping(own, time) {
    own.socket.send(JSON.stringify(pingFrame));
    after(own, time, () => drop(own));
  }

  function receive(own, frame) {
    if (line !== own) return;
    if (frame.type === "ready") {
      own.ready = true;
      refusals = 0;
      retry.succeeded();
    }
    if (!own.ready) return;
    after(own, QUIET_TIME, () => ping(own, ANSWER_TIME));
    frames.emit(frame);
  }

  async function renewAndReconnect(own, token) {
    if (!hangUp(own)) return;
    const renewed = await session.renew(token).then(
      () => true,
      () => false,
    );
    if (renewed && refusals++ === 0) retry.now();
    else if (wanted) retry.later();
  }

  async function connect() {
    if (!wanted || line) return;
    const own = (line = {});
    after(own, ANSWER_TIME, () => drop(own));
    try {
      const token = await session.accessToken();
      if (line !== own) return;
      own.socket = Object.assign(device.openSocket(socketUrl(device.apiUrl)), {
        onopen: () =>
          line === own &&
          own.socket.send(JSON.stringify(authFrame(code, token))),
        onmessage: ({ data }) => receive(own, readFrame(data)),
        onclose: (event) =>
          event.code === TOKEN_REFUSED
            ? renewAndReconnect(own, token)
            : drop(own),
        // A close always follows an error.
        onerror() {},
      });
    } catch {
      drop(own);
    }
  }

  function send(frame) {
    if (!line?.ready) throw noAnswer();
    line.socket.send(JSON.stringify(frame));
  }

  function exchange(frame, isAnswer) {
    return new Promise((resolve, reject) => {
      const own = line;
      send(frame);
      const deadline = clock.setTimeout(() => drop(own), ANSWER_TIME);
      const stops = [
        () => clock.clearTimeout(deadline),
        drops.subscribe(() => settle(reject, noAnswer())),
        frames.subscribe((reply) => {
          if (
            reply.type === "error" &&
            frame.clientId &&
            reply.clientId === frame.clientId
          )
            settle(reject, failureOfFrame(reply));
          else if (isAnswer(reply)) settle(resolve, reply);
        }),
      ];
      function settle(finish, outcome) {
        stops.forEach((stop) => stop());
        finish(outcome);
      }
    });
  }

  return {
    onFrame: frames.subscribe,
    onDrop: drops.subscribe,
    isReady: () => Boolean(line?.ready),
    exchange,
    wake() {
      wanted = true;
      if (line?.ready) ping(line, PROBE_TIME);
      else retry.now();
    },
    stop() {
      wanted = false;
      retry.cancel();
      hangUp(line);
    },
  };
}
