import { StyleSheet, View } from "react-native";
import { colors, radii } from "../constants/theme";

/** A tab's icon, with a dot at its corner when `marked`. The tab's label says the same in words. */
export default function NewsDot({ marked, children }) {
  return (
    <View>
      {children}
      {marked && <View style={styles.dot} />}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: "absolute",
    top: -3,
    right: -5,
    width: 14,
    height: 14,
    backgroundColor: colors.accent,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.card,
  },
});
