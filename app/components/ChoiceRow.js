import { StyleSheet } from "react-native";
import { colors } from "../constants/theme";
import Icon from "./Icon";
import RowContent, { rowStyle } from "./RowContent";
import Touchable from "./Touchable";

const MARKS = {
  radio: ["ellipse-outline", "checkmark-circle"],
  checkbox: ["square-outline", "checkbox"],
};

/** One choice of several, or with `role="checkbox"` a tick box. */
export default function ChoiceRow({
  role = "radio",
  selected = false,
  disabled,
  onPress,
  style,
  ...content
}) {
  const color = selected ? colors.accentText : colors.fieldEdge;
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={[rowStyle, styles.row, selected && styles.selected, style]}
    >
      <RowContent iconColor={selected ? color : undefined} {...content} />
      <Icon name={MARKS[role][Number(selected)]} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { borderWidth: 1, borderColor: colors.line },
  selected: { backgroundColor: colors.accentWash, borderColor: colors.accent },
});
