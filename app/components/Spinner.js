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
  const shared = { "aria-label": label, style: [CENTRED, style], ...props };
  if (!useReducedMotion()) return <ActivityIndicator color={color} size={size} {...shared} />;
  return (
    <View role="progressbar" accessible {...shared}>
      <Icon name="hourglass-outline" color={color} size={size === "large" ? 36 : 20} />
    </View>
  );
}
