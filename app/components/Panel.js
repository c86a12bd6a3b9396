import { StyleSheet, View } from "react-native";
import { colors, radii, space } from "../constants/theme";
import AppText from "./AppText";
import Icon from "./Icon";

/** An inset panel, with an optional icon and eyebrow `title`. */
export default function Panel({ icon, title, style, children, ...props }) {
  return (
    <View style={[styles.panel, style]} {...props}>
      {title ? (
        <View style={styles.title}>
          {icon && <Icon name={icon} size={16} color={colors.accentText} />}
          <AppText variant="eyebrow">{title}</AppText>
        </View>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: space.md,
    padding: space.lg,
    backgroundColor: colors.panel,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.line,
  },
  title: { flexDirection: "row", alignItems: "center", gap: space.sm },
});
