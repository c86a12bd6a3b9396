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

const face = (family, url, descriptors) =>
  `@font-face { font-family: "${family}"; src: url("${url}"); ${descriptors} }`;

/** The page's head declares these. They never hold up the first paint: text swaps if one is late. */
export const FONT_FACES = [
  face("ionicons", ionicons, "font-display: block"),
  ...Object.entries(FILES).flatMap(([weight, [latin, extended]]) => [
    face(fontNames[weight], latin, "font-display: swap"),
    face(fontNames[weight], extended, `font-display: swap; unicode-range: ${EXTENDED_LATIN}`),
  ]),
].join("\n");

/** The files that nearly every page needs, which the head asks for at once. */
export const FIRST_FONTS = [semibold, bold, heavy, ionicons];

export async function loadFonts() {}
