import { StyleSheet, View } from "react-native";
import { colors, shadows, space } from "../constants/theme";
import AppText from "./AppText";
import Button from "./Button";
import IconBox from "./IconBox";

/** Nothing to show, and what to do about it. `action` is a Button's props. */
export default function EmptyState({ icon, title, message, action, children }) {
  return (
    <View style={styles.state}>
      <IconBox
        name={icon}
        size={64}
        color={colors.textMuted}
        fill={colors.card}
        style={styles.icon}
      />
      <AppText variant="cardTitle" level={2} center>
        {title}
      </AppText>
      {message ? (
        <AppText color={colors.textMuted} center>
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignSelf: "center",
    width: "100%",
    maxWidth: 420,
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.section,
  },
  icon: { marginBottom: space.sm, boxShadow: shadows.control },
  action: { marginTop: space.md, minWidth: 180 },
});
