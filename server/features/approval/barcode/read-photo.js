// Runs in a worker thread. The decoder only reads a barcode that lies within about 3° of level, so
// the barcode is found in the photo and straightened first.
import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import sharp from "sharp";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";
import { fromGrey, straighten, toGrey } from "./grey-image.js";
import { outlineBarcodes } from "./outline.js";

const MAX_SIDE = 2400;
const SEARCH_SIDE = 1200;
const MIN_SIDE = 8;
const VIDEO_FRAME_PIXELS = 1920 * 1080;
const STRAIGHT_WIDTH = 1800;
// Each undoes more blur than the one before.
const SHARPENINGS = [
  { sigma: 2, amount: 1 },
  { sigma: 3, amount: 2.5 },
  { sigma: 3, amount: 6 },
  { sigma: 4.5, amount: 4 },
  { sigma: 4, amount: 10 },
];

// Without its own copy, the library fetches the decoder from a CDN.
const wasmPath = createRequire(import.meta.url).resolve("zxing-wasm/reader/zxing_reader.wasm");
prepareZXingModule({ overrides: { wasmBinary: await readFile(wasmPath) } });

async function decode({ data, width, height }) {
  const rgba = new Uint8ClampedArray(width * height * 4);
  const pixels = new Uint32Array(rgba.buffer);
  for (let index = 0; index < pixels.length; index++) pixels[index] = data[index] * 0x01010101;
  const [found] = await readBarcodes(
    { data: rgba, width, height },
    { formats: ["PDF417"], textMode: "Plain", tryInvert: false, maxNumberOfSymbols: 1 },
  );
  return found?.text || null;
}

const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

/** Sharpens across the bars and smooths along them, where a row repeats and only noise differs. */
async function sharpenBars(image, { sigma, amount }) {
  const radius = Math.ceil(sigma * 2.5);
  const bell = Array.from({ length: radius * 2 + 1 }, (_, index) =>
    Math.exp(-((index - radius) ** 2) / (2 * sigma ** 2)),
  );
  const total = bell.reduce((sum, weight) => sum + weight);
  const row = bell.map(
    (weight, index) => (index === radius ? 1 + amount : 0) - (amount * weight) / total,
  );
  const kernel = { width: row.length, height: 3, kernel: [...row, ...row, ...row], scale: 3 };
  return toGrey(fromGrey(image).convolve(kernel));
}

async function readOutlined(photo, corners) {
  const [a, b, , d] = corners;
  const aspect = Math.min(1, distance(a, d) / distance(a, b));
  const height = Math.ceil(STRAIGHT_WIDTH * aspect * 0.5);
  const straight = await toGrey(
    fromGrey(straighten(photo, corners, STRAIGHT_WIDTH, height)).normalise(),
  );
  for (const sharpening of SHARPENINGS) {
    const text = await decode(await sharpenBars(straight, sharpening));
    if (text) return text;
  }
  return null;
}

export default async function readPhoto(bytes) {
  const fit = { fit: "inside", withoutEnlargement: true };
  const photo = await toGrey(
    sharp(bytes).resize(MAX_SIDE, MAX_SIDE, fit).flatten({ background: "#fff" }),
  );
  if (Math.min(photo.width, photo.height) < MIN_SIDE) return null;
  // Small pictures are mostly live scans, which are level. On a large one, a miss costs too much.
  const isSmall = photo.width * photo.height <= VIDEO_FRAME_PIXELS;
  const atOnce = isSmall && (await decode(photo));
  if (atOnce) return atOnce;

  const small = await toGrey(
    fromGrey(photo).resize(SEARCH_SIDE, SEARCH_SIDE, { fit: "inside" }).blur(0.7),
  );
  const scale = photo.width / small.width;

  for (const outline of outlineBarcodes(small)) {
    const corners = outline.map(({ x, y }) => ({ x: x * scale, y: y * scale }));
    const text = await readOutlined(photo, corners);
    if (text) return text;
  }
  return isSmall ? null : decode(photo);
}
