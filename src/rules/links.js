import { validate } from "./fields.js";
import { locationCode } from "./locations.js";

export const TARGET_TYPES = [
  "task",
  "event",
  "room",
  "application",
  "file",
  "note",
  "user",
];

const LINK =
  /^(?:businesscloud:\/\/|https?:\/\/[^/]+\/)open\/([^/?#]+)(?:\/([a-z]+)\/([\w-]+))?\/?(?:[?#].*)?$/i;

export function parseLink(url) {
  const [, typedCode, type, targetId] = LINK.exec(url?.trim() ?? "") ?? [];
  const code = validate(locationCode, typedCode).value;
  if (!code) return null;
  const targetType = type?.toLowerCase();
  return TARGET_TYPES.includes(targetType)
    ? { code, targetType, targetId }
    : { code };
}
