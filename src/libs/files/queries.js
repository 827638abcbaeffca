import { listFiles, listFolders, readFileInfo } from "../../api/files.js";
import { isGone } from "../../helpers/errors.js";
import { editPages, itemsOf, pagedQuery } from "../pages.js";

const FOLDERS = ["folder", "all"];
const LISTS = ["file", "list"];
const fileKey = (id) => ["file", "one", id];

export const foldersQuery = ({ request }) => ({
  queryKey: FOLDERS,
  queryFn: () => listFolders(request),
});

export const fileListQuery = ({ request }, filter) =>
  pagedQuery([...LISTS, filter], (cursor) =>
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

export function storeFile(client, file) {
  rememberFile(client, file);
  editPages(client, LISTS, (items, { q, folderId = null }) =>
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
    .flatMap(({ data }) => (data.pages ? itemsOf(data) : data));
  return [...new Map(files.map((file) => [file.id, file])).values()];
}

export function dropFile(client, id) {
  client.removeQueries({ queryKey: fileKey(id) });
  editPages(client, LISTS, (items) => items.filter((each) => each.id !== id));
}

export const editFolders = (client, edit) =>
  client.setQueryData(FOLDERS, (folders) => folders && edit(folders));
