import { listFiles, listFolders, readFileInfo } from "../../api/files.js";
import { isGone, pagedQuery } from "../cache.js";

const FOLDERS = ["folder", "all"];
const fileKey = (id) => ["file", "one", id];

export const foldersQuery = ({ request }) => ({
  queryKey: FOLDERS,
  queryFn: () => listFolders(request),
});

export const fileListQuery = ({ request }, filter) =>
  pagedQuery(["file", "list", filter], (cursor) =>
    listFiles(request, { ...filter, cursor }),
  );

export const fileQuery = ({ request, parts }, id) => ({
  queryKey: fileKey(id),
  queryFn: () =>
    readFileInfo(request, id).catch(async (error) => {
      if (error.status === 404) await parts.files.downloads.forget(id);
      throw error;
    }),
});

const editLists = (client, edit) =>
  client
    .getQueriesData({ queryKey: ["file", "list"] })
    .filter(([, data]) => data)
    .forEach(([queryKey, data]) =>
      client.setQueryData(queryKey, {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          items: edit(page.items, queryKey[2]),
        })),
      }),
    );

export function storeFile(client, file) {
  rememberFile(client, file);
  editLists(client, (items, { q, folderId = null }) =>
    items
      .map((each) => (each.id === file.id ? file : each))
      .filter((each) => q || each.folderId === folderId),
  );
}

// A listed file opens its own screen at once, and offline.
export const rememberFile = (client, file) =>
  client.setQueryData(fileKey(file.id), file);

export function knownFiles(client) {
  const files = client
    .getQueryCache()
    .findAll({ queryKey: ["file"] })
    .map(({ state }) => state)
    .filter(({ data, error }) => data && !isGone(error))
    .sort((a, b) => a.dataUpdatedAt - b.dataUpdatedAt)
    .flatMap(({ data }) => data.pages?.flatMap(({ items }) => items) ?? data);
  return [...new Map(files.map((file) => [file.id, file])).values()];
}

export function dropFile(client, id) {
  client.removeQueries({ queryKey: fileKey(id) });
  editLists(client, (items) => items.filter((each) => each.id !== id));
}

export const editFolders = (client, edit) =>
  client.setQueryData(FOLDERS, (folders) => folders && edit(folders));
