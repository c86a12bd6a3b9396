import * as Location from "expo-location";

const TIMEOUT_MS = 15_000;

/** Where the device is, as `{ lat, lng, accuracyMeters }`, or `{ problem: "denied" | "unknown" }`. */
export default async function findPosition({ precise = false } = {}) {
  let timer;
  try {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { problem: "denied" };
    const { coords } = await Promise.race([
      Location.getCurrentPositionAsync({
        accuracy: precise ? Location.Accuracy.High : Location.Accuracy.Low,
        // A browser would otherwise answer wherever this page last found it.
        maximumAge: 0,
      }),
      new Promise((_, reject) => (timer = setTimeout(reject, TIMEOUT_MS))),
    ]);
    const accuracyMeters = coords.accuracy ? Math.round(coords.accuracy) : null;
    return { lat: coords.latitude, lng: coords.longitude, accuracyMeters };
  } catch {
    return { problem: "unknown" };
  } finally {
    clearTimeout(timer);
  }
}
