// The demo fleet's pictures: any body type, in any paint, from three sides.
import { BODIES } from "./bodies.js";
import { drawFront } from "./front-view.js";
import { BLACK, PAINTS, WHITE } from "./paints.js";
import { drawRear } from "./rear-view.js";
import { drawSide } from "./side-view.js";
import { box, disc, group, linear, radial } from "./svg.js";

const WIDTH = 1200;
const HEIGHT = 750;
const DOWNWARDS = [0, 0, 0, 1];
// Cars are drawn with y flipped, so on them the same direction runs from the road to the roof.
const UPWARDS = DOWNWARDS;
const ACROSS = [0, 0, 1, 0];

// `scale` is pixels to the centimetre, and keeps every car inside the central 80% of the picture.
const endOn = (draw) => ({
  draw,
  place: ({ height }) => ({ scale: Math.min(3.1, 490 / height), left: 0 }),
});
const VIEWS = {
  side: {
    draw: drawSide,
    place: ({ length }) => ({ scale: Math.min(2.15, 950 / length), left: -length / 2 }),
  },
  front: endOn(drawFront),
  rear: endOn(drawRear),
};

export const VIEW_NAMES = Object.keys(VIEWS);

function materials({ light, base, shade, tint }, { sill, height, end }) {
  const shoulder = (end.belt - 6 - sill) / (height - sill);
  return [
    linear("paint", UPWARDS, [
      [0, shade],
      [shoulder * 0.45, base],
      [shoulder * 0.8, base],
      [shoulder + 0.03, light],
      [shoulder + 0.14, base],
      [0.9, base],
      [1, light],
    ]),
    linear("curve", ACROSS, [
      [0, shade, 0.65],
      [0.1, shade, 0],
      [0.9, shade, 0],
      [1, shade, 0.65],
    ]),
    linear("hollow", UPWARDS, [
      [0, shade, 0.5],
      [1, shade, 0],
    ]),
    linear("glass", UPWARDS, [
      [0, "#1b2531"],
      [0.55, "#3b5166"],
      [1, "#6f8ca5"],
    ]),
    linear("metal", UPWARDS, [
      [0, "#8b939f"],
      [0.55, "#d3d8df"],
      [1, "#fafbfc"],
    ]),
    linear("lamp", UPWARDS, [
      [0, "#8fa9c2"],
      [0.6, WHITE],
    ]),
    linear("red", UPWARDS, [
      [0, "#6b0710"],
      [0.6, "#e11d2a"],
      [1, "#ff5a52"],
    ]),
    radial("tyre", [
      [0.7, "#101114"],
      [0.86, "#30333a"],
      [1, "#131417"],
    ]),
    radial("shadow", [
      [0, BLACK, 0.75],
      [0.6, BLACK, 0.45],
      [1, BLACK, 0],
    ]),
    linear("wall", DOWNWARDS, [
      [0, tint, 0.95],
      [1, tint, 0.5],
    ]),
    linear("floor", DOWNWARDS, [
      [0, tint],
      [1, WHITE],
    ]),
    linear("halo", DOWNWARDS, [
      [0, WHITE, 0.5],
      [0.8, WHITE, 0.15],
    ]),
  ];
}

/** SVG text of 1200 by 750, or null for a body type, paint or view that does not exist. */
export function drawCar(bodyType, paintName, viewName, { backdrop = true } = {}) {
  const known =
    Object.hasOwn(BODIES, bodyType) &&
    Object.hasOwn(PAINTS, paintName) &&
    Object.hasOwn(VIEWS, viewName);
  if (!known) return null;
  const body = BODIES[bodyType];
  const paint = PAINTS[paintName];
  const { scale, left } = VIEWS[viewName].place(body);
  const road = Math.round(HEIGHT * 0.53 + (body.height * scale) / 2);
  const horizon = road - 70;
  const pixels = scale.toFixed(3);
  const room = [
    box(0, 0, WIDTH, HEIGHT, 0, WHITE),
    box(0, 0, WIDTH, horizon, 0, "url(#wall)"),
    disc(WIDTH / 2, 430, 370, "url(#halo)"),
    box(0, horizon, WIDTH, HEIGHT * 2 - horizon, 0, "url(#floor)"),
  ];
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" viewBox="0 0 ${WIDTH} ${HEIGHT}" stroke-linecap="round" stroke-linejoin="round">`,
    `<defs>${materials(paint, body).join("")}</defs>`,
    ...(backdrop ? room : []),
    group(
      `translate(${WIDTH / 2} ${road}) scale(${pixels} -${pixels}) translate(${left} 0)`,
      VIEWS[viewName].draw(body, paint),
    ),
    "</svg>",
  ].join("");
}
