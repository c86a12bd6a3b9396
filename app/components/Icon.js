import Ionicons from "@expo/vector-icons/Ionicons";
import { colors } from "../constants/theme";

/** A decorative Ionicon. Write names whole and in quotes: the website ships only those it finds. */
export default function Icon({ name, size = 20, color = colors.text, style }) {
  return <Ionicons aria-hidden name={name} size={size} color={color} style={style} />;
}
