import { Failure } from "./failure.js";

export const TOKEN_REFUSED = 4401;

export const socketUrl = (apiUrl) => `${apiUrl.replace(/^http/, "ws")}/socket`;

export const authFrame = (locationCode, token) => ({
  type: "auth",
  token,
  locationCode,
});

export const pingFrame = { type: "ping" };

export function readFrame(text) {
  try {
    return Object(JSON.parse(text));
  } catch {
    return {};
  }
}

export const failureOfFrame = (frame) =>
  new Failure(frame.error, { status: frame.status, body: frame });
