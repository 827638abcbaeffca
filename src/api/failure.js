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

export const isUnanswered = (error) => error.code === "network";

export const isRefusal = ({ status }) =>
  status >= 400 && status < 500 && ![401, 408, 429].includes(status);

export function failureOf(status, body, retryAfter) {
  const code =
    typeof body?.error === "string"
      ? body.error
      : { 413: "too_large", 429: "too_many_attempts" }[status];
  if (!code && status < 500) return noAnswer();
  return new Failure(code ?? "server_error", {
    status,
    body,
    retryAfter: Number(retryAfter) || undefined,
  });
}
