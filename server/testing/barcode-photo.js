import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import sharp from "sharp";
import { prepareZXingModule, writeBarcode } from "zxing-wasm/writer";

const wasmPath = createRequire(import.meta.url).resolve("zxing-wasm/writer/zxing_writer.wasm");
prepareZXingModule({ overrides: { wasmBinary: await readFile(wasmPath) } });

/** A small, level picture of a barcode alone, which takes milliseconds to draw and to read. */
export async function barcodePhoto(text) {
  const { symbol, error } = await writeBarcode(text, { format: "PDF417", options: "ecLevel=0" });
  if (error) throw new Error(error);
  const { data, width, height } = symbol;
  return sharp(data, { raw: { width, height, channels: 1 } })
    .resize(width * 2, height * 4, { fit: "fill", kernel: "nearest" })
    .extend({ top: 8, bottom: 8, left: 8, right: 8, background: "white" })
    .png()
    .toBuffer();
}
