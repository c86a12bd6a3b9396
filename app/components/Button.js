import { StyleSheet } from "react-native";
import { colors, radii, space } from "../constants/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Spinner from "./Spinner";
import Touchable from "./Touchable";

const VARIANTS = {
  primary: { fill: colors.accent, text: colors.onAccent },
  dark: { fill: colors.dark, text: colors.onDark },
  quiet: { fill: colors.accentWash, text: colors.accentText },
  outline: { fill: colors.card, text: colors.text, edge: colors.lineStrong },
  danger: { fill: colors.card, text: colors.danger, edge: colors.danger },
  link: { fill: colors.clear, text: colors.accentText },
};
const DISABLED = { fill: colors.line, text: colors.textMuted };

/** `label` is its text and its accessible name. While `busy` it spins and takes no taps. */
export default function Button({
  label,
  variant = "primary",
  icon,
  small = false,
  busy = false,
  disabled = false,
  style,
  ...props
}) {
  const { fill, text, edge = fill } = disabled ? DISABLED : VARIANTS[variant];
  const compact = small || variant === "link";
  return (
    <Touchable
      label={label}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        compact && styles.small,
        { backgroundColor: fill, borderColor: edge },
        style,
      ]}
      {...props}
    >
      {busy && <Spinner aria-hidden color={text} />}
      {icon && !busy && <Icon name={icon} size={compact ? 18 : 20} color={text} />}
      <AppText variant={compact ? "strong" : "button"} color={text} center style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  small: { minHeight: 44, paddingHorizontal: space.lg, borderRadius: radii.row },
  label: { flexShrink: 1 },
});
