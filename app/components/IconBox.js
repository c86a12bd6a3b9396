import { StyleSheet, View } from "react-native";
import { colors, radii } from "../constants/theme";
import Icon from "./Icon";

/** An icon on a rounded square, or on a disc when `round`. */
export default function IconBox({
  name,
  size = 48,
  color = colors.accentText,
  fill = colors.accentWash,
  round = false,
  style,
}) {
  const shape = { width: size, height: size, borderRadius: round ? radii.pill : size / 3 };
  return (
    <View style={[styles.box, shape, { backgroundColor: fill }, style]}>
      <Icon name={name} size={Math.round(size / 2)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: "center", justifyContent: "center" },
});
