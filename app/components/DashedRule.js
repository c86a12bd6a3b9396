import { StyleSheet, View } from "react-native";
import { colors } from "../constants/theme";

// iOS dashes a border only when all four sides have one, so three are clipped away.
export default function DashedRule() {
  return (
    <View style={styles.clip}>
      <View style={styles.dashes} />
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { height: 1, overflow: "hidden" },
  dashes: { height: 4, borderWidth: 1, borderStyle: "dashed", borderColor: colors.lineStrong },
});
