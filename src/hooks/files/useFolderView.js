import { useMemo } from "react";
import { isUnanswered } from "../../helpers/errors";
import {
  fileListQuery,
  foldersQuery,
  knownFiles,
} from "../../libs/files/queries";
import { pathTo, selectFiles, selectFolders } from "../../rules/files";
import { useCache, useConnection } from "../useConnection";
import { usePagedList, useRecord } from "../useServerData";

const NONE = [];

// One folder, or with `q` the matches of every folder: folders first, shaped like a paged list.
export function useFolderView({ folderId: wantedId, sort, q }) {
  const connection = useConnection();
  const { client } = useCache();
  const tree = useRecord(foldersQuery(connection));
  const folders = tree.data ?? NONE;
  // A folder that someone has just deleted has no path, which leads back to the top.
  const path = useMemo(() => pathTo(folders, wantedId), [folders, wantedId]);
  const folderId = path.at(-1)?.id;
  const filter = useMemo(
    () => (q ? { sort, q } : { sort, folderId }),
    [folderId, q, sort],
  );
  const files = usePagedList(fileListQuery(connection, filter));
  const isCutOff = Boolean(files.error && isUnanswered(files.error));
  const needsKnownFiles = isCutOff && !(files.loaded && files.complete);

  const items = useMemo(
    () => [
      ...selectFolders(folders, filter).map((folder) => ({
        ...folder,
        isFolder: true,
      })),
      ...(needsKnownFiles
        ? selectFiles(knownFiles(client), filter)
        : files.items),
    ],
    [client, files.items, filter, folders, needsKnownFiles],
  );

  return {
    folders,
    path,
    folderId,
    // Only what this device has seen before is listed.
    isPartial: needsKnownFiles && items.length > 0,
    list: {
      ...files,
      items,
      loaded: items.length > 0 || (files.loaded && tree.data !== undefined),
      loadingMore:
        files.loadingMore ||
        (items.length > 0 && !files.loaded && !files.error),
      error: files.error ?? tree.error,
      refresh: () => Promise.all([files.refresh(), tree.refresh()]),
    },
  };
}
