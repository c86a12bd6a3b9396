import childProcess from "node:child_process";
import { once } from "node:events";
import { buffer } from "node:stream/consumers";
import { fileURLToPath } from "node:url";

const STORED_SIDE = 2400;
const TIME_LIMIT_MS = 60_000;
const PROGRAM = fileURLToPath(new URL("shrink-program.js", import.meta.url));

let loading;

/** sharp is loaded on first use, which spares an idle server its memory. */
export const loadSharp = () =>
  (loading ??= import("sharp").then(({ default: sharp }) => {
    sharp.cache(false);
    return sharp;
  }));

export const openImage = async (file) =>
  (await loadSharp())(file, { limitInputPixels: false, failOn: "truncated" });

/** An upright JPEG with no metadata, or no bytes if the photo is damaged. */
export const shrink = async (file) =>
  (await openImage(file))
    .autoOrient()
    .resize(STORED_SIDE, STORED_SIDE, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: 90 })
    .toBuffer()
    .catch(() => Buffer.alloc(0));

/** The same in a process of its own, since the allocator keeps much of what a large photo took. */
export async function shrinkApart(file) {
  const options = { stdio: ["ignore", "pipe", "ignore"], timeout: TIME_LIMIT_MS };
  const child = childProcess.spawn(process.execPath, [PROGRAM, file], options);
  const [bytes, [code, signal]] = await Promise.all([buffer(child.stdout), once(child, "close")]);
  if (code !== 0) throw new Error(`Shrinking a photo ended with ${code ?? signal}`);
  return bytes;
}
