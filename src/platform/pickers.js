import { getDocumentAsync } from "expo-document-picker";
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { extensionOf, splitName } from "../helpers/fileNames";

const MOST_PHOTOS = 30;
// "compatible" asks iOS for JPEG in place of HEIC, which most PCs cannot open.
const PHOTOS = {
  mediaTypes: ["images"],
  preferredAssetRepresentationMode: "compatible",
};

// The name and type that a phone reports are the original's; the copy's extension tells what it holds.
function photoOf({ uri, file, fileName }) {
  const extension = extensionOf(uri);
  const name =
    fileName && extension
      ? `${splitName(fileName).stem}.${extension}`
      : fileName;
  return { uri, file, name, extension, mime: file?.type, isPhoto: true };
}

// A phone names a new photo at random, so it is named after its time instead.
const shotsOf = (result) =>
  result?.assets?.map((asset) =>
    photoOf({ ...asset, fileName: asset.file?.name }),
  );

const SOURCES = {
  async file({ multiple }) {
    const { assets } = await getDocumentAsync({
      multiple,
      copyToCacheDirectory: true,
      base64: false,
    });
    return assets?.map(({ uri, file, name, mimeType }) => ({
      uri,
      file,
      name,
      mime: mimeType,
    }));
  },
  async photos({ multiple }) {
    const { assets } = await launchImageLibraryAsync({
      ...PHOTOS,
      allowsMultipleSelection: multiple,
      selectionLimit: MOST_PHOTOS,
      orderedSelection: true,
    });
    return assets?.map(photoOf);
  },
  async camera() {
    if (!(await requestCameraPermissionsAsync()).granted)
      throw Object.assign(new Error("No camera"), { code: "camera_denied" });
    return shotsOf(await launchCameraAsync(PHOTOS));
  },
};

export const pickFiles = async (source, options) =>
  (await SOURCES[source](options)) ?? [];

export const pickedBeforeLaunch = async () =>
  shotsOf(await getPendingResultAsync()) ?? [];
