import { StyleSheet } from "react-native";
import { colors } from "../../constants/theme";
import IconBox from "../IconBox";
import Touchable from "../Touchable";

/** A `small` one covers less of a card's photo, and is as easy to hit. */
export default function SaveButton({ name, saved, small = false, style, ...props }) {
  return (
    <Touchable
      label={saved ? `Remove ${name} from saved` : `Save ${name}`}
      style={[styles.target, style]}
      {...props}
    >
      <IconBox
        round
        size={small ? 30 : 44}
        name={saved ? "heart" : "heart-outline"}
        color={saved ? colors.accent : colors.text}
        fill={colors.card}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ target: { alignItems: "center", justifyContent: "center" } });
