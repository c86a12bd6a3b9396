import { StyleSheet, View } from "react-native";
import { colors, radii, space } from "../../constants/theme";
import AppText from "../AppText";
import Icon from "../Icon";

export default function DriverBadge({ label = "Driver offer", style }) {
  return (
    <View style={[styles.flag, style]}>
      <Icon name="pricetag" size={12} />
      <AppText variant="eyebrow" color={colors.text}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  flag: {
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
