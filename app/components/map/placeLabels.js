import { PIN_SIZE } from "./LotPin";

const REACH = PIN_SIZE / 2 - 10;
const SIDES = { bottom: [0, REACH], top: [0, -REACH], right: [REACH, 0], left: [-REACH, 0] };

const boxOf = (layer) => layer.getElement().getBoundingClientRect();
const meet = (a, b) => a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

/** Puts each Leaflet marker's label on a side that is clear of the others, or else hides it. */
export default function placeLabels(map) {
  const markers = [];
  map.eachLayer((layer) => layer.getTooltip?.() && markers.push(layer));
  const placed = [];
  for (const marker of markers) {
    const label = marker.getTooltip();
    const taken = [...placed, ...markers.filter((other) => other !== marker).map(boxOf)];
    const fits = Object.entries(SIDES).some(([direction, offset]) => {
      Object.assign(label.options, { direction, offset });
      label.update();
      return !taken.some((box) => meet(box, boxOf(label)));
    });
    if (fits) placed.push(boxOf(label));
    label.setOpacity(fits ? 0.9 : 0);
  }
}
