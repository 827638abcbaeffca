import { ignoreRefusal } from "../../api/failure.js";
import { abandonUpload } from "../../api/files.js";
import { createErrand } from "../errand.js";

const PREFIX = "abandonedUpload:";

// A cancelled upload may have arrived all the same. Its key stays on disk until the server has dropped it.
export function createAbandoned(connection) {
  const { store, request } = connection;
  const { run: flush, stop } = createErrand(connection, async () => {
    for (const [key] of await store.readAll(PREFIX)) {
      await abandonUpload(request, key).catch(ignoreRefusal);
      await store.remove(PREFIX + key);
    }
  });

  return {
    flush,
    stop,
    add: (key) => store.write(PREFIX + key, true).then(flush, () => {}),
  };
}
