import { PHOTO_QUALITY } from "../rules/files";

// The image library resamples in a script loop here, which holds up the page for seconds.
export async function shrinkPhoto({ file }, edge) {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, edge / Math.max(image.width, image.height));
  const [width, height] = [image.width, image.height].map((side) =>
    Math.max(1, Math.round(side * scale)),
  );
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d");
  context.imageSmoothingQuality = "high";
  // JPEG has no transparency, and a drawing's dark lines would vanish on the default black.
  // eslint-disable-next-line no-restricted-syntax
  context.fillStyle = "white";
  context.fillRect(0, 0, width, height);
  context.drawImage(image, 0, 0, width, height);
  image.close();
  const jpeg = await canvas.convertToBlob({
    type: "image/jpeg",
    quality: PHOTO_QUALITY,
  });
  return { uri: URL.createObjectURL(jpeg), file: jpeg };
}
