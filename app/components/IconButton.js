import { StyleSheet } from "react-native";
import { colors, layout, radii } from "../constants/theme";
import Icon from "./Icon";
import Touchable from "./Touchable";

export default function IconButton({
  icon,
  label,
  color = colors.text,
  fill = colors.page,
  style,
  ...props
}) {
  return (
    <Touchable label={label} style={[styles.disc, { backgroundColor: fill }, style]} {...props}>
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: layout.target,
    height: layout.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
});
