// The front and the rear share one shell. Here x runs outwards from the car's centre line.
import { CHROME, DARK_METAL, TRIM, WHITE } from "./paints.js";
import { box, line, onBothSides, oval, rounded, shape, svg, symmetric } from "./svg.js";

export function shell(body, paint) {
  const { end, height, sill, wheelRadius, rails, bed, open } = body;
  const { half, roof, belt } = end;
  const top = open ? belt + 5 : height;
  const outline = symmetric([
    [0, top + 1, 40],
    [roof, top - 2, 16],
    [half - 11, belt, 3],
    [half, belt - 15, 14],
    [half + 1, sill + 26, 16],
    [half - 1, sill, 7],
  ]);
  const mirrorHeight = bed ? 19 : 12;
  const mirror = rounded([
    [half - 6, belt + 2, 3],
    [half - 5, belt + 2 + mirrorHeight, 5],
    [half + 15, belt + 1 + mirrorHeight, 7],
    [half + 16, belt + 2, 5],
  ]);
  return [
    oval(0, 0, half * 1.6, 13, "url(#shadow)", 0.6),
    oval(0, 1, half * 1.25, 6, "url(#shadow)"),
    box(20 - half, sill - 6, 2 * half - 40, 12, 3, "#08090b"),
    onBothSides([
      box(half - 27, 0, 26, wheelRadius * 1.6, 6, TRIM),
      line(svg`M${half - 20} 2v${sill}m6 0v${-sill}m6 0v${sill}`, DARK_METAL, 1, 0.8),
      rails && box(roof - 12, height - 5, 4.5, 9, 2, DARK_METAL),
      line(svg`M${half - 14} ${belt}l16 2.5`, TRIM, 4),
      line(mirror, paint.shade, 1),
      shape(mirror, paint.base),
      line(svg`M${half - 2} ${belt + mirrorHeight - 1}l12 -0.6`, paint.light, 1.4),
      line(svg`M${half - 3} ${belt + 3}h16`, TRIM, 2.6),
    ]),
    line(outline, paint.shade, 1),
    shape(outline, "url(#paint)"),
    shape(outline, "url(#curve)"),
  ];
}

export function glass({ end: { half, roof, belt }, height }, bottom, inset) {
  const top = height - 9;
  const lowerHalf = roof + ((half - 11 - roof) * (height - bottom)) / (height - belt) - inset;
  const pane = symmetric([
    [0, top + 2, 30],
    [roof - inset + 2, top, 8],
    [lowerHalf, bottom + 1, 5],
    [0, bottom - 1, 40],
  ]);
  const tall = top - bottom - 1;
  return [
    shape(pane, "url(#glass)"),
    onBothSides([
      box(22, bottom + tall * 0.4, 19, tall * 0.34, 5, TRIM, 0.5),
      shape(
        svg`M10 ${bottom}q1 ${tall * 0.36} 12 ${tall * 0.36}h19q11 0 12 ${-tall * 0.36}Z`,
        TRIM,
        0.5,
      ),
    ]),
    box(-8, top - 8, 16, 5, 2, TRIM, 0.8),
    shape(
      svg`M-46 ${bottom + 1}h24l26 ${tall}h-24ZM-17 ${bottom + 1}h6l26 ${tall}h-6Z`,
      WHITE,
      0.12,
    ),
    line(pane, TRIM, 1.8),
  ];
}

export const plate = (y) => [
  box(-15, y, 30, 13, 1.6, "#f7f8fa"),
  box(-15, y + 10, 30, 3, 1.2, "#fa6205"),
  line(svg`M-10 ${y + 5}h7m4 0h9`, DARK_METAL, 3, 0.75),
];

export const badge = (y) => [oval(0, y, 5.6, 4, CHROME), oval(0, y, 3.8, 2.4, DARK_METAL)];
