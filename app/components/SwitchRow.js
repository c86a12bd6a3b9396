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
      {/* On the web the switch is an input of its own, and would be a second stop for the keyboard. */}
      <View aria-hidden inert style={styles.picture}>
        <Switch value={value} color={colors.accent} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  picture: { pointerEvents: "none" },
});
