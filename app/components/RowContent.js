import { StyleSheet, View } from "react-native";
import { colors, radii, space } from "../constants/theme";
import AppText from "./AppText";
import Icon from "./Icon";

/** The icon, title and subtitle that list, choice and switch rows share. A `pill` follows the title. */
export default function RowContent({ icon, iconColor = colors.textMuted, title, subtitle, pill }) {
  return (
    <>
      {icon && <Icon name={icon} color={iconColor} />}
      <View style={styles.texts}>
        <View style={styles.head}>
          <AppText variant="label" style={styles.title}>
            {title}
          </AppText>
          {pill}
        </View>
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
  head: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.sm },
  title: { flexShrink: 1 },
  texts: { flex: 1, gap: 2 },
});
