import { createTurns } from "../../helpers/inTurn.js";

export const SHELF_BYTES = 200 * 1024 * 1024;
const SHELF_FILES = 1000;
const INDEX = "downloads";

// A location's downloaded files. The index lists [id, size], least recently used first.
export function createShelf({ code, store, device: { files } }) {
  const inTurn = createTurns();
  let sizes;

  const withIndex = (work) =>
    inTurn(async () => {
      sizes ??= new Map(await store.read(INDEX));
      return work();
    });

  function markUsed({ id, sizeBytes }) {
    sizes.delete(id);
    sizes.set(id, sizeBytes);
  }

  async function remove(id) {
    await files.remove(code, id);
    sizes.delete(id);
  }

  const saveIndex = () => store.write(INDEX, [...sizes]);

  return {
    has: (id) => withIndex(() => sizes.has(id)),
    find: (file) =>
      withIndex(async () => {
        const uri = sizes.has(file.id) && (await files.find(code, file));
        if (uri) markUsed(file);
        return uri || null;
      }),
    // The index is written first: a kill then leaves a harmless entry, and an ended session keeps nothing.
    put: (file, keep) =>
      withIndex(async () => {
        markUsed(file);
        let total = [...sizes.values()].reduce((sum, size) => sum + size, 0);
        for (const [oldest, size] of sizes) {
          if (total <= SHELF_BYTES && sizes.size <= SHELF_FILES) break;
          await remove(oldest);
          total -= size;
        }
        await saveIndex();
        await keep(code, file);
        return files.find(code, file);
      }),
    remove: (id) =>
      withIndex(async () => {
        if (!sizes.has(id)) return;
        await remove(id);
        await saveIndex();
      }),
    saveOrder: () => withIndex(saveIndex),
  };
}
