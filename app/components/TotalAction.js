import { StyleSheet, View } from "react-native";
import { shadows, radii, space } from "../constants/theme";
import AppText from "./AppText";
import Button from "./Button";

/** A foot bar's row: a `caption` over a `total` at left; the other props make the button. */
export default function TotalAction({ caption, total, ...button }) {
  return (
    <View style={styles.row}>
      <View style={styles.total}>
        <AppText variant="caption">{caption}</AppText>
        <AppText variant="title">{total}</AppText>
      </View>
      <Button {...button} style={[styles.button, !button.disabled && styles.glow]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.lg,
    rowGap: space.sm,
  },
  // Takes the spare room, so the button grows only when it has a line to itself.
  total: { flexGrow: 100 },
  button: { flexGrow: 1, minWidth: "50%", borderRadius: radii.pill },
  glow: { boxShadow: shadows.glow },
});
