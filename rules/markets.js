const EARTH_RADIUS_KM = 6371;
const MARKET_RADIUS_KM = 90;

const radians = (degrees) => (degrees * Math.PI) / 180;

function kilometresTo({ centerLat, centerLng }, { lat, lng }) {
  const east = radians(lng - centerLng) * Math.cos(radians((lat + centerLat) / 2));
  return Math.hypot(east, radians(lat - centerLat)) * EARTH_RADIUS_KM;
}

/** The market to suggest for a position, or null outside all of them. */
export function marketAt(markets, position) {
  const [nearest] = [...markets].sort(
    (a, b) => kilometresTo(a, position) - kilometresTo(b, position),
  );
  return nearest && kilometresTo(nearest, position) <= MARKET_RADIUS_KM ? nearest : null;
}
