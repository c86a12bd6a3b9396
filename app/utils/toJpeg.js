import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

/** Saves the picture at `uri` as a JPEG of the size that `fit` makes of its own. */
export async function toJpeg(uri, fit, quality) {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const resized = await context.resize(fit(original)).renderAsync();
  const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  for (const bitmap of [context, original, resized]) bitmap.release();
  return saved.uri;
}
