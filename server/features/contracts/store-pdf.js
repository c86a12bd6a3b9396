import { findRow } from "../../db/rows.js";

const IDLE_MS = 30_000;

const inHand = new Map();
let opening;

async function openWorker() {
  const { Piscina } = await import("piscina");
  const filename = new URL("pdf.js", import.meta.url).href;
  return new Piscina({ filename, minThreads: 0, maxThreads: 1, idleTimeout: IDLE_MS });
}

async function drawAndStore(db, id, timeZone) {
  // Read again, since a drawing may have ended after the caller looked.
  const signature = await findRow(db, "signatures", id);
  if (signature.pdf) return signature.pdf;
  const worker = await (opening ??= openWorker());
  const drawn = Buffer.from(await worker.run({ signature, timeZone }));
  const { pdf } = await db
    .updateTable("signatures")
    .set(({ fn, val }) => ({ pdf: fn.coalesce("pdf", val(drawn)) }))
    .where("id", "=", id)
    .returning("pdf")
    .executeTakeFirstOrThrow();
  return pdf;
}

/** Draws a signed copy off the main thread, once for all who ask meanwhile, and answers it. */
export function storePdf(db, { id }, timeZone) {
  if (!inHand.has(id)) {
    const storing = drawAndStore(db, id, timeZone).finally(() => inHand.delete(id));
    inHand.set(id, storing);
  }
  return inHand.get(id);
}
