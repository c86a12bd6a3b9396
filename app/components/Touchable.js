import { Pressable, StyleSheet } from "react-native";
import { layout, motion } from "../constants/theme";

/** The base of all that is tapped: a thumb-sized target that dims. `href` makes a real web link. */
export default function Touchable({
  label,
  href,
  role = href ? "link" : "button",
  dim = motion.pressed,
  onPress,
  style,
  ...props
}) {
  function handlePress(event) {
    if (href && (event?.metaKey || event?.ctrlKey || event?.shiftKey)) return;
    if (href) event?.preventDefault?.();
    onPress?.();
  }

  // Browsers press only buttons with the space bar, though users expect it of the other controls.
  function handleKeyDown(event) {
    if (event.key !== " " || role === "button" || role === "link" || props.disabled) return;
    event.preventDefault();
    onPress?.();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      href={href}
      onPress={handlePress}
      onKeyDown={handleKeyDown}
      style={({ pressed }) => [styles.target, style, pressed && { opacity: dim }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: layout.target, minHeight: layout.target },
});
