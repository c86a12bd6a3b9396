// The front and the rear share one shell. Here x runs outwards from the car's centre line.
import { BLACK, CHROME, DARK_METAL, TRIM, WHITE } from "./paints.js";
import { box, disc, line, onBothSides, oval, rounded, shape, svg, symmetric } from "./svg.js";

function shell({ end: { half, roof, belt }, height, sill, wheelRadius, rails, bed }, paint) {
  const outline = symmetric([
    [0, height + 1, 40],
    [roof, height - 2, 16],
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
      shape(mirror, paint.base),
      line(svg`M${half - 2} ${belt + mirrorHeight - 1}l12 -0.6`, paint.light, 1.4),
      line(svg`M${half - 3} ${belt + 3}h16`, TRIM, 2.6),
    ]),
    shape(outline, "url(#paint)"),
    shape(outline, "url(#curve)"),
  ];
}

function glass({ end: { half, roof, belt }, height }, bottom, inset) {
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

const plate = (y) => [
  box(-15, y, 30, 13, 1.6, "#f7f8fa"),
  box(-15, y + 10, 30, 3, 1.2, "#fa6205"),
  line(svg`M-10 ${y + 5}h7m4 0h9`, DARK_METAL, 3, 0.75),
];

const badge = (y) => [oval(0, y, 5.6, 4, CHROME), oval(0, y, 3.8, 2.4, DARK_METAL)];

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
    box(-13, body.height - 9, 26, 2.2, 1, "url(#red)"),
    body.bed ? tailgate(body, paint) : bootAndBumper(body, paint),
  ];
}
