import { getDocumentAsync } from "expo-document-picker";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { extensionOf, splitName } from "../helpers/fileNames";

const MOST_PHOTOS = 30;
const JPEG_QUALITY = 0.82;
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
    const { assets } = await launchCameraAsync(PHOTOS);
    // A phone names a new photo at random, so it is named after its time instead.
    return assets?.map((asset) =>
      photoOf({ ...asset, fileName: asset.file?.name }),
    );
  },
};

export const pickFiles = async (source, options) =>
  (await SOURCES[source](options)) ?? [];

// Drawing the pixels afresh is what leaves the location tags behind.
export async function shrinkPhoto({ uri }, edge) {
  const context = ImageManipulator.manipulate(uri);
  const held = [context];
  const render = async () => held[held.push(await context.renderAsync()) - 1];
  try {
    let image = await render();
    if (Math.max(image.width, image.height) > edge) {
      context.resize(
        image.width > image.height ? { width: edge } : { height: edge },
      );
      image = await render();
    }
    const saved = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return { uri: saved.uri };
  } finally {
    for (const each of held) each.release();
  }
}
