import * as Location from "expo-location";

const TIMEOUT_MS = 15_000;

/** Where the device is, as `{ lat, lng }`, or `{ problem: "denied" | "unknown" }`. */
export default async function findPosition({ precise = false } = {}) {
  let timer;
  try {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { problem: "denied" };
    const { coords } = await Promise.race([
      Location.getCurrentPositionAsync({
        accuracy: precise ? Location.Accuracy.High : Location.Accuracy.Low,
      }),
      new Promise((_, reject) => (timer = setTimeout(reject, TIMEOUT_MS))),
    ]);
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return { problem: "unknown" };
  } finally {
    clearTimeout(timer);
  }
}
