import { StyleSheet, View } from "react-native";
import { colors, layout, radii, space } from "../../constants/theme";

export default function CarCardSkeleton() {
  return (
    <View style={styles.card}>
      <View style={[styles.block, styles.photo]} />
      <View style={styles.lines}>
        <View style={[styles.block, { width: "55%", height: 24 }]} />
        <View style={[styles.block, { width: "40%", height: 14 }]} />
        <View style={[styles.block, { width: "85%", height: 34, marginTop: space.xs }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.xs, backgroundColor: colors.card, borderRadius: radii.button },
  block: { backgroundColor: colors.track, borderRadius: radii.tag },
  photo: { aspectRatio: layout.photoRatio, borderRadius: radii.panel },
  lines: { gap: space.sm, padding: space.sm },
});
