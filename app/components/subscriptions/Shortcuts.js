import { StyleSheet, useWindowDimensions, View } from "react-native";
import { colors, radii, space } from "../../constants/theme";
import AppText from "../AppText";
import IconBox from "../IconBox";
import Touchable from "../Touchable";

const LOOKS = {
  urgent: {
    fill: colors.accent,
    disc: colors.card,
    mark: colors.accentText,
    note: colors.onAccent,
  },
  plain: { fill: colors.card, disc: colors.accentWash, mark: colors.accentText },
};

/** Tiles in two columns, or one with large text. `shortcuts` are `{ icon, title, caption, look?, onPress }`. */
export default function Shortcuts({ shortcuts }) {
  const flexBasis = useWindowDimensions().fontScale > 1.2 ? "100%" : "40%";
  return (
    <View style={styles.grid}>
      {shortcuts.map(({ icon, title, caption, look = "plain", onPress }) => {
        const { fill, disc, mark, note } = LOOKS[look];
        return (
          <Touchable
            key={title}
            onPress={onPress}
            style={[styles.tile, { flexBasis, backgroundColor: fill }]}
          >
            <IconBox round size={44} name={icon} fill={disc} color={mark} style={styles.icon} />
            <AppText variant="strong">{title}</AppText>
            <AppText variant="caption" color={note}>
              {caption}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  tile: {
    flexGrow: 1,
    minWidth: "auto",
    padding: 14,
    borderRadius: radii.dialog,
  },
  icon: { marginBottom: space.sm },
});
