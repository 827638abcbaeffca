import * as documents from "expo-document-picker";
import { ImageManipulator } from "expo-image-manipulator";
import * as images from "expo-image-picker";
import { Platform } from "react-native";
import BlobUtil from "react-native-blob-util";
import { partOf } from "./fileStore";
import { files } from "./files";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("react-native-blob-util", () => {
  const disk = new Map();
  const under = (path) =>
    [...disk.keys()].filter((each) => `${each}/`.startsWith(`${path}/`));
  const copy = async (from, to) => disk.set(to, disk.get(from));
  return {
    disk,
    config: jest.fn(),
    android: { actionViewIntent: jest.fn() },
    ios: {
      excludeFromBackupKey: jest.fn(),
      openDocument: jest.fn(),
      presentOptionsMenu: jest.fn(),
    },
    fs: {
      dirs: { CacheDir: "/cache", DocumentDir: "/documents" },
      exists: async (path) => under(path).length > 0,
      ls: async (path) =>
        under(path).map((each) => each.slice(path.length + 1)),
      unlink: async (path) => under(path).forEach((each) => disk.delete(each)),
      mkdir: async () => {},
      stat: async (path) => ({ size: disk.get(path).length }),
      readFile: async (path) => disk.get(path),
      createFile: async (path, text) => disk.set(path, text),
      cp: copy,
      mv: (from, to) => copy(from, to).then(() => disk.delete(from)),
    },
  };
});

const { disk } = BlobUtil;
const FILE = {
  id: "f1",
  name: "勤務表 #1?append=true 100%.pdf",
  mime: "application/pdf",
};
const PATH = "/cache/downloads/sakura/f1/勤務表 _1_append=true 100_.pdf";

// As on a phone, the body is saved whatever the status.
function download(status, body, signal = new AbortController().signal) {
  BlobUtil.config.mockImplementation(({ path }) => ({
    fetch() {
      if (body) disk.set(path, body);
      let cancel;
      const task = new Promise((resolve, reject) => {
        cancel = () => reject(new Error("canceled"));
        if (status) resolve({ info: () => ({ status }) });
      });
      return Object.assign(task, {
        cancel,
        progress: (options, report) => report("2"),
      });
    },
  }));
  return (onProgress = () => {}) =>
    files.download({ url: "u", headers: {}, signal, onProgress });
}

const keepFile = async (code, body = "%PDF") =>
  (await download(200, body)()).keep(code, FILE);

beforeEach(() => disk.clear());

test("the first pick clears copies left by a killed app, and a cancel picks nothing", async () => {
  disk.set("/cache/DocumentPicker/old.pdf", "x");
  documents.getDocumentAsync.mockResolvedValue({
    canceled: true,
    assets: null,
  });
  expect(await files.pick("file", { multiple: true })).toEqual([]);
  expect(disk.size).toBe(0);
});

test("a document with no size is measured, sent by its uri and then deleted", async () => {
  disk.set("/cache/DocumentPicker/見 積.pdf", "12345");
  const uri = encodeURI("file:///cache/DocumentPicker/見 積.pdf");
  documents.getDocumentAsync.mockResolvedValue({
    assets: [{ uri, name: "見 積.pdf" }],
  });
  const [picked] = await files.pick("file", { multiple: true });
  expect(await files.measure(picked)).toBe(5);
  expect(partOf({ ...picked, mime: FILE.mime })).toEqual({
    uri,
    name: "upload",
    type: FILE.mime,
  });
  await files.release(picked);
  expect(disk.size).toBe(0);
});

test("a converted photo takes its copy's extension, not the original's", async () => {
  images.launchImageLibraryAsync.mockResolvedValue({
    assets: [
      {
        uri: "file:///cache/ImagePicker/1.jpg",
        fileName: "IMG_1.HEIC",
        mimeType: "image/heic",
      },
    ],
  });
  expect(await files.pick("photos", { multiple: true })).toMatchObject([
    { name: "IMG_1.jpg", mime: undefined, isPhoto: true },
  ]);
});

test("a photo waits outside the cache and the backup, apart for each location", async () => {
  images.getPendingResultAsync.mockResolvedValueOnce({
    assets: [{ uri: "file:///cache/ImagePicker/1.jpg", fileName: "1.jpg" }],
  });
  disk.set("/cache/ImagePicker/1.jpg", "photo");
  disk.set("/documents/unsent/sakura/stray.jpg", "");
  disk.set("/documents/unsent/yamato/b.jpg", "");
  const [picked] = await files.pickedBeforeLaunch();
  const held = await files.hold("sakura", "a.jpg", picked);
  await files.wipe("sakura");
  await files.dropHeld("sakura", ["a.jpg"]);
  expect([...disk.keys()]).toEqual([
    "/documents/unsent/yamato/b.jpg",
    "/documents/unsent/sakura/a.jpg",
  ]);
  expect(BlobUtil.ios.excludeFromBackupKey.mock.calls).toEqual(
    Platform.OS === "ios" ? [["/documents/unsent/sakura"]] : [],
  );
  expect(await files.findHeld("sakura", "a.jpg")).toEqual(held);
  await files.release(held);
  expect(await files.findHeld("sakura", "a.jpg")).toBe(null);
  expect(await files.pickedBeforeLaunch()).toEqual([]);
});

test("a refused camera says so and is not opened", async () => {
  images.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await expect(files.pick("camera")).rejects.toMatchObject({
    code: "camera_denied",
  });
  expect(images.launchCameraAsync).not.toHaveBeenCalled();
});

test.each([
  [3000, 4000, [[{ height: 2560 }]]],
  [4000, 3000, [[{ width: 2560 }]]],
  [800, 600, []],
])(
  "a photo of %i by %i is redrawn, and never enlarged",
  async (width, height, resizes) => {
    const image = {
      width,
      height,
      release() {},
      saveAsync: async ({ format }) => ({ uri: `new.${format}` }),
    };
    const context = {
      resize: jest.fn(),
      renderAsync: async () => image,
      release() {},
    };
    ImageManipulator.manipulate.mockReturnValue(context);
    expect(await files.shrinkPhoto({ uri: "old" }, 2560)).toEqual({
      uri: "new.jpeg",
    });
    expect(context.resize.mock.calls).toEqual(resizes);
  },
);

test("an error's body is handed back and never becomes the file", async () => {
  const reply = await download(401, '{"error":"expired"}')();
  expect(reply).toMatchObject({
    status: 401,
    errorText: '{"error":"expired"}',
  });
  expect(await files.find("sakura", FILE)).toBe(null);
  await reply.discard();
  expect(disk.size).toBe(0);
});

test("a cancelled download leaves no part behind", async () => {
  const stop = new AbortController();
  const start = download(undefined, "%P", stop.signal);
  await expect(
    start(() => Promise.resolve().then(() => stop.abort())),
  ).rejects.toThrow("canceled");
  expect(disk.size).toBe(0);
});

test("a download lies in its location's cache under a safe name, which follows a rename", async () => {
  await keepFile("sakura");
  expect([...disk]).toEqual([[PATH, "%PDF"]]);
  expect(await files.find("sakura", { ...FILE, name: "../新.pdf" })).toBe(
    encodeURI("file:///cache/downloads/sakura/f1/.._新.pdf"),
  );
  await keepFile("yamato", "");
  await files.wipe("sakura");
  expect([...disk]).toEqual([[PATH.replace("sakura", "yamato"), ""]]);
});

test("the system is given a plain path", async () => {
  BlobUtil.ios.openDocument.mockRejectedValue(
    new Error("document is not supported"),
  );
  await files.open("sakura", FILE);
  if (Platform.OS === "ios")
    expect(BlobUtil.ios.presentOptionsMenu).toHaveBeenCalledWith(PATH);
  else
    expect(BlobUtil.android.actionViewIntent).toHaveBeenCalledWith(
      PATH,
      FILE.mime,
    );
});
