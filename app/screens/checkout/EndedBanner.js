import { StyleSheet, View } from "react-native";
import { vehicleName } from "../../../rules/vehicle";
import IconButton from "../../components/IconButton";
import PromoBanner from "../../components/PromoBanner";
import { colors, space } from "../../constants/theme";
import { useHoldCar } from "../../hooks/checkout/holds";
import { goTo } from "../../routing/navigate";
import { moneyBackText } from "../../utils/standingWords";

const HOLD_ENDINGS = {
  expired: { why: "", offer: "Hold it again" },
  debit_failed: { why: "Your bank payment failed. ", offer: "Hold it again and pay by card" },
};

/** A hold or subscription that has `ended` unasked. A tap holds the car again, or explains. */
export default function EndedBanner({ ended, onDismiss }) {
  const { id, vehicleId, vehicle, upfrontCents, monthlyCents, cancelReason } = ended;
  const hold = useHoldCar(goTo);
  const ending = HOLD_ENDINGS[cancelReason];
  const moneyBack = moneyBackText(ended);
  const car = vehicleName(vehicle);

  const again = ending && !moneyBack && ended.vehicleAvailable;
  const outcome = ending ? "The car isn't free now." : "See what happened.";
  const action = again
    ? () => hold.run({ vehicleId, upfrontCents, monthlyCents })
    : () => goTo("Checkout", { subscriptionId: id });

  return (
    <View style={styles.row}>
      <View style={styles.banner}>
        <PromoBanner
          look="dark"
          icon="time-outline"
          title={ending ? `Your hold on the ${car} has ended` : `Your ${car} was cancelled`}
          message={(ending?.why ?? "") + (again ? ending.offer : (moneyBack ?? outcome))}
          onPress={action}
        />
      </View>
      {onDismiss && (
        <IconButton icon="close" label="Dismiss" fill={colors.card} onPress={onDismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: space.xs,
  },
  banner: { flexGrow: 1, flexShrink: 1, flexBasis: 270 },
});
