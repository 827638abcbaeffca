import { Failure } from "../api/failure.js";
import { createTurns } from "../helpers/inTurn.js";
import { countBytes } from "../helpers/typedInput.js";

const FORMAT = 1;
const OWN = "own:";
const CACHE = "cache:";
// Android's AsyncStorage holds 6 MB in all and cannot read a row above 2 MB.
const CACHE_BUDGET = 3 * 1024 * 1024;
const LARGEST_CACHE_ENTRY = 768 * 1024;
const LARGEST_OWN_ENTRY = 1900 * 1024;

export const scopeOf = (code, userId) => `${code}:${userId}:`;

function readOwn(text) {
  const { format, value } = JSON.parse(text);
  if (format !== FORMAT) throw new Failure("newer_storage");
  return value;
}

function readCached(text) {
  try {
    const entry = JSON.parse(text);
    return entry.format === FORMAT ? [entry] : [];
  } catch {
    return [];
  }
}

// "Own" values are the user's and are never evicted. Cached ones give way, oldest first.
export function createStorage(disk) {
  const inTurn = createTurns();
  let cacheSizes;

  const keysUnder = async (prefix) =>
    (await disk.getAllKeys()).filter((key) => key.startsWith(prefix));

  async function entriesUnder(prefix) {
    const keys = await keysUnder(prefix);
    return keys.length > 0
      ? (await disk.multiGet(keys)).filter(([, text]) => text !== null)
      : [];
  }

  async function sizesOldestFirst() {
    const savedAt = ([, text]) =>
      Number(/^\{"savedAt":(\d+)/.exec(text)?.[1] ?? 0);
    cacheSizes ??= new Map(
      (await entriesUnder(CACHE))
        .sort((a, b) => savedAt(a) - savedAt(b))
        .map(([key, text]) => [key, countBytes(text)]),
    );
    return cacheSizes;
  }

  async function remove(keys) {
    if (keys.length > 0) await disk.multiRemove(keys);
    for (const key of keys) cacheSizes?.delete(key);
  }

  async function setMakingRoom(key, text) {
    for (;;) {
      try {
        return await disk.setItem(key, text);
      } catch {
        const [oldest] = (await sizesOldestFirst()).keys();
        if (!oldest) throw new Failure("storage_full");
        await remove([oldest]);
      }
    }
  }

  async function setOwn(key, value) {
    const text = JSON.stringify({ format: FORMAT, value });
    if (countBytes(text) > LARGEST_OWN_ENTRY)
      throw new Failure("too_long_to_keep");
    await setMakingRoom(key, text);
  }

  async function setCached(key, entry) {
    const text = JSON.stringify({
      savedAt: entry.savedAt,
      format: FORMAT,
      ...entry,
    });
    const size = countBytes(text);
    if (size > LARGEST_CACHE_ENTRY) return remove([key]);
    const sizes = await sizesOldestFirst();
    sizes.delete(key);
    let total = [...sizes.values()].reduce((sum, each) => sum + each, size);
    for (const [oldest, freed] of sizes) {
      if (total <= CACHE_BUDGET) break;
      await remove([oldest]);
      total -= freed;
    }
    await setMakingRoom(key, text);
    sizes.set(key, size);
  }

  function scoped(scope) {
    let sealed = false;
    // A sealed scope belongs to an ended session: a late reply must not bring its data back.
    const change = (work) =>
      sealed ? Promise.reject(new Failure("signed_out")) : inTurn(work);
    return {
      seal: () => void (sealed = true),
      read: (name) =>
        inTurn(() => disk.getItem(OWN + scope + name)).then((text) =>
          text === null ? undefined : readOwn(text),
        ),
      async readAll(prefix) {
        const start = OWN + scope + prefix;
        return (await inTurn(() => entriesUnder(start))).map(([key, text]) => [
          key.slice(start.length),
          readOwn(text),
        ]);
      },
      write: (name, value) => change(() => setOwn(OWN + scope + name, value)),
      remove: (name) => change(() => remove([OWN + scope + name])),
      readCache: async () =>
        (await inTurn(() => entriesUnder(CACHE + scope))).flatMap(([, text]) =>
          readCached(text),
        ),
      writeCache: (name, entry) =>
        change(() => setCached(CACHE + scope + name, entry)),
      removeCache: (name) => change(() => remove([CACHE + scope + name])),
      clearCache: () =>
        inTurn(async () => remove(await keysUnder(CACHE + scope))),
    };
  }

  return {
    device: scoped("device:-:"),
    scoped,
    keepOnly: (wantedScopes) =>
      inTurn(async () => {
        const keys = await disk.getAllKeys();
        const wanted = ["device:-:", ...wantedScopes()].flatMap((scope) => [
          OWN + scope,
          CACHE + scope,
        ]);
        const isOurs = (key) => key.startsWith(OWN) || key.startsWith(CACHE);
        await remove(
          keys.filter(
            (key) =>
              isOurs(key) && !wanted.some((prefix) => key.startsWith(prefix)),
          ),
        );
      }),
  };
}
