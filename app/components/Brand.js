import { StyleSheet, View } from "react-native";
import { APP_NAME } from "../constants/app";
import { colors, space } from "../constants/theme";
import AppText from "./AppText";
import IconBox from "./IconBox";

export default function Brand({ color }) {
  return (
    <View style={styles.brand}>
      <IconBox name="car-sport" size={40} fill={colors.accent} color={colors.onAccent} />
      <AppText variant="price" color={color}>
        {APP_NAME}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.md },
});
