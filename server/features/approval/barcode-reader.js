import { availableParallelism } from "node:os";
import { Refusal } from "../../errors.js";

const MAX_THREADS = 4;
const MAX_WAITING_PHOTOS = 64;
const IDLE_MS = 30_000;
// Only a stuck thread takes this long. Ending a read sooner would waste its work under load.
const TIME_LIMIT_MS = 60_000;

export const readerBusy = () =>
  new Refusal(503, "reader_busy", "Many licenses are being read just now. Try again in a moment.");

async function openPool() {
  const { Piscina } = await import("piscina");
  return new Piscina({
    filename: new URL("barcode/read-photo.js", import.meta.url).href,
    minThreads: 0,
    // One core is left to answer calls.
    maxThreads: Math.min(MAX_THREADS, Math.max(1, availableParallelism() - 1)),
    idleTimeout: IDLE_MS,
  });
}

/**
 * Reads PDF417 barcodes from photos, off the main thread. `read` answers the text, or null when the
 * photo shows none. It rejects with `reader_busy` when it could not look.
 */
export function createBarcodeReader({
  timeLimitMs = TIME_LIMIT_MS,
  maxWaiting = MAX_WAITING_PHOTOS,
} = {}) {
  let opening;

  async function read(image) {
    const pool = await (opening ??= openPool());
    if (pool.queueSize >= maxWaiting) throw readerBusy();
    const signal = AbortSignal.timeout(timeLimitMs);
    try {
      return await pool.run(image, { signal });
    } catch (error) {
      throw signal.aborted ? readerBusy() : error;
    }
  }

  return { read, close: async () => (await opening)?.destroy() };
}
