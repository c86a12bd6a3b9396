import { View } from "react-native";
import { colors } from "../constants/theme";
import Icon from "./Icon";
import RowContent, { rowStyle } from "./RowContent";
import Touchable from "./Touchable";

/** A white tile with `icon`, `title`, `subtitle` and `right`. With `onPress` it gains a chevron. */
export default function ListRow({ right, onPress, ...content }) {
  const Frame = onPress ? Touchable : View;
  return (
    <Frame {...(onPress && { onPress })} style={rowStyle}>
      <RowContent {...content} />
      {right}
      {onPress && <Icon name="chevron-forward" size={18} color={colors.textMuted} />}
    </Frame>
  );
}
