import { StyleSheet, View } from "react-native";
import { colors, radii } from "../../constants/theme";
import Lazy from "../Lazy";
import { MAP_AVAILABLE } from "./available";

const loadCanvas = () => import("./MapCanvas");

/**
 * Lots as pins. `pinText(lot)` puts a few characters on each. Android has no map without a Google
 * key, so list the lots as well.
 */
export default function LotMap({ lots, style, ...canvas }) {
  if (!MAP_AVAILABLE || lots.length === 0) return null;
  return (
    <View style={[styles.frame, style]}>
      <Lazy load={loadCanvas} lots={lots} {...canvas} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 300,
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.land,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.line,
  },
});
