import { StyleSheet, Text } from "react-native";
import { colors, type } from "../constants/theme";
import LiveText from "./LiveText";

const MUTED_VARIANTS = ["support", "caption", "tiny", "eyebrow"];

/** All text. `variant` is a key of the theme's `type`; `level` makes it a heading (one 1 a screen). */
export default function AppText({
  variant = "body",
  color,
  center = false,
  level,
  style,
  ...props
}) {
  const defaultColor = MUTED_VARIANTS.includes(variant) ? colors.textMuted : colors.text;
  const Kind = props["aria-live"] || props.role === "alert" ? LiveText : Text;
  return (
    <Kind
      {...(level && { role: "heading", "aria-level": level })}
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        styles.text,
        variants[variant],
        { color: color ?? defaultColor },
        center && styles.center,
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create(type);

const styles = StyleSheet.create({
  // In a browser a long word, such as an email address, would otherwise run off the screen.
  text: { maxWidth: "100%" },
  center: { textAlign: "center" },
});
