import { availableParallelism } from "node:os";

const MAX_THREADS = 2;
const MAX_WAITING_PHOTOS = 32;
const IDLE_MS = 30_000;
// Waiting included, and well inside the 15 s after which the app gives up on a request.
const TIME_LIMIT_MS = 10_000;

async function openPool() {
  const { Piscina } = await import("piscina");
  return new Piscina({
    filename: new URL("barcode/read-photo.js", import.meta.url).href,
    minThreads: 0,
    maxThreads: Math.min(MAX_THREADS, availableParallelism()),
    idleTimeout: IDLE_MS,
  });
}

/**
 * Reads PDF417 barcodes from photos, off the main thread. `read` answers the text, or null when
 * there is none to be read in time: a busy server then treats the photo as unreadable.
 */
export function createBarcodeReader({ timeLimitMs = TIME_LIMIT_MS } = {}) {
  let opening;

  async function read(image) {
    const pool = await (opening ??= openPool());
    if (pool.queueSize >= MAX_WAITING_PHOTOS) return null;
    const signal = AbortSignal.timeout(timeLimitMs);
    try {
      return await pool.run(image, { signal });
    } catch (error) {
      if (signal.aborted) return null;
      throw error;
    }
  }

  return { read, close: async () => (await opening)?.destroy() };
}
