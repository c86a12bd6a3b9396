import { BLACK, CHROME, DARK_METAL, TRIM, WHITE } from "./paints.js";
import { box, disc, group, line, oval, rounded, shape, svg } from "./svg.js";

const ARCH_GAP = 5.5;

/** The arch over a wheel, from its front foot to its rear foot. */
function archOver(x, { wheelRadius, sill }, extra = 0) {
  const radius = wheelRadius + ARCH_GAP + extra;
  const reach = Math.sqrt(radius ** 2 - (wheelRadius - sill) ** 2);
  return svg`${x + reach} ${sill}A${radius} ${radius} 0 1 1 ${x - reach} ${sill}`;
}

function wheel(x, { wheelRadius, spokes, cladding }) {
  const rim = wheelRadius * (cladding ? 0.66 : 0.73);
  const spread = spokes > 7 ? 0.075 : 0.19;
  const at = (angle, radius) => svg`${Math.sin(angle) * radius} ${Math.cos(angle) * radius}`;
  const blades = (from, to) =>
    Array.from({ length: spokes }, (_, index) => {
      const angle = (index / spokes) * 2 * Math.PI + 0.2;
      return `M${at(angle + from * 3.4, 4.5)}L${at(angle + from, rim)}L${at(angle + to, rim)}L${at(angle + to * 3.4, 4.5)}Z`;
    }).join("");
  return group(svg`translate(${x} ${wheelRadius})`, [
    disc(0, 0, wheelRadius, "url(#tyre)"),
    disc(0, 0, rim + 1.3, "url(#metal)"),
    disc(0, 0, rim - 0.6, "#0b0c0f"),
    disc(0, 0, rim * 0.68, "#464c56"),
    disc(0, 0, rim * 0.42, "#23262c"),
    shape(blades(-spread, spread), "url(#metal)"),
    shape(blades(0, spread), BLACK, 0.22),
    disc(0, 0, 6.2, "url(#metal)"),
    disc(0, 0, 3, DARK_METAL),
  ]);
}

const seat = (x, belt, opacity) => [
  shape(svg`M${x + 2} ${belt + 12}l-3 12q0 4 4 4q4 0 5 -4l2 -9q0 -3 -8 -3Z`, TRIM, opacity),
  shape(svg`M${x + 4} ${belt}l-2 8q6 5 12 1l4 -9Z`, TRIM, opacity),
];

/** With the roof down: its folded cover, the seats and the wheel. */
const cockpit = ({ seats, belt: [deck, belt], mirror }) => [
  box(58, deck, 62, 8, 4, TRIM),
  seats.map((x) => [seat(x, belt, 1), line(svg`M${x + 8} ${belt + 8}l-1 6`, TRIM, 2)]),
  line(svg`M${mirror - 20} ${belt}l-7 14`, TRIM, 3),
];

/** What shows through the window opening. The body, drawn over it, trims its edges. */
function cabin({ windows, pillars, glassTop, belt: [, belt], mirror }) {
  const upright = ([below, above, width, top = glassTop]) =>
    svg`M${below - width / 2} ${belt}h${width}L${above + width / 2} ${top}h${-width}Z`;
  const [frontPillar] = pillars[0];
  const gleam = (x, width) => svg`M${x} ${belt}h${width}l22 ${glassTop - belt - 1}h${-width}Z`;
  return [
    shape(windows, "url(#glass)"),
    seat(frontPillar + 10, belt, 0.6),
    pillars.length > 1 && seat(pillars[1][1] + 12, belt, 0.6),
    line(svg`M${mirror - 14} ${belt}l-7 14`, TRIM, 3, 0.6),
    shape(
      gleam(frontPillar + 18, 17) + gleam(frontPillar + 39, 5) + gleam(frontPillar - 46, 13),
      WHITE,
      0.13,
    ),
    shape(pillars.map(upright).join(""), TRIM),
  ];
}

function panels(body, paint, beltAt) {
  const { side, sill, length, wheelRadius } = body;
  const [rear, front] = side.axles;
  const from = rear + wheelRadius + 14;
  const to = front - wheelRadius - 14;
  const floor = sill + 9;
  const archTop = wheelRadius * 2 + ARCH_GAP;
  const seams = side.doors.map((x) => {
    const top = beltAt(x) - 1;
    if (x >= from) return svg`M${x} ${top}Q${x + 5} ${(top + floor) / 2} ${x - 1} ${floor}`;
    return svg`M${x} ${top}C${x - 6} ${archTop + 2} ${from + 2} ${archTop} ${from + 2} ${floor}`;
  });
  const crease = (x) => beltAt(x) - 13;
  const scoop = sill + 20;
  return [
    shape(
      svg`M${from} ${scoop + 8}Q${from + 70} ${scoop - 3} ${to} ${scoop - 2}L${to} ${scoop + 26}L${from} ${scoop + 34}Z`,
      "url(#hollow)",
    ),
    shape(
      svg`M${from} ${scoop + 8}Q${from + 70} ${scoop - 3} ${to} ${scoop - 2}Q${from + 50} ${scoop - 11} ${from} ${scoop + 8}Z`,
      paint.light,
      0.5,
    ),
    shape(
      svg`M34 ${crease(34)}Q${length / 2} ${crease(length / 2) + 4} ${front + 36} ${crease(front + 36) - 1}Q${length / 2} ${crease(length / 2) - 1} 34 ${crease(34)}Z`,
      WHITE,
      0.5,
    ),
    shape(
      svg`M34 ${crease(34)}Q${length / 2} ${crease(length / 2) - 1} ${front + 36} ${crease(front + 36) - 1}Q${length / 2} ${crease(length / 2) - 12} 34 ${crease(34)}Z`,
      paint.shade,
      0.28,
    ),
    line(
      svg`${seams.join("")}M${Math.max(from + 2, side.doors[0] - 1)} ${floor}H${side.doors.at(-1) - 1}`,
      BLACK,
      0.7,
      0.45,
    ),
    body.slidingDoor && line(svg`M60 ${beltAt(60) - 7}L138 ${beltAt(138) - 7}`, TRIM, 1.6, 0.7),
    body.bed && [
      line(svg`M${body.bed + 2} 135V${sill}`, TRIM, 1.6),
      box(6, 133, body.bed - 5, 4.5, 2, TRIM),
    ],
    side.handles.map((x) => [
      oval(x + 9, crease(x) - 5.5, 6.5, 4, paint.shade, 0.6),
      box(x, crease(x) - 6, 18, 3.4, 1.7, paint.light),
    ]),
    line(
      rounded(
        [
          [-7, 0, 4],
          [7, 0, 4],
          [7, 12, 4],
          [-7, 12, 4],
        ].map(([x, y, r]) => [rear - 42 + x, crease(rear) - 21 + y, r]),
      ),
      BLACK,
      0.6,
      0.35,
    ),
  ];
}

function lowerTrim(body, paint) {
  const { side, sill, length, cladding, wheelRadius } = body;
  const [rear, front] = side.axles;
  const reach = wheelRadius + ARCH_GAP;
  const arches = (extra) => side.axles.map((x) => `M${archOver(x, body, extra)}`).join("");
  const bumpers = body.bed
    ? [
        box(0, 50, 42, 18, 4, "url(#metal)"),
        box(length - 44, 52, 44, 22, 5, "url(#metal)"),
        box(body.bed + 14, sill - 8, front - body.bed - 70, 5, 2.5, DARK_METAL),
      ]
    : [
        shape(
          svg`M3 ${sill + 21}Q4 ${sill + 8} 19 ${sill + 6}L${rear - reach + 2} ${sill}l-2 ${cladding ? 15 : 7}Z`,
          TRIM,
        ),
        shape(
          rounded([
            [length - 1.5, sill + 31, 2],
            [length - 20, sill + 28, 5],
            [length - 27, sill + 11, 4],
            [length - 3.5, sill + 12, 2],
          ]),
          TRIM,
        ),
        line(
          svg`M${front + reach} ${sill + 1}Q${length - 24} ${sill - 1} ${length - 4} ${sill + 4}`,
          TRIM,
          3.5,
        ),
        box(5, sill + 28, 15, 2.6, 1.3, "url(#red)"),
      ];
  return [
    box(rear + reach - 1, sill - 1, front - rear - 2 * reach + 2, cladding ? 10 : 4, 1, TRIM),
    '<g stroke-linecap="butt">',
    line(arches(cladding ? 7 : 5), paint.light, 1.6, 0.4),
    cladding ? line(arches(2.4), "#22252b", 6) : line(arches(1.8), paint.shade, 3.6, 0.3),
    "</g>",
    bumpers,
  ];
}

function roofRails({ rails: [from, to], height }) {
  return line(
    svg`M${from} ${height - 4}q4 6 16 6.5Q${(from + to) / 2} ${height + 5.5} ${to - 18} ${height + 3}q12 -0.5 18 -6`,
    DARK_METAL,
    3,
  );
}

export function drawSide(body, paint) {
  const { side, length, sill, wheelRadius } = body;
  const [rear, front] = side.axles;
  const beltAt = (x) =>
    side.belt[0] + ((side.belt[1] - side.belt[0]) * (x - rear)) / (side.mirror - rear);
  const outline = `M${archOver(front, body)}L${archOver(rear, body)}${side.top}Z`;
  const paintwork = (fill) =>
    `<path d="${outline}${side.windows}" fill-rule="evenodd" fill="${fill}"/>`;
  const mirrorY = beltAt(side.mirror) + 2;
  return [
    oval(length / 2, 0, length * 0.6, 17, "url(#shadow)", 0.6),
    oval(length / 2, 1, length * 0.52, 7, "url(#shadow)"),
    side.axles.map((x) => oval(x, 0, wheelRadius * 1.1, 3, "url(#shadow)")),
    box(
      rear - wheelRadius - 8,
      sill,
      front - rear + 2 * wheelRadius + 16,
      wheelRadius * 2 + 8 - sill,
      3,
      "#08090b",
    ),
    box(rear, sill - 5, front - rear, 10, 0, "#08090b"),
    body.rails && roofRails(body),
    shape(side.screens, "url(#glass)"),
    body.open ? cockpit(side) : cabin(side),
    line(outline, paint.shade, 1.2),
    paintwork("url(#paint)"),
    paintwork("url(#curve)"),
    line(side.windows, CHROME, 3.4, 0.85),
    line(side.windows, TRIM, 1.9),
    panels(body, paint, beltAt),
    lowerTrim(body, paint),
    shape(side.headlamp, "url(#lamp)"),
    line(side.headlamp, TRIM, 1.3),
    shape(side.taillamp, "url(#red)"),
    line(side.taillamp, TRIM, 0.9, 0.8),
    group(svg`translate(${side.mirror} ${mirrorY})`, [
      shape("M4 2L14 -3H2Z", TRIM),
      shape("M-6 3Q-8 13 -2 13.5Q10 13 13 6Q13 1 6 0.5Q-5 0 -6 3Z", paint.base),
      shape("M-6 4H13Q12 0 6 0Q-5 -1 -6 4Z", TRIM),
      line("M-3 11Q5 12 10 8", paint.light, 1.4),
    ]),
    side.axles.map((x) => wheel(x, body)),
  ];
}
