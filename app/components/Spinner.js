import { ActivityIndicator } from "react-native";
import { colors } from "../constants/theme";

export default function Spinner({ label = "Loading", color = colors.accent, ...props }) {
  return <ActivityIndicator aria-label={label} color={color} {...props} />;
}
