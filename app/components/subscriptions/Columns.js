import { StyleSheet, View } from "react-native";
import { space } from "../../constants/theme";
import useWide from "../../hooks/device/useWide";

export const COLUMNS_WIDTH = 960;

/** Two stacks: side by side in a wide window, and otherwise one under the other. */
export default function Columns({ first, children }) {
  const wide = useWide();
  const stack = [styles.stack, wide && styles.half];
  return (
    <View style={[styles.stack, wide && styles.row]}>
      <View style={stack}>{first}</View>
      <View style={stack}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.lg },
  row: { flexDirection: "row" },
  half: { flex: 1 },
});
