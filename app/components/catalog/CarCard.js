import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { formatMoney } from "../../../rules/money";
import { formatMiles, vehicleName } from "../../../rules/vehicle";
import { colors, motion, radii, shadows, space } from "../../constants/theme";
import { goTo, pathTo } from "../../routing/navigate";
import AppText from "../AppText";
import DashedRule from "../DashedRule";
import StatusPill from "../StatusPill";
import Touchable from "../Touchable";
import CarPhoto from "./CarPhoto";
import DriverBadge from "./DriverBadge";
import MonthlyPrice from "./MonthlyPrice";
import SaveButton from "./SaveButton";

/** A link to a car. `onToggleSave(vehicle)` adds the heart; children go above the dashed rule. */
function CarCard({
  vehicle,
  saved = false,
  onToggleSave,
  unavailableLabel = "Unavailable",
  style,
  children,
}) {
  const name = vehicleName(vehicle);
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
            {vehicle.status !== "available" && (
              <StatusPill tone="finished" label={unavailableLabel} />
            )}
            {vehicle.driverOffer && <DriverBadge />}
          </View>
        </CarPhoto>
        <View style={styles.body}>
          <View style={styles.names}>
            <AppText variant="cardTitle">{name}</AppText>
            <AppText variant="support">
              {formatMiles(vehicle.mileage)} · {vehicle.lotName}
            </AppText>
          </View>
          {children}
          <DashedRule />
          <View style={styles.prices}>
            <MonthlyPrice
              cents={vehicle.shownMonthlyCents}
              standardCents={vehicle.monthlyCents}
              variant="title"
            />
            <AppText variant="support" color={colors.text} style={styles.upfront}>
              {formatMoney(vehicle.upfrontCents)} upfront
            </AppText>
          </View>
        </View>
      </Touchable>
      {onToggleSave && (
        <SaveButton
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
  card: { backgroundColor: colors.card, borderRadius: radii.card, boxShadow: shadows.card },
  link: { flexGrow: 1, padding: 10, borderRadius: radii.card },
  flags: {
    position: "absolute",
    top: space.sm,
    left: space.sm,
    alignItems: "flex-start",
    gap: space.xs,
  },
  body: { flexGrow: 1, gap: space.md, padding: 6, paddingTop: space.md },
  names: { flexGrow: 1, gap: 2 },
  prices: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.xs,
  },
  upfront: {
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    backgroundColor: colors.page,
    borderRadius: radii.input,
  },
  save: { position: "absolute", top: space.lg, right: space.lg, boxShadow: shadows.control },
});
