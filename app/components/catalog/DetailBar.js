import { StyleSheet, View } from "react-native";
import { colors, layout, space } from "../../constants/theme";
import useTopClearance from "../../hooks/device/useTopClearance";
import { goBack } from "../../routing/navigate";
import AppText from "../AppText";
import Column from "../Column";
import IconButton from "../IconButton";

/** Back and `right`, over the photo when `floating`, and otherwise on a white bar with a title. */
export default function DetailBar({ title, floating, right, style }) {
  return (
    <View
      style={[
        styles.bar,
        !floating && styles.solid,
        { paddingTop: useTopClearance() + space.sm },
        style,
      ]}
    >
      <Column maxWidth={layout.site} style={styles.row}>
        <IconButton
          icon="chevron-back"
          label="Back"
          fill={floating ? colors.card : colors.page}
          onPress={goBack}
        />
        <View style={styles.title}>
          {!floating && title ? (
            <AppText aria-hidden variant="cardTitle" center numberOfLines={1}>
              {title}
            </AppText>
          ) : null}
        </View>
        {right}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingBottom: space.sm,
    pointerEvents: "box-none",
    borderBottomWidth: 1,
    borderBottomColor: colors.clear,
  },
  solid: { backgroundColor: colors.card, borderBottomColor: colors.line, pointerEvents: "auto" },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    pointerEvents: "box-none",
  },
  title: { flex: 1, pointerEvents: "none" },
});
