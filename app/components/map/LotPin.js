import { StyleSheet, View } from "react-native";
import { colors, layout, radii, shadows } from "../../constants/theme";
import AppText from "../AppText";
import Icon from "../Icon";

export const PIN_SIZE = layout.target;

export const pinLabel = (lot, text) =>
  `${lot.name} on the map${text === undefined ? "" : `: ${text}`}`;

export default function LotPin({ text, selected }) {
  const color = selected ? colors.onAccent : colors.onDark;
  // Android sizes a marker by its first native child, which a flattened halo would not be.
  return (
    <View collapsable={false} style={[styles.halo, selected && styles.selectedHalo]}>
      <View style={[styles.dot, selected && styles.selectedDot]}>
        {text === undefined ? (
          <Icon name="car-sport" size={16} color={color} />
        ) : (
          <AppText variant="caption" color={color} allowFontScaling={false}>
            {text}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { width: PIN_SIZE, height: PIN_SIZE, padding: 5, borderRadius: radii.pill },
  selectedHalo: { backgroundColor: colors.accentLine },
  dot: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.dark,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.card,
    boxShadow: shadows.dialog,
  },
  selectedDot: { backgroundColor: colors.accent },
});
