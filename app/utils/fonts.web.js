import ionicons from "@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf";
import regular from "@fontsource/montserrat/files/montserrat-latin-400-normal.woff2";
import semibold from "@fontsource/montserrat/files/montserrat-latin-600-normal.woff2";
import bold from "@fontsource/montserrat/files/montserrat-latin-700-normal.woff2";
import heavy from "@fontsource/montserrat/files/montserrat-latin-800-normal.woff2";
import regularExtended from "@fontsource/montserrat/files/montserrat-latin-ext-400-normal.woff2";
import semiboldExtended from "@fontsource/montserrat/files/montserrat-latin-ext-600-normal.woff2";
import boldExtended from "@fontsource/montserrat/files/montserrat-latin-ext-700-normal.woff2";
import heavyExtended from "@fontsource/montserrat/files/montserrat-latin-ext-800-normal.woff2";
import { fontNames } from "../constants/theme";

const FILES = {
  regular: [regular, regularExtended],
  semibold: [semibold, semiboldExtended],
  bold: [bold, boldExtended],
  heavy: [heavy, heavyExtended],
};
// The browser fetches the extended files only when a name needs one of these letters.
const EXTENDED_LATIN = "U+0100-02FF, U+1E00-1EFF";

function addFace(family, url, descriptors) {
  const face = new FontFace(family, `url("${url}")`, descriptors);
  document.fonts.add(face);
  return face;
}

/**
 * Never holds up the first paint. The files download while the first screen is being built, when
 * the network is idle, and text swaps if one is late.
 */
export async function loadFonts() {
  const needed = [addFace("ionicons", ionicons, { display: "block" })];
  for (const [weight, [latin, extended]] of Object.entries(FILES)) {
    needed.push(addFace(fontNames[weight], latin, { display: "swap" }));
    addFace(fontNames[weight], extended, { display: "swap", unicodeRange: EXTENDED_LATIN });
  }
  Promise.allSettled(needed.map((face) => face.load()));
}
