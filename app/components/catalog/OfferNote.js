import { StyleSheet, View } from "react-native";
import { formatDay } from "../../../rules/days";
import { SIGNED_PRICE_STAYS } from "../../../rules/promotions";
import { colors, radii, space } from "../../constants/theme";
import AppText from "../AppText";

/** The promotion that gives a car its price, and its last day. `full` is for the car's page. */
export default function OfferNote({ vehicle: { offerName, offerEndsOn }, full = false }) {
  const lastDay = offerEndsOn && formatDay(offerEndsOn);
  const details = full
    ? [lastDay && `Its last day is ${lastDay}.`, SIGNED_PRICE_STAYS]
    : [lastDay && `Start by ${lastDay.split(",")[0]} to keep this price`];
  return (
    <View style={[styles.note, full && styles.full]}>
      <AppText variant="strong">{offerName}</AppText>
      {details.some(Boolean) && (
        <AppText variant={full ? "support" : "caption"} color={colors.text}>
          {details.filter(Boolean).join(" ")}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { padding: 6, backgroundColor: colors.promo, borderRadius: radii.tag },
  full: { gap: 2, padding: space.md, borderRadius: radii.panel },
});
