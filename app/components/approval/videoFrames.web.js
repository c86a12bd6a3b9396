import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";
import decoderUrl from "zxing-wasm/reader/zxing_reader.wasm";

const OPTIONS = { formats: ["PDF417"], textMode: "Plain", tryInvert: false, maxNumberOfSymbols: 1 };
const PAUSE_MS = 100;
// The decoder gives up from 3° off level, and no hand holds a card that straight.
const TURNS = [0, 4, -4, 0, 8, -8, 12, -12];

// Without this, the library fetches its decoder from a CDN.
prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });

export function drawFrame(video, degrees = 0, canvas = document.createElement("canvas")) {
  const { videoWidth: width, videoHeight: height } = video;
  const context = Object.assign(canvas, { width, height }).getContext("2d", {
    willReadFrequently: true,
  });
  context.translate(width / 2, height / 2);
  context.rotate((degrees * Math.PI) / 180);
  context.drawImage(video, -width / 2, -height / 2);
  return canvas;
}

/** Reports each PDF417 text that it sees in the video, until the returned function is called. */
export function scanFrames(video, onText) {
  const canvas = document.createElement("canvas");
  let stopped = false;

  async function scan() {
    for (let attempt = 0; !stopped; attempt++) {
      if (video.videoWidth) {
        drawFrame(video, TURNS[attempt % TURNS.length], canvas);
        const pixels = canvas.getContext("2d").getImageData(0, 0, canvas.width, canvas.height);
        const [found] = await readBarcodes(pixels, OPTIONS);
        if (found?.text && !stopped) onText(found.text);
      }
      await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
    }
  }

  // If the decoder does not download, the shutter still works and the server reads the photo.
  scan().catch(() => {});
  return () => {
    stopped = true;
  };
}
