// A grey image is `{ data, width, height }` with one byte for each pixel.
import sharp from "sharp";

export async function toGrey(pipeline) {
  const { data, info } = await pipeline
    .toColourspace("b-w")
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

export const fromGrey = ({ data, width, height }) =>
  sharp(data, { raw: { width, height, channels: 1 } });

/** The brightness between pixels. Beyond the image, its edge continues. */
export function sampleAt({ data, width, height }, x, y) {
  const insideX = Math.min(Math.max(x, 0), width - 1.001);
  const insideY = Math.min(Math.max(y, 0), height - 1.001);
  const column = insideX | 0;
  const row = insideY | 0;
  const right = insideX - column;
  const index = row * width + column;
  const upper = data[index] + (data[index + 1] - data[index]) * right;
  const lower = data[index + width] + (data[index + width + 1] - data[index + width]) * right;
  return upper + (lower - upper) * (insideY - row);
}

/** Undoes rotation and perspective: the four corners, clockwise, become those of a new image. */
export function straighten(image, [a, b, c, d], width, height) {
  // The projective map from the unit square to a quadrilateral (Heckbert, 1989).
  const skewX = a.x - b.x + c.x - d.x;
  const skewY = a.y - b.y + c.y - d.y;
  const determinant = (b.x - c.x) * (d.y - c.y) - (d.x - c.x) * (b.y - c.y);
  const g = (skewX * (d.y - c.y) - (d.x - c.x) * skewY) / determinant;
  const h = ((b.x - c.x) * skewY - skewX * (b.y - c.y)) / determinant;
  const across = { x: b.x * (1 + g) - a.x, y: b.y * (1 + g) - a.y };
  const down = { x: d.x * (1 + h) - a.x, y: d.y * (1 + h) - a.y };

  const data = new Uint8ClampedArray(width * height);
  for (let row = 0; row < height; row++) {
    const v = row / height;
    for (let column = 0; column < width; column++) {
      const u = column / width;
      const depth = g * u + h * v + 1;
      const x = (across.x * u + down.x * v + a.x) / depth;
      const y = (across.y * u + down.y * v + a.y) / depth;
      data[row * width + column] = sampleAt(image, x, y);
    }
  }
  return { data, width, height };
}
