import { StyleSheet, View } from "react-native";
import { colors, radii, space } from "../constants/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import IconBox from "./IconBox";
import Touchable from "./Touchable";

const LOOKS = {
  gold: { fill: colors.promo, disc: colors.flag, text: colors.text },
  accent: { fill: colors.accent, disc: colors.card, text: colors.onAccent },
  dark: { fill: colors.dark, disc: colors.accent, text: colors.onDark },
};

/** A row that leads somewhere: an icon, two lines and a chevron. */
export default function PromoBanner({ look = "gold", icon, title, message, onPress }) {
  const { fill, disc, text } = LOOKS[look];
  return (
    <Touchable onPress={onPress} style={[styles.banner, { backgroundColor: fill }]}>
      <IconBox round size={36} name={icon} fill={disc} color={colors.text} />
      <View style={styles.texts}>
        <AppText variant="strong" color={text}>
          {title}
        </AppText>
        <AppText variant="caption" color={text}>
          {message}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color={text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.button,
  },
  texts: { flex: 1 },
});
