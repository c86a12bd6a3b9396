import { useEffect, useId, useRef, useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { colors, radii, space, type } from "../constants/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import IconButton from "./IconButton";

/** A labelled input with its `error` or `hint` under it. `secret` hides the text behind an eye. */
export default function TextField({
  label,
  icon,
  hint,
  error,
  secret = false,
  onBlur,
  style,
  ...input
}) {
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const note = error ?? hint;

  // A browser brings only the input into view, which leaves its error under a pinned bar.
  const whole = useRef(null);
  useEffect(() => {
    if (error && focused) whole.current.scrollIntoView?.({ block: "nearest" });
  }, [error, focused]);

  return (
    <View ref={whole} style={[styles.field, style]}>
      <AppText variant="label" aria-hidden>
        {label}
      </AppText>
      <View style={[styles.box, focused && styles.focused, error && styles.invalid]}>
        {icon && <Icon name={icon} color={colors.textMuted} style={styles.icon} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={note ? noteId : undefined}
          accessibilityHint={note}
          placeholderTextColor={colors.textMuted}
          maxFontSizeMultiplier={2}
          secureTextEntry={secret && !revealed}
          {...(secret && { autoCapitalize: "none", autoCorrect: false })}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          style={[styles.input, input.multiline && styles.multiline]}
          {...input}
        />
        {secret && (
          <IconButton
            icon={revealed ? "eye-off-outline" : "eye-outline"}
            label={revealed ? "Hide characters" : "Show characters"}
            color={colors.textMuted}
            fill={colors.clear}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
      {note ? (
        <AppText
          id={noteId}
          variant="caption"
          {...(error && { role: "alert", color: colors.danger })}
        >
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: space.xs,
    backgroundColor: colors.card,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.fieldEdge,
  },
  focused: { borderColor: colors.accentText, boxShadow: `0 0 0 1px ${colors.accentText}` },
  invalid: { borderColor: colors.danger },
  icon: { marginLeft: 14 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingHorizontal: space.md,
    fontFamily: type.input.fontFamily,
    fontSize: type.input.fontSize,
    color: colors.text,
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: space.md, textAlignVertical: "top" },
});
