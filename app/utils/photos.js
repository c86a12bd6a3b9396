import * as ImagePicker from "expo-image-picker";
import { toJpeg } from "./toJpeg";

const DEFAULT_MAX_SIDE = 1600;
const OPTIONS = { mediaTypes: ["images"] };

/**
 * The address of a JPEG copy no larger than `maxSide` pixels. The server does not read HEIC, and a
 * full-size photo would not get through a poor connection. Rejects with a message fit to show.
 */
export async function shrinkPhoto(uri, maxSide = DEFAULT_MAX_SIDE) {
  const fit = ({ width, height }) => {
    const scale = Math.min(1, maxSide / Math.max(width, height));
    return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
  };
  try {
    return await toJpeg(uri, fit, 0.75);
  } catch (cause) {
    throw new Error("We couldn't open that picture. Choose a JPEG or PNG photo.", { cause });
  }
}

const shrinkChosen = ({ canceled, assets }, maxSide) =>
  canceled ? null : shrinkPhoto(assets[0].uri, maxSide);

/** A shrunk photo from the library, or null if the user chose none. */
export const pickPhoto = async (maxSide) =>
  shrinkChosen(await ImagePicker.launchImageLibraryAsync(OPTIONS), maxSide);

/** The same from the system's camera. A browser asks for itself, straight from the tap. */
export async function takePhoto(maxSide) {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new Error("Allow the camera in Settings, or choose from your photos.");
  return shrinkChosen(await ImagePicker.launchCameraAsync(OPTIONS), maxSide);
}
