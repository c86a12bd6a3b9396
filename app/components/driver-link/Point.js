import { StyleSheet, View } from "react-native";
import { colors, space } from "../../constants/theme";
import AppText from "../AppText";
import Icon from "../Icon";

/** One line of a short list, behind its icon. */
export default function Point({ icon, color = colors.textMuted, children }) {
  return (
    <View style={styles.point}>
      <Icon name={icon} size={18} color={color} style={styles.icon} />
      <AppText style={styles.text}>{children}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: "row", gap: space.sm },
  icon: { marginTop: 1 },
  text: { flex: 1 },
});
