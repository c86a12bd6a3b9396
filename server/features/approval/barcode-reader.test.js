import assert from "node:assert/strict";
import { after, test } from "node:test";
import sharp from "sharp";
import { drawSampleLicense, sampleBarcodeText } from "../../../demo/sample-license.js";
import { photograph } from "../../testing/photograph.js";
import { createBarcodeReader } from "./barcode-reader.js";

const reader = createBarcodeReader();
after(() => reader.close());
const back = await drawSampleLicense("back");

for (const [how, conditions] of Object.entries({
  "upside down": { turn: 180 },
  "turned by 47°": { turn: 47 },
  "tilted by 30°": { turn: 290, tilt: 30, tiltAxis: 55 },
  "in dim light": { turn: 12, light: 0.15, noise: 4 },
  "slightly blurred": { turn: 100, blur: 2 },
  "from a distance": { turn: 205, fill: 0.35 },
})) {
  test(`reads a card photographed ${how}`, async () => {
    assert.equal(await reader.read(await photograph(back, conditions)), sampleBarcodeText());
  });
}

test("keeps accented letters", async () => {
  const fields = { lastName: "NÚÑEZ" };
  assert.equal(
    await reader.read(await drawSampleLicense("back", fields)),
    sampleBarcodeText(fields),
  );
});

test("a picture with no barcode gives null", async () => {
  const blank = (width, height) =>
    sharp({ create: { width, height, channels: 3, background: "#888" } })
      .jpeg()
      .toBuffer();
  for (const picture of [
    await drawSampleLicense("front"),
    await blank(800, 600),
    await blank(1, 1),
  ]) {
    assert.equal(await reader.read(picture), null);
  }
});

test("a reader that could not look says that it is busy, not that there is no barcode", async (t) => {
  const hurried = createBarcodeReader({ timeLimitMs: 1 });
  const crowded = createBarcodeReader({ maxWaiting: 1 });
  t.after(() => Promise.all([hurried.close(), crowded.close()]));
  await assert.rejects(hurried.read(back), { code: "reader_busy" });
  const reads = Array.from({ length: 8 }, () => crowded.read(back).catch(({ code }) => code));
  assert.deepEqual(
    new Set(await Promise.all(reads)),
    new Set([sampleBarcodeText(), "reader_busy"]),
  );
});
