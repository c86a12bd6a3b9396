import { StyleSheet, View } from "react-native";
import { colors, radii, shadows, space } from "../constants/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** `options` are `{ value, label, icon? }`. */
export default function SegmentedTabs({ label, options, value, onChange }) {
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        const color = chosen ? colors.text : colors.textMuted;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            {option.icon && <Icon name={option.icon} size={16} color={color} />}
            <AppText variant="strong" color={color} center>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    padding: 3,
    backgroundColor: colors.track,
    borderRadius: radii.panel,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radii.row,
  },
  chosen: { backgroundColor: colors.card, boxShadow: shadows.control },
});
