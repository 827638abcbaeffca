import { createAbandoned } from "./abandoned.js";
import { createDownloads } from "./downloads.js";
import { createPicking } from "./picking.js";
import { fileListQuery, fileQuery, foldersQuery } from "./queries.js";
import { createUploads } from "./uploads.js";

// Asking for a deleted file's record is what removes its copy from the device.
async function recheck(connection, id) {
  if (!(await connection.parts.files.downloads.isKept(id))) return;
  const query = { ...fileQuery(connection, id), staleTime: 0 };
  await (connection.cache?.client.fetchQuery(query) ?? query.queryFn());
}

export default {
  name: "files",
  attach(connection) {
    const abandoned = createAbandoned(connection);
    const downloads = createDownloads(connection);
    const uploads = createUploads(connection, { abandoned, downloads });
    const picking = createPicking(connection, uploads);
    return {
      uploads,
      picking,
      downloads,
      onReachable() {
        abandoned.flush();
        uploads.onReachable();
      },
      onFrame({ type, targetType, targetId }) {
        if (type === "changed" && targetType === "file")
          recheck(connection, targetId).catch(() => {});
      },
      onClose() {
        abandoned.stop();
        uploads.close();
        downloads.close();
      },
    };
  },
  prefetch: (connection, client) =>
    Promise.all([
      client.prefetchQuery(foldersQuery(connection)),
      client.prefetchInfiniteQuery(fileListQuery(connection, { sort: "name" })),
    ]),
  wipe: ({ files }, code, { unsentToo } = {}) =>
    Promise.all([files.wipe(code), unsentToo && files.dropHeld(code, [])]),
};
