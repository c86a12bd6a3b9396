import glyphs from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json";
import { StyleSheet, Text } from "react-native";
import { colors } from "../constants/theme";

// The box has its size before the font arrives, so nothing shifts.
export default function Icon({ name, size = 20, color = colors.text, style }) {
  const box = { width: size, height: size, fontSize: size, lineHeight: size, color };
  return (
    <Text aria-hidden style={[styles.glyph, box, style]}>
      {name in glyphs && String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: "ionicons", userSelect: "none", flexShrink: 0 },
});
