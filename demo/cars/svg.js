// The few SVG pieces that the drawings use. Phones decode only a plain subset of SVG, so there are
// no filters, clips, text or style sheets here.

const round = (number) => Math.round(number * 10) / 10;

/** A template tag that rounds the numbers put into it, which keeps the files small. */
export const svg = (strings, ...values) =>
  String.raw(
    { raw: strings },
    ...values.map((value) => (typeof value === "number" ? round(value) : value)),
  );

const faded = (opacity) => (opacity === 1 ? "" : ` opacity="${opacity}"`);

export const shape = (path, fill, opacity = 1) =>
  `<path d="${path}" fill="${fill}"${faded(opacity)}/>`;

export const line = (path, color, width, opacity = 1) =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}"${faded(opacity)}/>`;

export const oval = (x, y, radiusX, radiusY, fill, opacity = 1) =>
  svg`<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"${faded(opacity)}/>`;

export const disc = (x, y, radius, fill, opacity) => oval(x, y, radius, radius, fill, opacity);

export const box = (x, y, width, height, radius, fill, opacity = 1) =>
  svg`<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"${faded(opacity)}/>`;

export const group = (transform, parts) =>
  `<g transform="${transform}">${parts.flat(Infinity).filter(Boolean).join("")}</g>`;

const stopsOf = (stops) =>
  stops
    .map(([offset, color, opacity = 1]) => {
      const alpha = opacity === 1 ? "" : ` stop-opacity="${opacity}"`;
      return `<stop offset="${Number(offset.toFixed(3))}" stop-color="${color}"${alpha}/>`;
    })
    .join("");

/** Stops are `[offset, colour, opacity?]`, and the direction is in shares of the filled shape. */
export const linear = (id, [x1, y1, x2, y2], stops) =>
  `<linearGradient id="${id}" x1="${x1}" y1="${y1}" x2="${x2}" y2="${y2}">${stopsOf(stops)}</linearGradient>`;

export const radial = (id, stops) =>
  `<radialGradient id="${id}">${stopsOf(stops)}</radialGradient>`;

/** A closed path through `[x, y, rounding?]` corners. */
export function rounded(corners) {
  const towards = ([x, y, rounding], [toX, toY]) => {
    const share = Math.min(0.5, rounding / Math.hypot(toX - x, toY - y));
    return svg`${x + (toX - x) * share} ${y + (toY - y) * share}`;
  };
  const steps = corners.map((corner, index) => {
    const [x, y, rounding] = corner;
    if (!rounding) return svg`${x} ${y}`;
    const next = corners[(index + 1) % corners.length];
    return svg`${towards(corner, corners.at(index - 1))}Q${x} ${y} ${towards(corner, next)}`;
  });
  return `M${steps.join("L")}Z`;
}

/** The same, for a shape whose right half is given and whose left half mirrors it. */
export const symmetric = (half) =>
  rounded([
    ...half,
    ...half
      .filter(([x]) => x)
      .map(([x, ...rest]) => [-x, ...rest])
      .reverse(),
  ]);

export const onBothSides = (parts) => [parts, group("scale(-1 1)", parts)];
