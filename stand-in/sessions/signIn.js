import { MINUTE } from "../../src/helpers/japanTime.js";
import { found, Refusal } from "../core/refusal.js";
import { passwordMatches } from "./passwords.js";
import { startSession } from "./tokens.js";

const ATTEMPTS_ALLOWED = 5;
const ATTEMPT_WINDOW = 5 * MINUTE;

const accountAt = ({ db }, email) =>
  db.get(
    "SELECT id, hash FROM users JOIN passwords USING (id) WHERE email = :email",
    { email },
  );

function countAttempt({ db }, email, now) {
  db.run("DELETE FROM signInAttempts WHERE at <= :expired", {
    expired: now - ATTEMPT_WINDOW,
  });
  const { count, first } = db.get(
    "SELECT count(*) AS count, min(at) AS first FROM signInAttempts WHERE email = :email",
    { email },
  );
  if (count >= ATTEMPTS_ALLOWED) {
    throw new Refusal(
      429,
      "too_many_attempts",
      {},
      { "retry-after": Math.ceil((first + ATTEMPT_WINDOW - now) / 1000) },
    );
  }
  db.insert("signInAttempts", { email, at: now });
}

async function belongsElsewhere(service, email, password) {
  for (const account of service.directory
    .all()
    .map((tenant) => accountAt(tenant, email))) {
    if (account && (await passwordMatches(password, account.hash))) return true;
  }
  return false;
}

export async function signIn({
  service,
  body: { locationCode, email, password },
}) {
  const tenant = found(service.directory.find(locationCode));
  countAttempt(tenant, email, service.clock.now());
  const account = accountAt(tenant, email);
  if (!(await passwordMatches(password, account?.hash))) {
    if (!account && (await belongsElsewhere(service, email, password)))
      throw new Refusal(403, "not_member");
    throw new Refusal(401, "invalid_credentials");
  }
  tenant.db.run("DELETE FROM signInAttempts WHERE email = :email", { email });
  const user = tenant.db.find("users", account.id);
  if (!user.active) throw new Refusal(403, "account_inactive");
  return startSession(service, tenant, user);
}
