import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { PHOTO_QUALITY } from "../rules/files";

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
      compress: PHOTO_QUALITY,
    });
    return { uri: saved.uri };
  } finally {
    for (const each of held) each.release();
  }
}
