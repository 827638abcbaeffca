export const PASSWORD = "sample-pass";

export const emailOf = (code, who) =>
  who === "both" ? "both@sample.example" : `${who}@${code}.example`;

export function apiTools(apiUrl) {
  async function call(method, path, body, headers = {}) {
    const asJson = body !== undefined && !(body instanceof FormData);
    const reply = await fetch(apiUrl + path, {
      method,
      headers: {
        ...(asJson && { "content-type": "application/json" }),
        ...headers,
      },
      body: asJson ? JSON.stringify(body) : body,
    });
    const isJson = reply.headers.get("content-type")?.includes("json");
    return {
      status: reply.status,
      headers: reply.headers,
      body: isJson
        ? await reply.json()
        : Buffer.from(await reply.arrayBuffer()),
    };
  }

  async function succeed(request) {
    const { status, body } = await request;
    if (status >= 300)
      throw new Error(
        `The stand-in answered ${status}: ${JSON.stringify(body)}`,
      );
    return body;
  }

  // `call` gives the whole reply; get, post, patch and delete give the body or throw.
  async function signIn(code, who) {
    const grant = await succeed(
      code === "demo"
        ? call("POST", "/auth/demo")
        : call("POST", "/auth/login", {
            locationCode: code,
            email: emailOf(code, who),
            password: PASSWORD,
          }),
    );
    const headers = {
      authorization: `Bearer ${grant.accessToken}`,
      "x-location-code": code,
    };
    const signed = (method, path, body, more) =>
      call(method, path, body, { ...headers, ...more });
    const verb = (method) => (path, body) =>
      succeed(signed(method, path, body));
    return {
      ...grant,
      code,
      headers,
      call: signed,
      get: verb("GET"),
      post: verb("POST"),
      patch: verb("PATCH"),
      delete: verb("DELETE"),
    };
  }

  return {
    call,
    signIn,
    control: (name, body = {}) =>
      succeed(call("POST", `/control/${name}`, body)),
    pushes: async () => (await succeed(call("GET", "/control/pushes"))).items,
    requests: async (pathStart = "") =>
      (await succeed(call("GET", "/control/requests"))).items.filter(
        ({ path }) => path.startsWith(pathStart),
      ),
  };
}
