// Status 0 means that the API gave no answer: no network, a timeout, or somebody else's page.
export class Failure extends Error {
  constructor(code, { status = 0, body, retryAfter } = {}) {
    super(code);
    Object.assign(this, {
      code,
      status,
      body,
      retryAfter,
      fields: body?.fields,
    });
  }
}

export const noAnswer = () => new Failure("network");

export const isRefusal = ({ status }) =>
  status >= 400 && status < 500 && ![401, 408, 429].includes(status);

// For work that is over once the server has refused it.
export function ignoreRefusal(error) {
  if (!isRefusal(error)) throw error;
}

const USUAL_CODES = {
  401: "session_expired",
  403: "forbidden",
  404: "not_found",
  413: "too_large",
  429: "too_many_attempts",
};

// The API answers in JSON or with nothing, and need not name its error.
export function failureOf(status, body, retryAfter) {
  const isPage = Boolean(body) && typeof body !== "object";
  if (status < 400 || (isPage && status < 500 && ![413, 429].includes(status)))
    return noAnswer();
  const code =
    typeof body?.error === "string"
      ? body.error
      : (USUAL_CODES[status] ?? (status < 500 ? "unknown" : "server_error"));
  return new Failure(code, {
    status,
    body,
    retryAfter: Number(retryAfter) || undefined,
  });
}
