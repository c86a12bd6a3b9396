// What a stored photo's barcode says. Each photo is read once, and keeps the result.
import { setTimeout } from "node:timers/promises";
import { parseLicenseBarcode } from "../../../rules/license-barcode.js";
import { ownedBy } from "../../errors.js";
import { findOwnUpload } from "../uploads/uploads.js";
import { readerBusy } from "./barcode-reader.js";

// Well inside the 15 s after which the app gives up on a request.
const PATIENCE_MS = 10_000;

const underWay = new Map();

async function readAndKeep(ctx, userId, ref) {
  const { bytes, licenseReading: kept } = await findOwnUpload(ctx.db, userId, ref);
  if (kept) return kept;
  const text = await ctx.barcodeReader.read(bytes);
  const licenseReading = text === null ? { refuse: "unreadable" } : parseLicenseBarcode(text);
  await ctx.db.updateTable("uploads").set({ licenseReading }).where("id", "=", ref).execute();
  return licenseReading;
}

/**
 * The license's fields, or `{ refuse }` with a code. A read that takes too long answers
 * `reader_busy` and carries on, so that the next try finds it done.
 */
export async function readingOf(ctx, userId, ref) {
  const upload = await ctx.db
    .selectFrom("uploads")
    .select(["userId", "licenseReading"])
    .where("id", "=", ref)
    .executeTakeFirst();
  if (ownedBy(userId, upload, "photo").licenseReading) return upload.licenseReading;

  if (!underWay.has(ref)) {
    underWay.set(
      ref,
      readAndKeep(ctx, userId, ref).finally(() => underWay.delete(ref)),
    );
  }
  const reading = await Promise.race([
    underWay.get(ref),
    setTimeout(PATIENCE_MS, null, { ref: false }),
  ]);
  if (!reading) throw readerBusy();
  return reading;
}
