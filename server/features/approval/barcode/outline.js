// Follows a barcode outwards from one place inside it, strip by strip, to find its corners.
// The work is done in a turned frame: u runs across the bars and v along them.
import { findBars } from "./find-bars.js";
import { sampleAt } from "./grey-image.js";

const STRIP_WIDTH = 32;
const STEP = 16;
const MAX_HALF_HEIGHT = 360;
const MIN_STRIPS = 8;
const MAX_PLACES = 60;
const MAX_OUTLINES = 8;
const INSIDE_SHARE = 0.5;
const SLANTS = Array.from({ length: 31 }, (_, index) => (index - 15) * 0.02);

const median = (values) => values.toSorted((a, b) => a - b)[values.length >> 1];
const range = (from, to, step) =>
  Array.from({ length: Math.floor((to - from) / step) + 1 }, (_, index) => from + index * step);

function turnedFrame(image, { x, y, angle }) {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return {
    toPoint: (u, v) => ({ x: x + u * cos - v * sin, y: y + u * sin + v * cos }),
    at: (u, v) => sampleAt(image, x + u * cos - v * sin, y + u * sin + v * cos),
  };
}

/** How much the brightness changes along one line of a strip. */
function busyness(frame, u, v) {
  let sum = 0;
  let previous = frame.at(u - STRIP_WIDTH / 2, v);
  for (let offset = 2 - STRIP_WIDTH / 2; offset <= STRIP_WIDTH / 2; offset += 2) {
    const next = frame.at(u + offset, v);
    sum += Math.abs(next - previous);
    previous = next;
  }
  return sum;
}

const busynessNear = (frame, u, v) =>
  median(range(v - 12, v + 12, 2).map((row) => busyness(frame, u, row)));

/** The last busy line before a calm stretch. */
function findEdge(frame, u, middle, direction, threshold) {
  let edge = 0;
  for (let distance = 1; distance - edge <= 6 && distance < MAX_HALF_HEIGHT; distance++) {
    if (busyness(frame, u, middle + distance * direction) > threshold) edge = distance;
  }
  return middle + edge * direction;
}

function followStrips(frame, direction) {
  const strips = [];
  const levels = [busynessNear(frame, 0, 0)];
  for (let u = direction > 0 ? 0 : -STEP, misses = 0; misses < 2; u += STEP * direction) {
    const recent = strips.slice(-5).map(({ top, bottom }) => (top + bottom) / 2);
    const middle = median(recent) ?? 0;
    const level = busynessNear(frame, u, middle);
    if (level <= median(levels.slice(-7)) * INSIDE_SHARE || Math.abs(u) > 4 * MAX_HALF_HEIGHT) {
      misses++;
      continue;
    }
    misses = 0;
    levels.push(level);
    const edge = (side) => findEdge(frame, u, middle, side, level * INSIDE_SHARE);
    strips.push({ u, top: edge(-1), bottom: edge(1) });
  }
  return strips;
}

/** A line through one edge of the strips, by medians, so that print beside it does not bend it. */
function fitEdge(strips, side) {
  const slope = median(
    strips.flatMap((a, index) =>
      strips.slice(index + 3).map((b) => (b[side] - a[side]) / (b.u - a.u)),
    ),
  );
  const offset = median(strips.map((strip) => strip[side] - slope * strip.u));
  return (u) => offset + slope * u;
}

/** How far the bars lean near `u`: the slant along which they add up most sharply. */
function findSlant(frame, u, top, bottom) {
  const rows = range(top, bottom, Math.max(2, (bottom - top) / 24));
  const middle = (top + bottom) / 2;
  const sharpness = SLANTS.map((slant) => {
    const sums = range(u - STRIP_WIDTH, u + STRIP_WIDTH, 1).map((column) =>
      rows.reduce((sum, v) => sum + frame.at(column + (v - middle) * slant, v), 0),
    );
    return sums.slice(1).reduce((total, sum, index) => total + (sum - sums[index]) ** 2, 0);
  });
  return SLANTS[sharpness.indexOf(Math.max(...sharpness))];
}

/** The corners of the barcode at `place` with a margin around it, clockwise, or null. */
function outlineBarcode(image, place) {
  const frame = turnedFrame(image, place);
  const strips = [...followStrips(frame, -1).reverse(), ...followStrips(frame, 1)];
  if (strips.length < MIN_STRIPS) return null;
  const top = fitEdge(strips, "top");
  const bottom = fitEdge(strips, "bottom");
  const margin = STRIP_WIDTH + strips.length * STEP * 0.06;

  const [left, right] = [
    [strips[0].u, -1],
    [strips.at(-1).u, 1],
  ].map(([end, outwards]) => {
    const u = end + margin * outwards;
    const height = bottom(u) - top(u);
    if (height < STEP || bottom(end) - top(end) < STEP) return null;
    const lean = findSlant(frame, end - STEP * outwards, top(end), bottom(end)) * height * 0.6;
    return {
      upper: frame.toPoint(u - lean, top(u - lean) - height * 0.1),
      lower: frame.toPoint(u + lean, bottom(u + lean) + height * 0.1),
    };
  });
  return left && right && [left.upper, right.upper, right.lower, left.lower];
}

const isInside = ({ x, y }, corners) =>
  corners.every((to, index) => {
    const from = corners.at(index - 1);
    return (to.x - from.x) * (y - from.y) >= (to.y - from.y) * (x - from.x);
  });

/** Yields the corners of what may be barcodes, best first. A card also has a one-dimensional one. */
export function* outlineBarcodes(image) {
  const found = [];
  let placesLeft = MAX_PLACES;
  for (const place of findBars(image)) {
    if (found.length === MAX_OUTLINES || placesLeft === 0) return;
    const runsAlike = ({ angle }) => Math.abs(Math.sin(angle - place.angle)) < 0.2;
    if (found.some((earlier) => runsAlike(earlier) && isInside(place, earlier.corners))) continue;
    placesLeft--;
    const corners = outlineBarcode(image, place);
    if (!corners) continue;
    found.push({ angle: place.angle, corners });
    yield corners;
  }
}
