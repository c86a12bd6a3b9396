import { StyleSheet, View } from "react-native";
import { colors, radii, space } from "../../constants/theme";
import AppText from "../AppText";
import Icon from "../Icon";

export default function DriverBadge({
  locked = false,
  label = locked ? "Price locked" : "Driver offer",
  small = false,
  style,
}) {
  return (
    <View style={[styles.flag, style]}>
      <Icon name="pricetag" size={12} />
      <AppText variant="eyebrow" color={colors.text} style={[styles.label, small && styles.small]}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  small: { textTransform: "none", letterSpacing: 0 },
  flag: {
    maxWidth: "100%",
    alignSelf: "flex-start",
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    backgroundColor: colors.flag,
    borderRadius: radii.tag,
  },
});
