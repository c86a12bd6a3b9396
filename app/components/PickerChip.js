import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii } from "../constants/theme";
import ChipFace from "./ChipFace";
import OptionPicker from "./OptionPicker";

/**
 * A picker dressed as a chip. It shows the chosen option's label, or `text` if given. The real
 * picker lies unseen on top, so the browser or Android opens its own list.
 */
export default function PickerChip({ icon, text, style, ...picker }) {
  const [focused, setFocused] = useState(false);
  const chosen = picker.options.find(({ value }) => value === picker.value);
  return (
    <View style={[styles.chip, focused && styles.focused, style]}>
      <ChipFace
        aria-hidden
        icon={icon}
        label={text ?? chosen?.label ?? picker.label}
        endIcon="chevron-down"
      />
      <OptionPicker
        {...picker}
        style={styles.picker}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: radii.pill },
  focused: { outlineWidth: 2, outlineStyle: "solid", outlineColor: colors.accentText },
  // Android skips a wholly transparent view when it reads the screen aloud.
  picker: {
    position: "absolute",
    width: "100%",
    height: "100%",
    opacity: 0.01,
    fontSize: 16,
    cursor: "pointer",
  },
});
