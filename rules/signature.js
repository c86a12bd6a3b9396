const MIN_SIGNATURE_POINTS = 20;
const DOT_SIDE = 10;
export const MAX_SIGNATURE_POINTS = 20_000;

export const countPoints = (strokes) => strokes.reduce((sum, stroke) => sum + stroke.length, 0);

/** A finger at rest reports many points too, so the ink must also go somewhere. */
export function isLongEnough(strokes) {
  if (countPoints(strokes) < MIN_SIGNATURE_POINTS) return false;
  const { width, height } = signatureBounds(strokes);
  return Math.max(width, height) > DOT_SIDE;
}

/** SVG path data for the pad, the console and the PDF. A lone point becomes a dot. */
export const strokePath = (stroke) =>
  stroke.map(({ x, y }, index) => (index ? `L${x} ${y}` : `M${x} ${y}l0.01 0`)).join("");

export function signatureBounds(strokes) {
  const xs = strokes.flatMap((stroke) => stroke.map(({ x }) => x));
  const ys = strokes.flatMap((stroke) => stroke.map(({ y }) => y));
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return { x, y, width: Math.max(...xs) - x || 1, height: Math.max(...ys) - y || 1 };
}
