import { buffer } from "node:stream/consumers";
import { invalid, Refusal, tooLarge } from "../../errors.js";

const MAX_IMAGE_BYTES = 20 * 2 ** 20;
const MAX_IMAGE_PIXELS = 64e6;
const STORED_SIDE = 2400;

let loading;

/** sharp is loaded on first use, which spares an idle server its memory. */
export const loadSharp = () =>
  (loading ??= import("sharp").then(({ default: sharp }) => {
    sharp.cache(false);
    return sharp;
  }));

const FORMATS = ["jpeg", "png", "webp"];
const notAPhoto = () => invalid("file", "That file is not a JPEG, PNG or WebP photo.");
const tooManyBytes = () =>
  tooLarge(`That photo is too large. The limit is ${MAX_IMAGE_BYTES / 2 ** 20} MB.`);

async function readFile(request) {
  const part = await request.file({ limits: { fileSize: MAX_IMAGE_BYTES, files: 1, fields: 10 } });
  if (part?.fieldname !== "file") throw invalid("file", "Send one image in the field “file”.");
  const bytes = await buffer(part.file);
  if (part.file.truncated) throw tooManyBytes();
  return bytes;
}

/** The one image of a multipart request, as an upright JPEG with no metadata. */
export async function receiveImage(request) {
  if (request.headers["content-length"] > MAX_IMAGE_BYTES + 2 ** 16) throw tooManyBytes();
  const bytes = await readFile(request).catch((error) => {
    if (error instanceof Refusal) throw error;
    throw invalid("file", "Send one image as multipart form data, in the field “file”.");
  });
  if (bytes.length === 0) throw notAPhoto();

  const sharp = await loadSharp();
  const image = sharp(bytes, { limitInputPixels: false, failOn: "truncated" });
  const { format, width, height } = await image.metadata().catch(() => ({}));
  if (!FORMATS.includes(format)) throw notAPhoto();
  if (width * height > MAX_IMAGE_PIXELS) {
    throw tooLarge(`That photo is too large. The limit is ${MAX_IMAGE_PIXELS / 1e6} megapixels.`);
  }
  return image
    .autoOrient()
    .resize(STORED_SIDE, STORED_SIDE, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: 90 })
    .toBuffer()
    .catch(() => Promise.reject(invalid("file", "That photo is damaged. Take or pick it again.")));
}
