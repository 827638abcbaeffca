import { randomBytes, scrypt, scryptSync, timingSafeEqual } from "node:crypto";
import { promisify } from "node:util";

const KEY_LENGTH = 32;

export function hashPassword(password) {
  const salt = randomBytes(16).toString("hex");
  return `${salt}:${scryptSync(password, salt, KEY_LENGTH).toString("hex")}`;
}

export async function passwordMatches(password, stored) {
  const [salt, hash] = stored?.split(":") ?? [];
  const attempt = await promisify(scrypt)(password, salt ?? "", KEY_LENGTH);
  return Boolean(hash) && timingSafeEqual(attempt, Buffer.from(hash, "hex"));
}
