import { fileRecord, folderRecord } from "../rules/files.js";
import { failureOf, noAnswer } from "./failure.js";
import { path } from "./http.js";
import { everyPage, pageOf } from "./replies.js";

const filePage = pageOf(fileRecord);
const folderPage = pageOf(folderRecord);

export const listFolders = (request) =>
  everyPage((params) =>
    request({ url: "/folders", params, reply: folderPage }),
  );

export const createFolder = (request, data) =>
  request({ method: "POST", url: "/folders", data, reply: folderRecord });

export const changeFolder = (request, id, data) =>
  request({
    method: "PATCH",
    url: path`/folders/${id}`,
    data,
    reply: folderRecord,
  });

export const deleteFolder = (request, id) =>
  request({ method: "DELETE", url: path`/folders/${id}` });

export const listFiles = (request, params) =>
  request({ url: "/files", params, reply: filePage });

export const readFileInfo = (request, id) =>
  request({ url: path`/files/${id}/info`, reply: fileRecord });

export const changeFile = (request, id, data) =>
  request({
    method: "PATCH",
    url: path`/files/${id}`,
    data,
    reply: fileRecord,
  });

export const deleteFile = (request, id) =>
  request({ method: "DELETE", url: path`/files/${id}` });

// The name has a field of its own, since phones percent-encode the file part's.
export const uploadFields = ({ name, folderId, purpose }) =>
  Object.entries({ name, folderId, purpose }).filter(([, value]) => value);

export const uploadFile = (request, form, { signal, onProgress }) =>
  request({
    method: "POST",
    url: "/files",
    data: form,
    timeout: 0,
    signal,
    onUploadProgress: ({ loaded }) => onProgress(loaded),
    reply: fileRecord,
  });

export const findUpload = (request, key) =>
  request({ url: path`/uploads/${key}`, reply: fileRecord }).catch((error) => {
    if (error.status === 404) return null;
    throw error;
  });

export const abandonUpload = (request, key) =>
  request({ method: "DELETE", url: path`/uploads/${key}` });

function parseError(text) {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

// Resolves only once the bytes are known to be the file: not an error, a part or a portal's page.
export async function downloadFile(device, headers, file, transfer) {
  const { status, size, errorText, keep, discard } =
    await device.files.download({
      ...transfer,
      url: device.apiUrl + path`/files/${file.id}`,
      headers: { ...headers, "Cache-Control": "no-store" },
    });
  if (status === 200 && size === file.sizeBytes) return { keep, discard };
  await discard();
  throw status >= 400 ? failureOf(status, parseError(errorText)) : noAnswer();
}
