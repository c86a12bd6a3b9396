import { badge, glass, plate, shell } from "./end-shell.js";
import { BLACK, CHROME, DARK_METAL, TRIM } from "./paints.js";
import { box, disc, line, onBothSides, oval, rounded, shape, svg, symmetric } from "./svg.js";

function face({ end: { half, nose, grille }, bed }) {
  const width = bed ? 62 : 44;
  const opening = symmetric([
    [width + 2, nose - 1, 4],
    [width - (bed ? 0 : 6), nose - 2 - grille, 6],
  ]);
  const slats = Array.from(
    { length: Math.floor(grille / 4.5) },
    (_, index) => svg`M${7 - width} ${nose - 5 - index * 4.5}H${width - 7}`,
  );
  const lamp = bed
    ? rounded([
        [width + 4, nose - 1, 2],
        [half - 4, nose - 1, 5],
        [half - 4, nose - 25, 5],
        [width + 4, nose - 25, 2],
      ])
    : rounded([
        [width + 3, nose - 1, 2],
        [half - 5, nose + 6, 4],
        [half - 5, nose - 8, 7],
        [width + 4, nose - 11, 4],
      ]);
  const lampY = bed ? nose - 14 : nose - 4.5;
  return [
    shape(opening, TRIM),
    line(slats.join(""), "#555c68", bed ? 1.8 : 1.1),
    line(opening, CHROME, bed ? 2.6 : 1.2),
    badge(nose - 1.5 - grille / 2),
    onBothSides([
      shape(lamp, TRIM),
      [half - 15, half - 26].map((x, index) =>
        disc(x, lampY - index * (bed ? 0 : 1.2), bed ? 4.4 : 3.2, "url(#lamp)"),
      ),
      line(
        svg`M${width + 7} ${nose - (bed ? 5 : 2.6)}L${half - 8} ${nose + (bed ? -5 : 3)}v${bed ? -16 : -7}`,
        "#eaf6ff",
        1.6,
      ),
    ]),
  ];
}

function frontBumper({ end: { half, nose, grille }, sill, bed, cladding }, paint) {
  const top = Math.min(nose - grille - 11, sill + 32);
  if (bed) {
    return [
      box(-half - 1, sill + 6, 2 * half + 2, 27, 7, "url(#metal)"),
      box(-44, sill + 11, 88, 17, 4, TRIM),
      onBothSides([box(66, sill + 15, 22, 9, 3, TRIM), box(69, sill + 17, 16, 5, 2, "url(#lamp)")]),
      box(5 - half, sill - 1, 2 * half - 10, 8, 3, TRIM),
      plate(sill + 13),
    ];
  }
  return [
    line(svg`M-48 ${top + 3}H48`, paint.light, 1.6, 0.6),
    shape(
      symmetric([
        [46, top, 6],
        [60, sill + 5, 4],
      ]),
      TRIM,
    ),
    line(svg`M-45 ${top - 6}H45M-49 ${top - 12}H49M-52 ${sill + 9}H52`, DARK_METAL, 1.1),
    onBothSides([
      shape(
        rounded([
          [half - 7, top + 4, 3],
          [half - 7, sill + 9, 4],
          [half - 27, sill + 9, 3],
          [half - 25, top - 7, 6],
        ]),
        TRIM,
      ),
      oval(half - 16, sill + 15, 4.5, 2.2, "url(#lamp)"),
    ]),
    box(3 - half, sill - 1, 2 * half - 6, cladding ? 7 : 4, 2, TRIM),
    cladding &&
      shape(
        symmetric([
          [38, sill + 6, 3],
          [44, sill - 2, 2],
        ]),
        "url(#metal)",
      ),
    plate(top - 15),
  ];
}

export function drawFront(body, paint) {
  const { half, belt, nose } = body.end;
  return [
    shell(body, paint),
    glass(body, belt + 2, 6),
    line(svg`M-48 ${belt + 3}l38 2.5M4 ${belt + 2}l38 3`, TRIM, 1.2),
    shape(
      symmetric([
        [40, belt - 1, 3],
        [30, nose + 4, 6],
      ]),
      paint.light,
      0.3,
    ),
    onBothSides([
      line(
        svg`M${half - 17} ${belt}Q${half - 15} ${nose + 10} ${half - 30} ${nose + 5}Q40 ${nose + 2} 0 ${nose + 2}`,
        BLACK,
        0.6,
        0.35,
      ),
      line(svg`M44 ${belt - 2}Q42 ${nose + 12} 33 ${nose + 5}`, paint.shade, 1.4, 0.35),
    ]),
    face(body),
    frontBumper(body, paint),
  ];
}
