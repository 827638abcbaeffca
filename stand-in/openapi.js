import { toJsonSchema } from "@valibot/to-json-schema";
import * as v from "valibot";
import { isWrite, querySchema } from "./core/routes.js";
import { routes } from "./modules.js";

// Checks that JSON Schema cannot express, such as lengths in code points, are left to the docs.
function jsonSchema(schema) {
  const { $schema, ...converted } = toJsonSchema(schema, {
    errorMode: "ignore",
    typeMode: "input",
  });
  return converted;
}

const json = (schema) => ({ "application/json": { schema } });
const text = { type: "string" };

function parametersOf(route) {
  const { properties = {}, required = [] } = jsonSchema(querySchema(route));
  return [
    ...(route.path.match(/(?<=:)\w+/g) ?? []).map((name) => ({
      name,
      in: "path",
      required: true,
      schema: text,
    })),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: "query",
      required: required.includes(name),
      schema,
    })),
    ...(isWrite(route)
      ? [{ name: "Idempotency-Key", in: "header", schema: text }]
      : []),
  ];
}

function withFilePart({ properties, required, ...schema }) {
  const file = { ...text, contentMediaType: "application/octet-stream" };
  return {
    ...schema,
    properties: { ...properties, file },
    required: [...required, "file"],
  };
}

function requestBodyOf({ body, receive }) {
  if (!body) return undefined;
  return {
    required: true,
    content: receive
      ? { "multipart/form-data": { schema: withFilePart(jsonSchema(body)) } }
      : json(jsonSchema(body)),
  };
}

function operationOf(route) {
  const reply = route.list
    ? v.looseObject({
        items: v.array(route.reply),
        nextCursor: v.nullable(v.string()),
        ...route.replyExtras,
      })
    : route.reply;
  return {
    summary: route.summary,
    description: [
      route.specified
        ? "Fixed by the specification."
        : "Assumed: confirm against the real service.",
      route.access === "admin" && "Administrators only.",
    ]
      .filter(Boolean)
      .join(" "),
    "x-assumed": !route.specified,
    security: route.access === "public" ? [] : undefined,
    parameters: parametersOf(route),
    requestBody: requestBodyOf(route),
    responses: {
      [route.status ?? 200]: {
        description: "Success",
        content: reply && json(jsonSchema(reply)),
      },
      default: { $ref: "#/components/responses/Refusal" },
    },
  };
}

export function describeApi() {
  const paths = {};
  for (const route of routes)
    (paths[route.path.replace(/:(\w+)/g, "{$1}")] ??= {})[
      route.method.toLowerCase()
    ] = operationOf(route);
  return {
    openapi: "3.1.0",
    info: { title: "Business Cloud API, as the app uses it", version: "1" },
    servers: [{ url: "/api" }],
    security: [{ token: [], location: [] }],
    paths,
    components: {
      securitySchemes: {
        token: { type: "http", scheme: "bearer" },
        location: { type: "apiKey", in: "header", name: "X-Location-Code" },
      },
      responses: {
        Refusal: {
          description: "An error code, and for 422 a code per field",
          content: json(
            jsonSchema(
              v.looseObject({
                error: v.string(),
                fields: v.optional(v.record(v.string(), v.string())),
              }),
            ),
          ),
        },
      },
    },
  };
}
