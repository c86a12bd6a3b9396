import { StyleSheet, View } from "react-native";
import { BODY_TYPES } from "../../../rules/vehicle";
import { BODY_LOOKS } from "../../constants/bodyTypes";
import { colors, radii, space } from "../../constants/theme";
import AppText from "../AppText";
import Icon from "../Icon";
import Picture from "../Picture";
import Touchable from "../Touchable";
import SideScroller from "./SideScroller";

const CHOICES = [{ label: "All" }, ...BODY_TYPES.map((type) => ({ type, ...BODY_LOOKS[type] }))];

export default function BodyTypeCircles({ value, onChange }) {
  return (
    <SideScroller role="radiogroup" aria-label="Body type" gap={space.md}>
      {CHOICES.map(({ type, label, picture }) => {
        const chosen = type === value;
        const color = chosen ? colors.accentText : colors.text;
        return (
          <Touchable
            key={label}
            role="radio"
            label={label}
            aria-checked={chosen}
            onPress={() => onChange(chosen ? undefined : type)}
            style={styles.choice}
          >
            <View style={[styles.circle, chosen && styles.chosen]}>
              {picture ? (
                <View style={styles.picture}>
                  <Picture source={picture} fit="contain" />
                </View>
              ) : (
                <Icon name="apps" size={22} color={color} />
              )}
            </View>
            <AppText variant="caption" color={color}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </SideScroller>
  );
}

const styles = StyleSheet.create({
  choice: { alignItems: "center", gap: 6, borderRadius: radii.row },
  circle: {
    width: 66,
    height: 66,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.card,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.card,
  },
  chosen: { backgroundColor: colors.peach, borderColor: colors.accent },
  picture: { width: 58, height: 32 },
});
