import { Failure, isRefusal } from "../api/failure.js";
import { refreshTokens } from "../api/sessions.js";

export const sessionKey = (code) => `session.${code}`;

export const saveTokens = (
  keyStore,
  code,
  userId,
  { accessToken, refreshToken },
) =>
  keyStore.set(
    sessionKey(code),
    JSON.stringify({ userId, accessToken, refreshToken }),
  );

export function createSession({ code, userId, keyStore, http, onRefused }) {
  let tokens;
  let saved = true;
  let loading;
  let renewing;
  let ended = false;

  async function refuse(reason) {
    if (!ended) await onRefused(reason);
    throw new Failure("signed_out");
  }

  async function load() {
    const text = await keyStore.get(sessionKey(code)).catch(() => {
      throw new Failure("key_store");
    });
    const stored = JSON.parse(text);
    if (stored?.userId !== userId) await refuse("session_expired");
    tokens = stored;
  }

  async function current() {
    if (ended) throw new Failure("signed_out");
    if (!tokens)
      await (loading ??= load().finally(() => (loading = undefined)));
    return tokens;
  }

  async function save() {
    saved = await saveTokens(keyStore, code, userId, tokens).then(
      () => true,
      () => false,
    );
  }

  async function refresh() {
    // Using a refresh token voids its predecessor, so it must be on disk first.
    if (!saved) await save();
    if (!saved) throw new Failure("key_store");
    const pair = await refreshTokens(http, tokens.refreshToken).catch(
      (error) => {
        if ([401, 403].includes(error.status)) return refuse(error.code);
        // Passed on as it is, this would read as a refusal of the request that was waiting.
        throw isRefusal(error)
          ? new Failure("server_error", { status: 502 })
          : error;
      },
    );
    if (ended) throw new Failure("signed_out");
    tokens = pair;
    await save();
  }

  async function renew(refusedAccessToken) {
    if (ended || tokens.accessToken !== refusedAccessToken) return;
    await (renewing ??= refresh().finally(() => (renewing = undefined)));
  }

  const accessToken = async () => (await current()).accessToken;

  return {
    accessToken,
    renew,
    async withToken(send) {
      const used = await accessToken();
      try {
        return await send(used);
      } catch (error) {
        if (error.status !== 401) throw error;
        await renew(used);
        return send(await accessToken());
      }
    },
    end: () => void (ended = true),
  };
}
