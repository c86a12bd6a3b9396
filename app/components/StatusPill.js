import { StyleSheet, View } from "react-native";
import { STATUSES } from "../constants/statuses";
import { radii, space, tones } from "../constants/theme";
import AppText from "./AppText";
import Pulse from "./Pulse";

/** Give a `status` from constants/statuses.js, or a `tone` and `label` of your own. */
export default function StatusPill({
  status,
  tone = STATUSES[status].tone,
  label = STATUSES[status].label,
  style,
}) {
  const { fill, text, dot } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: fill }, style]}>
      <Pulse active={status === "pending"} style={[styles.dot, { backgroundColor: dot }]} />
      <AppText variant="eyebrow" color={text}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radii.pill,
  },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});
