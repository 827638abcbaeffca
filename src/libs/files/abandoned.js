import { isRefusal } from "../../api/failure.js";
import { abandonUpload } from "../../api/files.js";
import { createTurns } from "../../helpers/inTurn.js";

const PREFIX = "abandonedUpload:";

// A cancelled upload may have arrived all the same. Its key stays on disk until the server has dropped it.
export function createAbandoned({ store, request }) {
  const inTurn = createTurns();

  async function tellServer() {
    for (const [key] of await store.readAll(PREFIX)) {
      await abandonUpload(request, key).catch((error) => {
        if (!isRefusal(error)) throw error;
      });
      await store.remove(PREFIX + key);
    }
  }

  const flush = () => inTurn(tellServer).catch(() => {});

  return {
    flush,
    add: (key) => store.write(PREFIX + key, true).then(flush, () => {}),
  };
}
