import { StyleSheet, View } from "react-native";
import { colors, radii, space } from "../constants/theme";
import AppText from "./AppText";
import Icon from "./Icon";

/** The icon, title and subtitle that list, choice and switch rows share. */
export default function RowContent({ icon, iconColor = colors.textMuted, title, subtitle, color }) {
  return (
    <>
      {icon && <Icon name={icon} color={color ?? iconColor} />}
      <View style={styles.texts}>
        <AppText variant="label" color={color}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
      </View>
    </>
  );
}

export const rowStyle = {
  minHeight: 52,
  flexDirection: "row",
  alignItems: "center",
  gap: space.md,
  paddingHorizontal: space.lg,
  paddingVertical: space.md,
  backgroundColor: colors.card,
  borderRadius: radii.row,
};

const styles = StyleSheet.create({
  texts: { flex: 1, gap: 2 },
});
