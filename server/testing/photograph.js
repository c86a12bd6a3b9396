import sharp from "sharp";
import { fromGrey, straighten, toGrey } from "../features/approval/barcode/grey-image.js";
import { seededRandom } from "./random.js";

const radians = (degrees) => (degrees * Math.PI) / 180;

/** Where the ray through a pixel meets the card's plane, in card widths from its centre. */
function onCard({ x, y }, { turn, tilt, tiltAxis, cardPixels, focalPixels }) {
  const rotate = (point, degrees) => ({
    x: point.x * Math.cos(radians(degrees)) - point.y * Math.sin(radians(degrees)),
    y: point.x * Math.sin(radians(degrees)) + point.y * Math.cos(radians(degrees)),
  });
  const ray = rotate({ x, y }, -tiltAxis);
  const nearness = cardPixels * (1 - (ray.y / focalPixels) * Math.tan(radians(tilt)));
  const point = { x: ray.x / nearness, y: ray.y / nearness / Math.cos(radians(tilt)) };
  return rotate(point, tiltAxis - turn);
}

/**
 * A JPEG of `card` as a hand-held camera would see it on a table. `turn` and `tilt` are degrees,
 * `fill` is the card's share of the photo's width, `light` runs from 0 to 1, and `blur` and `noise`
 * are standard deviations in pixels and grey levels.
 */
export async function photograph(card, conditions = {}) {
  const { width = 2000, height = 1500, turn = 0, tilt = 0, tiltAxis = 0 } = conditions;
  const { fill = 0.6, light = 1, blur = 0.6, noise = 2, seed = 1 } = conditions;
  const table = { top: 2, bottom: 2, left: 2, right: 2, background: "#6b5a48" };
  const flat = await toGrey(sharp(card).extend(table));
  const view = { turn, tilt, tiltAxis, cardPixels: fill * width, focalPixels: 0.8 * width };
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ].map(([across, down]) => {
    const { x, y } = onCard({ x: (across * width) / 2, y: (down * height) / 2 }, view);
    return { x: (x + 0.5) * flat.width, y: y * flat.width + flat.height / 2 };
  });
  const photo = await toGrey(fromGrey(straighten(flat, corners, width, height)).blur(blur));

  const random = seededRandom(seed);
  const data = Uint8ClampedArray.from(photo.data, (value, index) => {
    const shade = 1 - (0.35 * (index % width)) / width;
    return value * light * shade + (random() + random() - 1) * noise * 2.45;
  });
  return fromGrey({ data, width, height }).jpeg({ quality: 80 }).toBuffer();
}
