import { StyleSheet, View } from "react-native";
import { colors, space } from "../constants/theme";
import AppText from "./AppText";

/** A label facing its value, with an optional `note` under both. `total` sets it large. */
export default function ValueRow({ label, value, note, color, total = false }) {
  return (
    <View accessible>
      <View style={styles.row}>
        <AppText variant={total ? "cardTitle" : "body"} style={styles.label}>
          {label}
        </AppText>
        <AppText
          variant={total ? "price" : "strong"}
          color={color ?? (total ? colors.accentText : colors.text)}
          style={styles.value}
        >
          {value}
        </AppText>
      </View>
      {note ? <AppText variant="caption">{note}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.md },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1, textAlign: "right" },
});
