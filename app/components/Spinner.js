import { ActivityIndicator, View } from "react-native";
import { colors } from "../constants/theme";
import useReducedMotion from "../hooks/device/useReducedMotion";
import Icon from "./Icon";

const CENTRED = { alignItems: "center", justifyContent: "center" };

/** It spins, or is an hourglass when the user asks for less motion. */
export default function Spinner({
  label = "Loading",
  color = colors.accent,
  size,
  style,
  ...props
}) {
  const still = useReducedMotion();
  // On phones, ActivityIndicator ignores every aria- prop.
  return (
    <View role="progressbar" accessible aria-label={label} style={[CENTRED, style]} {...props}>
      {still ? (
        <Icon name="hourglass-outline" color={color} size={size === "large" ? 36 : 20} />
      ) : (
        <ActivityIndicator aria-hidden color={color} size={size} />
      )}
    </View>
  );
}
