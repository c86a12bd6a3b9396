import { createWriteStream } from "node:fs";
import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { pipeline } from "node:stream/promises";
import PQueue from "p-queue";
import { busy, invalid, Refusal, tooLarge } from "../../errors.js";
import { openImage, shrink, shrinkApart } from "./shrink.js";

const MAX_IMAGE_BYTES = 20 * 2 ** 20;
const MAX_IMAGE_PIXELS = 64e6;
const MAX_IMAGE_SIDE = 20_000;
const MAX_UNPACKED_BYTES = 200e6;
const SMALL_PHOTO_BYTES = 40e6;

function createLane({ concurrency, maxWaiting }) {
  const queue = new PQueue({ concurrency });
  return async function inTurn(work) {
    if (queue.size >= maxWaiting) throw busy("Many photos are arriving. Try again in a moment.");
    return queue.add(work);
  };
}

// These bound the memory that photos take. Small ones leave one of Node's four pool threads for
// password hashing, and never wait for a large one.
export const smallPhotos = createLane({ concurrency: 3, maxWaiting: 200 });
const largePhotos = createLane({ concurrency: 1, maxWaiting: 32 });

const FORMATS = ["jpeg", "png", "webp"];
const notAPhoto = () => invalid("file", "That file is not a JPEG, PNG or WebP photo.");
const tooManyBytes = () =>
  tooLarge(`That photo is too large. The limit is ${MAX_IMAGE_BYTES / 2 ** 20} MB.`);

async function saveFile(request, file) {
  const limits = { fileSize: MAX_IMAGE_BYTES, files: 1, fields: 10 };
  const part = await request.file({ limits });
  if (part?.fieldname !== "file") throw invalid("file", "Send one image in the field “file”.");
  await pipeline(part.file, createWriteStream(file));
  if (part.file.truncated) throw tooManyBytes();
}

// An interlaced PNG or progressive JPEG is held whole, the JPEG at two bytes a sample.
function unpackedBytes({ format, width, height, channels, depth, chromaSubsampling }) {
  const samples = chromaSubsampling === "4:2:0" ? 1.5 : channels;
  return width * height * samples * (format === "jpeg" || depth === "ushort" ? 2 : 1);
}

function requireFit(metadata) {
  const { format, width, height, isProgressive } = metadata;
  if (!FORMATS.includes(format)) throw notAPhoto();
  if (width * height > MAX_IMAGE_PIXELS || Math.max(width, height) > MAX_IMAGE_SIDE) {
    throw tooLarge(
      `That photo is too large. The limit is ${MAX_IMAGE_PIXELS / 1e6} megapixels, and ${MAX_IMAGE_SIDE.toLocaleString("en-US")} pixels a side.`,
    );
  }
  if (isProgressive && unpackedBytes(metadata) > MAX_UNPACKED_BYTES) {
    throw tooLarge(
      "That photo is too large for an interlaced or progressive one. Save it smaller, or as a plain JPEG.",
    );
  }
}

async function convert(request, file) {
  const metadata = await (await openImage(file)).metadata().catch(() => ({}));
  requireFit(metadata);
  const [inTurn, work] =
    unpackedBytes(metadata) > SMALL_PHOTO_BYTES
      ? [largePhotos, shrinkApart]
      : [smallPhotos, shrink];
  const bytes = await inTurn(() => {
    // Its sender has stopped waiting.
    if (request.socket.destroyed) throw busy();
    return work(file);
  });
  if (bytes.length === 0) throw invalid("file", "That photo is damaged. Take or pick it again.");
  return bytes;
}

/** The one image of a multipart request, as an upright JPEG with no metadata. */
export async function receiveImage({ pool }, request) {
  if (request.headers["content-length"] > MAX_IMAGE_BYTES + 2 ** 16) throw tooManyBytes();
  pool.requireRoom?.("uploads");
  // A photo waits its turn in a private folder, not in memory.
  const folder = await fs.mkdtemp(path.join(os.tmpdir(), "car-subscription-photo-"));
  const file = path.join(folder, "photo");
  try {
    await saveFile(request, file).catch((error) => {
      if (error instanceof Refusal || error.code === "ENOSPC") throw error;
      throw invalid("file", "Send one image as multipart form data, in the field “file”.");
    });
    return await convert(request, file);
  } finally {
    await fs.rm(folder, { recursive: true, force: true });
  }
}
