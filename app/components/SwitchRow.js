import { StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";
import { colors } from "../constants/theme";
import RowContent, { rowStyle } from "./RowContent";
import Touchable from "./Touchable";

/** A setting that is on or off. The whole row is the switch, so it is easy to hit. */
export default function SwitchRow({ value, onChange, disabled, style, ...content }) {
  return (
    <Touchable
      role="switch"
      label={content.title}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[rowStyle, style]}
    >
      <RowContent {...content} />
      <View aria-hidden ref={makeInert} style={styles.picture}>
        <Switch value={value} color={colors.accent} />
      </View>
    </Touchable>
  );
}

// On the web the switch is an input of its own, which would be a second stop for the keyboard.
function makeInert(element) {
  if (element) element.inert = true;
}

const styles = StyleSheet.create({
  picture: { pointerEvents: "none" },
});
