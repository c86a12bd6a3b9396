const MARGIN = 1.6;
const SMALLEST_SPAN_DEGREES = 0.12;

function axis(values) {
  const low = Math.min(...values);
  const high = Math.max(...values);
  return [(low + high) / 2, Math.max((high - low) * MARGIN, SMALLEST_SPAN_DEGREES)];
}

/** The part of the world that shows all these lots, with room around them. */
export default function regionAround(lots) {
  const [latitude, latitudeDelta] = axis(lots.map(({ lat }) => lat));
  const [longitude, longitudeDelta] = axis(lots.map(({ lng }) => lng));
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}
