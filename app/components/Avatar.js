import { StyleSheet, View } from "react-native";
import { colors, radii } from "../constants/theme";
import { initials } from "../utils/format";
import AppText from "./AppText";

export default function Avatar({ name, size = 44 }) {
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <AppText variant="strong" color={colors.onDark} allowFontScaling={false}>
        {initials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.darkRaised,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.accent,
  },
});
