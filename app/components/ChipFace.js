import { StyleSheet, View } from "react-native";
import { colors, radii, space } from "../constants/theme";
import AppText from "./AppText";
import Icon from "./Icon";

/** How a chip looks. Chip and PickerChip make it do something. */
export default function ChipFace({ label, icon, endIcon, selected = false, ...props }) {
  return (
    <View style={[styles.face, selected && styles.selected]} {...props}>
      {icon && <Icon name={icon} size={16} />}
      <AppText variant="support" color={colors.text} style={styles.label}>
        {label}
      </AppText>
      {endIcon && <Icon name={endIcon} size={14} />}
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    minHeight: 38,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    marginVertical: 3,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    backgroundColor: colors.card,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.lineStrong,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: { flexShrink: 1 },
});
