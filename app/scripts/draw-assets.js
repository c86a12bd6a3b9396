// Redraws the pictures in assets/. Run `npm run draw` after changing the palette or the cars.
import { mkdir } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";
import { drawCar } from "../../demo/cars/draw-car.js";
import { colors } from "../constants/theme.js";
import { APP_DIR } from "./expo.js";

const PAINT_OF = {
  sedan: "blue",
  suv: "orange",
  hatchback: "red",
  minivan: "silver",
  truck: "graphite",
  coupe: "black",
  wagon: "green",
  convertible: "red",
};
// Each tower's left edge, width and height.
const SKYLINE = [
  [60, 90, 170],
  [160, 70, 290],
  [240, 110, 220],
  [360, 80, 400],
  [450, 100, 300],
  [690, 90, 340],
  [790, 70, 440],
  [870, 110, 260],
  [990, 70, 330],
  [1070, 80, 150],
];
const STREET = 640;

const asset = (name) => path.join(APP_DIR, "assets", name);
const svg = (width, height, content) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`,
    ),
  );
const cutout = (bodyType, paint) =>
  sharp(Buffer.from(drawCar(bodyType, paint, "side", { backdrop: false })));

/** A car from the front, `scale` times the size that fits Android's round icon mask. */
const mark = (scale) => `<g transform="translate(512 512) scale(${scale})">
  <path fill="${colors.dark}" fill-rule="evenodd" d="M-110 -170h220q44 0 60 42l32 84q42 16 42 66v122q0 30 -30 30h-36q-30 0 -30 -30v-18h-296v18q0 30 -30 30h-36q-30 0 -30 -30v-122q0 -50 42 -66l32 -84q16 -42 60 -42z
    M-104 -122q-16 0 -22 16l-22 58h296l-22 -58q-6 -16 -22 -16z"/>
  <g fill="${colors.card}"><circle cx="-156" cy="38" r="34"/><circle cx="156" cy="38" r="34"/></g>
  <rect x="-72" y="26" width="144" height="24" rx="12" fill="${colors.accent}"/></g>`;

function tower([x, width, height]) {
  const top = STREET - height;
  const windows = [28, 68, 108].map((down) => `<path d="M${x + 20} ${top + down}h${width - 40}"/>`);
  return `<rect x="${x}" y="${top}" width="${width}" height="${height}" rx="12" fill="${colors.darkRaised}"/>
    <g stroke="${colors.accent}" stroke-opacity="0.45" stroke-width="8" stroke-dasharray="2 20" stroke-linecap="round">${windows.join("")}</g>`;
}

await mkdir(asset("body-types"), { recursive: true });
for (const [bodyType, paint] of Object.entries(PAINT_OF)) {
  await cutout(bodyType, paint)
    .extract({ left: 90, top: 120, width: 1020, height: 560 })
    .resize(174)
    .webp()
    .toFile(asset(`body-types/${bodyType}.webp`));
}

await svg(1024, 1024, mark(1)).toFile(asset("mark.png"));
await svg(1024, 1024, mark(1.4)).flatten({ background: colors.accent }).toFile(asset("icon.png"));

async function drawStreet(file, sun, bodyType, paint) {
  const city = `<circle cx="600" cy="350" r="290" fill="${sun}"/>${SKYLINE.map(tower).join("")}
  <rect y="${STREET - 14}" width="1200" height="200" fill="${colors.dark}"/>
  <path d="M40 775H1160" stroke="${colors.onDarkMuted}" stroke-opacity="0.4" stroke-width="8" stroke-dasharray="70 50" stroke-linecap="round"/>`;
  const car = await cutout(bodyType, paint)
    .extract({ left: 0, top: 0, width: 1200, height: 660 })
    .toBuffer();
  await svg(1200, 800, city)
    .composite([{ input: car, left: 0, top: 130 }])
    .webp({ quality: 86 })
    .toFile(asset(file));
}

await drawStreet("welcome.webp", colors.accent, "suv", "white");
await drawStreet("offers.webp", colors.flag, "sedan", "silver");
