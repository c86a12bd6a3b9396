import assert from "node:assert/strict";
import { test } from "node:test";
import sharp from "sharp";
import { BODY_TYPES } from "../../rules/vehicle.js";
import { drawCar, VIEW_NAMES } from "./draw-car.js";

const PLAIN_ELEMENTS = /^(svg|defs|g|path|rect|ellipse|linearGradient|radialGradient|stop)$/;
const pictures = BODY_TYPES.flatMap((body) => VIEW_NAMES.map((view) => [body, view]));

test("every body type has its own small picture in each view, in SVG that phones decode", () => {
  const drawings = pictures.map(([body, view]) => drawCar(body, "red", view));
  assert.equal(new Set(drawings).size, pictures.length);
  for (const drawing of drawings) {
    assert.ok(drawing.length < 12_000);
    assert.doesNotMatch(drawing, /NaN|undefined|false/);
    for (const [, element] of drawing.matchAll(/<(\w+)/g)) assert.match(element, PLAIN_ELEMENTS);
  }
});

test("the car stays inside the central 80% of the picture", async () => {
  for (const [body, view] of pictures) {
    const picture = await sharp(Buffer.from(drawCar(body, "black", view)))
      .png()
      .toBuffer();
    const dark = await sharp(picture).removeAlpha().threshold(90).toBuffer();
    const { info } = await sharp(dark).trim().toBuffer({ resolveWithObject: true });
    const [left, top] = [-info.trimOffsetLeft, -info.trimOffsetTop];
    assert.ok(left >= 120 && left + info.width <= 1080, `${body} ${view} is too wide`);
    assert.ok(top >= 75 && top + info.height <= 675, `${body} ${view} is too tall`);
  }
});

test("an unknown name draws nothing", () => {
  assert.equal(drawCar("tank", "red", "side"), null);
  assert.equal(drawCar("suv", "constructor", "side"), null);
  assert.equal(drawCar("suv", "red", "top"), null);
});
