import { create, isCancel } from "axios";
import { Failure, failureOf, noAnswer } from "./failure.js";
import { readReply } from "./replies.js";

const TIMEOUT = 10_000;

export const path = (parts, ...values) =>
  parts.reduce(
    (text, part, index) => text + encodeURIComponent(values[index - 1]) + part,
  );

export const sessionHeaders = (code, accessToken) => ({
  Authorization: `Bearer ${accessToken}`,
  "X-Location-Code": code,
});

// Phones share cookies and an HTTP cache between locations, so both are turned off.
export function createHttp({ apiUrl, httpAdapter, report }) {
  const client = create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: TIMEOUT,
    withCredentials: false,
    validateStatus: null,
    headers: { "Cache-Control": "no-store" },
  });

  return async function request({ reply, ...config }) {
    const { status, data, headers } = await client
      .request(config)
      .catch((error) => {
        throw isCancel(error) ? new Failure("cancelled") : noAnswer();
      });
    if (status >= 300) throw failureOf(status, data, headers["retry-after"]);
    if (reply) return readReply(reply, data, report);
    if (data && typeof data !== "object") throw noAnswer();
    return null;
  };
}
