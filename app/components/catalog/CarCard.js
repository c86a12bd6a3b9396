import { memo } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { formatMoney } from "../../../rules/money";
import { formatMiles, fuelLabel, vehicleName } from "../../../rules/vehicle";
import { colors, motion, radii, shadows, space } from "../../constants/theme";
import { goTo, pathTo } from "../../routing/navigate";
import AppText from "../AppText";
import DashedRule from "../DashedRule";
import StatusPill from "../StatusPill";
import Touchable from "../Touchable";
import CarPhoto from "./CarPhoto";
import DriverBadge from "./DriverBadge";
import MonthlyPrice from "./MonthlyPrice";
import OfferNote from "./OfferNote";
import SaveButton from "./SaveButton";

/** A link to a car. `onToggleSave(vehicle)` adds the heart; children go under the name. */
function CarCard({
  vehicle,
  saved = false,
  onToggleSave,
  unavailableLabel = "Unavailable",
  style,
  children,
}) {
  const name = vehicleName(vehicle);
  const facts = [formatMiles(vehicle.mileage), fuelLabel(vehicle)].filter(Boolean);
  const params = { vehicleId: vehicle.id };
  return (
    <View style={[styles.card, style]}>
      <Touchable
        href={pathTo("CarDetail", params)}
        onPress={() => goTo("CarDetail", params)}
        dim={motion.pressedCard}
        style={styles.link}
      >
        <CarPhoto photo={vehicle.photos[0]}>
          <View style={styles.flags}>
            {vehicle.driverOffer && <DriverBadge small locked={Boolean(vehicle.own)} />}
          </View>
        </CarPhoto>
        <View style={styles.body}>
          {vehicle.status !== "available" && (
            <View style={styles.status}>
              <StatusPill tone="finished" label={unavailableLabel} />
            </View>
          )}
          <View>
            <MonthlyPrice cents={vehicle.shownMonthlyCents} standardCents={vehicle.monthlyCents} />
            <AppText variant="caption" color={colors.text} style={styles.measure}>
              {formatMoney(vehicle.upfrontCents)}&nbsp;upfront
            </AppText>
          </View>
          <DashedRule />
          <View style={styles.about}>
            <View style={styles.names}>
              <AppText variant="strong">{name}</AppText>
              <AppText variant="caption">{facts.join(" · ")}</AppText>
            </View>
            {vehicle.offerName ? <OfferNote vehicle={vehicle} /> : null}
            {children}
          </View>
        </View>
      </Touchable>
      {onToggleSave && (
        <SaveButton
          small
          name={name}
          saved={saved}
          onPress={() => onToggleSave(vehicle)}
          style={styles.save}
        />
      )}
    </View>
  );
}

export default memo(CarCard);

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card, borderRadius: radii.button, boxShadow: shadows.card },
  link: { flexGrow: 1, padding: space.xs, borderRadius: radii.button },
  flags: {
    position: "absolute",
    top: 5,
    left: 5,
    right: 38,
  },
  status: { alignItems: "flex-start" },
  body: { flexGrow: 1, gap: 6, padding: space.sm },
  // Grows with a browser's text, so that the card keeps room for a model's name.
  measure: Platform.select({ web: { minWidth: "8em" }, default: {} }),
  // As wide as the card, with no say in how wide that is.
  about: { flexGrow: 1, width: 0, minWidth: "100%", gap: space.sm },
  names: { flexGrow: 1 },
  save: { position: "absolute", top: 2, right: 2 },
});
