import { use } from "react";
import { StyleSheet, View } from "react-native";
import { colors, space } from "../constants/theme";
import { SettingsContext } from "../context/SettingsContext";
import AppText from "./AppText";
import IconBox from "./IconBox";

export default function Brand({ color }) {
  return (
    <View style={styles.brand}>
      <IconBox name="car-sport" size={40} fill={colors.accent} color={colors.onAccent} />
      <AppText variant="price" color={color}>
        {use(SettingsContext)?.operatorName}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: space.md,
  },
});
