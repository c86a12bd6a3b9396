import { StyleSheet, View } from "react-native";
import { colors, radii, shadows, space } from "../constants/theme";

export default function Card({ style, ...props }) {
  return <View style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    backgroundColor: colors.card,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
});
