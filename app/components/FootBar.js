import { StyleSheet, View } from "react-native";
import { colors, radii, shadows, space } from "../constants/theme";
import useBottomClearance from "../hooks/device/useBottomClearance";
import Column from "./Column";

export default function FootBar({ maxWidth, children }) {
  return (
    <View style={[styles.bar, { paddingBottom: space.md + useBottomClearance() }]}>
      <Column maxWidth={maxWidth} style={styles.content}>
        {children}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingTop: space.md,
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.button,
    borderTopRightRadius: radii.button,
    boxShadow: shadows.bar,
  },
  content: { gap: space.sm, paddingHorizontal: space.lg },
});
