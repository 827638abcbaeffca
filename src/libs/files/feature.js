import { createAbandoned } from "./abandoned.js";
import { createDownloads } from "./downloads.js";
import { fileListQuery, foldersQuery } from "./queries.js";
import { createUploads } from "./uploads.js";

export default {
  name: "files",
  attach(connection) {
    const abandoned = createAbandoned(connection);
    const downloads = createDownloads(connection);
    const uploads = createUploads(connection, { abandoned, downloads });
    return {
      uploads,
      downloads,
      onReachable: abandoned.flush,
      onClose() {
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
  wipe: (device, code) => device.files.wipe(code),
};
