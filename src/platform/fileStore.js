import { Platform } from "react-native";
import BlobUtil from "react-native-blob-util";
import uuid from "react-native-uuid";
import { diskName } from "../helpers/fileNames";

const { fs } = BlobUtil;
// Not the image picker's folder: a photo taken as the app was ended waits there.
const PASSING = ["DocumentPicker", "ImageManipulator", "partial"];
const DISK_FULL = /ENOSPC|no space/i;

// The cache folder is the one that neither system backs up.
const inCache = (...names) => [fs.dirs.CacheDir, ...names].join("/");
const segment = (text) => diskName(text).replaceAll(".", "_");
const shelfOf = (code) => inCache("downloads", segment(code));
const folderOf = (code, id) => `${shelfOf(code)}/${segment(id)}`;
const pathOf = (code, { id, name }) =>
  `${folderOf(code, id)}/${diskName(name)}`;
// The system may empty the cache at any time, so what is not sent yet lies outside it.
const heldAt = (code) => `${fs.dirs.DocumentDir}/unsent/${segment(code)}`;
const uriOf = (path) => `file://${encodeURI(path)}`;
const pickedPath = ({ uri }) =>
  decodeURIComponent(uri.replace(/^file:\/\//, ""));

async function erase(path) {
  if (await fs.exists(path)) await fs.unlink(path);
}

async function place(code, file, write) {
  await erase(folderOf(code, file.id));
  await fs.mkdir(folderOf(code, file.id));
  await write(pathOf(code, file));
}

let swept;

// Copies that a killed app left behind. Once a launch, before anything new is put there.
export const sweepLeftovers = () =>
  (swept ??= Promise.allSettled(PASSING.map((name) => erase(inCache(name)))));

export const measure = async (picked) =>
  (await fs.stat(pickedPath(picked))).size;

export const release = (picked) => erase(pickedPath(picked)).catch(() => {});

// Android's backup is off for the whole app; iOS is told folder by folder.
export async function hold(code, name, picked) {
  const folder = heldAt(code);
  if (!(await fs.exists(folder))) await fs.mkdir(folder);
  if (Platform.OS === "ios") await BlobUtil.ios.excludeFromBackupKey(folder);
  await fs.mv(pickedPath(picked), `${folder}/${name}`);
  return { uri: uriOf(`${folder}/${name}`) };
}

// iOS moves the app's folders on an update, so only the name is ever stored.
export async function findHeld(code, name) {
  const path = `${heldAt(code)}/${name}`;
  return (await fs.exists(path)) ? { uri: uriOf(path) } : null;
}

export async function dropHeld(code, except) {
  const folder = heldAt(code);
  for (const name of (await fs.exists(folder)) ? await fs.ls(folder) : [])
    if (!except.includes(name)) await erase(`${folder}/${name}`);
}

// Android refuses a part without a type.
export const partOf = ({ uri, mime }) => ({ uri, name: "upload", type: mime });

export const keepPicked = (code, file, picked) =>
  place(code, file, (path) => fs.cp(pickedPath(picked), path));

// The library saves an error's body as if it were the file, so bytes wait aside until they are kept.
export async function download({ url, headers, signal, onProgress }) {
  await sweepLeftovers();
  if (signal.aborted) throw new Error("Cancelled");
  const partial = inCache("partial", uuid.v4());
  const discard = () => erase(partial).catch(() => {});
  const task = BlobUtil.config({ path: partial }).fetch("GET", url, headers);
  task.progress({ interval: 200 }, (bytes) => onProgress(Number(bytes)));
  signal.addEventListener("abort", () => task.cancel());
  try {
    const { status } = (await task).info();
    const size = (await fs.exists(partial)) ? (await fs.stat(partial)).size : 0;
    return {
      status,
      size,
      errorText:
        status >= 400 && size > 0 ? await fs.readFile(partial, "utf8") : "",
      keep: (code, file) =>
        place(code, file, (path) =>
          size > 0 ? fs.mv(partial, path) : fs.createFile(path, "", "utf8"),
        ),
      discard,
    };
  } catch (error) {
    await discard();
    throw Object.assign(error, { isDiskFull: DISK_FULL.test(error.message) });
  }
}

// The system's viewer shows the name on disk, so that follows a rename.
export async function find(code, file) {
  const path = pathOf(code, file);
  if (!(await fs.exists(path))) {
    const folder = folderOf(code, file.id);
    const [oldName] = (await fs.exists(folder)) ? await fs.ls(folder) : [];
    if (!oldName) return null;
    await fs.mv(`${folder}/${oldName}`, path);
  }
  return uriOf(path);
}

export function open(code, file) {
  const path = pathOf(code, file);
  return Platform.OS === "android"
    ? BlobUtil.android.actionViewIntent(path, file.mime)
    : BlobUtil.ios
        .openDocument(path)
        .catch(() => BlobUtil.ios.presentOptionsMenu(path));
}

export const remove = (code, id) => erase(folderOf(code, id));

export const wipe = (code) =>
  Promise.all([erase(shelfOf(code)), sweepLeftovers()]);
