import { StyleSheet, View } from "react-native";
import { BODY_TYPES } from "../../../rules/vehicle";
import { BODY_LOOKS } from "../../constants/bodyTypes";
import { colors, radii, space } from "../../constants/theme";
import AppText from "../AppText";
import Icon from "../Icon";
import Picture from "../Picture";
import Touchable from "../Touchable";
import SideScroller from "./SideScroller";

const BODIES = [
  { label: "All", icon: "apps" },
  ...BODY_TYPES.map((type) => ({ type, ...BODY_LOOKS[type] })),
];

function Circle({ label, icon, picture, chosen, chosenStyle = styles.chosen, ...props }) {
  return (
    <Touchable label={label} aria-checked={chosen} style={styles.choice} {...props}>
      <View style={[styles.circle, chosen && chosenStyle]}>
        {picture ? (
          <View style={styles.picture}>
            <Picture source={picture} fit="contain" />
          </View>
        ) : (
          <Icon name={icon} size={20} />
        )}
      </View>
      <AppText variant="caption" color={chosen ? colors.accentText : colors.text}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** The two filters that most shoppers use: driver offers and the body type. */
export default function FilterCircles({ bodyType, driverOffer, onChangeBody, onToggleOffers }) {
  return (
    <SideScroller gap={space.md}>
      {onToggleOffers && (
        <Circle
          role="checkbox"
          label="Driver offers"
          icon={driverOffer ? "pricetag" : "pricetag-outline"}
          chosen={driverOffer}
          chosenStyle={styles.gold}
          onPress={onToggleOffers}
        />
      )}
      <View role="radiogroup" aria-label="Body type" style={styles.bodies}>
        {BODIES.map(({ type, ...look }) => (
          <Circle
            key={look.label}
            role="radio"
            chosen={type === bodyType}
            onPress={() => onChangeBody(type === bodyType ? undefined : type)}
            {...look}
          />
        ))}
      </View>
    </SideScroller>
  );
}

const styles = StyleSheet.create({
  bodies: {
    flexDirection: "row",
    gap: space.md,
    paddingLeft: space.md,
    borderLeftWidth: 1,
    borderLeftColor: colors.lineStrong,
  },
  choice: { alignItems: "center", gap: space.xs, borderRadius: radii.row },
  circle: {
    width: 56,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.card,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.card,
  },
  chosen: { backgroundColor: colors.peach, borderColor: colors.accent },
  gold: { backgroundColor: colors.flag, borderColor: colors.flag },
  picture: { width: 50, height: 28 },
});
