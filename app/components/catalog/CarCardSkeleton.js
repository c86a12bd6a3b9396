import { StyleSheet, View } from "react-native";
import { colors, layout, radii, space } from "../../constants/theme";

export default function CarCardSkeleton() {
  return (
    <View style={styles.card}>
      <View style={[styles.block, styles.photo]} />
      <View style={styles.lines}>
        <View style={[styles.block, { width: "65%", height: 18 }]} />
        <View style={[styles.block, { width: "40%", height: 14 }]} />
        <View style={[styles.block, { width: "30%", height: 26, marginTop: space.xl }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 10, backgroundColor: colors.card, borderRadius: radii.card },
  block: { backgroundColor: colors.track, borderRadius: radii.tag },
  photo: { aspectRatio: layout.photoRatio, borderRadius: radii.panel },
  lines: { gap: space.sm, padding: 6, paddingTop: 13 },
});
