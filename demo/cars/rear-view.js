import { badge, glass, plate, shell } from "./end-shell.js";
import { BLACK, CHROME, TRIM } from "./paints.js";
import { box, line, onBothSides, rounded, shape, svg, symmetric } from "./svg.js";

function tailgate({ end: { half, deck }, sill }, paint) {
  return [
    line(
      symmetric([
        [half - 19, deck - 2, 2],
        [half - 19, sill + 32, 4],
      ]),
      BLACK,
      0.8,
      0.45,
    ),
    box(9 - half, deck - 4, 2 * half - 18, 4.5, 2, TRIM),
    box(-68, sill + 44, 136, 26, 5, paint.shade, 0.25),
    box(-13, deck - 18, 26, 7, 2.5, TRIM),
    badge(sill + 57),
    onBothSides([
      box(half - 17, deck - 50, 14, 36, 4, "url(#red)"),
      box(half - 15, deck - 36, 10, 7, 1.5, "url(#lamp)"),
    ]),
    box(2 - half, sill - 1, 2 * half - 4, 12, 3, TRIM),
    box(-half - 1, sill + 8, 2 * half + 2, 20, 5, "url(#metal)"),
    box(-34, sill + 10, 68, 18, 3, TRIM),
    plate(sill + 12),
  ];
}

function bootAndBumper({ end: { half, deck, liftgate }, sill, cladding }, paint) {
  const lampY = deck - 12;
  const ledge = sill + 35;
  const lamp = rounded([
    [34, lampY, 2],
    [half - 4, lampY + 2, 5],
    [half - 2, lampY - 12, 6],
    [44, lampY - 9, 5],
  ]);
  return [
    line(
      symmetric([
        [half - 24, deck - 3, 2],
        [half - 30, ledge + 3, 9],
      ]),
      BLACK,
      0.6,
      0.35,
    ),
    !liftgate && line(svg`M-68 ${deck - 4}Q0 ${deck - 1} 68 ${deck - 4}`, paint.light, 2),
    shape(
      symmetric([
        [38, lampY - 12, 3],
        [29, lampY - 31, 4],
      ]),
      paint.shade,
      0.4,
    ),
    plate(lampY - 28),
    box(-36, lampY - 3.5, 72, 3, 1, "url(#red)"),
    badge(lampY - 2),
    onBothSides([
      shape(lamp, "url(#red)"),
      line(lamp, TRIM, 0.8, 0.8),
      line(svg`M44 ${lampY - 3}L${half - 9} ${lampY - 2}l1 -5`, "#ffc9c2", 1.4),
      box(half - 28, sill + 21, 19, 3, 1.5, "url(#red)"),
    ]),
    shape(
      svg`M${4 - half} ${ledge}Q0 ${ledge + 3} ${half - 4} ${ledge}Q0 ${ledge - 5} ${4 - half} ${ledge}Z`,
      paint.light,
      0.65,
    ),
    shape(
      symmetric([
        [half - 30, sill + 17, 8],
        [half - 3, sill + (cladding ? 14 : 5), 3],
        [half - 3, sill - 1, 4],
      ]),
      TRIM,
    ),
    cladding &&
      shape(
        symmetric([
          [34, sill + 9, 3],
          [40, sill - 2, 2],
        ]),
        "url(#metal)",
      ),
    onBothSides([
      box(50, sill + 2, 17, 7, 3.5, CHROME),
      box(51.5, sill + 3.2, 14, 4.6, 2.3, BLACK),
    ]),
  ];
}

export function drawRear(body, paint) {
  const { roof, deck, liftgate } = body.end;
  return [
    shell(body, paint),
    glass(body, deck + 3, 10),
    liftgate && [
      box(4 - roof, body.height - 11, 2 * roof - 8, 5, 2.5, paint.base),
      line(svg`M0 ${deck + 4}l30 3`, TRIM, 1.6),
    ],
    box(-13, body.open ? deck : body.height - 9, 26, 2.2, 1, "url(#red)"),
    body.bed ? tailgate(body, paint) : bootAndBumper(body, paint),
  ];
}
